// A failed notification is logged and never interrupts recording.
import i18next from 'i18next';
import { getDrive } from '../../database/driveQueries';
import type { Drive, InterruptionReason } from '../../shared/types/drive';
import type { Notifications } from '../../shared/types/notifications';
import type { Units } from '../../shared/types/settings';
import { formatDriveCells } from '../../shared/utils/cellFormatters';
import { logError } from '../../shared/utils/logError';
import { createQuantityFormatters } from '../../shared/utils/quantityFormatters';
import type { ActiveDrive } from '../../store/recordingStore';
import type { RecorderDependencies } from './recorderDependencies';

export async function updateRecordingNotification(
  notifications: Notifications,
  activeDrive: ActiveDrive | null,
): Promise<void> {
  try {
    if (activeDrive) {
      await notifications.showRecordingNotification(
        {
          channelName: i18next.t('notifications:recording.channelName'),
          title: i18next.t('notifications:recording.title'),
          body: i18next.t(`notifications:recording.${activeDrive.startMode}`),
        },
        activeDrive.startedAtMs,
      );
    } else {
      await notifications.hideRecordingNotification();
    }
  } catch (error) {
    logError('Updating the recording notification', error);
  }
}

/** `driveId` is undefined if the drive was discarded. */
export async function notifyInterruption(
  notifications: Notifications,
  reason: InterruptionReason,
  driveId: string | undefined,
): Promise<void> {
  const driveStatus = driveId ? 'done' : 'discarded';
  try {
    await notifications.showInterruptionNotification({
      channelName: i18next.t('notifications:interruption.channelName'),
      title: i18next.t(`notifications:interruption.title.${driveStatus}`),
      body: i18next.t(`notifications:interruption.${reason}`),
      driveId,
    });
  } catch (error) {
    logError('Showing the interruption notification', error);
  }
}

function formatSummary(drive: Drive, units: Units) {
  const { formatDistance } = createQuantityFormatters(i18next.language, units);
  const distance = formatDistance(drive.distanceM).text;
  return drive.needsConfirmation
    ? {
        title: i18next.t('drives:confirmation.title'),
        body: i18next.t('notifications:summary.unconfirmed', { distance }),
      }
    : {
        title: i18next.t('notifications:summary.title', { distance }),
        body: formatDriveCells(drive),
      };
}

/** Does nothing in the foreground, where the app shows the drive. */
export async function notifyDriveSummary(
  {
    appLifecycle,
    database,
    notifications,
    settingsStore,
  }: RecorderDependencies,
  driveId: string,
): Promise<void> {
  const { notifyAfterDrive, units } = settingsStore.getState();
  if (!notifyAfterDrive || appLifecycle.isForeground()) {
    return;
  }
  try {
    await notifications.showSummaryNotification({
      ...formatSummary((await getDrive(database, driveId))!, units),
      channelName: i18next.t('notifications:summary.channelName'),
      driveId,
    });
  } catch (error) {
    logError(`Showing the summary of drive ${driveId}`, error);
  }
}
