import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keyStore } from './keyStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('reads the key of the named entry', async () => {
  jest
    .mocked(getGenericPassword)
    .mockImplementation(
      async options =>
        options?.service === 'ledger' && ({ password: 'a2V5' } as never),
    );

  expect(await keyStore.get('ledger')).toBe('a2V5');
});

test('resolves with null for a missing entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keyStore.get('ledger')).toBeNull();
});

test('rejects for an unreadable entry', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('E_INTERNAL_ERROR'));

  await expect(keyStore.get('ledger')).rejects.toThrow('E_INTERNAL_ERROR');
});

test('stores the key for this device only, without user authentication', async () => {
  jest
    .mocked(setGenericPassword)
    .mockResolvedValue({ service: 'ledger' } as never);

  await keyStore.set('ledger', 'a2V5');

  expect(setGenericPassword).toHaveBeenCalledWith('saldora', 'a2V5', {
    service: 'ledger',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the key', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keyStore.set('ledger', 'a2V5')).rejects.toThrow(
    'did not store entry "ledger"',
  );
});

test('resets only the named entry', async () => {
  await keyStore.reset('ledger');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'ledger' });
});
