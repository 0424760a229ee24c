import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  ChipGroup,
  errorMessage,
  LinkButton,
  Notice,
  PillButton,
  Row,
  Sheet,
  TextField,
} from '../../components';
import { shareFile } from '../../device/share';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import { labelSheets } from '../../domain/tags/labelSheets';
import { rollName } from '../../domain/tags/rolls';
import { makeLabels } from '../../store/actions/labels';
import { useWorkspace } from '../../store/workspace';
import { rollColors } from '../../theme';

const LabelSheet = ({ roll, firstNo, onClose }) => {
  const workspace = useWorkspace();
  const [sheetId, setSheetId] = useState(labelSheets[0].id);
  const [problem, setProblem] = useState(null);
  const [typedRun, setTypedRun] = useState({
    firstNo,
    lastNo: Math.min(roll.endNo, firstNo + limits.labelsPerPdf - 1),
  });

  const numberField = (name, label) => (
    <TextField
      label={label}
      kind="number"
      style={styles.half}
      value={typedRun[name]}
      onChange={typed => {
        setProblem(null);
        setTypedRun({ ...typedRun, [name]: typed });
      }}
    />
  );

  const print = () =>
    makeLabels(workspace, {
      roll,
      typedRun,
      sheet: labelSheets.find(({ id }) => id === sheetId),
      look: rollColors[roll.colour],
    }).then(
      ({ path, fileName }) =>
        shareFile(workspace.folder, path, {
          fileName,
          mimeType: 'application/pdf',
        }),
      error => setProblem(errorMessage(error)),
    );

  return (
    <Sheet
      visible
      unsaved={false}
      title={t('Print stickers')}
      onClose={onClose}
    >
      <AppText variant="strong">{rollName(roll)}</AppText>
      <ChipGroup
        label={t('Label sheet')}
        options={labelSheets.map(({ id, name }) => ({
          value: id,
          label: t(name),
        }))}
        value={sheetId}
        onChange={setSheetId}
      />
      <Row top>
        {numberField('firstNo', t('From number'))}
        {numberField('lastNo', t('To number'))}
      </Row>
      {problem && <Notice tone="error" message={problem} />}
      <AppText>
        {t(
          'Print at actual size, not “fit to page”. The app scans these stickers with no setup.',
        )}
      </AppText>
      <PillButton label={t('Make the PDF')} onPress={print} />
    </Sheet>
  );
};

const PrintLabels = ({ roll, firstNo = roll.startNo }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkButton
        icon="printer-outline"
        label={t('Print stickers')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <LabelSheet
          roll={roll}
          firstNo={firstNo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});

export default PrintLabels;
