import fc from 'fast-check';
import {
  buildDrive,
  type BuildDriveOptions,
} from '../../../dev/simulation/buildDrive';
import {
  changeLane,
  createLeg,
  driveCurve,
  type Leg,
  omitFixes,
} from '../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../dev/simulation/phonePose';
import { analyzeDrive } from '../../../src/domain/statistics/analyzeDrive';
import { analyzeLegs } from './analyzeLegs';

const { flat, upright, sideways } = PHONE_ORIENTATIONS;

const SPEED_MPS = 20;
const SPEED_KMH = 72;
const START = createLeg(10, 0, SPEED_MPS);
const CRUISE = createLeg(10, SPEED_MPS);
const LANE_CHANGE = changeLane({ speedKmh: SPEED_KMH, durationS: 4 });

/** Decelerates, then regains the cruising speed in 8 s. */
function createBrakeLegs(decelerationMps2: number, durationS: number): Leg[] {
  const lowSpeedMps = SPEED_MPS - decelerationMps2 * durationS;
  return [
    createLeg(durationS, SPEED_MPS, lowSpeedMps),
    createLeg(8, lowSpeedMps, SPEED_MPS),
  ];
}

function createLateralPulse(accelerationMps2: number, durationS = 1): Leg {
  return {
    ...createLeg(durationS, SPEED_MPS),
    curvatureRadPerM: accelerationMps2 / SPEED_MPS ** 2,
  };
}

/** The first of `legs` starts 20 s into the drive. */
function analyzeManeuver(
  legs: readonly Leg[],
  options: BuildDriveOptions = {},
) {
  return analyzeLegs([START, CRUISE, ...legs, CRUISE], {
    phoneOrientation: upright,
    ...options,
  });
}

/** 44 s with a hard brake, a gentle brake that only the speed rule counts, and a lane change. */
const STAGE_LEGS = [
  ...createBrakeLegs(3.5, 2),
  ...createBrakeLegs(1.8, 2),
  CRUISE,
  LANE_CHANGE,
  CRUISE,
];
const TWO_STAGE_LEGS = [...STAGE_LEGS, ...STAGE_LEGS];
const TWO_STAGE_COUNTS = { brakes: 2, laneChanges: 2 };

describe('brakes with motion samples', () => {
  it.each([
    { decelerationMps2: 2.6, durationS: 2, expected: 1 },
    { decelerationMps2: 2.4, durationS: 2, expected: 0 },
    { decelerationMps2: 4, durationS: 0.5, expected: 1 },
    { decelerationMps2: 4, durationS: 0.4, expected: 0 },
    { decelerationMps2: 3, durationS: 6, expected: 1 },
    { decelerationMps2: -3, durationS: 2, expected: 0 },
  ])(
    'counts $expected for a deceleration of $decelerationMps2 m/s² over $durationS s',
    ({ decelerationMps2, durationS, expected }) => {
      expect(
        analyzeManeuver(createBrakeLegs(decelerationMps2, durationS)).brakes,
      ).toBe(expected);
    },
  );

  it('counts one press when the deceleration briefly falls below the threshold', () => {
    const legs = [
      createLeg(1, 20, 17),
      createLeg(1, 17, 15),
      createLeg(1, 15, 12),
      createLeg(8, 12, 20),
    ];
    expect(analyzeManeuver(legs).brakes).toBe(1);
  });

  it.each([
    { decelerationMps2: 3.5, expected: 1 },
    { decelerationMps2: 1.8, expected: 0 },
  ])(
    'counts $expected for $decelerationMps2 m/s² while the phone is handled',
    ({ decelerationMps2, expected }) => {
      const phoneMoves = [{ elapsedS: 19.5, orientation: flat }];
      expect(
        analyzeManeuver(createBrakeLegs(decelerationMps2, 2), { phoneMoves })
          .brakes,
      ).toBe(expected);
    },
  );
});

