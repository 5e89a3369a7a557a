import { t } from 'i18next';
import type { Formatters } from '../../../shared/hooks/useFormatters';
import type { Drive } from '../../../shared/types/drive';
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
  /** The start place, if `title` is the drive's name. */
  subtitle: string | null;
  distance: CardStatistic;
  /** Shown beside `distance`. */
  totals: CardStatistic[];
  /** Omits what was not measured. Never includes the top speed. */
  statistics: CardStatistic[];
}

function listMeasuredStatistics(
  drive: Drive,
  { formatAltitude, formatGrade, formatNumber, formatSpeed }: Formatters,
): CardStatistic[] {
  const formatCount = (count: number) => ({ value: formatNumber(count) });
  const { leftTurns, rightTurns } = drive;
  const turnCount =
    leftTurns === null || rightTurns === null ? null : leftTurns + rightTurns;
  const candidates = [
    ['climbed', drive.elevGainM, formatAltitude],
    ['highest', drive.maxAltM, formatAltitude],
    ['steepest', drive.maxClimbPct, formatGrade],
    ['average', drive.avgSpeedMps, formatSpeed],
    ['turns', turnCount, formatCount],
    ['brakes', drive.brakes, formatCount],
    ['stops', drive.stops, formatCount],
    ['laneChanges', drive.laneChanges, formatCount],
  ] as const;
  return candidates.flatMap(([name, value, formatValue]) =>
    value === null
      ? []
      : { label: t(`sharing:card.${name}`), ...formatValue(value) },
  );
}

export function buildCardContent(
  drive: Drive,
  variant: CardVariant,
  formatters: Formatters,
): CardContent {
  const { formatDay, formatDistance, formatDuration, formatNumber } =
    formatters;
  const startPlace = drive.startPlace ?? t('unknownPlace');
  const duration = {
    label: t('sharing:card.time'),
    ...formatDuration(drive.durationS),
  };
  const cellCount = {
    label: t('sharing:card.cells'),
    value: formatNumber(drive.cellCount),
  };
  const isDetailed = variant === 'detailed';
  return {
    date: formatDay(drive.day, 'long'),
    title: drive.name ?? startPlace,
    subtitle: drive.name === null ? null : startPlace,
    distance: {
      label: t('sharing:card.distance'),
      ...formatDistance(drive.distanceM),
    },
    totals: isDetailed ? [duration, cellCount] : [duration],
    statistics: isDetailed ? listMeasuredStatistics(drive, formatters) : [],
  };
}
