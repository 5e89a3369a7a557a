import { t } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/units';
import type { Clock } from '../types/device';
import type { DayRange } from '../types/history';
import { getLocalDay, getToday, getYear } from './localDay';
import { memoize } from './memoize';

const DAY_STYLES = {
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 Jan */
  medium: { weekday: 'long', day: 'numeric', month: 'short' },
  /** Friday 8 January 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

// Callers add the UTC offset, so that a drive keeps the local time at which it was driven.
const getUtcFormat = memoize(
  (locale: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
);

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters(
  locale: string,
  uses24HourClock: boolean,
  clock: Clock,
) {
  /** Formats a YYYY-MM-DD or YYYY-MM date. Any year but the current one is always shown. */
  function formatIsoDate(
    isoDate: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const isCurrentYear = getYear(getToday(clock)) === getYear(isoDate);
    return getUtcFormat(
      locale,
      isCurrentYear ? options : { ...options, year: 'numeric' },
    ).format(Date.parse(isoDate));
  }

  function formatDay(day: string, style: DayStyle = 'medium'): string {
    return formatIsoDate(day, DAY_STYLES[style]);
  }

  return {
    formatDay,

    /** Returns "Today", "Yesterday" or the result of `formatDay`. */
    formatRelativeDay(day: string, style?: DayStyle): string {
      const ageMs = Date.parse(getToday(clock)) - Date.parse(day);
      if (ageMs === 0) {
        return t('today');
      }
      return ageMs === DAY_MS ? t('yesterday') : formatDay(day, style);
    },

    /** Formats the date of `timestampMs` in the phone's time zone. */
    formatDate: (timestampMs: number, style?: DayStyle) =>
      formatDay(
        getLocalDay(timestampMs, clock.getUtcOffsetMinutes(timestampMs)),
        style,
      ),

    /** Formats `month` (YYYY-MM, which is also a season ID) for use inside a sentence. */
    formatMonth(month: string): string {
      const text = formatIsoDate(month, { month: 'long' });
      // Spanish months are lower case, but Intl capitalizes a stand-alone one for es-UY and es-PE.
      return locale.startsWith('es') ? text.toLowerCase() : text;
    },

    formatMonthTitle: (month: string) =>
      capitalizeText(formatIsoDate(month, { month: 'long' })),

    formatMonthAndYear: (month: string) =>
      capitalizeText(formatIsoDate(month, { month: 'long', year: 'numeric' })),

    formatWeekday: (day: string) =>
      capitalizeText(
        getUtcFormat(locale, { weekday: 'short' }).format(Date.parse(day)),
      ),

    /** The first day never has its year. */
    formatDayRange(
      { firstDay, lastDay }: DayRange,
      lastDayStyle: DayStyle = 'short',
    ): string {
      const start = getUtcFormat(locale, DAY_STYLES.short).format(
        Date.parse(firstDay),
      );
      const end = formatDay(lastDay, lastDayStyle);
      return firstDay === lastDay ? end : `${start} – ${end}`;
    },

    /** Omits the year. */
    formatShortMonth: (month: string) =>
      capitalizeText(
        getUtcFormat(locale, { month: 'short' }).format(Date.parse(month)),
      ),

    formatTime: (
      timestampMs: number,
      utcOffsetMinutes = clock.getUtcOffsetMinutes(timestampMs),
    ) =>
      getUtcFormat(locale, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }).format(timestampMs + utcOffsetMinutes * MINUTE_MS),

    /** Returns a phrase such as "5 minutes ago". */
    formatAge(timestampMs: number): string {
      const ageMs = clock.getTimeMs() - timestampMs;
      if (ageMs >= DAY_MS) {
        return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
      }
      if (ageMs >= HOUR_MS) {
        return t('age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      }
      return ageMs >= MINUTE_MS
        ? t('age.minutes', { count: Math.floor(ageMs / MINUTE_MS) })
        : t('age.now');
    },
  };
}
