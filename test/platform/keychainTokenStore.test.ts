import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createKeychainTokenStore } from '../../src/platform/keychainTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'app.hexmile.session';
const entry = { service, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
const tokenStore = createKeychainTokenStore();

it('writes a token that is readable on a locked phone and excluded from backups', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(entry);
  await tokenStore.writeToken('secret');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
    ...entry,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects if the token was not written', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(tokenStore.writeToken('secret')).rejects.toThrow(service);
});

it('reads the stored token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce({
    ...entry,
    username: 'session',
    password: 'secret',
  });

  expect(await tokenStore.readToken()).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({ service });
});

it('reads null without a stored token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);
  expect(await tokenStore.readToken()).toBeNull();
});

it('deletes the token', async () => {
  await tokenStore.deleteToken();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});

it('reads back the revocation queue from its own entry', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(entry);
  await tokenStore.writeRevocationQueue(['first', 'second']);
  const [username, password, options] =
    jest.mocked(setGenericPassword).mock.lastCall!;
  jest
    .mocked(getGenericPassword)
    .mockResolvedValueOnce({ ...entry, username, password });

  expect(await tokenStore.readRevocationQueue()).toEqual(['first', 'second']);
  expect(options?.service).not.toBe(service);
  expect(getGenericPassword).toHaveBeenLastCalledWith({
    service: options?.service,
  });
});

it('reads an empty revocation queue without a stored one', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);
  expect(await tokenStore.readRevocationQueue()).toEqual([]);
});
