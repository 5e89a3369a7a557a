import { useMemo } from 'react';
import { resolveLocale } from '../../i18n';
import { createDateFormatters } from '../utils/dateFormatters';
import { createQuantityFormatters } from '../utils/quantityFormatters';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export type Formatters = ReturnType<typeof useFormatters>;

/** Returns formatters for the phone's locale and the chosen units. */
export function useFormatters() {
  const { clock, deviceLocale } = useServices();
  const units = useSettings(settings => settings.units);

  return useMemo(() => {
    const locale = resolveLocale(deviceLocale);
    return {
      ...createQuantityFormatters(locale, units),
      ...createDateFormatters(locale, deviceLocale.uses24HourClock, clock),
    };
  }, [clock, deviceLocale, units]);
}
