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

/** The fills differ in brightness, so that hue is not the only distinction. */
export const OWNERSHIP_STYLES: Record<Ownership, CellStyle> = {
  own: { color: colors.ownCellColor, fillOpacity: 0.55, outlineOpacity: 0.95 },
  club: { color: colors.clubCellColor, fillOpacity: 0.4, outlineOpacity: 0.8 },
  other: {
    color: colors.otherCellColor,
    fillOpacity: 0.18,
    outlineOpacity: 0.45,
  },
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

/** Returns the style of the ownership with the highest count. */
export function getOwnershipStyle(cell: TerritoryCell): CellStyle {
  const maxCount = Math.max(cell.ownCount, cell.clubCount, cell.otherCount);
  return OWNERSHIP_STYLES[
    OWNERSHIPS.find(ownership => cell[`${ownership}Count`] === maxCount)!
  ];
}
