import { trigger } from 'react-native-haptic-feedback';

const effects = {
  scan: 'impactMedium',
  saved: 'notificationSuccess',
  error: 'notificationError',
};

export function buzz(occasion) {
  trigger(effects[occasion], { enableVibrateFallback: true });
}
