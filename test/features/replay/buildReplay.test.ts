import { getResolution, latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import { computeDistanceM } from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import {
  driveCurve,
  driveStraight,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { analyzeDrive } from '../../../src/domain/statistics/analyzeDrive';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import {
  buildReplay,
  type Replay,
} from '../../../src/features/replay/utils/buildReplay';
import { sampleCar } from '../../../src/features/replay/utils/sampleReplay';
import { countRevealedFeatures } from '../../../src/shared/map/utils/reveal';
import { addParkedDrift, buildTestReplay } from '../../support/buildTestReplay';
import { createTestRoute } from '../../support/createTestDrive';

const KILOMETER = driveStraight({ distanceM: 1000, speedKmh: 50 });

function getFeatures({ sources }: Replay, sourceId: string) {
  return sources.find(source => source.id === sourceId)!.features;
}

function listRevealedCellIds(replay: Replay, position: number): string[] {
  const features = getFeatures(replay, 'replay-entered-cells');
  const count = countRevealedFeatures(
    features,
    sampleCar(replay, position).routeFraction,
  );
  return features.slice(0, count).map(feature => feature.properties!.cellId);
}

describe('buildReplay', () => {
  it('returns null for a route with one point', async () => {
    const trackPoints = buildDrive([KILOMETER]).trackPoints.slice(0, 1);

    expect(
      await buildReplay(joinRoutes([{ ...createTestRoute(), trackPoints }])),
    ).toBeNull();
  });

  it('ends at the last point, with the distance and duration of the statistics', () => {
    const drive = addParkedDrift(
      buildDrive([
        KILOMETER,
        standStill({ durationS: 90 }),
        omitFixes(KILOMETER),
        KILOMETER,
      ]),
    );
    const { statistics } = analyzeDrive(drive.trackPoints);

    const lastKeyframe = buildTestReplay(drive).keyframes.at(-1)!;

    expect(lastKeyframe.distanceM).toBeCloseTo(statistics.distanceM, 0);
    expect(lastKeyframe.elapsedS).toBe(statistics.durationS);
    expect(
      computeDistanceM(lastKeyframe.coordinate, drive.trackPoints.at(-1)!),
    ).toBeCloseTo(0);
  });

  it('spends under 5% of the replay on stops that fill 80% of the drive', () => {
    const { keyframes } = buildTestReplay(
      buildDrive([KILOMETER, standStill({ durationS: 576 }), KILOMETER]),
    );

    const stoppedCount = keyframes.filter(
      keyframe => keyframe.speedMps === 0,
    ).length;

    expect(stoppedCount).toBeGreaterThan(0);
    expect(stoppedCount / keyframes.length).toBeLessThan(0.05);
  });

  it('crosses a GPS gap on a dashed line, without a speed or added distance', () => {
    const replay = buildTestReplay(
      buildDrive([KILOMETER, omitFixes(KILOMETER), KILOMETER]),
    );

    expect(replay.keyframes[600]).toMatchObject({
      speedMps: null,
      distanceM: expect.closeTo(1000, -1),
    });
    expect(sampleCar(replay, 0.5).routeFraction).toBeCloseTo(0.5);
    expect(getFeatures(replay, 'replay-gaps')).toHaveLength(1);
  });

  it('samples the elevation profile at each keyframe', () => {
    const climb = driveStraight({ distanceM: 2000, speedKmh: 50, gradePct: 5 });

    const { altitudesM } = buildTestReplay(
      buildDrive([climb], { altitudeM: 100 }),
    );

    expect(altitudesM![600]).toBeCloseTo(150, 0);
  });

  it('has no altitudes if the phone measured none', () => {
    expect(
      buildTestReplay(buildDrive([KILOMETER], { altitudeM: null })).altitudesM,
    ).toBeNull();
  });
});

describe('replay cells', () => {
  it('are revealed within 0.4 s of their entry and never before it', () => {
    const drive = buildDrive([
      KILOMETER,
      driveCurve({ angleDeg: 180 }),
      KILOMETER,
      driveCurve({ angleDeg: 70 }),
      KILOMETER,
    ]);
    const replay = buildTestReplay(drive);
    const coordinates = replay.keyframes.map(keyframe => keyframe.coordinate);

    for (let index = 20; index <= 1200; index += 20) {
      const revealedIds = listRevealedCellIds(replay, index / 1200);
      const { latitude, longitude } = coordinates[index - 16]!;

      expect(revealedIds).toContain(
        latLngToCell(latitude, longitude, CELL_RESOLUTION),
      );
      expect(computeRouteCells(coordinates.slice(0, index + 1))).toEqual(
        expect.arrayContaining(revealedIds),
      );
    }
    expect(listRevealedCellIds(replay, 1)).toEqual(
      computeRouteCells(drive.trackPoints),
    );
  });

  it('are revealed one by one along a GPS gap', () => {
    const tunnel = omitFixes(driveStraight({ distanceM: 8000, speedKmh: 50 }));
    const replay = buildTestReplay(buildDrive([KILOMETER, tunnel, KILOMETER]));

    expect(
      listRevealedCellIds(replay, 0.5).length /
        listRevealedCellIds(replay, 1).length,
    ).toBeCloseTo(0.5, 1);
  });

  it('are replaced by their parents on a 500 km trip', () => {
    const cellIds = listRevealedCellIds(buildTestReplay(buildRoadTrip(300)), 1);

    expect(cellIds.length).toBeLessThan(600);
    expect(getResolution(cellIds[0]!)).toBe(7);
  });
});
