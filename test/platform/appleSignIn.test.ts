import {
  appleAuth,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import { createAppleSignIn } from '../../src/platform/appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));

const performRequest = jest.mocked(appleAuth.performRequest);
const requestCredential = () =>
  createAppleSignIn().requestCredential('server-nonce');
const createNativeError = (code: string) =>
  Object.assign(new Error(`AuthorizationError ${code}`), { code });

it("requests only the email address, with the server's nonce", async () => {
  const credential = { identityToken: 'token', authorizationCode: 'code' };
  performRequest.mockResolvedValueOnce({
    ...credential,
    user: 'apple-user',
  } as AppleRequestResponse);

  expect(await requestCredential()).toEqual(credential);
  expect(performRequest).toHaveBeenCalledWith({
    requestedOperation: 1,
    requestedScopes: [0],
    nonce: 'server-nonce',
  });
});

it('returns null if the user cancels', async () => {
  performRequest.mockRejectedValueOnce(createNativeError('1001'));
  expect(await requestCredential()).toBeNull();
});

it('rejects on any other error', async () => {
  performRequest.mockRejectedValueOnce(createNativeError('1004'));
  await expect(requestCredential()).rejects.toThrow('1004');
});

it('rejects a credential without an identity token', async () => {
  performRequest.mockResolvedValueOnce({
    identityToken: null,
    authorizationCode: 'code',
  } as AppleRequestResponse);
  await expect(requestCredential()).rejects.toThrow('identityToken');
});
