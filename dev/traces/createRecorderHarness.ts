import type { Database } from '../../src/database/createDatabase';
import { createRecorder } from '../../src/services/recorder/createRecorder';
import type { RecorderDependencies } from '../../src/services/recorder/recorderDependencies';
import { createRecordingStore } from '../../src/store/recordingStore';
import { createSettingsStore } from '../../src/store/settingsStore';
import { FakeAppLifecycle } from '../fakes/deviceFakes';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDriveSensor } from '../fakes/FakeDriveSensor';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';

/** Returns a recorder that is not yet started, with a monitoring fake sensor and default settings. */
export async function createRecorderHarness<DatabaseType extends Database>(
  database: DatabaseType,
  callbacks: Partial<
    Pick<RecorderDependencies, 'getAccountId' | 'onDrivesChanged'>
  > = {},
) {
  const clock = new FakeClock(0);
  const dependencies = {
    appLifecycle: new FakeAppLifecycle(),
    database,
    clock,
    driveSensor: new FakeDriveSensor(clock),
    settingsStore: createSettingsStore(new InMemoryKeyValueStore(), 'UY'),
    recordingStore: createRecordingStore(),
    notifications: new FakeNotifications(),
    hasDetectionPermissions: () => true,
    getAccountId: () => null,
    onDrivesChanged() {},
    ...callbacks,
  };
  await dependencies.driveSensor.configureSensor({
    isMonitoringEnabled: true,
    geofenceCenter: null,
  });
  return { ...dependencies, recorder: createRecorder(dependencies) };
}
