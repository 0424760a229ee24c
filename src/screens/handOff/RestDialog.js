import { ConfirmDialog } from '../../components';
import { counted } from '../../domain/plural';
import { checkTheRest } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';

const RestDialog = ({ room, onClose }) => {
  const { workspace, handOff } = useCheckOff();
  const left = useChecked(({ summary, outstandingIn }) =>
    room === undefined ? summary().counts.unchecked : outstandingIn(room),
  );
  const where = room === undefined ? '' : ` in ${room}`;
  return (
    <ConfirmDialog
      visible
      title={`Mark ${counted(left, 'item')}${where} present?`}
      message="Do this only if both parties agree that they are here. The receipt says which pieces were marked in bulk and not checked one by one."
      confirmLabel="Mark present"
      onConfirm={() => checkTheRest(workspace, handOff, { room })}
      onClose={onClose}
    />
  );
};

export default RestDialog;
