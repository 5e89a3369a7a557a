import fc from 'fast-check';
import { createAppServices } from '../../../src/app/createAppServices';
import { getDetectionStatus } from '../../../src/features/permissions/utils/getDetectionStatus';
import type { AppServices } from '../../../src/services/appServices';
import type { ForegroundFix } from '../../../src/shared/types/device';
import type { PermissionStatus } from '../../../src/shared/types/permissions';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';

let platform: TestPlatform;
let services: AppServices;

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

async function returnToForeground(): Promise<void> {
  platform.appLifecycle.setForeground(true);
  await flushPromises();
}

/** Keeps the next location request pending until the returned function is called. */
function deferLocationFix(): () => Promise<void> {
  let resolveFix: (fix: ForegroundFix) => void;
  jest
    .spyOn(platform.foregroundLocation, 'getCurrentCoordinate')
    .mockReturnValueOnce(new Promise(resolve => (resolveFix = resolve)));
  return () => {
    resolveFix({ latitude: 1, longitude: 2, accuracyM: 30 });
    return flushPromises();
  };
}

beforeEach(async () => {
  platform = await createTestPlatform();
  services = createAppServices(platform);
});

afterEach(async () => {
  await services.dispose();
  jest.restoreAllMocks();
});

describe('monitoring', () => {
  it('starts with the services when every permission is granted', async () => {
    await services.start();

    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it('starts only when onboarding completes', async () => {
    await services.onboardingStore.saveState({ isComplete: false });
    await services.start();
    expect(platform.driveSensor.mode).toBe('off');

    await services.onboardingStore.saveState({ isComplete: true });
    await flushPromises();

    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it.each([
    'locationWhenInUse',
    'preciseLocation',
    'locationAlways',
    'motion',
  ] as const)(
    'stops on return to the foreground after %s was revoked',
    async name => {
      await services.start();
      platform.permissions.statuses[name] = 'blocked';

      await returnToForeground();

      expect(platform.driveSensor.mode).toBe('off');
    },
  );

  it('continues while disabled location services hide the location permission', async () => {
    platform.driveSensor.setDeviceState({ isLocationEnabled: false });
    platform.permissions.statuses.locationWhenInUse = 'blocked';

    await services.start();

    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it('follows the last of several concurrent autoDetect changes', async () => {
    await services.start();

    await Promise.all(
      [false, true, false].map(autoDetect =>
        services.settingsStore.saveState({ autoDetect }),
      ),
    );
    await flushPromises();

    expect(platform.driveSensor.mode).toBe('off');
  });

  it('never shows a system prompt', async () => {
    platform.permissions.statuses.locationAlways = 'denied';

    await services.start();
    await returnToForeground();

    expect(platform.permissions.requestedNames).toEqual([]);
  });

  it('ignores lifecycle events after dispose', async () => {
    await services.start();
    await services.dispose();
    platform.permissions.statuses.motion = 'blocked';

    await returnToForeground();

    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it('is off only while the detection status is manual or off', async () => {
    const status = fc.oneof(
      { weight: 4, arbitrary: fc.constant<PermissionStatus>('granted') },
      fc.constantFrom<PermissionStatus>('denied', 'blocked', 'unavailable'),
    );
    await services.start();

    await fc.assert(
      fc.asyncProperty(
        fc.record({
          locationWhenInUse: status,
          preciseLocation: status,
          locationAlways: status,
          motion: status,
          notifications: status,
        }),
        fc.record({
          isLocationEnabled: fc.boolean(),
          isBatterySaverOn: fc.boolean(),
          isBackgroundRestricted: fc.boolean(),
        }),
        fc.boolean(),
        async (statuses, deviceState, autoDetect) => {
          Object.assign(platform.permissions.statuses, statuses);
          platform.driveSensor.setDeviceState(deviceState);
          await services.settingsStore.saveState({ autoDetect });
          await services.refreshPermissions();

          fc.pre(platform.driveSensor.mode === 'off');
          expect(
            getDetectionStatus(services.permissionStore.getState(), autoDetect),
          ).toBe(autoDetect ? 'manual' : 'off');
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('the geofence centre', () => {
  it('is set when the first fix arrives, after start has resolved', async () => {
    const deliverFix = deferLocationFix();
    await services.start();

    await deliverFix();

    expect(platform.driveSensor.state.geofenceCenter).toEqual({
      latitude: 1,
      longitude: 2,
    });
  });

  it('is kept if the sensor was already monitoring', async () => {
    const geofenceCenter = { latitude: 3, longitude: 4 };
    await platform.driveSensor.configureSensor({
      isMonitoringEnabled: true,
      geofenceCenter,
    });

    await services.start();
    await returnToForeground();

    expect(platform.driveSensor.state.geofenceCenter).toEqual(geofenceCenter);
  });

  it('does not re-enable monitoring if its fix arrives after autoDetect was switched off', async () => {
    const deliverFix = deferLocationFix();
    await services.start();
    await services.settingsStore.saveState({ autoDetect: false });
    await flushPromises();

    await deliverFix();

    expect(platform.driveSensor.mode).toBe('off');
  });

  it('is not requested in the background', async () => {
    platform.appLifecycle.setForeground(false);

    await services.start();
    await flushPromises();

    expect(platform.driveSensor.state.geofenceCenter).toBeNull();
  });

  it('is requested again on return to the foreground after a failed fix', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(platform.foregroundLocation, 'getCurrentCoordinate')
      .mockRejectedValueOnce(new Error('Timeout'));
    await services.start();
    expect(platform.driveSensor.state.geofenceCenter).toBeNull();

    await returnToForeground();

    expect(platform.driveSensor.state.geofenceCenter).toEqual(
      platform.foregroundLocation.coordinate,
    );
  });
});

it('starts and leaves the sensor monitoring if the permissions cannot be read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(platform.permissions, 'checkPermission')
    .mockRejectedValue(new Error('Native module error'));
  platform.driveSensor.state.isMonitoringEnabled = true;

  await services.start();

  expect(services.permissionStore.getState().hasRefreshError).toBe(true);
  expect(platform.driveSensor.mode).toBe('monitoring');
});
