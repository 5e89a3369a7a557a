// A failed notification is logged and never interrupts recording.
import i18next from 'i18next';
import type { InterruptionReason } from '../../shared/types/drive';
import type { Notifications } from '../../shared/types/notifications';
import { logError } from '../../shared/utils/logError';
import type { ActiveDrive } from '../../store/recordingStore';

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

export async function notifyInterruption(
  notifications: Notifications,
  reason: InterruptionReason,
  driveStatus: 'done' | 'discarded',
): Promise<void> {
  try {
    await notifications.showInterruptionNotification({
      channelName: i18next.t('notifications:interruption.channelName'),
      title: i18next.t(`notifications:interruption.title.${driveStatus}`),
      body: i18next.t(`notifications:interruption.${reason}`),
    });
  } catch (error) {
    logError('Showing the interruption notification', error);
  }
}
