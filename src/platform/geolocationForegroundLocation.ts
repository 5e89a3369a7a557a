import Geolocation from '@react-native-community/geolocation';
import type { ForegroundLocation } from '../shared/types/device';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;

export function createForegroundLocation(): ForegroundLocation {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  return {
    getCurrentCoordinate: () =>
      new Promise((resolve, reject) => {
        // Without the location permission, the Android module calls neither callback.
        const timer = setTimeout(
          () =>
            reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
          FIX_TIMEOUT_MS,
        );
        Geolocation.getCurrentPosition(
          ({ coords: { latitude, longitude, accuracy } }) => {
            clearTimeout(timer);
            resolve({ latitude, longitude, accuracyM: accuracy });
          },
          ({ code, message }) => {
            clearTimeout(timer);
            reject(new Error(`Geolocation error ${code}: ${message}`));
          },
          { timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS },
        );
      }),
  };
}
