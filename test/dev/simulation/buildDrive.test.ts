import { computeDistanceM } from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import {
  createLeg,
  driveCurve,
  driveStraight,
  standStill,
} from '../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../dev/simulation/phonePose';

function expectCloseVector(expected: readonly number[]) {
  return expected.map(value => expect.closeTo(value, 2));
}

describe('buildDrive', () => {
  it('emits an in_vehicle activity sample and then one fix per second', () => {
    const legs = [
      driveStraight({ distanceM: 5000, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ];
    const { samples, endMs } = buildDrive(legs, { startMs: 0 });
    expect(samples[0]).toMatchObject({
      activity: 'in_vehicle',
      confidence: 'high',
    });
    expect(samples.slice(1).map(sample => sample.timestampMs)).toEqual(
      Array.from({ length: 601 }, (_, index) => index * 1000),
    );
    expect(endMs).toBe(600_000);
  });

  it('returns to its origin after a full circle', () => {
    const { trackPoints } = buildDrive([
      driveCurve({ angleDeg: 360, durationS: 30.5 }),
    ]);
    expect(computeDistanceM(trackPoints[0]!, trackPoints.at(-1)!)).toBeCloseTo(
      0,
      3,
    );
  });

  it("uses Android's signs for a flat phone that accelerates in a left curve", () => {
    const leg = { ...createLeg(1, 10, 11), curvatureRadPerM: -0.02 };
    expect(
      buildDrive([leg], { phoneOrientation: PHONE_ORIENTATIONS.flat })
        .motionSamples[0],
    ).toMatchObject({
      accelerationMps2: expectCloseVector([-2, 1, 0]),
      gravityMps2: expectCloseVector([0, 0, 9.81]),
      rotationRateRadS: expectCloseVector([0, 0, 0.2]),
    });
  });

  it('moves most of a 4 s acceleration into a lagging gravityMps2', () => {
    const { motionSamples } = buildDrive([createLeg(4, 20, 8)], {
      phoneOrientation: PHONE_ORIENTATIONS.flat,
      hasLaggingGravity: true,
    });
    expect(motionSamples.at(-1)!.accelerationMps2[1]).toBeCloseTo(-1.1, 1);
    expect(motionSamples.at(-1)!.gravityMps2[1]).toBeCloseTo(-1.9, 1);
  });

  it('points the screen of a vertical phone at the driver', () => {
    const phoneOrientation = { yawDeg: 0, tiltDeg: 90, screenRotationDeg: 0 };
    expect(
      buildDrive([createLeg(1, 10, 11)], { phoneOrientation }).motionSamples[0],
    ).toMatchObject({
      accelerationMps2: expectCloseVector([0, 0, -1]),
      gravityMps2: expectCloseVector([0, 9.81, 0]),
    });
  });
});
