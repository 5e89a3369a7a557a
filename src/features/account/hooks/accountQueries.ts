import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { logUnexpectedError } from '../../../services/api/ApiError';
import { getApiLanguage } from '../../../services/api/apiMessages';
import {
  requestSignInLink,
  signInWithApple,
  verifySignInLink,
} from '../../../services/session/signIn';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useApiQuery } from '../../../shared/hooks/useApiQuery';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';

export function useSignIn() {
  const services = useServices();
  return {
    requestSignInLink: (email: string) => requestSignInLink(services, email),
    verifySignInLink: (email: string, token: string) =>
      verifySignInLink(services, email, token),
    signInWithApple: () => signInWithApple(services),
  };
}

/** The mutation takes the link's token. */
export function useLinkVerification(email: string) {
  const services = useServices();
  return useMutation({
    mutationFn: (token: string) => verifySignInLink(services, email, token),
    onError: error => logUnexpectedError('Verifying the sign-in link', error),
  });
}

export function useSignOut(): AsyncAction<[]> {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const showToast = useToast();
  return useAsyncAction(async () => {
    await session.signOut();
    showToast(t('signedOut'));
  });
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

export function useCitySearch(query: string) {
  return useApiQuery(
    'searchCities',
    { query: { query, language: getApiLanguage() } },
    { isPersisted: false, placeholderData: keepPreviousData },
  );
}
