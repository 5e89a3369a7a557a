import { buildDrive } from '../../../../dev/simulation/buildDrive';
import { analyzeSimulatedDrive } from '../../../../dev/simulation/computeSimulatedResult';
import { PHONE_ORIENTATIONS } from '../../../../dev/simulation/phonePose';
import { CRUISE, START, TWO_STAGE_COUNTS, TWO_STAGE_LEGS } from './maneuvers';

const { flat } = PHONE_ORIENTATIONS;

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
    expect(
      analyzeSimulatedDrive({ trackPoints, motionSamples: samples }).statistics,
    ).toMatchObject(TWO_STAGE_COUNTS);
  });

  it('sorts samples that arrive out of order', () => {
    const samples = [
      ...motionSamples.slice(600),
      ...motionSamples.slice(0, 600),
    ];
    expect(
      analyzeSimulatedDrive({ trackPoints, motionSamples: samples }).statistics,
    ).toMatchObject(TWO_STAGE_COUNTS);
  });

  it('uses the speed rule for brakes after the samples end', () => {
    expect(
      analyzeSimulatedDrive({
        trackPoints,
        motionSamples: motionSamples.slice(0, 450),
      }).statistics,
    ).toMatchObject({ brakes: 3, laneChanges: null });
  });

  it('finds the hard brakes from GPS when the accelerometer reports only zeros', () => {
    const samples = motionSamples.map(sample => ({
      ...sample,
      accelerationMps2: [0, 0, 0] as const,
    }));
    expect(
      analyzeSimulatedDrive({ trackPoints, motionSamples: samples }).statistics
        .brakes,
    ).toBe(2);
  });

  it('treats samples at 1 Hz as no motion sensor', () => {
    const samples = motionSamples.filter((_, index) => index % 10 === 0);
    expect(
      analyzeSimulatedDrive({ trackPoints, motionSamples: samples }).statistics,
    ).toMatchObject({
      brakes: 4,
      laneChanges: null,
    });
  });
});
