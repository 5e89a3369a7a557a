import { getResolution, isValidCell } from 'h3-js';

export const CELL_RESOLUTION = 9;
const AVERAGE_CELL_AREA_M2 = 105_000;
export const MAX_CELLS_PER_UPLOAD = 5000;

/** The server accepts the gaps that two privacy zones of up to this radius leave in an upload. */
export const MAX_PRIVACY_ZONE_RADIUS_M = 1500;

/** A viewport read returns the descendants this many resolutions below each parent cell. */
export const VIEWPORT_PARENT_DEPTH = 3;

/** Parents of this resolution yield single cells. Coarser parents yield aggregates. */
export const MAX_PARENT_RESOLUTION = CELL_RESOLUTION - VIEWPORT_PARENT_DEPTH;

// h3-js also accepts upper case and leading zeros, which would give one cell several IDs.
const CANONICAL_ID_PATTERN = /^8[0-9a-f]{14}$/;

function isCanonicalId(id: string): boolean {
  return CANONICAL_ID_PATTERN.test(id) && isValidCell(id);
}

export function isValidCellId(id: string): boolean {
  return isCanonicalId(id) && getResolution(id) === CELL_RESOLUTION;
}

export function isValidParentId(id: string): boolean {
  return isCanonicalId(id) && getResolution(id) <= MAX_PARENT_RESOLUTION;
}

export function computeAreaM2(cellCount: number): number {
  return cellCount * AVERAGE_CELL_AREA_M2;
}
