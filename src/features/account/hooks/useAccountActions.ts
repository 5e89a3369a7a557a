import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { getApiErrorMessage, logUnexpectedError } from '../utils/apiErrors';

/** Logs an unexpected `error`, and returns the user's text for any error. */
function reportActionError(error: unknown): string {
  logUnexpectedError('A user action', error);
  return getApiErrorMessage(error);
}

/** A `useAsyncAction` whose toast names the cause of a failed request. */
export function useApiAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const showToast = useToast();
  return useAsyncAction(action, error =>
    showToast(reportActionError(error), 'error'),
  );
}

/** Like `useApiAction`, for a form or a sheet that shows the last attempt's error itself. */
export function useInlineApiAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> & { errorMessage: string | null } {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const asyncAction = useAsyncAction(
    (...parameters: Parameters) => {
      setErrorMessage(null);
      return action(...parameters);
    },
    error => setErrorMessage(reportActionError(error)),
  );
  return { ...asyncAction, errorMessage };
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
