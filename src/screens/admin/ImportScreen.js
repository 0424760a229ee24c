import { useState } from 'react';
import {
  AppText,
  Card,
  ChipGroup,
  EmptyState,
  Loading,
  PillFooter,
  Screen,
} from '../../components';
import { pickTextFile } from '../../device/textFile';
import { MAX_IMPORT_MEGABYTES } from '../../domain/limits';
import { importFile } from '../../store/actions/admin';
import { useWorkspace } from '../../store/workspace';
import ImportOutcome from './ImportOutcome';

const kinds = [
  { value: 'shipments', label: 'Shipments' },
  { value: 'loads', label: 'Loads' },
];

const columns = {
  shipments:
    'Columns: Order #, Customer, Origin, Destination and Move Date. Phone, Reference, Notes and Assigned To are optional.',
  loads:
    'Columns: Load #. Driver Email, Origin, Destination and Pickup Date are optional.',
};

const ImportScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const [kind, setKind] = useState('shipments');
  const [{ file, outcome }, setImport] = useState({});
  const isBusy = Boolean(file) && !outcome;

  const send = async (chosen, dateOrder) => {
    setImport({ file: chosen });
    const result = await importFile(workspace, kind, chosen, dateOrder).then(
      counts => ({ counts }),
      error => ({ error }),
    );
    setImport({ file: chosen, outcome: result });
  };

  const chooseFile = async () => {
    const chosen = await pickTextFile();
    if (chosen) {
      await send(chosen);
    }
  };

  const chooseKind = chosen => {
    setKind(chosen);
    setImport({});
  };

  if (!pickTextFile) {
    return (
      <Screen title="Import" onBack={navigation.goBack}>
        <EmptyState
          icon="monitor"
          title="Import in a browser"
          message={`Open ${workspace.serverUrl} on the computer that has your spreadsheet, and sign in. Import is under Profile.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import"
      onBack={navigation.goBack}
      footer={
        <PillFooter
          primary={{
            label: 'Choose a file',
            disabled: isBusy,
            onPress: chooseFile,
          }}
        />
      }
    >
      <Card>
        <ChipGroup
          label="The file holds"
          options={kinds}
          value={kind}
          onChange={chooseKind}
          disabled={isBusy}
        />
        {!file && (
          <>
            <AppText>{columns[kind]}</AppText>
            <AppText variant="label">
              {`CSV or TSV, up to ${MAX_IMPORT_MEGABYTES} MB. Importing again updates, and makes no duplicates.`}
            </AppText>
          </>
        )}
      </Card>
      {isBusy && <Loading label={`Importing ${file.name}…`} />}
      {outcome && (
        <ImportOutcome
          fileName={file.name}
          onDateOrder={order => send(file, order)}
          {...outcome}
        />
      )}
    </Screen>
  );
};

export default ImportScreen;
