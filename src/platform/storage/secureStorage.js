import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'overlink';

export const secureStorage = {
  async getSecret(key) {
    const entry = await getGenericPassword({service: key});
    return entry ? entry.password : null;
  },

  async setSecret(key, text) {
    await setGenericPassword(ACCOUNT_NAME, text, {
      service: key,
      // Readable with the screen locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(key) {
    await resetGenericPassword({service: key});
  },
};
