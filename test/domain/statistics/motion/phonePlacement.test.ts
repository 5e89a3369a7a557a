import fc from 'fast-check';
import { createLeg } from '../../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import {
  analyzeManeuver,
  CRUISE,
  SPEED_MPS,
  STAGE_LEGS,
  TWO_STAGE_COUNTS,
  TWO_STAGE_LEGS,
} from './maneuvers';

const { flat, upright, sideways } = PHONE_ORIENTATIONS;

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

  it.each([
    { move: 'spins', slideDurationS: 2, change: { yawDeg: 90 } },
    { move: 'spins', slideDurationS: 30, change: { yawDeg: 180 } },
    { move: 'tilts', slideDurationS: 2, change: { tiltDeg: 20 } },
    { move: 'tilts', slideDurationS: 8, change: { tiltDeg: -60 } },
    { move: 'tilts', slideDurationS: 30, change: { tiltDeg: 80 } },
  ])(
    'gives the same counts when the phone $move by itself over $slideDurationS s',
    ({ slideDurationS, change }) => {
      const legs = [...STAGE_LEGS, createLeg(40, SPEED_MPS), ...STAGE_LEGS];
      const phoneMoves = [
        { elapsedS: 64, orientation: { ...flat, ...change }, slideDurationS },
      ];
      expect(
        analyzeManeuver(legs, { phoneOrientation: flat, phoneMoves }),
      ).toMatchObject(TWO_STAGE_COUNTS);
    },
  );

  it('counts nothing when the phone rocks by 20° and back', () => {
    const phoneMoves = [
      {
        elapsedS: 22,
        orientation: { ...flat, tiltDeg: -20 },
        slideDurationS: 3,
      },
      { elapsedS: 25, orientation: flat, slideDurationS: 3 },
    ];
    expect(
      analyzeManeuver([CRUISE], { phoneOrientation: flat, phoneMoves }),
    ).toMatchObject({ brakes: 0, laneChanges: 0 });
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
