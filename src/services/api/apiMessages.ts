import i18next from 'i18next';
import { t } from 'i18next';
import {
  CLUB_NAME_LENGTH,
  DISPLAY_NAME_LENGTH,
  isValidationKey,
  languageSchema,
  type Language,
} from '../../../common/api';
import { en } from '../../i18n/locales/en';
import { ApiError } from './ApiError';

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
}: {
  message?: string;
}): string {
  return isValidationKey(message)
    ? t(`validation.${message}`, {
        ns: 'account',
        displayName: DISPLAY_NAME_LENGTH,
        clubName: CLUB_NAME_LENGTH,
      })
    : message;
}

/** Returns the app's language, for requests whose result contains text. */
export function getApiLanguage(): Language {
  return languageSchema.parse(i18next.resolvedLanguage);
}
