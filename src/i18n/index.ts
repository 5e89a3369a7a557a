// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { DeviceLocale } from '../shared/types/device';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const RESOURCES = { en, es };

export const SUPPORTED_LANGUAGES = Object.keys(RESOURCES);

/** Returns a supported language with the phone's region, which selects number and date formats. */
export function resolveLocale({
  languageTag,
  countryCode,
}: Omit<DeviceLocale, 'uses24HourClock'>): string {
  const [language = ''] = languageTag.split('-');
  // react-native-localize reports the region 419, Latin America, as UN.
  const region = countryCode === 'UN' ? '419' : countryCode;
  return `${language in RESOURCES ? language : 'en'}-${region}`;
}

/** Initializes the global i18next instance synchronously. */
export function initializeI18n(locale: string): void {
  i18next.use(initReactI18next).init({
    resources: RESOURCES,
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
