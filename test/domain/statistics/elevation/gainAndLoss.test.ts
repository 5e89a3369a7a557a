import {
  createLeg,
  type Leg,
  omitFixes,
} from '../../../../dev/simulation/legs';
import { createRandom } from '../../../../dev/simulation/random';
import { analyzeLegs } from '../analyzeLegs';
import { addAltitudeError, driveSlope, FLAT, HILL_LEGS } from './slopes';

const HILL_COUNT = 8;

/** Returns consecutive hills with grades of 5%. */
function createHillLegs(heightM: number): Leg[] {
  const hill = [driveSlope(20 * heightM, 5), driveSlope(20 * heightM, -5)];
  return [FLAT, ...Array<Leg[]>(HILL_COUNT).fill(hill).flat(), FLAT];
}

describe('gain and loss', () => {
  it('equal the heights of a climb and a descent', () => {
    const { elevGainM, elevLossM } = analyzeLegs(HILL_LEGS);
    expect(elevGainM).toBeCloseTo(100, 1);
    expect(elevLossM).toBeCloseTo(40, 1);
  });

  it('include both ends of a drive that climbs throughout', () => {
    expect(analyzeLegs([driveSlope(2000, 5)]).elevGainM).toBeCloseTo(100, -1);
  });

  it.each([
    { dipM: 5, expectedGainM: 95, expectedLossM: 0 },
    { dipM: 7, expectedGainM: 100, expectedLossM: 7 },
  ])(
    'count $expectedLossM m of loss for a $dipM m dip in a climb',
    ({ dipM, expectedGainM, expectedLossM }) => {
      const climb = driveSlope(1000, 5);
      const result = analyzeLegs([
        FLAT,
        climb,
        FLAT,
        driveSlope(1000, -dipM / 10),
        FLAT,
        climb,
        FLAT,
      ]);
      expect(result.elevGainM).toBeCloseTo(expectedGainM, 1);
      expect(result.elevLossM).toBeCloseTo(expectedLossM, 1);
    },
  );

  // The 5-point median takes 0.5 m off each crest and dip.
  it.each([
    { heightM: 8, expectedGainM: 56 },
    { heightM: 15, expectedGainM: 112 },
    { heightM: 20, expectedGainM: 152 },
  ])(
    'include 8 hills of $heightM m without altitude noise',
    ({ heightM, expectedGainM }) => {
      expect(analyzeLegs(createHillLegs(heightM)).elevGainM).toBeCloseTo(
        expectedGainM,
        -1,
      );
    },
  );

  it.each([
    { heightM: 15, noiseM: 0.1, minGainM: 100 },
    { heightM: 30, noiseM: 1, minGainM: 160 },
  ])(
    'include most of 8 hills of $heightM m with $noiseM m of altitude noise',
    ({ heightM, noiseM, minGainM }) => {
      const random = createRandom(1);
      const { elevGainM } = analyzeLegs(
        createHillLegs(heightM),
        addAltitudeError(() => random.sampleNormal(noiseM)),
      );
      expect(elevGainM).toBeGreaterThan(minGainM);
      expect(elevGainM).toBeLessThan(HILL_COUNT * heightM);
    },
  );

  it.each([1, 3, 10])(
    'are 0 on a flat route with a noisy, drifting altitude every %d s',
    intervalS => {
      const random = createRandom(1);
      const result = analyzeLegs(
        Array(300).fill(omitFixes(createLeg(intervalS, 30))),
        addAltitudeError(
          index => 5 * Math.sin(index / 9) + random.sampleNormal(0.5),
        ),
      );
      expect(result).toMatchObject({ elevGainM: 0, elevLossM: 0 });
    },
  );

  it('are 0 on a flat route whose noise exceeds the hysteresis', () => {
    const random = createRandom(1);
    const result = analyzeLegs(
      [createLeg(600, 30)],
      addAltitudeError(
        index => 7 * Math.sin(index / 2) + random.sampleNormal(1),
      ),
    );
    expect(result).toMatchObject({ elevGainM: 0, elevLossM: 0 });
  });
});
