import fc from 'fast-check';
import { wrapDegrees } from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import {
  driveCurve,
  driveStraight,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { computeCenterOffset } from '../../../src/domain/geometry/camera';
import type { Replay } from '../../../src/features/replay/utils/buildReplay';
import { MAX_TURN_RATE_DEG_PER_S } from '../../../src/features/replay/utils/cameraPath';
import {
  sampleCamera,
  sampleCar,
} from '../../../src/features/replay/utils/sampleReplay';
import { addParkedDrift, buildTestReplay } from '../../support/buildTestReplay';

const FRAMES_PER_SECOND = 10;
const FRAME_COUNT = 30 * FRAMES_PER_SECOND;
const KILOMETER = driveStraight({ distanceM: 1000, speedKmh: 50 });

/** Returns what a viewer sees on each frame. Lengths are in screen points. */
function sampleFrames(replay: Replay) {
  return Array.from({ length: FRAME_COUNT }, (_, index) => {
    const camera = sampleCamera(replay, index / FRAME_COUNT);
    const nextCamera = sampleCamera(replay, (index + 1) / FRAME_COUNT);
    const step = computeCenterOffset(camera, nextCamera.center);
    const car = computeCenterOffset(
      camera,
      sampleCar(replay, index / FRAME_COUNT).coordinate,
    );
    return {
      ...camera,
      turnRateDegPerS:
        Math.abs(wrapDegrees(nextCamera.headingDeg - camera.headingDeg)) *
        FRAMES_PER_SECOND,
      screenSpeed: Math.hypot(step.x, step.y) * FRAMES_PER_SECOND,
      carOffset: Math.hypot(car.x, car.y),
    };
  });
}

type Frame = ReturnType<typeof sampleFrames>[number];

function findMaximum(
  replay: Replay,
  getValue: (frame: Frame) => number,
): number {
  return Math.max(...sampleFrames(replay).map(getValue));
}

function sumRotationDeg(replay: Replay): number {
  return sampleFrames(replay).reduce(
    (sum, frame) => sum + frame.turnRateDegPerS / FRAMES_PER_SECOND,
    0,
  );
}

describe('the chase camera', () => {
  it('faces the direction of travel before and after a turn', () => {
    const replay = buildTestReplay(
      buildDrive([KILOMETER, driveCurve({ angleDeg: 90 }), KILOMETER], {
        headingDeg: 45,
      }),
    );

    expect(sampleCamera(replay, 0).headingDeg).toBeCloseTo(45, 0);
    expect(sampleCamera(replay, 0.7).headingDeg).toBeCloseTo(135, 0);
  });

  it.each([
    [340, 40],
    [20, -40],
    [160, 40],
  ])(
    'takes the shorter arc from a heading of %d° through a turn of %d°',
    (headingDeg, angleDeg) => {
      const replay = buildTestReplay(
        buildDrive([KILOMETER, driveCurve({ angleDeg }), KILOMETER], {
          headingDeg,
        }),
      );

      expect(sumRotationDeg(replay)).toBeCloseTo(40, 0);
    },
  );

  it('keeps its heading while the position drifts at stops', () => {
    const stop = standStill({ durationS: 170 });
    const drive = buildDrive([stop, KILOMETER, stop, KILOMETER, stop], {
      headingDeg: 90,
    });

    const replay = buildTestReplay(addParkedDrift(drive));

    expect(
      findMaximum(replay, frame => Math.abs(frame.headingDeg - 90)),
    ).toBeLessThan(5);
  });

  it('rotates once at a U-turn', () => {
    const replay = buildTestReplay(
      buildDrive([KILOMETER, driveCurve({ angleDeg: 180 }), KILOMETER]),
    );

    expect(sumRotationDeg(replay)).toBeCloseTo(180, -1);
  });

  it('does not follow laps of a roundabout that are too small to see', () => {
    const road = driveStraight({ distanceM: 15_000, speedKmh: 80 });
    const laps = driveCurve({ angleDeg: 720, durationS: 40 });

    expect(
      sumRotationDeg(buildTestReplay(buildDrive([road, laps, road]))),
    ).toBeLessThan(10);
  });

  it.each([
    [
      'a 2 km errand',
      () => buildDrive([KILOMETER, driveCurve({ angleDeg: 90 }), KILOMETER]),
    ],
    ['a 500 km trip', () => buildRoadTrip(300)],
  ])('moves the ground of %s at a watchable speed', (_, createDrive) => {
    const speeds = sampleFrames(buildTestReplay(createDrive())).map(
      frame => frame.screenSpeed,
    );
    const meanSpeed =
      speeds.reduce((sum, speed) => sum + speed) / speeds.length;

    expect(meanSpeed).toBeGreaterThan(80);
    expect(Math.max(...speeds)).toBeLessThan(250);
  });

  it('flies lower in town than on the motorway', () => {
    const replay = buildTestReplay(
      buildDrive([
        driveStraight({ distanceM: 10_000, speedKmh: 30 }),
        driveStraight({ distanceM: 20_000, speedKmh: 120 }),
      ]),
    );

    expect(
      sampleCamera(replay, 0.1).zoom - sampleCamera(replay, 0.9).zoom,
    ).toBeCloseTo(1, 1);
  });

  it('crosses the antimeridian without a jump', () => {
    const origin = { latitude: -16.8, longitude: 179.995 };
    const replay = buildTestReplay(
      buildDrive([KILOMETER], { origin, headingDeg: 90 }),
    );

    expect(findMaximum(replay, frame => frame.screenSpeed)).toBeLessThan(100);
    expect(sumRotationDeg(replay)).toBeCloseTo(0);
  });

  it('stays on a car that never moves', () => {
    const replay = buildTestReplay(
      buildDrive([standStill({ durationS: 200 })]),
    );

    expect(
      findMaximum(replay, frame => frame.carOffset + frame.turnRateDegPerS),
    ).toBeCloseTo(0);
  });

  it('keeps the car in view and limits the turn rate on any drive', () => {
    const straight = fc
      .record({
        distanceM: fc.integer({ min: 20, max: 8000 }),
        speedKmh: fc.integer({ min: 10, max: 140 }),
      })
      .map(driveStraight);
    const leg = fc.oneof(
      straight,
      straight.map(omitFixes),
      fc
        .record({ angleDeg: fc.integer({ min: -400, max: 400 }) })
        .map(driveCurve),
      fc
        .record({ durationS: fc.integer({ min: 1, max: 170 }) })
        .map(standStill),
    );
    fc.assert(
      fc.property(fc.array(leg, { minLength: 1, maxLength: 12 }), legs => {
        const replay = buildTestReplay(buildDrive(legs));

        expect(findMaximum(replay, frame => frame.carOffset)).toBeLessThan(80);
        expect(
          findMaximum(replay, frame => frame.turnRateDegPerS),
        ).toBeLessThan(MAX_TURN_RATE_DEG_PER_S + 0.1);
      }),
      { seed: 6, numRuns: 25 },
    );
  });
});