describe('lane changes', () => {
  it.each([
    { firstMps2: 1.1, secondMps2: -1.1, expected: 1 },
    { firstMps2: -1.1, secondMps2: 1.1, expected: 1 },
    { firstMps2: 0.9, secondMps2: -1.1, expected: 0 },
    { firstMps2: 1.1, secondMps2: -0.9, expected: 0 },
    { firstMps2: 1.1, secondMps2: 1.1, expected: 0 },
  ])(
    'counts $expected for pulses of $firstMps2 and $secondMps2 m/s²',
    ({ firstMps2, secondMps2, expected }) => {
      const legs = [
        createLateralPulse(firstMps2),
        createLeg(1, SPEED_MPS),
        createLateralPulse(secondMps2),
      ];
      expect(analyzeManeuver(legs).laneChanges).toBe(expected);
    },
  );

  it.each([
    { intervalS: 4, expected: 1 },
    { intervalS: 4.2, expected: 0 },
  ])(
    'counts $expected for pulses that start $intervalS s apart',
    ({ intervalS, expected }) => {
      const legs = [
        createLateralPulse(1.5),
        createLeg(intervalS - 1, SPEED_MPS),
        createLateralPulse(-1.5),
      ];
      expect(analyzeManeuver(legs).laneChanges).toBe(expected);
    },
  );

  it.each([
    { netAngleDeg: 9, expected: 1 },
    { netAngleDeg: 11, expected: 0 },
  ])(
    'counts $expected for a net heading change of $netAngleDeg°',
    ({ netAngleDeg, expected }) => {
      const legs = [
        driveCurve({
          angleDeg: netAngleDeg + 4,
          speedKmh: SPEED_KMH,
          durationS: 3,
        }),
        driveCurve({ angleDeg: -4, speedKmh: SPEED_KMH, durationS: 1 }),
      ];
      expect(analyzeManeuver(legs).laneChanges).toBe(expected);
    },
  );

  it('counts two consecutive lane changes as two', () => {
    expect(analyzeManeuver([LANE_CHANGE, LANE_CHANGE]).laneChanges).toBe(2);
  });

  it.each([[[45, -90, 45]], [[45, -45, 90]]])(
    'ignores a roundabout with arcs of %j degrees',
    anglesDeg => {
      const arcs = anglesDeg.map(angleDeg =>
        driveCurve({
          angleDeg,
          speedKmh: 27,
          durationS: Math.abs(angleDeg) / 25,
        }),
      );
      expect(
        analyzeManeuver([createLeg(8, 20, 7.5), ...arcs, createLeg(8, 7.5, 20)])
          .laneChanges,
      ).toBe(0);
    },
  );

  it('ignores a lane change during a gap', () => {
    const tunnel = omitFixes(createLeg(84, SPEED_MPS));
    const { trackPoints } = buildDrive([START, CRUISE, tunnel, CRUISE]);
    const { motionSamples } = buildDrive(
      [START, createLeg(50, SPEED_MPS), LANE_CHANGE, createLeg(50, SPEED_MPS)],
      { phoneOrientation: flat },
    );
    expect(
      analyzeDrive(trackPoints, motionSamples).statistics.laneChanges,
    ).toBe(0);
  });

  it('is null without motion samples', () => {
    expect(analyzeLegs([CRUISE, LANE_CHANGE, CRUISE]).laneChanges).toBeNull();
  });
});

describe('phone placement', () => {
  const angleDeg = fc.integer({ min: -180, max: 180 });
  const anyOrientation = fc.record({
    yawDeg: angleDeg,
    tiltDeg: angleDeg,
    screenRotationDeg: angleDeg,
  });

  it.each(Object.entries(PHONE_ORIENTATIONS))(
    'gives the same counts with the phone %s',
    (_, phoneOrientation) => {
      expect(
        analyzeManeuver(TWO_STAGE_LEGS, { phoneOrientation }),
      ).toMatchObject(TWO_STAGE_COUNTS);
    },
  );

  it('gives the same counts when the phone moves between any two orientations', () => {
    fc.assert(
      fc.property(
        anyOrientation,
        anyOrientation,
        (phoneOrientation, orientation) => {
          const phoneMoves = [{ elapsedS: 57, orientation }];
          expect(
            analyzeManeuver(TWO_STAGE_LEGS, { phoneOrientation, phoneMoves }),
          ).toMatchObject(TWO_STAGE_COUNTS);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  it('counts nothing when the phone is picked up and put back', () => {
    const result = analyzeManeuver([CRUISE], {
      phoneMoves: [{ elapsedS: 22, orientation: upright }],
    });
    expect(result).toMatchObject({ brakes: 0, laneChanges: 0 });
  });

  it('gives the same counts on a road with potholes', () => {
    const potholeTimesS = [15, 20.6, 42.03, 44.07, 51, 58.05];
    expect(
      analyzeManeuver(TWO_STAGE_LEGS, {
        phoneOrientation: sideways,
        potholeTimesS,
      }),
    ).toMatchObject(TWO_STAGE_COUNTS);
  });
});

describe('irregular motion samples', () => {
  const legs = [START, CRUISE, ...TWO_STAGE_LEGS];
  const { trackPoints, motionSamples } = buildDrive(legs, {
    phoneOrientation: flat,
  });

  it('recalibrates after a rotation that neither gravity nor the rotation rate shows', () => {
    const rotated = buildDrive(legs, {
      phoneOrientation: { ...flat, yawDeg: 120 },
    });
    const samples = [
      ...motionSamples.slice(0, 600),
      ...rotated.motionSamples.slice(600),
    ];
    expect(analyzeDrive(trackPoints, samples).statistics).toMatchObject(
      TWO_STAGE_COUNTS,
    );
  });

  it('sorts samples that arrive out of order', () => {
    const samples = [
      ...motionSamples.slice(600),
      ...motionSamples.slice(0, 600),
    ];
    expect(analyzeDrive(trackPoints, samples).statistics).toMatchObject(
      TWO_STAGE_COUNTS,
    );
  });

  it('uses the speed rule for brakes after the samples end', () => {
    expect(
      analyzeDrive(trackPoints, motionSamples.slice(0, 450)).statistics,
    ).toMatchObject({ brakes: 3, laneChanges: null });
  });

  it('finds the hard brakes from GPS when the accelerometer reports only zeros', () => {
    const samples = motionSamples.map(sample => ({
      ...sample,
      accelerationMps2: [0, 0, 0] as const,
    }));
    expect(analyzeDrive(trackPoints, samples).statistics.brakes).toBe(2);
  });

  it('treats samples at 1 Hz as no motion sensor', () => {
    const samples = motionSamples.filter((_, index) => index % 10 === 0);
    expect(analyzeDrive(trackPoints, samples).statistics).toMatchObject({
      brakes: 4,
      laneChanges: null,
    });
  });
});
