import { Notice } from '../../components';
import { t } from '../../domain/language';
import { selectSyncStatus } from '../../store/selectors';
import { useSelected } from '../../store/workspace';

const selectUpdateMessage = workspace => {
  const { error } = selectSyncStatus(workspace);
  return error?.code === 'app_too_old' ? error.message : null;
};

// Other failures of sync pass by themselves, and are shown only in Profile.
const UpdateNotice = () => {
  const message = useSelected(selectUpdateMessage);
  return (
    message && (
      <Notice tone="warning" title={t('Update the app')} message={message} />
    )
  );
};

export default UpdateNotice;
