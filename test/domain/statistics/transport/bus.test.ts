import { offsetCoordinate } from '../../../../common/geo';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import { isProbablyNotCar } from '../../../../src/domain/statistics/transport/isProbablyNotCar';
import { createBusLegs } from '../../../support/transportLegs';

const START = { latitude: -34.89, longitude: -56.18 };

function getPosition(northM: number | null) {
  return northM === null ? null : offsetCoordinate(START, 0, northM);
}

describe('isProbablyNotCar for buses', () => {
  it.each([
    { parkingM: null, estimatedStartM: null, expected: false },
    { parkingM: 290, estimatedStartM: null, expected: false },
    { parkingM: 310, estimatedStartM: null, expected: true },
    { parkingM: 4000, estimatedStartM: 3900, expected: false },
    { parkingM: 4000, estimatedStartM: 600, expected: true },
    { parkingM: 100, estimatedStartM: 600, expected: false },
  ])(
    'is $expected with the car $parkingM m and the estimated start $estimatedStartM m from the first fix',
    ({ parkingM, estimatedStartM, expected }) => {
      const { trackPoints } = buildDrive(createBusLegs(), { origin: START });
      const result = isProbablyNotCar(trackPoints, [], 'auto', {
        parkingPosition: getPosition(parkingM),
        estimatedStart: getPosition(estimatedStartM),
      });
      expect(result).toBe(expected);
    },
  );

  it.each([
    { options: { stopCount: 3 }, expected: true },
    { options: { stopCount: 2 }, expected: false },
    { options: { dwellS: 5 }, expected: false },
    { options: { accelerationMps2: 1.4 }, expected: true },
    { options: { accelerationMps2: 1.6 }, expected: false },
    { options: { distanceM: 200 }, expected: false },
    { options: { distanceM: 4000 }, expected: false },
  ])(
    'is $expected for a ride far from the car with $options',
    ({ options, expected }) => {
      const { trackPoints } = buildDrive(createBusLegs(options), {
        origin: START,
      });
      const result = isProbablyNotCar(trackPoints, [], 'auto', {
        parkingPosition: getPosition(5000),
        estimatedStart: null,
      });
      expect(result).toBe(expected);
    },
  );
});
