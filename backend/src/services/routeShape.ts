// The cells of a route are contiguous. The app omits those in the privacy zones of the start and
// the end, which can split the rest into segments. Each segment then borders one of the two zones.
import { cellToLatLng, gridDisk } from 'h3-js';
import { MAX_PRIVACY_ZONE_RADIUS_M } from '../../../common/cells';
import { convertToUnitVector, EARTH_RADIUS_M } from '../../../common/geo';
import { createFieldError } from '../ApiError';

/** An upper bound for the distance between the centres of adjacent cells. */
const MAX_CELL_SPACING_M = 400;

/** The largest distance between two cells that border the same zone. */
const MAX_ZONE_GAP_M = 2 * (MAX_PRIVACY_ZONE_RADIUS_M + MAX_CELL_SPACING_M);

/** Fewer than 50 cells border a zone, and at most every second one starts a segment. */
const MAX_SEGMENT_COUNT = 50;

type CellCenters = ReturnType<typeof convertToUnitVector>[];

function findConnectedComponents<Node>(
  nodes: Node[],
  getNeighbors: (node: Node) => Node[],
): Node[][] {
  const unvisitedNodes = new Set(nodes);
  const components: Node[][] = [];
  for (const firstNode of unvisitedNodes) {
    unvisitedNodes.delete(firstNode);
    const component = [firstNode];
    for (const node of component) {
      for (const neighbor of getNeighbors(node)) {
        if (unvisitedNodes.delete(neighbor)) {
          component.push(neighbor);
        }
      }
    }
    components.push(component);
  }
  return components;
}

/** Returns the shortest chord between two sets of cells. */
function computeGapM(centers: CellCenters, otherCenters: CellCenters): number {
  let minSquaredChord = Infinity;
  for (const a of centers) {
    for (const b of otherCenters) {
      const squaredChord =
        (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;
      minSquaredChord = Math.min(minSquaredChord, squaredChord);
    }
  }
  return Math.sqrt(minSquaredChord) * EARTH_RADIUS_M;
}

function canTwoZonesExplainGaps(segments: string[][]): boolean {
  const centers = segments.map(cellIds =>
    cellIds.map(cellId => convertToUnitVector(...cellToLatLng(cellId))),
  );
  const gapsToEarlierSegmentsM = centers.map((a, index) =>
    centers.slice(0, index).map(b => computeGapM(a, b)),
  );
  const getGapM = (a: number, b: number) =>
    a === b ? 0 : gapsToEarlierSegmentsM[Math.max(a, b)]![Math.min(a, b)]!;
  const indexes = [...segments.keys()];
  // Of any three segments, two border the same zone.
  const areApart = (a: number, b: number) => getGapM(a, b) > MAX_ZONE_GAP_M;
  const needsThirdZone = indexes.some(a =>
    indexes.some(
      b =>
        areApart(a, b) && indexes.some(c => areApart(a, c) && areApart(b, c)),
    ),
  );
  // Two zones that touch form one gap of twice the width.
  const groups = findConnectedComponents(indexes, a =>
    indexes.filter(b => getGapM(a, b) <= 2 * MAX_ZONE_GAP_M),
  );
  return !needsThirdZone && groups.length === 1;
}

/** Throws if `cellIds` cannot be the cells of one route without its privacy zones. */
export function assertCellsFormOneRoute(cellIds: string[]): void {
  const segments = findConnectedComponents(cellIds, cellId =>
    gridDisk(cellId, 1),
  );
  if (segments.length <= 1) {
    return;
  }
  if (
    segments.length > MAX_SEGMENT_COUNT ||
    !canTwoZonesExplainGaps(segments)
  ) {
    throw createFieldError(
      'cellIds',
      `${cellIds.length} cells form ${segments.length} separate segments, which are too scattered for one route`,
    );
  }
}
