import i18next from 'i18next';
import { languageSchema, type Language } from '../../../../common/api';

/** Returns the app's language, for requests whose result contains text. */
export function getApiLanguage(): Language {
  return languageSchema.parse(i18next.resolvedLanguage);
}
