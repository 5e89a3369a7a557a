import { randomUUID } from 'node:crypto';
import { gridDisk, latLngToCell } from 'h3-js';
import type { DriveUpload } from '../../../common/api';

export const MONTEVIDEO_ID = '3441575';
export const SALTO_ID = '3440714';
export const PRAGUE_ID = '3067696';

/** A Wednesday. */
export const DEFAULT_TIME = '2026-10-14T15:30:00.000Z';

const CELL_IDS = gridDisk(latLngToCell(-34.88, -56.16, 9), 41);

/** Returns `cellCount` of about 5,000 fixed cells around Montevideo. */
export function getCellIds(startIndex: number, cellCount: number): string[] {
  return CELL_IDS.slice(startIndex, startIndex + cellCount);
}

export function createUpload(
  overrides: Partial<DriveUpload> = {},
): DriveUpload {
  const { claimedAt = DEFAULT_TIME } = overrides;
  return {
    id: randomUUID(),
    day: claimedAt.slice(0, 10),
    claimedAt,
    distanceM: 10_000,
    durationS: 3 * 3600,
    cityId: MONTEVIDEO_ID,
    cellIds: getCellIds(0, 1),
    ...overrides,
  };
}
