import { t } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/units';

/** Returns a phrase such as "23 days left". */
export function formatRemainingTime(remainingMs: number): string {
  const ns = 'territory';
  if (remainingMs >= DAY_MS) {
    return t('season.remaining.days', {
      ns,
      count: Math.floor(remainingMs / DAY_MS),
    });
  }
  if (remainingMs >= HOUR_MS) {
    return t('season.remaining.hours', {
      ns,
      count: Math.floor(remainingMs / HOUR_MS),
    });
  }
  return remainingMs > 0
    ? t('season.remaining.minutes', {
        ns,
        count: Math.ceil(remainingMs / MINUTE_MS),
      })
    : t('season.remaining.none', { ns });
}
