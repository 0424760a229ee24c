import { ConfirmDialog } from '../../components';
import { plural, t } from '../../domain/language';
import { checkTheRest } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';

// With `group`, only that room or vault.
const RestDialog = ({ group, onClose }) => {
  const { workspace, handOff, place } = useCheckOff();
  const where = group?.where ?? {};
  const left = useChecked(({ outstandingIn }) => outstandingIn(where));
  return (
    <ConfirmDialog
      visible
      title={
        group
          ? plural(
              left,
              'Mark {count} item in {place} present?',
              'Mark {count} items in {place} present?',
              { place: group.title },
            )
          : plural(
              left,
              'Mark {count} item present?',
              'Mark {count} items present?',
            )
      }
      message={t(
        'Do this only if both parties agree that they are here. The receipt says which pieces were marked in bulk and not checked one by one.',
      )}
      confirmLabel={t('Mark present')}
      onConfirm={() =>
        checkTheRest(workspace, handOff, { ...where, place: place() })
      }
      onClose={onClose}
    />
  );
};

export default RestDialog;
