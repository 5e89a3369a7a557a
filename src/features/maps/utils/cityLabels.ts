import type { City } from '../../../../common/cities';
import type { Projection } from './camera';
import type { Point } from './mercator';

interface CityLabel extends Point {
  city: City;
}

export const CITY_LABEL_WIDTH = 140;

const MIN_VERTICAL_SPACING = 72;

/** Positions the names of `cities`. Of two that would collide, the earlier one is kept. */
export function layOutCityLabels(
  cities: readonly City[],
  projection: Projection,
): CityLabel[] {
  const labels: CityLabel[] = [];
  for (const city of cities) {
    const { x, y } = projection.project(city);
    const hasCollision = labels.some(
      label =>
        Math.abs(label.x - x) < CITY_LABEL_WIDTH &&
        Math.abs(label.y - y) < MIN_VERTICAL_SPACING,
    );
    if (!hasCollision) {
      labels.push({ city, x, y });
    }
  }
  return labels;
}
