import { createMMKV } from 'react-native-mmkv';
import type { PreferenceStore } from '../types';

export function createPreferenceStore(): PreferenceStore {
  const storage = createMMKV({ id: 'preferences' });
  return {
    get: name => storage.getString(name),
    set: (name, value) => storage.set(name, value),
  };
}
