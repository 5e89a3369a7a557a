import { t } from 'i18next';
import type { FieldError } from 'react-hook-form';
import {
  CLUB_NAME_LENGTH,
  DISPLAY_NAME_LENGTH,
  isValidationKey,
} from '../../../../common/api';
import { en } from '../../../i18n/locales/en';
import { logError } from '../../../shared/utils/logError';
import { ApiError } from '../api/ApiError';

function isTranslatedCode(
  code: string,
): code is keyof typeof en.account.errors {
  return Object.hasOwn(en.account.errors, code);
}

/** Falls back to the server's own message for a code that a later server added. */
export function translateErrorBody({
  code,
  message,
}: Pick<ApiError, 'code' | 'message'>): string {
  return isTranslatedCode(code)
    ? t(`errors.${code}`, { ns: 'account' })
    : message;
}

/** Returns the user's text for any rejection of a request. */
export function getApiErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? translateErrorBody(error)
    : t('actionError');
}

/** Translates the issue of a form schema. A message set with `setError` is returned unchanged. */
export function getFieldErrorMessage({
  message = '',
}: Pick<FieldError, 'message'>): string {
  return isValidationKey(message)
    ? t(`validation.${message}`, {
        ns: 'account',
        displayName: DISPLAY_NAME_LENGTH,
        clubName: CLUB_NAME_LENGTH,
      })
    : message;
}

/** For background work, where a failed request is routine and the next trigger repeats it. */
export function logUnexpectedError(operation: string, error: unknown): void {
  if (!(error instanceof ApiError)) {
    logError(operation, error);
  }
}
