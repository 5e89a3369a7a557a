import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import type { ApiErrorCode } from '../../../common/api';
import { hasErrorCode, logUnexpectedError } from '../../services/api/ApiError';
import { getApiErrorMessage } from '../../services/api/apiMessages';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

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

/** Returns a rejection handler that shows an error with one of `codes` under the form's `field`, and rethrows any other. */
export function createFieldErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  field: FieldPath<Values>,
  codes: ApiErrorCode[],
): (error: unknown) => void {
  return error => {
    if (!hasErrorCode(error, ...codes)) {
      throw error;
    }
    setError(
      field,
      { message: getApiErrorMessage(error) },
      { shouldFocus: true },
    );
  };
}
