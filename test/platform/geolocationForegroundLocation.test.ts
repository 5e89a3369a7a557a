import Geolocation from '@react-native-community/geolocation';
import { createForegroundLocation } from '../../src/platform/geolocationForegroundLocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.useFakeTimers();

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

it("disables the library's own permission prompt", () => {
  createForegroundLocation();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

it('resolves to the coordinate and accuracy of the fix', async () => {
  const coordinate = { latitude: -34.9, longitude: -56.16 };
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({
      timestamp: 1,
      coords: {
        ...coordinate,
        accuracy: 20,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
    }),
  );
  expect(await createForegroundLocation().getCurrentCoordinate()).toEqual({
    ...coordinate,
    accuracyM: 20,
  });
  expect(jest.getTimerCount()).toBe(0);
});

it("rejects with the library's error code and message", async () => {
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError?.({
      code: 1,
      message: 'Permission denied',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    }),
  );
  await expect(
    createForegroundLocation().getCurrentCoordinate(),
  ).rejects.toThrow('Geolocation error 1: Permission denied');
});

it('rejects after the timeout when the library calls neither callback', async () => {
  const result = createForegroundLocation().getCurrentCoordinate();
  jest.runAllTimers();
  await expect(result).rejects.toThrow('No location fix within 15000 ms');
});
