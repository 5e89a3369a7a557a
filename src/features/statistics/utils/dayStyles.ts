import { colors, type ColorName } from '../../../shared/constants/theme';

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
  createDayStyle(colors.accent, 0.2, 0.6, 'textPrimary'),
  createDayStyle(colors.accent, 0.4, 0.8, 'textPrimary'),
  createDayStyle(colors.accent, 0.72, 1, 'textOnAccent'),
  createDayStyle(colors.accent, 1, 1, 'textOnAccent'),
];

/** Fixed, so that a shade means the same in every period. */
const STYLE_THRESHOLDS_M = [15_000, 30_000, 60_000];

/** `distanceM` is undefined if `day` has no drive. */
export function selectDayStyle(
  day: string,
  distanceM: number | undefined,
  today: string,
): DayStyle {
  if (distanceM === undefined) {
    return day > today ? FUTURE_DAY_STYLE : INACTIVE_DAY_STYLE;
  }
  const reachedThresholds = STYLE_THRESHOLDS_M.filter(
    thresholdM => distanceM >= thresholdM,
  );
  return ACTIVE_DAY_STYLES[reachedThresholds.length]!;
}
