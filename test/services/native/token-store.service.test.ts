import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { tokenStore } from '../../../src/services/native/token-store.service';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'NoAuth' },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(async () => true),
}));

const session = { userId: 'user-1', token: 'token-1' };
const readKeychain = getGenericPassword as jest.Mock;
const writeKeychain = setGenericPassword as jest.Mock;

test('returns null for an empty keychain', async () => {
  expect(await tokenStore.getSession()).toBeNull();
});

test('returns the stored session', async () => {
  readKeychain.mockResolvedValueOnce({
    username: 'user-1',
    password: 'token-1',
  });

  expect(await tokenStore.getSession()).toEqual(session);
});

test.each([
  ['for this device only on iOS', { accessible: 'ThisDeviceOnly' }],
  ['without a biometric prompt on Android', { storage: 'NoAuth' }],
])('stores the session %s', async (_description, expectedOptions) => {
  await tokenStore.setSession(session);

  expect(writeKeychain).toHaveBeenCalledWith(
    'user-1',
    'token-1',
    expect.objectContaining(expectedOptions),
  );
});

test('rejects when the keychain refuses a write', async () => {
  writeKeychain.mockResolvedValueOnce(false);

  await expect(tokenStore.setSession(session)).rejects.toThrow(
    'setGenericPassword failed',
  );
});

test('rejects when the keychain cannot be read', async () => {
  readKeychain.mockRejectedValueOnce(new Error('Decryption failed'));

  await expect(tokenStore.getSession()).rejects.toThrow('Decryption failed');
});

test('clears the entry that it wrote', async () => {
  await tokenStore.setSession(session);
  const { service } = writeKeychain.mock.lastCall[2];

  await tokenStore.clearSession();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
