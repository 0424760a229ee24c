import { useState } from 'react';
import {
  AppText,
  Card,
  ChipGroup,
  EmptyState,
  PillFooter,
  Screen,
} from '../../components';
import { pickSpreadsheet } from '../../device/spreadsheet';
import { english, t } from '../../domain/language';
import { MAX_IMPORT_MEGABYTES } from '../../domain/limits';
import { useWorkspace } from '../../store/workspace';
import ImportReview from './ImportReview';

const listKinds = () => [
  { value: 'shipments', label: t('Shipments') },
  { value: 'loads', label: t('Loads') },
];

const columns = {
  shipments: english(
    'Columns: Order #, Customer, Origin, Destination and Move Date. Phone, Email, Reference, Notes and Assigned To are optional.',
  ),
  loads: english(
    'Columns: Load #. Driver Email, Origin, Destination and Pickup Date are optional.',
  ),
};

const ImportScreen = ({ navigation }) => {
  const { serverUrl } = useWorkspace();
  const [kind, setKind] = useState('shipments');
  const [{ file, attempt }, setChosen] = useState({ attempt: 0 });

  const chooseFile = async () => {
    const chosen = await pickSpreadsheet();
    if (chosen) {
      setChosen({ file: chosen, attempt: attempt + 1 });
    }
  };

  const kindChips = (
    <ChipGroup
      label={t('The file holds')}
      options={listKinds()}
      value={kind}
      onChange={chosen => {
        setKind(chosen);
        setChosen({ attempt });
      }}
    />
  );
  const choose = { label: t('Choose a file'), onPress: chooseFile };

  if (file) {
    return (
      <ImportReview
        key={attempt}
        kind={kind}
        file={file}
        kindChips={kindChips}
        choose={choose}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      title={t('Import')}
      onBack={navigation.goBack}
      footer={pickSpreadsheet && <PillFooter primary={choose} />}
    >
      {pickSpreadsheet ? (
        <Card>
          {kindChips}
          <AppText>{t(columns[kind])}</AppText>
          <AppText variant="label">
            {t(
              'An .xlsx, CSV or TSV file of up to {megabytes} MB. You see what would change before anything is saved. Importing again changes only what the file has changed.',
              { megabytes: MAX_IMPORT_MEGABYTES },
            )}
          </AppText>
        </Card>
      ) : (
        <EmptyState
          icon="monitor"
          title={t('Import in a browser')}
          message={t(
            'Open {serverUrl} on the computer that has your spreadsheet, and sign in. Import is under Profile.',
            { serverUrl },
          )}
        />
      )}
    </Screen>
  );
};

export default ImportScreen;
