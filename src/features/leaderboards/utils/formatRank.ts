import { t } from 'i18next';

/** Returns "Rank 4", or "Not ranked yet" for null. */
export function formatRank(rank: number | null): string {
  return rank === null
    ? t('unranked', { ns: 'leaderboards' })
    : t('rank', { ns: 'leaderboards', rank });
}
