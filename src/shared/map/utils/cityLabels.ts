import type { City } from '../../../../common/cities';
import type { Projection } from '../../../domain/geometry/camera';
import type { Point } from '../../../domain/geometry/mercator';
import { typography } from '../../constants/theme';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CityLabel {
  city: City;
  dot: Point;
  /** Encloses the name. */
  box: Box;
}

/** Lengths are in the units of the projection. */
export interface LabelOptions {
  height: number;
  estimateWidth(name: string): number;
  /** The distances from its dot at which a name may stand, in ascending order. */
  dotClearances: readonly number[];
  labelClearance: number;
  obstacleClearance: number;
  /** If true, a name without a free position covers as few obstacles as it can. */
  canCoverObstacles: boolean;
  maxCount: number;
}

/** An upper estimate for the capitals of `typography.label`. */
const CHARACTER_WIDTH = 9;

const MAP_LABEL_OPTIONS: LabelOptions = {
  height: typography.label.lineHeight,
  estimateWidth: name => name.length * CHARACTER_WIDTH,
  dotClearances: [6],
  labelClearance: 28,
  obstacleClearance: 3,
  canCoverObstacles: false,
  maxCount: Infinity,
};

/** In order of preference: below, above, right, left and the diagonals. */
const DIRECTIONS: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
];

function createBox({ x, y }: Point, width = 0, height = 0): Box {
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

function listCandidateBoxes(
  dot: Point,
  width: number,
  { height, dotClearances }: LabelOptions,
): Box[] {
  return dotClearances.flatMap(clearance =>
    DIRECTIONS.map(({ x, y }) => {
      const gap = clearance / Math.hypot(x, y);
      const center = {
        x: dot.x + x * (gap + width / 2),
        y: dot.y + y * (gap + height / 2),
      };
      return createBox(center, width, height);
    }),
  );
}

function isInside(box: Box, area: Box): boolean {
  return (
    box.left >= area.left &&
    box.top >= area.top &&
    box.right <= area.right &&
    box.bottom <= area.bottom
  );
}

function isNear(first: Box, second: Box, clearance: number): boolean {
  return (
    first.left - clearance < second.right &&
    first.right + clearance > second.left &&
    first.top - clearance < second.bottom &&
    first.bottom + clearance > second.top
  );
}

function mergeBoxes(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map(box => box.left)),
    top: Math.min(...boxes.map(box => box.top)),
    right: Math.max(...boxes.map(box => box.right)),
    bottom: Math.max(...boxes.map(box => box.bottom)),
  };
}

/** Returns the first of `candidates` that covers the fewest `obstacles`, if `options` allows it. */
function selectClearestBox(
  candidates: readonly Box[],
  obstacles: readonly Box[],
  { obstacleClearance, canCoverObstacles }: LabelOptions,
): Box | undefined {
  const selectCovered = (boxes: readonly Box[], cover: Box) =>
    boxes.filter(box => isNear(cover, box, obstacleClearance));
  const nearbyObstacles = selectCovered(obstacles, mergeBoxes(candidates));
  const coveredCounts = candidates.map(
    box => selectCovered(nearbyObstacles, box).length,
  );
  const allowedCount = canCoverObstacles ? Math.min(...coveredCounts) : 0;
  return candidates[coveredCounts.indexOf(allowedCount)];
}

/**
 * Positions each name inside `area`, clear of `obstaclePoints` and of the names and dots of earlier
 * `cities`. A name without a free position is omitted.
 */
export function layOutCityLabels(
  cities: readonly City[],
  projection: Projection,
  area: Box,
  obstaclePoints: readonly Point[],
  options = MAP_LABEL_OPTIONS,
): CityLabel[] {
  const obstacles = obstaclePoints.map(point => createBox(point));
  const labels: CityLabel[] = [];
  const occupiedBoxes: Box[] = [];
  const isFree = (box: Box) =>
    isInside(box, area) &&
    !occupiedBoxes.some(other => isNear(box, other, options.labelClearance));

  for (const city of cities) {
    const dot = projection.project(city);
    if (labels.length >= options.maxCount || !isFree(createBox(dot))) {
      continue;
    }
    const width = options.estimateWidth(city.name);
    const candidates = listCandidateBoxes(dot, width, options).filter(isFree);
    const box = selectClearestBox(candidates, obstacles, options);
    if (box) {
      labels.push({ city, dot, box });
      occupiedBoxes.push(box, createBox(dot));
    }
  }
  return labels;
}
