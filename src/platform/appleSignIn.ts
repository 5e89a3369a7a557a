import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleSignIn } from '../shared/types/account';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

export function createAppleSignIn(): AppleSignIn {
  return {
    // False on Android, where the native module does not exist.
    isSupported: appleAuth.isSupported,

    async requestCredential(nonce) {
      try {
        // The library sends Apple the SHA-256 hash of `nonce`.
        const { identityToken, authorizationCode } =
          await appleAuth.performRequest({
            requestedOperation: appleAuth.Operation.LOGIN,
            requestedScopes: [appleAuth.Scope.EMAIL],
            nonce,
          });
        if (!identityToken || !authorizationCode) {
          throw new Error(
            "Apple's credential lacks identityToken or authorizationCode",
          );
        }
        return { identityToken, authorizationCode };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
