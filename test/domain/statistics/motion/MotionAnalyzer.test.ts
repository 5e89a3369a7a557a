import fc from 'fast-check';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import { analyzeSimulatedMotion } from '../../../../dev/simulation/computeSimulatedResult';
import {
  createLeg,
  driveCurve,
  type Leg,
} from '../../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import { createRandom } from '../../../../dev/simulation/random';
import { addVibration } from '../../../../dev/simulation/sensorNoise';
import { MotionAnalyzer } from '../../../../src/domain/statistics/motion/MotionAnalyzer';
import {
  createBrakeLegs,
  CRUISE,
  LANE_CHANGE,
  SPEED_KMH,
  SPEED_MPS,
  STAGE_LEGS,
  START,
} from './maneuvers';

/** Where the first window's result ends and the second's starts. */
const WINDOW_BOUNDARY_S = 330;

function buildAndroidDrive(legs: readonly Leg[]) {
  return buildDrive(legs, {
    startMs: 0,
    phoneOrientation: PHONE_ORIENTATIONS.upright,
    hasLaggingGravity: true,
  });
}

function analyzeAndroidDrive(legs: readonly Leg[]) {
  return analyzeSimulatedMotion(buildAndroidDrive(legs));
}

describe('forward axis of a fixed phone', () => {
  it('stays one axis through a long, fast curve', () => {
    const curve = driveCurve({
      angleDeg: 270,
      speedKmh: SPEED_KMH,
      durationS: 30,
    });
    expect(
      analyzeAndroidDrive([START, CRUISE, curve, CRUISE]).calibratedIntervals,
    ).toEqual([{ startMs: 0, endMs: 59_900 }]);
  });

  it('stays one axis when the car brakes into right corners and later into left ones', () => {
    const legs = [90, 90, 90, -90, -90, -90].flatMap(angleDeg => [
      createLeg(5, 15, 6),
      driveCurve({ angleDeg, speedKmh: 21.6, durationS: 4 }),
      createLeg(5, 6, 15),
      createLeg(6, 15),
    ]);
    expect(analyzeAndroidDrive(legs).calibratedIntervals).toEqual([
      { startMs: 0, endMs: 119_900 },
    ]);
  });

  it('stays one axis through an emergency stop', () => {
    expect(
      analyzeAndroidDrive([START, CRUISE, ...createBrakeLegs(9, 2), CRUISE])
        .calibratedIntervals,
    ).toEqual([{ startMs: 0, endMs: 39_900 }]);
  });

  it('is never fitted to noise alone', () => {
    const { trackPoints, motionSamples } = buildAndroidDrive([CRUISE, CRUISE]);
    fc.assert(
      fc.property(fc.nat(), seed => {
        const random = createRandom(seed);
        const noisyPoints = trackPoints.map(point => ({
          ...point,
          speedMps: point.speedMps + random.sampleNormal(0.3),
        }));
        expect(
          analyzeSimulatedMotion({
            trackPoints: noisyPoints,
            motionSamples: addVibration(motionSamples, random),
          }).calibratedIntervals,
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('a drive longer than one window', () => {
  const STAGE_COUNT = 16;
  const { trackPoints, motionSamples } = buildAndroidDrive(
    Array.from({ length: STAGE_COUNT }, () => STAGE_LEGS).flat(),
  );
  const analysis = analyzeSimulatedMotion({ trackPoints, motionSamples });

  it.each(['brakes', 'laneChanges'] as const)(
    'has each of its %s once',
    field => {
      expect(analysis[field]).toHaveLength(STAGE_COUNT);
    },
  );

  it('is covered without a break between windows', () => {
    expect(analysis.calibratedIntervals).toEqual([
      { startMs: 0, endMs: 703_900 },
    ]);
  });

  it.each([
    { field: 'brakes', legs: createBrakeLegs(3, 2) },
    { field: 'laneChanges', legs: [LANE_CHANGE] },
  ] as const)(
    'has one of its $field across a window boundary',
    ({ field, legs }) => {
      const approach = createLeg(WINDOW_BOUNDARY_S - 1, SPEED_MPS);
      expect(
        analyzeAndroidDrive([approach, ...legs, createLeg(60, SPEED_MPS)])[
          field
        ],
      ).toHaveLength(1);
    },
  );

  it('gives the same result for any division into batches', () => {
    fc.assert(
      fc.property(fc.nat(motionSamples.length), index => {
        const analyzer = new MotionAnalyzer(trackPoints);
        analyzer.addSamples(motionSamples.slice(0, index));
        analyzer.addSamples(motionSamples.slice(index));
        expect(analyzer.finishAnalysis()).toEqual(analysis);
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  it.each([1000, 690_050, Date.UTC(2100, 0)])(
    'keeps its brakes when one sample has the wrong timestampMs %i',
    timestampMs => {
      const samples = motionSamples.with(3700, {
        ...motionSamples[3700]!,
        timestampMs,
      });
      expect(
        analyzeSimulatedMotion({ trackPoints, motionSamples: samples }).brakes,
      ).toEqual(analysis.brakes);
    },
  );
});
