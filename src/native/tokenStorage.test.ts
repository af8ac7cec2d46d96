import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {createTokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async (_account, _token, {service, storage}) => ({service, storage})),
}));

const tokenStorage = createTokenStorage();

it('reads the stored token', async () => {
  getGenericPassword.mockResolvedValue({username: 'courier', password: 'token'});

  expect(await tokenStorage.readToken()).toBe('token');
});

it('returns null when no token is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.readToken()).toBeNull();
});

it('rejects a failed read instead of reporting a missing token', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStorage.readToken()).rejects.toThrow('User interaction is not allowed');
});

it('stores the token so that it is readable while the screen is locked', async () => {
  await tokenStorage.writeToken('token');

  expect(setGenericPassword.mock.lastCall).toMatchObject([
    'courier',
    'token',
    {accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, storage: STORAGE_TYPE.AES_GCM_NO_AUTH},
  ]);
});

it('rejects when the keychain reports a failed write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('token')).rejects.toThrow('setGenericPassword returned false');
});

it('removes the item that it wrote', async () => {
  await tokenStorage.writeToken('token');
  const [, , {service}] = setGenericPassword.mock.lastCall;

  await tokenStorage.removeToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({service});
});
