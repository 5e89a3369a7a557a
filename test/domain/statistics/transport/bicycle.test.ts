import { convertKmhToMps, MINUTE_MS } from '../../../../common/units';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import { createLeg } from '../../../../dev/simulation/legs';
import { isProbablyNotCar } from '../../../../src/domain/statistics/transport/isProbablyNotCar';

describe('isProbablyNotCar for bicycles', () => {
  it.each([
    { speedKmh: 20, cyclingMinutes: 0, expected: false },
    { speedKmh: 20, cyclingMinutes: 3, expected: false },
    { speedKmh: 35, cyclingMinutes: 5, expected: true },
    { speedKmh: 37, cyclingMinutes: 16, expected: false },
    { speedKmh: 69, cyclingMinutes: 18, expected: true },
    { speedKmh: 71, cyclingMinutes: 18, expected: false },
  ])(
    'is $expected at $speedKmh km/h with $cyclingMinutes of 20 minutes reported as cycling',
    ({ speedKmh, cyclingMinutes, expected }) => {
      const { trackPoints, endMs } = buildDrive(
        [createLeg(1200, convertKmhToMps(speedKmh))],
        { startMs: 0 },
      );
      const result = isProbablyNotCar(trackPoints, [
        {
          type: 'activity',
          timestampMs: 0,
          activity: 'in_vehicle',
          confidence: 'high',
        },
        {
          type: 'activity',
          timestampMs: endMs - cyclingMinutes * MINUTE_MS,
          activity: 'cycling',
          confidence: 'high',
        },
      ]);
      expect(result).toBe(expected);
    },
  );
});
