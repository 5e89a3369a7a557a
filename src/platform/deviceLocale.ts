import {
  findBestLanguageTag,
  getCountry,
  uses24HourClock,
} from 'react-native-localize';
import { SUPPORTED_LANGUAGES } from '../i18n';
import type { DeviceLocale } from '../shared/types/device';

export function readDeviceLocale(): DeviceLocale {
  return {
    languageTag: findBestLanguageTag(SUPPORTED_LANGUAGES)?.languageTag ?? 'en',
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  };
}
