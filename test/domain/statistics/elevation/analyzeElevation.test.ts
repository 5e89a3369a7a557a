import {
  driveStraight,
  omitFixes,
  standStill,
} from '../../../../dev/simulation/legs';
import { clamp } from '../../../../src/shared/utils/numbers';
import { analyzeLegs } from '../analyzeLegs';
import { addAltitudeError, driveSlope, FLAT, HILL_LEGS } from './slopes';

const NO_CHANGE = {
  elevGainM: 0,
  elevLossM: 0,
  maxClimbPct: 0,
  maxDescentPct: 0,
};
const NOT_MEASURED = {
  elevGainM: null,
  elevLossM: null,
  maxAltM: null,
  maxClimbPct: null,
  maxDescentPct: null,
  elevationProfile: [],
};

describe('grades', () => {
  it('are the steepest climb and descent as positive percentages', () => {
    const { maxClimbPct, maxDescentPct } = analyzeLegs(HILL_LEGS);
    expect(maxClimbPct).toBeCloseTo(5, 1);
    expect(maxDescentPct).toBeCloseTo(8, 1);
  });

  it('average a shorter ramp over 100 m', () => {
    expect(
      analyzeLegs([FLAT, driveSlope(50, 20), FLAT]).maxClimbPct,
    ).toBeCloseTo(10, 1);
  });

  it('are null on a track shorter than 100 m', () => {
    expect(analyzeLegs([driveSlope(90, 5)])).toMatchObject({
      maxClimbPct: null,
      maxDescentPct: null,
    });
  });

  it('ignore an altitude error that builds up and then resets in a steep step', () => {
    const sawtoothError = addAltitudeError(index =>
      index >= 150 && index < 165 ? 2 * (index - 150) : 0,
    );
    expect(analyzeLegs([driveSlope(3000, 0)], sawtoothError).maxClimbPct).toBe(
      0,
    );
  });

  it('use every window when most are near a steep step', () => {
    const squareWaveError = addAltitudeError(index =>
      index % 40 < 20 ? 0 : 8,
    );
    expect(
      analyzeLegs([driveSlope(3000, 6)], squareWaveError).maxClimbPct,
    ).toBeCloseTo(6, 0);
  });
});

describe('altitude filters', () => {
  it('remove a spike of two fixes', () => {
    const spikeError = addAltitudeError(index =>
      index === 50 || index === 51 ? 80 : 0,
    );
    expect(analyzeLegs([FLAT], spikeError)).toMatchObject({
      ...NO_CHANGE,
      maxAltM: 30,
    });
  });

  it.each([
    { gradePct: 29, expectedGainM: 58 },
    { gradePct: 31, expectedGainM: 0 },
  ])(
    'keep $expectedGainM m of a 200 m ramp of $gradePct percent',
    ({ gradePct, expectedGainM }) => {
      expect(
        analyzeLegs([FLAT, driveSlope(200, gradePct), FLAT]).elevGainM,
      ).toBeCloseTo(expectedGainM, 1);
    },
  );

  it('keep a slow climb whose altitude is updated every third fix', () => {
    const climb = driveStraight({
      distanceM: 1000,
      speedKmh: 18,
      gradePct: 12,
    });
    const result = analyzeLegs([climb], {
      overridePoint: (_, index) => ({
        altitudeM: 30 + 1.8 * Math.floor(index / 3),
      }),
    });
    expect(result.elevGainM).toBeCloseTo(120, -1);
    expect(Math.abs(result.maxClimbPct! - 12)).toBeLessThan(1);
  });

  it.each([
    { distanceM: 290, expectedMaxAltM: 30 },
    { distanceM: 310, expectedMaxAltM: 110 },
  ])(
    'report maxAltM $expectedMaxAltM for an 80 m offset that lasts $distanceM m',
    ({ distanceM, expectedMaxAltM }) => {
      const offsetError = addAltitudeError(index =>
        index >= 30 && index < 30 + distanceM / 10 ? 80 : 0,
      );
      expect(analyzeLegs([FLAT], offsetError).maxAltM).toBe(expectedMaxAltM);
    },
  );

  it('discard a change while stationary', () => {
    const driftError = addAltitudeError(index => clamp(index - 100, 0, 60) / 2);
    expect(
      analyzeLegs([FLAT, standStill({ durationS: 60 }), FLAT], driftError),
    ).toMatchObject(NO_CHANGE);
  });

  it('discard a change during a gap', () => {
    expect(
      analyzeLegs([FLAT, omitFixes(driveSlope(1000, 5)), FLAT]),
    ).toMatchObject(NO_CHANGE);
  });

  it('discard the converging altitudes of a cold start', () => {
    const convergenceError = addAltitudeError(index =>
      Math.max(0, 120 - 20 * index),
    );
    expect(analyzeLegs([FLAT], convergenceError)).toMatchObject({
      ...NO_CHANGE,
      maxAltM: 30,
    });
  });

  it('discard a cold start before the car sets off', () => {
    const convergenceError = addAltitudeError(index =>
      Math.max(0, 60 - 3 * index),
    );
    expect(
      analyzeLegs([standStill({ durationS: 30 }), FLAT], convergenceError)
        .maxAltM,
    ).toBe(30);
  });

  it('skip a run of zeros', () => {
    const { elevationProfile } = analyzeLegs(
      [FLAT],
      addAltitudeError(index => (index > 30 && index < 60 ? -30 : 0)),
    );
    expect(new Set(elevationProfile.map(point => point.altitudeM))).toEqual(
      new Set([30]),
    );
  });

  it('keep altitudes below sea level', () => {
    expect(analyzeLegs([FLAT], { altitudeM: -60 }).maxAltM).toBe(-60);
  });

  it.each([null, 0])('report nothing when every altitude is %s', altitudeM => {
    expect(analyzeLegs([FLAT], { altitudeM })).toMatchObject(NOT_MEASURED);
  });

  it('report nothing when altitudes cover less than half of the distance', () => {
    const result = analyzeLegs(HILL_LEGS, {
      overridePoint: (_, index) => (index % 100 < 5 ? {} : { altitudeM: 0 }),
    });
    expect(result).toMatchObject(NOT_MEASURED);
  });
});

describe('elevation profile', () => {
  const { elevationProfile, distanceM, maxAltM } = analyzeLegs([
    driveSlope(20_030, 2),
    driveSlope(20_000, -1),
  ]);

  it('spans the distance of the drive in about 200 points', () => {
    expect(elevationProfile[0]?.distanceM).toBe(0);
    expect(elevationProfile.at(-1)?.distanceM).toBeCloseTo(distanceM, 0);
    expect(elevationProfile.length).toBeGreaterThan(180);
    expect(elevationProfile.length).toBeLessThanOrEqual(203);
  });

  it('includes the highest point', () => {
    expect(maxAltM).toBeCloseTo(430.6, 0);
    expect(Math.max(...elevationProfile.map(point => point.altitudeM))).toBe(
      maxAltM,
    );
  });
});
