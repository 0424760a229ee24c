import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  List,
  ListRow,
  Loading,
  Notice,
  PillFooter,
  Screen,
} from '../../components';
import { t } from '../../domain/language';
import { describeProblem } from '../../domain/orders/importWording';
import { previewImport, saveImport } from '../../store/actions/imports';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';
import { space } from '../../theme';
import ImportedPairs from '../joining/ImportedPairs';
import ImportedRow from './ImportedRow';
import ImportReading from './ImportReading';
import ImportSummary from './ImportSummary';

const NO_CHOICES = {};

const previewWith = (workspace, kind, file, choices) =>
  previewImport(workspace, { kind, file, choices });

// What needs a decision comes first, and what is simply new comes last.
const OUTCOMES = ['deleted', 'restored', 'unchanged', 'updated', 'created'];

// The summary tells of a problem with the file as a whole.
const listEntries = ({ code, problems, rows = [] } = {}) =>
  problems
    ? problems.slice(code === 'bad_rows' ? 0 : 1)
    : OUTCOMES.flatMap(outcome => rows.filter(row => row.outcome === outcome));

const ImportReview = ({ kind, file, kindChips, choose, onBack }) => {
  const workspace = useWorkspace();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [restore, setRestore] = useState([]);
  const [saved, setSaved] = useState(null);
  const [isChoosingColumns, setChoosingColumns] = useState(false);
  const preview = useAsync(previewWith, [kind, file, choices]);
  // The columns stay in place while the next preview is on its way.
  const [lastPreview, setLastPreview] = useState();
  if (preview.data && preview.data !== lastPreview) {
    setLastPreview(preview.data);
  }
  const result = saved ?? lastPreview;
  const isCurrent = Boolean(preview.data);
  const canSave = isCurrent && !result?.problems;

  const save = async () =>
    setSaved(
      await saveImport(workspace, {
        kind,
        file,
        choices: { ...choices, restore },
      }),
    );

  const tickRestore = number => isOn =>
    setRestore(
      isOn ? [...restore, number] : restore.filter(other => other !== number),
    );

  const header = (
    <View style={styles.header}>
      <Card>{kindChips}</Card>
      {preview.error && (
        <Notice
          tone="error"
          title={t('The file could not be read')}
          message={preview.error.message}
          action={{ label: t('Try again'), onPress: preview.reload }}
        />
      )}
      {!result && !preview.error && (
        <Loading label={t('Reading {name}…', { name: file.name })} />
      )}
      {result && (
        <ImportSummary
          fileName={file.name}
          result={result}
          isSaved={Boolean(saved)}
        />
      )}
      {saved && kind === 'shipments' && <ImportedPairs rows={saved.rows} />}
      {result?.reading && (
        <ImportReading
          kind={kind}
          reading={result.reading}
          showsColumns={
            !saved && (isChoosingColumns || result.code === 'no_header')
          }
          onShowColumns={() => setChoosingColumns(true)}
          disabled={!isCurrent}
          onChoose={
            saved ? undefined : choice => setChoices({ ...choices, ...choice })
          }
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('Import')}
      onBack={onBack}
      scroll={false}
      footer={
        saved ? (
          <PillFooter primary={choose} />
        ) : (
          <PillFooter
            secondary={choose}
            primary={{
              label: t('Save import'),
              disabled: !canSave,
              onPress: save,
            }}
          />
        )
      }
    >
      <List
        header={header}
        data={listEntries(result)}
        extraData={restore}
        keyExtractor={(entry, at) => String(at)}
        renderItem={({ item }) =>
          item.outcome ? (
            <ImportedRow
              row={item}
              isRestoring={restore.includes(item.number)}
              onRestore={saved ? undefined : tickRestore(item.number)}
            />
          ) : (
            <ListRow title={describeProblem(item)} />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
});

export default ImportReview;
