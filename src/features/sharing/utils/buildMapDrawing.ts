import { latLngToCell } from 'h3-js';
import type { PathProps } from 'react-native-svg';
import { CELL_RESOLUTION } from '../../../../common/cells';
import type { City } from '../../../../common/cities';
import { getCellCenter } from '../../../domain/geometry/cellBounds';
import {
  isOutsideZones,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import {
  layOutCityLabels,
  type Box,
  type CityLabel,
  type LabelOptions,
} from '../../../shared/map/utils/cityLabels';
import { buildSvgPath } from '../../../shared/map/utils/svgPaths';
import type { MapInsets } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildLatticeLayers } from './buildLatticeLayers';
import { buildHaloRings, getHaloStyle } from './cardCells';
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
  /** The largest visited town. */
  townName: string | null;
  backdropLayers: PathProps[];
  labels: CityLabel[];
  tiles: MapTile[];
}

interface TownFilter {
  visitedCityIds: ReadonlySet<string>;
  zones: readonly PrivacyZone[];
}

/** A city lies among its own cells, so its name may cover some. */
const LABEL_OPTIONS: LabelOptions = {
  ...TOWN_LABEL_OPTIONS,
  dotClearances: [14, 26],
  labelClearance: 28,
  obstacleClearance: 6,
  canCoverObstacles: true,
  maxCount: 8,
};

/** Up to this count, cells are so large that the lattice would clash with them. */
const MAX_CELL_COUNT_WITH_HALO = 160;

/** Returns the visited towns around `territory`, largest first. */
async function findVisitedTowns(
  { bounds }: ProjectedTerritory,
  { visitedCityIds }: TownFilter,
): Promise<City[]> {
  const towns = await findCardTowns(bounds, []);
  return towns.filter(town => visitedCityIds.has(town.id));
}

/**
 * Among single cells, omits the towns in a zone. Among parent cells no zone shows, and a missing
 * name would be the only sign of one, so each town moves to the centre of its cell instead.
 */
function positionTowns(
  towns: readonly City[],
  resolution: number,
  zones: readonly PrivacyZone[],
): City[] {
  return resolution === CELL_RESOLUTION
    ? towns.filter(town => isOutsideZones(town, zones))
    : towns.map(town => ({
        ...town,
        ...getCellCenter(
          latLngToCell(town.latitude, town.longitude, resolution),
        ),
      }));
}

/** Returns the `Path` props of decorative hexagons, which depend on the visible cells only. */
async function buildBackdropLayers(
  { cellIds, cellPoints, projection }: ProjectedTerritory,
  insetsPx: MapInsets,
): Promise<PathProps[]> {
  await yieldToEventLoop();
  if (cellIds.length > MAX_CELL_COUNT_WITH_HALO) {
    return buildLatticeLayers(cellPoints, insetsPx);
  }
  const rings = await buildHaloRings(cellIds);
  await yieldToEventLoop();
  return rings.map((ring, index) => ({
    d: buildSvgPath(ring, projection),
    ...getHaloStyle(index),
  }));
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
  const backdropLayers = await buildBackdropLayers(main, layout.main);

  await yieldToEventLoop();
  const towns = await findVisitedTowns(main, townFilter);
  const labels = layOutCityLabels(
    positionTowns(towns, main.resolution, townFilter.zones),
    main.projection,
    convertInsetsToBox(layout.main),
    main.cellPoints,
    LABEL_OPTIONS,
  );
  return {
    insetsPx: layout.main,
    cellPath: main.cellPath,
    townName: towns[0]?.name ?? null,
    backdropLayers,
    labels,
    tiles,
  };
}
