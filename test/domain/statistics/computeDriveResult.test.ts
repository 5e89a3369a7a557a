import { buildDrive } from '../../../dev/simulation/buildDrive';
import { createLeg, omitFixes } from '../../../dev/simulation/legs';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { computeDriveResult } from '../../../src/domain/statistics/computeDriveResult';

describe('computeDriveResult', () => {
  it.each([3599, 3600])(
    'includes the cells of a tunnel at a task boundary, after point %d',
    async pointIndex => {
      const { trackPoints } = buildDrive([
        createLeg(pointIndex, 5),
        omitFixes(createLeg(120, 20)),
        createLeg(60, 20),
      ]);
      const { route } = await computeDriveResult(
        { trackPoints, activitySamples: [] },
        'manual',
      );
      expect(route.cellIds).toEqual(computeRouteCells(trackPoints));
    },
  );
});
