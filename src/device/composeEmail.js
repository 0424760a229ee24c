import { Linking } from 'react-native';
import { DeviceError } from './DeviceError';

/** Opens the mail app on a message, which the user then sends. */
export async function composeEmail({ to, subject, body }) {
  const address = to.split('@').map(encodeURIComponent).join('@');
  await Linking.openURL(
    `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
  ).catch(error => {
    throw new DeviceError('no_mail_app', error);
  });
}
