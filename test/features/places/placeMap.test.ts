import { gridDisk } from 'h3-js';
import { offsetCoordinate } from '../../../common/geo';
import { isCellOutsideZones } from '../../../src/domain/places/privacyZones';
import { createOverviewTarget } from '../../../src/features/places/utils/placeGeometry';
import { buildZoneCellSource } from '../../../src/features/places/utils/placeSources';
import { getCellId } from '../../support/testCells';
import { HOME, WORK } from '../../support/testPlaces';

it.each([HOME, { latitude: -16.8, longitude: 179.999 }])(
  'draws the cells that an upload leaves out at longitude $longitude',
  center => {
    const zones = [{ center, radiusM: 500 }];
    const expectedIds = gridDisk(getCellId(center), 4).filter(
      cellId => !isCellOutsideZones(cellId, zones),
    );

    const drawnIds = buildZoneCellSource(zones).features.map(
      feature => feature.properties!.cellId,
    );

    expect(drawnIds.sort()).toEqual(expectedIds.sort());
  },
);

it('leaves a distant place out of the overview', () => {
  const hotel = offsetCoordinate(HOME, 0, 300_000);

  expect(createOverviewTarget([HOME, hotel, WORK])).toEqual(
    createOverviewTarget([HOME, WORK]),
  );
});
