import { t } from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import type { Formatters } from '../../../shared/hooks/useFormatters';
import type {
  DriveEventType,
  DriveStatistics,
} from '../../../shared/types/driveStatistics';
import { formatPreciseDuration } from '../../../shared/utils/quantityFormatters';
import { EVENT_TYPES } from './eventTypes';

export type StatisticSectionName = 'elevation' | 'pace' | 'handling';

interface FormattedNumber {
  value: string;
  unit?: string;
}

export interface StatisticItem {
  label: string;
  icon: IconName;
  /** Null if the statistic was not measured. */
  quantity: FormattedNumber | null;
  /** Set if the statistic counts at least one event that the map can show. */
  eventType?: DriveEventType;
}

type GridStatistic = Exclude<
  keyof DriveStatistics,
  'distanceM' | 'durationS' | 'movingS' | 'gapDistanceM' | 'gapDurationS'
>;

/** Returns the items of each section of the statistic grid. */
export function buildStatisticItems(
  statistics: DriveStatistics,
  { formatAltitude, formatGrade, formatNumber, formatSpeed }: Formatters,
): Record<StatisticSectionName, StatisticItem[]> {
  function buildItem(
    statistic: GridStatistic,
    icon: IconName,
    formatValue: (value: number) => FormattedNumber,
  ): StatisticItem {
    const value = statistics[statistic];
    return {
      label: t(`driveDetail:statistics.${statistic}`),
      icon,
      quantity: value === null ? null : formatValue(value),
    };
  }

  function buildEventItem(eventType: DriveEventType): StatisticItem {
    const { statistic, icon } = EVENT_TYPES[eventType];
    const item = buildItem(statistic, icon, count => ({
      value: formatNumber(count),
    }));
    return statistics[statistic] ? { ...item, eventType } : item;
  }

  return {
    elevation: [
      buildItem('elevGainM', 'arrow-top-right', formatAltitude),
      buildItem('elevLossM', 'arrow-bottom-right', formatAltitude),
      buildItem('maxClimbPct', 'slope-uphill', formatGrade),
      buildItem('maxDescentPct', 'slope-downhill', formatGrade),
      buildItem('maxAltM', 'image-filter-hdr', formatAltitude),
    ],
    pace: [
      buildItem('avgSpeedMps', 'speedometer-medium', formatSpeed),
      buildItem('topSpeedMps', 'speedometer', formatSpeed),
      buildEventItem('stop'),
      buildItem('stoppedS', 'timer-pause-outline', formatPreciseDuration),
    ],
    handling: [
      buildEventItem('left_turn'),
      buildEventItem('right_turn'),
      buildEventItem('brake'),
      buildEventItem('lane_change'),
    ],
  };
}
