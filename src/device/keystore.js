import * as Keychain from 'react-native-keychain';

export async function readSecret(key) {
  const entry = await Keychain.getGenericPassword({ service: key });
  return entry ? entry.password : null;
}

export async function writeSecret(key, text) {
  await Keychain.setGenericPassword(key, text, {
    service: key,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function removeSecret(key) {
  await Keychain.resetGenericPassword({ service: key });
}
