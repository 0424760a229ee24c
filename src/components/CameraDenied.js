import { ScrollView, StyleSheet } from 'react-native';
import { openSettings } from '../device/permissions';
import { english, t } from '../domain/language';
import EmptyState from './EmptyState';
import LinkButton from './LinkButton';

const WORDS = {
  denied: {
    title: english('Camera access is off'),
    message: openSettings
      ? english(
          'Scanning needs the camera. Allow it in Settings, or type the code below.',
        )
      : english(
          'Scanning needs the camera. Allow it in this site’s browser settings, or type the code below.',
        ),
  },
  unavailable: {
    title: english('No camera found'),
    message: english(
      'This device has no camera to scan with. Type the code below.',
    ),
  },
};

const CameraDenied = ({ reason, instead, onRetry }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.fill}
  >
    <EmptyState
      icon="camera-off-outline"
      title={t(WORDS[reason].title)}
      message={instead || t(WORDS[reason].message)}
      action={
        reason === 'denied' && openSettings
          ? {
              label: t('Open Settings'),
              variant: 'outline',
              onPress: openSettings,
            }
          : undefined
      }
    >
      <LinkButton label={t('Try the camera again')} onPress={onRetry} />
    </EmptyState>
  </ScrollView>
);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});

export default CameraDenied;
