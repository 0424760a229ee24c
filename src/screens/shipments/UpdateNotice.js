import { StyleSheet } from 'react-native';
import { Notice } from '../../components';
import { t } from '../../domain/language';
import { selectSyncStatus } from '../../store/selectors';
import { useSelected } from '../../store/workspace';
import { space } from '../../theme';

const selectUpdateMessage = workspace => {
  const { error } = selectSyncStatus(workspace);
  return error?.code === 'app_too_old' ? error.message : null;
};

// Other failures of sync pass by themselves, and are shown only in Profile.
const UpdateNotice = () => {
  const message = useSelected(selectUpdateMessage);
  return (
    message && (
      <Notice
        tone="warning"
        title={t('Update the app')}
        message={message}
        style={styles.notice}
      />
    )
  );
};

const styles = StyleSheet.create({ notice: { marginRight: space.sm } });

export default UpdateNotice;
