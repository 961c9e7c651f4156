import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyStore } from '../types';

// Android rejects an empty username. Entries are identified by `service` alone.
const USERNAME = 'saldora';

export const keyStore: KeyStore = {
  async get(entryName) {
    const credentials = await getGenericPassword({ service: entryName });
    return credentials ? credentials.password : null;
  },

  async set(entryName, key) {
    const result = await setGenericPassword(USERNAME, key, {
      service: entryName,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store entry "${entryName}"`);
    }
  },

  async reset(entryName) {
    await resetGenericPassword({ service: entryName });
  },
};
