import notifee, {
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../shared/constants/theme';
import type {
  NotificationContent,
  Notifications,
} from '../shared/types/notifications';

// Each ID names both a notification and its channel. CaptureNotification.kt uses RECORDING_ID
// too, so displaying it replaces the notification of the foreground service.
const RECORDING_ID = 'drive-recording';
const INTERRUPTION_ID = 'drive-interrupted';

async function displaySilentNotification(
  id: string,
  { channelName, title, body }: NotificationContent,
  androidOptions: NotificationAndroid = {},
): Promise<void> {
  await notifee.createChannel({
    id,
    name: channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    android: {
      channelId: id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      importance: AndroidImportance.LOW,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      ...androidOptions,
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { sound: false },
    },
  });
}

/** Must be called at startup: notifee needs its background handler before the first event. */
export function createNotifeeNotifications(): Notifications {
  // A press only opens the app, so no event needs handling.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async showRecordingNotification(content, startedAtMs) {
      // iOS shows its own location indicator during a capture.
      if (Platform.OS === 'android') {
        await displaySilentNotification(RECORDING_ID, content, {
          ongoing: true,
          autoCancel: false,
          showChronometer: true,
          timestamp: startedAtMs,
        });
      }
    },
    hideRecordingNotification: () => notifee.cancelNotification(RECORDING_ID),
    async showInterruptionNotification(content) {
      if (Platform.OS === 'ios') {
        // Provisional authorization shows no prompt and delivers to Notification Center only.
        await notifee.requestPermission({ provisional: true, sound: false });
      }
      await displaySilentNotification(INTERRUPTION_ID, content);
    },
  };
}
