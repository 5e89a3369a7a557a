import { latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../../../common/cells';
import type { City } from '../../../../common/cities';
import { getCellCenter } from '../../../domain/geometry/cellBounds';
import type { PrivacyZone } from '../../../domain/places/privacyZones';
import {
  layOutCityLabels,
  type Box,
  type CityLabel,
} from '../../../shared/map/utils/cityLabels';
import { buildSvgPath } from '../../../shared/map/utils/svgPaths';
import type { MapInsets } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildHaloRings } from './cardCells';
import { convertInsetsToBox } from './cardLayout';
import { layOutMapCard, TILE_PX } from './mapCardLayout';
import { projectTerritory, type ProjectedTerritory } from './projectTerritory';
import { findCardTowns, TOWN_LABEL_OPTIONS } from './townLabels';

/** A smaller territory, at its own scale. */
interface MapTile {
  box: Box;
  cellPath: string;
  townName: string | null;
}

/** Paths are SVG path data. */
export interface MapDrawing {
  insetsPx: MapInsets;
  cellPath: string;
  /** Decorative rings of neighbours, innermost first. */
  haloPaths: string[];
  labels: CityLabel[];
  tiles: MapTile[];
}

export interface TownFilter {
  visitedCityIds: ReadonlySet<string>;
  zones: readonly PrivacyZone[];
}

/** A city lies among its own cells, so its name may cover some. */
const LABEL_OPTIONS = {
  ...TOWN_LABEL_OPTIONS,
  canCoverObstacles: true,
  maxCount: 7,
};

/** A halo has several times as many cells as its territory. */
const MAX_CELL_COUNT_WITH_HALO = 400;

/** Returns the visited towns around `territory`, largest first. */
async function findVisitedTowns(
  { bounds, resolution }: ProjectedTerritory,
  { visitedCityIds, zones }: TownFilter,
): Promise<City[]> {
  // Among parent cells no zone shows, so a missing name would be the only sign of one. A label
  // there marks the town's cell and no position in it.
  const hasSingleCells = resolution === CELL_RESOLUTION;
  const towns = await findCardTowns(bounds, hasSingleCells ? zones : []);
  return towns
    .filter(town => visitedCityIds.has(town.id))
    .map(town =>
      hasSingleCells
        ? town
        : {
            ...town,
            ...getCellCenter(
              latLngToCell(town.latitude, town.longitude, resolution),
            ),
          },
    );
}

async function buildHaloPaths({
  cellIds,
  projection,
}: ProjectedTerritory): Promise<string[]> {
  const rings =
    cellIds.length <= MAX_CELL_COUNT_WITH_HALO
      ? await buildHaloRings(cellIds)
      : [];
  const paths: string[] = [];
  for (const ring of rings) {
    await yieldToEventLoop();
    paths.push(buildSvgPath(ring, projection));
  }
  return paths;
}

async function buildTile(
  cellIds: readonly string[],
  insetsPx: MapInsets,
  townFilter: TownFilter,
): Promise<MapTile> {
  const bottom = insetsPx.bottom + TILE_PX.captionHeight;
  const territory = await projectTerritory(cellIds, { ...insetsPx, bottom });
  const [town] = await findVisitedTowns(territory, townFilter);
  return {
    box: convertInsetsToBox(insetsPx),
    cellPath: territory.cellPath,
    townName: town?.name ?? null,
  };
}

/** Draws `mainCellIds` large, above one tile for each of `otherTerritories`. */
export async function buildMapDrawing(
  mainCellIds: readonly string[],
  otherTerritories: readonly string[][],
  townFilter: TownFilter,
): Promise<MapDrawing> {
  const layout = layOutMapCard(otherTerritories.length);
  const tiles: MapTile[] = [];
  for (const [index, cellIds] of otherTerritories.entries()) {
    tiles.push(await buildTile(cellIds, layout.tiles[index]!, townFilter));
  }
  const main = await projectTerritory(mainCellIds, layout.main);
  const haloPaths = await buildHaloPaths(main);

  await yieldToEventLoop();
  const labels = layOutCityLabels(
    await findVisitedTowns(main, townFilter),
    main.projection,
    convertInsetsToBox(layout.main),
    main.cellPoints,
    LABEL_OPTIONS,
  );
  return {
    insetsPx: layout.main,
    cellPath: main.cellPath,
    haloPaths,
    labels,
    tiles,
  };
}
