import type { HeldCell, TerritoryCell } from '../../../../common/api';
import { CELL_RESOLUTION } from '../../../../common/cells';
import { colors, type ColorName } from '../../../shared/constants/theme';
import type { StyledCell } from '../../../shared/map/utils/cellSource';

export type CellStyle = Pick<
  StyledCell,
  'color' | 'fillOpacity' | 'outlineOpacity'
>;
type Ownership = HeldCell['ownership'];

/** In order of precedence. */
export const OWNERSHIPS = [
  'own',
  'club',
  'other',
] as const satisfies Ownership[];

export const OWNERSHIP_COLORS: Record<Ownership, ColorName> = {
  own: 'ownCellColor',
  club: 'clubCellColor',
  other: 'otherCellColor',
};

/** The fills differ in brightness too. A more transparent orange would blend to brown on the map. */
export const OWNERSHIP_STYLES: Record<Ownership, CellStyle> = {
  own: { color: colors.ownCellColor, fillOpacity: 0.8, outlineOpacity: 1 },
  club: { color: colors.clubCellColor, fillOpacity: 0.62, outlineOpacity: 1 },
  other: {
    color: colors.otherCellColor,
    fillOpacity: 0.8,
    outlineOpacity: 1,
  },
};

/** A hollow hexagon in the driver's colour, drawn inside a lost cell. */
export const LOST_CELL_STYLE = {
  scale: 0.6,
  fillColor: colors.background,
  outlineColor: colors.ownCellColor,
};

/** From the dimmest to the brightest. */
export const INTENSITY_STYLES: CellStyle[] = [
  { color: colors.ownCellColor, fillOpacity: 0.21, outlineOpacity: 0.6 },
  { color: colors.ownCellColor, fillOpacity: 0.38, outlineOpacity: 0.7 },
  { color: colors.ownCellColor, fillOpacity: 0.57, outlineOpacity: 0.85 },
  { color: colors.ownCellColor, fillOpacity: 0.78, outlineOpacity: 1 },
];

// The minimum value for each entry of INTENSITY_STYLES after the first.
const DRIVE_COUNT_THRESHOLDS = [2, 4, 10];
const COVERAGE_THRESHOLDS = [0.3, 0.55, 0.8];

const CHILDREN_PER_CELL = 7;

function selectIntensityStyle(value: number, thresholds: number[]): CellStyle {
  return INTENSITY_STYLES[
    thresholds.filter(threshold => value >= threshold).length
  ]!;
}

export function getDriveCountStyle(driveCount: number): CellStyle {
  return selectIntensityStyle(driveCount, DRIVE_COUNT_THRESHOLDS);
}

/**
 * Styles a parent of `resolution` with `cellCount` held descendants. Coverage is logarithmic: 0 for
 * one cell, 1 for all, and about 0.5 for one road across the parent at any resolution.
 */
export function getCoverageStyle(
  cellCount: number,
  resolution: number,
): CellStyle {
  const descendantCount = CHILDREN_PER_CELL ** (CELL_RESOLUTION - resolution);
  return selectIntensityStyle(
    Math.log(cellCount) / Math.log(descendantCount),
    COVERAGE_THRESHOLDS,
  );
}

/** Returns the ownership with the highest count. */
export function getOwnership(cell: TerritoryCell): Ownership {
  const maxCount = Math.max(cell.ownCount, cell.clubCount, cell.otherCount);
  return OWNERSHIPS.find(ownership => cell[`${ownership}Count`] === maxCount)!;
}
