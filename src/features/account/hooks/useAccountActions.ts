import { useTranslation } from 'react-i18next';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { getApiErrorMessage, logUnexpectedError } from '../utils/apiErrors';

/** A `useAsyncAction` whose toast names the cause of a failed request. */
export function useApiAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const showToast = useToast();
  return useAsyncAction(action, error => {
    logUnexpectedError('A user action', error);
    showToast(getApiErrorMessage(error), 'error');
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
