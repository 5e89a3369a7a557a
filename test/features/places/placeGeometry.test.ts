import { offsetCoordinate } from '../../../common/geo';
import {
  createOverviewTarget,
  findPressedPlace,
} from '../../../src/features/places/utils/placeGeometry';
import { createTestPlace, HOME, WORK } from '../../support/testPlaces';

it.each([
  [12, true],
  [15, false],
])('selects a place 200 m from a tap at zoom %d: %s', (zoom, isSelected) => {
  const place = createTestPlace(HOME);
  const coordinate = offsetCoordinate(HOME, 200, 0);

  expect(findPressedPlace([place], coordinate, zoom)).toBe(
    isSelected ? place : null,
  );
});

it('leaves a distant place out of the overview', () => {
  const hotel = offsetCoordinate(HOME, 0, 300_000);

  expect(createOverviewTarget([HOME, hotel, WORK])).toEqual(
    createOverviewTarget([HOME, WORK]),
  );
});
