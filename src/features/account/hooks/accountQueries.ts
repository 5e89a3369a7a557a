import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SignInResult } from '../../../../common/api';
import { logUnexpectedError } from '../../../services/api/ApiError';
import { getApiLanguage } from '../../../services/api/apiMessages';
import {
  requestAppleSession,
  requestSignInLink,
} from '../../../services/session/signIn';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useApiQuery } from '../../../shared/hooks/useApiQuery';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useSignOut } from '../../../shared/hooks/useSession';
import { useToast } from '../../../shared/hooks/useToast';

export function useSignIn() {
  const services = useServices();
  const navigation = useAppNavigation();

  // A user who has left the screen expects to be signed out, so a late session is discarded.
  async function storeSession(result: SignInResult | null) {
    if (result && navigation.isFocused()) {
      await services.session.storeSignIn(result);
    }
  }

  return {
    requestSignInLink: (email: string) => requestSignInLink(services, email),
    verifySignInLink: (email: string, token: string) =>
      services.apiClient
        .sendRequest('verifySignInLink', { body: { email, token } })
        .then(storeSession),
    signInWithApple: () => requestAppleSession(services).then(storeSession),
  };
}

/** The mutation takes the link's token. */
export function useLinkVerification(email: string) {
  const { verifySignInLink } = useSignIn();
  return useMutation({
    mutationFn: (token: string) => verifySignInLink(email, token),
    onError: error => logUnexpectedError('Verifying the sign-in link', error),
  });
}

export function useSignOutAction(): AsyncAction<[]> {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const showToast = useToast();
  return useAsyncAction(async () => {
    await signOut();
    showToast(t('signedOut'));
  });
}

export function useAccountRefresh(): AsyncAction<[]> {
  return useApiAction(useServices().session.refreshAccount);
}

/** The `hidePublic` setting changes only after the server has stored the value. */
export function useSetHidePublic(): AsyncAction<[hidePublic: boolean]> {
  const { session } = useServices();
  return useApiAction(hidePublic => session.updateProfile({ hidePublic }));
}

export function useProfileUpdate() {
  return useServices().session.updateProfile;
}

export function useAccountDeletion() {
  return useServices().session.deleteAccount;
}

/** The notice for a deletion that the app discovered after the fact. */
export function useDeletionNotice() {
  const { sessionStore } = useServices();
  const isVisible = useStore(
    sessionStore,
    state => state.isDeletionUnacknowledged,
  );
  const dismissAction = useAsyncAction(() =>
    sessionStore.saveState({ isDeletionUnacknowledged: false }),
  );
  return { isVisible, dismissNotice: dismissAction.run };
}

export function useCitySearch(query: string) {
  return useApiQuery(
    'searchCities',
    { query: { query, language: getApiLanguage() } },
    { isPersisted: false, placeholderData: keepPreviousData },
  );
}
