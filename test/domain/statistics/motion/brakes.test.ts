import { createLeg } from '../../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import {
  analyzeManeuver,
  createBrakeLegs,
  CRUISE,
  SPEED_MPS,
} from './maneuvers';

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

  it.each([
    { gradePct: -12, decelerationMps2: 2.4, expected: 0 },
    { gradePct: 12, decelerationMps2: 2.6, expected: 1 },
  ])(
    'counts $expected for $decelerationMps2 m/s² on a grade of $gradePct percent',
    ({ gradePct, decelerationMps2, expected }) => {
      const hill = [
        CRUISE,
        ...createBrakeLegs(decelerationMps2, 2),
        CRUISE,
      ].map(leg => ({ ...leg, gradePct }));
      expect(analyzeManeuver([createLeg(200, SPEED_MPS), ...hill]).brakes).toBe(
        expected,
      );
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
      const phoneMoves = [
        { elapsedS: 19.5, orientation: PHONE_ORIENTATIONS.flat },
      ];
      expect(
        analyzeManeuver(createBrakeLegs(decelerationMps2, 2), { phoneMoves })
          .brakes,
      ).toBe(expected);
    },
  );
});
