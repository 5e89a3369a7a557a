import { apiRoutes } from '../../../common/api';
import type { ApiClient } from '../../shared/types/accountServices';
import { hasValidSession, type SessionStore } from '../../store/sessionStore';
import type { AccountDependencies } from '../appServices';
import { ApiError, hasErrorCode } from './ApiError';
import { createHttpClient } from './createHttpClient';

function isResponseLost(error: unknown, wasOnline: boolean): boolean {
  return (
    hasErrorCode(error, 'timeout', 'invalid_response') ||
    (wasOnline && hasErrorCode(error, 'network_error'))
  );
}

/** Every request of the app passes through this client, which enforces device-only mode. */
export function createApiClient(
  {
    configuration,
    httpAdapter,
    networkStatus,
    settingsStore,
    tokenStore,
  }: AccountDependencies,
  sessionStore: SessionStore,
): ApiClient {
  const httpClient = createHttpClient(configuration.apiBaseUrl, httpAdapter);

  const sendIfPermitted: ApiClient['sendRequest'] = async (
    name,
    request,
    options,
  ) => {
    if (settingsStore.getState().deviceOnly && !options?.isDeviceOnlyOptIn) {
      throw new ApiError(
        'device_only',
        `${name} is not permitted in device-only mode`,
      );
    }
    return httpClient.sendRequest(name, request, options);
  };

  /** The keychain outlives an uninstall on iOS, so a token without a stored session is ignored. */
  async function readSessionToken(): Promise<string | null> {
    return hasValidSession(sessionStore.getState())
      ? tokenStore.readToken()
      : null;
  }

  async function expireSession(rejectedToken: string | null) {
    // The rejected token may belong to a session that has since been replaced.
    const isCurrentToken = (await readSessionToken()) === rejectedToken;
    if (isCurrentToken && hasValidSession(sessionStore.getState())) {
      await sessionStore.saveState({ isExpired: true });
    }
  }

  return {
    async sendRequest(name, request, options) {
      if (apiRoutes[name].auth === 'none') {
        return sendIfPermitted(name, request, options);
      }
      const sessionToken = options?.sessionToken ?? (await readSessionToken());
      const accountId = sessionStore.getState().account?.id;
      if (options?.accountId && options.accountId !== accountId) {
        throw new ApiError(
          'unauthorized',
          `${name} is for account ${options.accountId}, which is not signed in`,
        );
      }
      const wasOnline = networkStatus.isOnline();
      try {
        if (sessionToken === null) {
          throw new ApiError(
            'unauthorized',
            `${name} requires a session token`,
          );
        }
        return await sendIfPermitted(name, request, {
          ...options,
          sessionToken,
        });
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) {
          await expireSession(sessionToken);
        }
        if (
          apiRoutes[name].method !== 'GET' &&
          isResponseLost(error, wasOnline)
        ) {
          throw new ApiError(
            'response_lost',
            `${name} got no response from the API`,
          );
        }
        throw error;
      }
    },
  };
}
