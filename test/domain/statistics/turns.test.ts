import {
  createLeg,
  driveCurve,
  driveStraight,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { analyzeLegs } from './analyzeLegs';

const STRAIGHT = driveStraight({ distanceM: 300, speedKmh: 30 });
const SIX_TURN_LEGS = [
  STRAIGHT,
  ...[90, 90, -90, 90, -90, 90].flatMap(angleDeg => [
    driveCurve({ angleDeg }),
    STRAIGHT,
  ]),
];
const SIX_TURN_COUNTS = { leftTurns: 2, rightTurns: 4 };

describe('turns', () => {
  it.each([
    { angleDeg: 61, durationS: 5, speedKmh: 20, leftTurns: 0, rightTurns: 1 },
    { angleDeg: -61, durationS: 5, speedKmh: 20, leftTurns: 1, rightTurns: 0 },
    { angleDeg: 59, durationS: 5, speedKmh: 20, leftTurns: 0, rightTurns: 0 },
    { angleDeg: 61, durationS: 10, speedKmh: 20, leftTurns: 0, rightTurns: 1 },
    { angleDeg: 177, durationS: 30, speedKmh: 20, leftTurns: 0, rightTurns: 0 },
    { angleDeg: 90, durationS: 8, speedKmh: 5.1, leftTurns: 0, rightTurns: 1 },
    { angleDeg: 90, durationS: 8, speedKmh: 5, leftTurns: 0, rightTurns: 0 },
    { angleDeg: 270, durationS: 40, speedKmh: 60, leftTurns: 0, rightTurns: 1 },
    {
      angleDeg: -1080,
      durationS: 70,
      speedKmh: 12,
      leftTurns: 1,
      rightTurns: 0,
    },
  ])(
    'counts $leftTurns left and $rightTurns right for $angleDeg° in $durationS s at $speedKmh km/h',
    ({ leftTurns, rightTurns, ...curve }) => {
      expect(
        analyzeLegs([STRAIGHT, driveCurve(curve), STRAIGHT]),
      ).toMatchObject({ leftTurns, rightTurns });
    },
  );

  it.each([0, 75, 180, 315])(
    'counts the same turns from an initial heading of %d°',
    headingDeg => {
      expect(analyzeLegs(SIX_TURN_LEGS, { headingDeg })).toMatchObject(
        SIX_TURN_COUNTS,
      );
    },
  );

  it('counts a curve once when the car stops in it', () => {
    const halfCurve = driveCurve({ angleDeg: 90 });
    const legs = [
      STRAIGHT,
      halfCurve,
      standStill({ durationS: 20 }),
      halfCurve,
      STRAIGHT,
    ];
    expect(analyzeLegs(legs).rightTurns).toBe(1);
  });

  it('counts two turns that a short block separates', () => {
    const corner = driveCurve({ angleDeg: 90 });
    const block = driveStraight({ distanceM: 30, speedKmh: 25 });
    expect(
      analyzeLegs([STRAIGHT, corner, block, corner, STRAIGHT]).rightTurns,
    ).toBe(2);
  });

  it('counts both halves of an S-bend', () => {
    const legs = [
      STRAIGHT,
      driveCurve({ angleDeg: 80 }),
      driveCurve({ angleDeg: -80 }),
      STRAIGHT,
    ];
    expect(analyzeLegs(legs)).toMatchObject({ leftTurns: 1, rightTurns: 1 });
  });

  it('counts both halves of a brief S-bend', () => {
    const legs = [
      STRAIGHT,
      driveCurve({ angleDeg: 65, durationS: 3 }),
      driveCurve({ angleDeg: -65, durationS: 3 }),
      STRAIGHT,
    ];
    expect(analyzeLegs(legs)).toMatchObject({ leftTurns: 1, rightTurns: 1 });
  });

  it('counts a turn that starts the drive', () => {
    const legs = [driveCurve({ angleDeg: 70, durationS: 3 }), STRAIGHT];
    expect(analyzeLegs(legs).rightTurns).toBe(1);
  });

  it('counts the turn into a parking space', () => {
    const legs = [
      STRAIGHT,
      driveCurve({ angleDeg: 90, speedKmh: 10, durationS: 3 }),
      createLeg(1, 2),
      standStill({ durationS: 20 }),
    ];
    expect(analyzeLegs(legs).rightTurns).toBe(1);
  });

  it('counts a turn that ends the drive', () => {
    const legs = [STRAIGHT, driveCurve({ angleDeg: 70, durationS: 2 })];
    expect(analyzeLegs(legs).rightTurns).toBe(1);
  });

  it.each([null, 0])(
    'does not treat intermittent headings of %s as north',
    headingDeg => {
      const result = analyzeLegs(SIX_TURN_LEGS, {
        overridePoint: (_, index) => (index % 10 < 4 ? { headingDeg } : {}),
      });
      expect(result).toMatchObject(SIX_TURN_COUNTS);
    },
  );

  it('derives the turns from positions when no heading is reported', () => {
    expect(
      analyzeLegs(SIX_TURN_LEGS, {
        overridePoint: () => ({ headingDeg: null }),
      }),
    ).toMatchObject(SIX_TURN_COUNTS);
  });

  it.each([1, 2])('ignores a heading spike of %d fixes', fixCount => {
    const result = analyzeLegs([STRAIGHT], {
      overridePoint: (_, index) =>
        index >= 10 && index < 10 + fixCount ? { headingDeg: 200 } : {},
    });
    expect(result).toMatchObject({ leftTurns: 0, rightTurns: 0 });
  });

  it('ignores the reported heading of a fix whose speed is derived', () => {
    const result = analyzeLegs([STRAIGHT], {
      overridePoint: (_, index) =>
        index >= 10 && index < 14
          ? { headingDeg: 200, isSpeedDerived: true }
          : {},
    });
    expect(result).toMatchObject({ leftTurns: 0, rightTurns: 0 });
  });

  it('ignores a heading change during a gap', () => {
    const tunnel = omitFixes(driveCurve({ angleDeg: 90, durationS: 61 }));
    expect(analyzeLegs([STRAIGHT, tunnel, STRAIGHT]).rightTurns).toBe(0);
  });

  it('is null when fixes are more than 10 s apart', () => {
    expect(analyzeLegs(Array(5).fill(omitFixes(STRAIGHT)))).toMatchObject({
      leftTurns: null,
      rightTurns: null,
    });
  });
});
