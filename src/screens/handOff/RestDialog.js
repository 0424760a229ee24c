import { ConfirmDialog } from '../../components';
import { counted } from '../../domain/plural';
import { checkTheRest } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';

// With `group`, only that room or vault.
const RestDialog = ({ group, onClose }) => {
  const { workspace, handOff, place } = useCheckOff();
  const where = group?.where ?? {};
  const left = counted(
    useChecked(({ outstandingIn }) => outstandingIn(where)),
    'item',
  );
  return (
    <ConfirmDialog
      visible
      title={
        group
          ? `Mark ${left} in ${group.title} present?`
          : `Mark ${left} present?`
      }
      message="Do this only if both parties agree that they are here. The receipt says which pieces were marked in bulk and not checked one by one."
      confirmLabel="Mark present"
      onConfirm={() =>
        checkTheRest(workspace, handOff, { ...where, place: place() })
      }
      onClose={onClose}
    />
  );
};

export default RestDialog;
