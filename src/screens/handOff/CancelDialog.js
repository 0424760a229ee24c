import { ConfirmDialog } from '../../components';
import { t } from '../../domain/language';
import { cancelHandOff } from '../../store/actions/handOffs';
import { useWorkspace } from '../../store/workspace';

const CancelDialog = ({ handOff, onClose }) => {
  const workspace = useWorkspace();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('Cancel this hand-off?')}
      message={
        handOff.unsigned
          ? t(
              'Do this only if the items did not change hands. They go back to the giving party, and the crew’s report stays in Paperwork.',
            )
          : t(
              'Custody stays as it is. The next hand-off lists the damage that was noted, and offers to carry the other marks over.',
            )
      }
      cancelLabel={t('Keep it')}
      confirmLabel={t('Cancel it')}
      onConfirm={() => cancelHandOff(workspace, handOff)}
      onClose={onClose}
    />
  );
};

export default CancelDialog;
