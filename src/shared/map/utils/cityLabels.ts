import type { City } from '../../../../common/cities';
import type { Projection } from '../../../domain/geometry/camera';
import type { Point } from '../../../domain/geometry/mercator';
import { typography } from '../../constants/theme';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface CityLabel {
  city: City;
  dot: Point;
  /** Encloses the name. */
  box: Box;
}

/** An upper estimate for the capitals of `typography.label`. */
const CHARACTER_WIDTH = 9;
const DOT_CLEARANCE = 6;
const LABEL_CLEARANCE = 28;
const ROUTE_CLEARANCE = 3;

/** Returns the boxes below, above, right and left of `dot`, in order of preference. */
function listCandidateBoxes({ x, y }: Point, name: string): Box[] {
  const width = (name.length + 1) * CHARACTER_WIDTH;
  const height = typography.label.lineHeight;
  return [
    { left: x - width / 2, top: y + DOT_CLEARANCE },
    { left: x - width / 2, top: y - DOT_CLEARANCE - height },
    { left: x, top: y - height / 2 },
    { left: x - width, top: y - height / 2 },
  ].map(({ left, top }) => ({
    left,
    top,
    right: left + width,
    bottom: top + height,
  }));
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

/**
 * Positions each name inside `area`, clear of `routePoints` and of the names of earlier `cities`.
 * A name without a free position is omitted.
 */
export function layOutCityLabels(
  cities: readonly City[],
  projection: Projection,
  area: Box,
  routePoints: readonly Point[],
): CityLabel[] {
  const routeBoxes = routePoints.map(({ x, y }) => ({
    left: x,
    top: y,
    right: x,
    bottom: y,
  }));
  const labels: CityLabel[] = [];
  for (const city of cities) {
    const dot = projection.project(city);
    const box = listCandidateBoxes(dot, city.name).find(
      candidate =>
        isInside(candidate, area) &&
        !labels.some(label => isNear(candidate, label.box, LABEL_CLEARANCE)) &&
        !routeBoxes.some(routeBox =>
          isNear(candidate, routeBox, ROUTE_CLEARANCE),
        ),
    );
    if (box) {
      labels.push({ city, dot, box });
    }
  }
  return labels;
}
