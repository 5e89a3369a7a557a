import { buildDrive } from '../../../../dev/simulation/buildDrive';
import { analyzeSimulatedDrive } from '../../../../dev/simulation/computeSimulatedResult';
import {
  createLeg,
  driveCurve,
  type Leg,
  omitFixes,
} from '../../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import { analyzeLegs } from '../analyzeLegs';
import {
  analyzeManeuver,
  CRUISE,
  LANE_CHANGE,
  SPEED_KMH,
  SPEED_MPS,
  START,
} from './maneuvers';

function createLateralPulse(accelerationMps2: number, durationS = 1): Leg {
  return {
    ...createLeg(durationS, SPEED_MPS),
    curvatureRadPerM: accelerationMps2 / SPEED_MPS ** 2,
  };
}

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
      { phoneOrientation: PHONE_ORIENTATIONS.flat },
    );
    expect(
      analyzeSimulatedDrive({ trackPoints, motionSamples }).statistics
        .laneChanges,
    ).toBe(0);
  });

  it('is null without motion samples', () => {
    expect(analyzeLegs([CRUISE, LANE_CHANGE, CRUISE]).laneChanges).toBeNull();
  });
});
