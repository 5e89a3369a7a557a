import { t } from 'i18next';
import { findBestLanguageTag, getCountry } from 'react-native-localize';
import { initializeI18n, resolveLocale } from '../../src/i18n';
import { readDeviceLocale } from '../../src/platform/deviceLocale';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getCountry: jest.fn(),
  uses24HourClock: () => true,
}));

/** Both native modules replace the region 419 with `UN`. */
function setSystemLocale(systemLocale: string): void {
  const { language, region } = new Intl.Locale(systemLocale);
  jest.mocked(getCountry).mockReturnValue(region === '419' ? 'UN' : region!);
  jest.mocked(findBestLanguageTag).mockImplementation(languageTags => {
    const languageTag = languageTags.find(tag => tag === language);
    return languageTag ? { languageTag, isRTL: false } : undefined;
  });
}

it.each([
  ['es-419', '12,345.6'],
  ['es-ES', '12.345,6'],
  ['es-MX', '12,345.6'],
  ['en-US', '12,345.6'],
  ['de-DE', '12.345,6'],
])('formats a number on a %s phone as %s', (systemLocale, expected) => {
  setSystemLocale(systemLocale);
  const locale = resolveLocale(readDeviceLocale());
  expect(new Intl.NumberFormat(locale).format(12345.6)).toBe(expected);
});

it.each([
  ['es-419', 'Hoy'],
  ['de-DE', 'Today'],
])('translates on a %s phone to "%s"', (systemLocale, expected) => {
  setSystemLocale(systemLocale);
  initializeI18n(resolveLocale(readDeviceLocale()));
  expect(t('today')).toBe(expected);
});
