import type { Database } from '../../database/createDatabase';
import type { AppLifecycle, Clock } from '../../shared/types/device';
import type { DriveSensor } from '../../shared/types/driveSensor';
import type { Notifications } from '../../shared/types/notifications';
import type { RecordingStore } from '../../store/recordingStore';
import type { SettingsStore } from '../../store/settingsStore';

export interface RecorderDependencies {
  appLifecycle: AppLifecycle;
  driveSensor: DriveSensor;
  /** Must be migrated before the recorder starts. */
  database: Database;
  clock: Clock;
  /** Must be loaded before the recorder starts. */
  settingsStore: SettingsStore;
  recordingStore: RecordingStore;
  notifications: Notifications;
  /** Returns true if the permissions allow automatic detection. */
  hasDetectionPermissions(): boolean;
  /** Returns null while signed out. */
  getAccountId(): string | null;
  /** Called when a drive's status becomes `finalizing`, `done` or `discarded`. */
  onDrivesChanged(): void;
}
