import { baseLayers } from '../../../src/shared/map/utils/baseMapStyle';
import { computeContrast } from '../../support/colors';

it.each([
  ['minorRoads', 1.5],
  ['majorRoads', 2.5],
] as const)(
  'draws %s with a contrast above %d to the land',
  (name, minContrast) => {
    expect(
      computeContrast(
        baseLayers[name].paint['line-color'],
        baseLayers.land.paint['background-color'],
      ),
    ).toBeGreaterThan(minContrast);
  },
);
