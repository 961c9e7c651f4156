import { createPreferenceStore } from './preferenceStore';

// Under Jest, MMKV uses its own in-memory implementation, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored value synchronously', () => {
  const preferenceStore = createPreferenceStore();

  preferenceStore.set('language', 'tr');

  expect(preferenceStore.get('language')).toBe('tr');
});

test('returns undefined for a missing value', () => {
  expect(createPreferenceStore().get('language')).toBeUndefined();
});
