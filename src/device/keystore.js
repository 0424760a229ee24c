import * as Keychain from 'react-native-keychain';
import { readSetting, writeSetting } from './settings';

// The iOS keychain outlives the app and its settings do not, so a secret with
// no mark belongs to an earlier install.
const nameMark = key => `secret/${key}`;

export async function removeSecret(key) {
  await Keychain.resetGenericPassword({ service: key });
}

export async function readSecret(key) {
  if (!(await readSetting(nameMark(key)))) {
    await removeSecret(key);
    return null;
  }
  const entry = await Keychain.getGenericPassword({ service: key });
  return entry ? entry.password : null;
}

export async function writeSecret(key, text) {
  await writeSetting(nameMark(key), true);
  await Keychain.setGenericPassword(key, text, {
    service: key,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}
