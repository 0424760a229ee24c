import { ConfirmDialog } from '../../components';
import { cancelHandOff } from '../../store/actions/handOffs';
import { useWorkspace } from '../../store/workspace';

const CancelDialog = ({ handOff, onClose }) => {
  const workspace = useWorkspace();
  return (
    <ConfirmDialog
      visible
      danger
      title="Cancel this hand-off?"
      message={
        handOff.unsigned
          ? 'Do this only if the items did not change hands. They go back to the giving party, and the crew’s report stays in Paperwork.'
          : 'Custody stays as it is. The next hand-off lists the damage that was noted, and offers to carry the other marks over.'
      }
      cancelLabel="Keep it"
      confirmLabel="Cancel it"
      onConfirm={() => cancelHandOff(workspace, handOff)}
      onClose={onClose}
    />
  );
};

export default CancelDialog;
