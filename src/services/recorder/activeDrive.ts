import { listDrivesByStatus } from '../../database/driveQueries';
import type { ActiveDrive } from '../../store/recordingStore';
import type { RecorderDependencies } from './recorderDependencies';
import { updateRecordingNotification } from './recordingNotifications';

/** Updates the store and the recording notification, if the drive has changed. */
export async function setActiveDrive(
  { recordingStore, notifications }: RecorderDependencies,
  activeDrive: ActiveDrive | null,
): Promise<void> {
  if (activeDrive?.id !== recordingStore.getState().activeDrive?.id) {
    recordingStore.setState({ activeDrive });
    await updateRecordingNotification(notifications, activeDrive);
  }
}

export async function loadActiveDrive(
  dependencies: RecorderDependencies,
): Promise<void> {
  const [drive] = await listDrivesByStatus(dependencies.database, 'recording');
  await setActiveDrive(
    dependencies,
    drive
      ? {
          id: drive.id,
          startedAtMs: drive.startedAtMs,
          startMode: drive.startMode,
        }
      : null,
  );
}
