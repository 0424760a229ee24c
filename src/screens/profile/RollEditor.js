import { useState } from 'react';
import { ConfirmDialog, Dropdown, LinkButton, Sheet } from '../../components';
import { activeCrew } from '../../domain/accounts/crew';
import { t } from '../../domain/language';
import { rollName } from '../../domain/tags/rolls';
import { addRoll, changeRoll, deleteRoll } from '../../store/actions/rolls';
import { useDirectory, useWorkspace } from '../../store/workspace';
import { colors } from '../../theme';
import PrintLabels from '../tags/PrintLabels';
import RollForm from '../tags/RollForm';

const NOBODY = '';

// A `roll` without an id is a new one.
const RollEditor = ({ roll, onClose }) => {
  const workspace = useWorkspace();
  const directory = useDirectory();
  const [holder, setHolder] = useState(roll.holderUserId ?? NOBODY);
  const [isDeleting, setDeleting] = useState(false);
  const holders = [
    { value: NOBODY, label: t('Nobody') },
    ...activeCrew(directory).map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  ];

  const save = async typed => {
    const fields = { ...typed, holderUserId: holder || null };
    await (roll.id
      ? changeRoll(workspace, roll, fields)
      : addRoll(workspace, fields));
    onClose();
  };

  return (
    <Sheet
      visible
      title={roll.id ? rollName(roll) : t('New roll')}
      onClose={onClose}
    >
      <RollForm
        isStock
        roll={roll}
        submitLabel={t('Save roll')}
        onSubmit={save}
      >
        <Dropdown
          label={t('Held by')}
          options={holders}
          value={holder}
          onChange={setHolder}
        />
      </RollForm>
      {roll.id && <PrintLabels roll={roll} />}
      {roll.id && (
        <LinkButton
          label={t('Delete roll')}
          icon="delete-outline"
          color={colors.danger}
          onPress={() => setDeleting(true)}
        />
      )}
      <ConfirmDialog
        visible={isDeleting}
        danger
        title={t('Delete this roll?')}
        message={t(
          'Items keep their tags. Anyone who is using the roll will need another.',
        )}
        confirmLabel={t('Delete')}
        onConfirm={() => deleteRoll(workspace, roll)}
        onClose={() => setDeleting(false)}
        onDone={onClose}
      />
    </Sheet>
  );
};

export default RollEditor;
