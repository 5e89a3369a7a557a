import { colors, type ColorName } from '../../../shared/constants/theme';
import type { DistancesByDay } from '../../../shared/types/periodStatistics';

/** How a calendar draws a day. */
export interface DayStyle {
  /** `Path` props. */
  paint: {
    fill: string;
    fillOpacity: number;
    stroke: string;
    strokeOpacity: number;
  };
  textColor: ColorName;
}

function createDayStyle(
  color: string,
  fillOpacity: number,
  strokeOpacity: number,
  textColor: ColorName,
): DayStyle {
  return {
    paint: { fill: color, fillOpacity, stroke: color, strokeOpacity },
    textColor,
  };
}

const FUTURE_DAY_STYLE = createDayStyle(
  colors.textSecondary,
  0,
  0.12,
  'textMuted',
);
const INACTIVE_DAY_STYLE = createDayStyle(
  colors.textSecondary,
  0.1,
  0.1,
  'textSecondary',
);

/** From the shortest distance to the longest. */
export const ACTIVE_DAY_STYLES = [
  createDayStyle(colors.accent, 0.26, 0.7, 'textPrimary'),
  createDayStyle(colors.accent, 0.46, 0.85, 'textPrimary'),
  createDayStyle(colors.accent, 0.72, 1, 'textOnAccent'),
  createDayStyle(colors.accent, 1, 1, 'textOnAccent'),
];

/** Shades an active day by its rank among the active days, so that one long trip dims no other day. */
export function createDayStyleSelector(
  distancesByDay: DistancesByDay,
  today: string,
): (day: string) => DayStyle {
  const sortedDistancesM = [...distancesByDay.values()].sort((a, b) => a - b);
  return day => {
    const distanceM = distancesByDay.get(day);
    if (distanceM === undefined) {
      return day > today ? FUTURE_DAY_STYLE : INACTIVE_DAY_STYLE;
    }
    const rankFraction =
      (sortedDistancesM.lastIndexOf(distanceM) + 1) / sortedDistancesM.length;
    return ACTIVE_DAY_STYLES[
      Math.ceil(rankFraction * ACTIVE_DAY_STYLES.length) - 1
    ]!;
  };
}
