import { StyleSheet } from 'react-native';
import { AppText, PillFooter, Sheet, showToast } from '../../components';
import { isBrowser } from '../../device/appInfo';
import { shareText } from '../../device/shareText';
import { t } from '../../domain/language';
import { colors, radius, space } from '../../theme';

// An invite link or a key, which the server gives out only once.
const SecretSheet = ({ title, message, secret, onClose }) => {
  const passOn = async () => {
    await shareText(secret);
    if (isBrowser) {
      showToast(t('Copied'));
    }
  };
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <PillFooter
          secondary={{ label: t('Done'), onPress: onClose }}
          primary={{
            label: isBrowser ? t('Copy') : t('Share'),
            onPress: passOn,
          }}
        />
      }
    >
      <AppText>{message}</AppText>
      <AppText selectable testID="secret" style={styles.secret}>
        {secret}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  secret: {
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
});

export default SecretSheet;
