import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../shared/constants/theme';
import type {
  NotificationContent,
  Notifications,
} from '../shared/types/notifications';
import { BufferedEvent } from '../shared/utils/BufferedEvent';
import { logRejection } from '../shared/utils/logError';

// Each ID names both a notification and its channel. CaptureNotification.kt uses RECORDING_ID
// too, so displaying it replaces the notification of the foreground service.
const RECORDING_ID = 'drive-recording';
const INTERRUPTION_ID = 'drive-interrupted';
const SUMMARY_ID = 'drive-summary';

async function displaySilentNotification(
  id: string,
  { channelName, title, body, driveId }: NotificationContent,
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
    data: driveId ? { driveId } : {},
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

async function displayAfterDrive(
  id: string,
  content: NotificationContent,
): Promise<void> {
  if (Platform.OS === 'ios') {
    // Provisional authorization shows no prompt and delivers to Notification Center only.
    await notifee.requestPermission({ provisional: true, sound: false });
  }
  await displaySilentNotification(id, content);
}

/** Emits the `driveId` of each pressed notification. A press can precede the app's first render. */
function observeDrivePresses(): BufferedEvent<string> {
  const drivePress = new BufferedEvent<string>();
  let lastDriveId: string | null = null;

  function handlePress(notification?: Notification) {
    const driveId = notification?.data?.driveId;
    // A drive has one notification, but Android can report its press twice at launch.
    if (typeof driveId === 'string' && driveId !== lastDriveId) {
      lastDriveId = driveId;
      drivePress.emit(driveId);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS queues the events that precede JavaScript. Android drops them if its activity is resumed.
  if (Platform.OS === 'android') {
    logRejection(
      'Reading the launch notification',
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification)),
    );
  }
  return drivePress;
}

/** Must be called at startup: notifee needs its background handler before the first event. */
export function createNotifeeNotifications(): Notifications {
  const drivePress = observeDrivePresses();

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
    showInterruptionNotification: content =>
      displayAfterDrive(INTERRUPTION_ID, content),
    showSummaryNotification: content => displayAfterDrive(SUMMARY_ID, content),
    hideSummaryNotification: () => notifee.cancelNotification(SUMMARY_ID),
    onDrivePress: listener => drivePress.setListener(listener),
  };
}
