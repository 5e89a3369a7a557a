import { t } from 'i18next';
import type { Formatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatEntryDays } from '../../drives';
import type { CardVariant } from './cardLayout';

export interface CardStatistic {
  label: string;
  value: string;
  unit?: string;
}

/** All the text of a card. */
export interface CardContent {
  date: string;
  title: string;
  /** The towns, if `title` is the name of the drive or trip. */
  subtitle: string | null;
  distance: CardStatistic;
  /** Shown beside `distance`. */
  totals: CardStatistic[];
  /** Omits what was not measured. Never includes the top speed. */
  statistics: CardStatistic[];
}

function listMeasuredStatistics(
  entry: HistoryEntry,
  { formatAltitude, formatGrade, formatNumber, formatSpeed }: Formatters,
): CardStatistic[] {
  const formatCount = (count: number) => ({ value: formatNumber(count) });
  const { leftTurns, rightTurns } = entry;
  const turnCount =
    leftTurns === null || rightTurns === null ? null : leftTurns + rightTurns;
  const candidates = [
    ['climbed', entry.elevGainM, formatAltitude],
    ['highest', entry.maxAltM, formatAltitude],
    ['steepest', entry.maxClimbPct, formatGrade],
    ['average', entry.avgSpeedMps, formatSpeed],
    ['turns', turnCount, formatCount],
    ['brakes', entry.brakes, formatCount],
    ['stops', entry.stops, formatCount],
    ['laneChanges', entry.laneChanges, formatCount],
  ] as const;
  return candidates.flatMap(([name, value, formatValue]) =>
    value === null
      ? []
      : { label: t(`sharing:card.${name}`), ...formatValue(value) },
  );
}

export function buildCardContent(
  entry: HistoryEntry,
  townTitle: string | null,
  variant: CardVariant,
  formatters: Formatters,
): CardContent {
  const { formatDistance, formatDuration, formatNumber } = formatters;
  const towns = townTitle ?? entry.startPlace ?? t('unknownPlace');
  const duration = {
    label: t('sharing:card.time'),
    ...formatDuration(entry.durationS),
  };
  const cellCount = {
    label: t('sharing:card.cells'),
    value: formatNumber(entry.cellCount),
  };
  const isDetailed = variant === 'detailed';
  return {
    date: formatEntryDays(entry, formatters, 'long'),
    title: entry.name ?? towns,
    subtitle: entry.name === null ? null : towns,
    distance: {
      label: t('sharing:card.distance'),
      ...formatDistance(entry.distanceM),
    },
    totals: isDetailed ? [duration, cellCount] : [duration],
    statistics: isDetailed ? listMeasuredStatistics(entry, formatters) : [],
  };
}
