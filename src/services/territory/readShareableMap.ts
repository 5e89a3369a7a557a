import { gridDisk } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import {
  countDrivenCells,
  hasRestoredCells,
  listCoveringCells,
  listDensestCells,
} from '../../database/cellQueries';
import type { Database, Queryable } from '../../database/createDatabase';
import {
  backfillDriveIndex,
  listUnindexedDriveIds,
} from '../../database/driveIndexing';
import { listEstimatedCellIds } from '../../database/listEstimatedCellIds';
import { listMapCardPlaces } from '../../database/listMapCardPlaces';
import { computeMaxCellRadiusM } from '../../domain/geometry/cellSize';
import {
  groupTerritories,
  sortByCellCount,
  type WeightedCell,
} from '../../domain/geometry/territories';
import {
  getEffectiveZoneSize,
  isOutsideZones,
  listPrivacyZones,
  listZoneCellIds,
  type PrivacyZone,
  type ZoneSettings,
} from '../../domain/places/privacyZones';
import { mapInBatches } from '../../shared/utils/mapInBatches';
import { sumNumbers } from '../../shared/utils/numbers';
import { yieldToEventLoop } from '../../shared/utils/yieldToEventLoop';

/** The part of the all-time map that a card may show. Each list of cells has one resolution. */
export interface ShareableMap {
  /** The cells of the largest territories, largest first. */
  territories: string[][];
  /** Includes those beyond MAX_TERRITORY_COUNT. */
  territoryCount: number;
  /** The cells of the most explored area. Null if that area holds the whole map. */
  closeUpCellIds: string[] | null;
  zones: PrivacyZone[];
  /** True if no zone covers one of the places that the card would hide. */
  hasUnprotectedPlace: boolean;
  /** True if the map has cells that only an account's history supplied. */
  hasRestoredCells: boolean;
}

const MAX_TERRITORY_COUNT = 4;
const MAX_CELL_COUNTS = {
  overview: 300,
  mainTerritory: 3000,
  otherTerritory: 300,
};

// The close-up is about 30 km wide.
const CLOSE_UP_RESOLUTION = 6;
const CLOSE_UP_RING_COUNT = 2;
const CLOSE_UP_CANDIDATE_COUNT = 20;

const ZONE_BATCH_SIZE = 3;
const CELL_BATCH_SIZE = 600;

const listCellIds = (cells: readonly WeightedCell[]) =>
  cells.map(cell => cell.cellId);
const sumCellCounts = (cells: readonly WeightedCell[]) =>
  sumNumbers(cells.map(cell => cell.cellCount));

/** Drives of an earlier release have no places until they are indexed. */
async function indexRemainingDrives(database: Database): Promise<void> {
  for (const driveId of await listUnindexedDriveIds(database)) {
    await yieldToEventLoop();
    await backfillDriveIndex(database, driveId);
  }
}

function listTouchedCellIds({ center, radiusM }: PrivacyZone): string[] {
  return listZoneCellIds({
    center,
    radiusM: radiusM + computeMaxCellRadiusM(CELL_RESOLUTION),
  });
}

/**
 * A parent cell is visible only through a visible descendant, so it says nothing about `hiddenIds`.
 * Restored cells are never visible: the places of their drives are not on this phone.
 */
async function readVisibleParts(
  database: Queryable,
  hiddenIds: readonly string[],
) {
  const selectVisible = (cells: readonly WeightedCell[]) =>
    mapInBatches(listCellIds(cells), CELL_BATCH_SIZE, cellIds =>
      countDrivenCells(database, cellIds, hiddenIds),
    );
  const readCells = async (maxCount: number, ancestorIds?: string[]) =>
    selectVisible(await listCoveringCells(database, maxCount, ancestorIds));

  const overviewCells = await readCells(MAX_CELL_COUNTS.overview);
  const allTerritories = groupTerritories(overviewCells);
  const territories: string[][] = [];
  for (const { cellIds } of allTerritories.slice(0, MAX_TERRITORY_COUNT)) {
    const role = territories.length === 0 ? 'mainTerritory' : 'otherTerritory';
    territories.push(
      listCellIds(await readCells(MAX_CELL_COUNTS[role], cellIds)),
    );
  }

  const candidates = await listDensestCells(
    database,
    CLOSE_UP_RESOLUTION,
    CLOSE_UP_CANDIDATE_COUNT,
  );
  const [densestCell] = sortByCellCount(await selectVisible(candidates));
  const closeUpCells =
    densestCell &&
    (await readCells(
      MAX_CELL_COUNTS.mainTerritory,
      gridDisk(densestCell.cellId, CLOSE_UP_RING_COUNT),
    ));

  return {
    territories,
    territoryCount: allTerritories.length,
    closeUpCellIds:
      closeUpCells && sumCellCounts(closeUpCells) < sumCellCounts(overviewCells)
        ? listCellIds(closeUpCells)
        : null,
  };
}

export async function readShareableMap(
  database: Database,
  settings: ZoneSettings,
): Promise<ShareableMap> {
  await indexRemainingDrives(database);
  const places = await listMapCardPlaces(database);
  const zones = listPrivacyZones(places, settings);
  const zoneCellIds = await mapInBatches(zones, ZONE_BATCH_SIZE, batch =>
    batch.flatMap(listTouchedCellIds),
  );
  // The straight row of an estimated start points at the parking position.
  const estimatedCellIds = await listEstimatedCellIds(
    database,
    places
      .filter(place => getEffectiveZoneSize(place, settings) !== 'off')
      .map(place => place.id),
  );
  const hiddenIds = [...zoneCellIds, ...estimatedCellIds];
  return {
    ...(await readVisibleParts(database, hiddenIds)),
    zones,
    hasUnprotectedPlace:
      !settings.hideParking ||
      places.some(place => isOutsideZones(place, zones)),
    hasRestoredCells: await hasRestoredCells(database),
  };
}
