import { ScrollView, StyleSheet } from 'react-native';
import { openSettings } from '../device/permissions';
import EmptyState from './EmptyState';
import LinkButton from './LinkButton';

const WORDS = {
  denied: {
    title: 'Camera access is off',
    message: `Scanning needs the camera. Allow it in ${
      openSettings ? 'Settings' : 'this site’s browser settings'
    }, or type the code below.`,
  },
  unavailable: {
    title: 'No camera found',
    message: 'This device has no camera to scan with. Type the code below.',
  },
};

const CameraRefused = ({ reason, instead, onRetry }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.fill}
  >
    <EmptyState
      icon="camera-off-outline"
      {...WORDS[reason]}
      {...(instead && { message: instead })}
      action={
        reason === 'denied' && openSettings
          ? {
              label: 'Open Settings',
              variant: 'outline',
              onPress: openSettings,
            }
          : undefined
      }
    >
      <LinkButton label="Try the camera again" onPress={onRetry} />
    </EmptyState>
  </ScrollView>
);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});

export default CameraRefused;
