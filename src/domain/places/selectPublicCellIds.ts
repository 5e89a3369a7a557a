import { latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import type { DrivePlaces } from '../../shared/types/place';
import type { DriveEndpoints } from './driveEndpoints';
import {
  listPrivacyZones,
  listZoneCellIds,
  type ZoneSettings,
} from './privacyZones';

interface DriveGeometry {
  cellIds: readonly string[];
  endpoints: DriveEndpoints;
  places: DrivePlaces;
}

/** Returns the cells of a drive that may leave the phone, in the order of `cellIds`. */
export function selectPublicCellIds(
  { cellIds, endpoints, places }: DriveGeometry,
  settings: ZoneSettings,
): string[] {
  const zoneCellIds = listPrivacyZones(places, settings).flatMap(
    listZoneCellIds,
  );
  // The last entry of `cellIds` is not the last cell if the drive ends in one that it crossed before.
  const parkingCellIds = (settings.hideParking ? endpoints : []).map(
    ({ latitude, longitude }) =>
      latLngToCell(latitude, longitude, CELL_RESOLUTION),
  );
  const privateIds = new Set([...zoneCellIds, ...parkingCellIds]);
  return cellIds.filter(cellId => !privateIds.has(cellId));
}
