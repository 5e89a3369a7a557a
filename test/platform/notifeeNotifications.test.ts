import notifeeLibrary, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeNotifications } from '../../src/platform/notifeeNotifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { LOW: 2 },
  cancelNotification: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const notifee = jest.mocked(notifeeLibrary);
const CONTENT = { channelName: 'Channel', title: 'Title', body: 'Body' };
const STARTED_AT_MS = 1_800_000_000_000;

function createNotifications(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotifeeNotifications();
}

afterEach(() => jest.clearAllMocks());

it('registers a background event handler on creation', () => {
  createNotifications('android');
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it("replaces the foreground service's notification on Android", async () => {
  await createNotifications('android').showRecordingNotification(
    CONTENT,
    STARTED_AT_MS,
  );
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    {
      id: 'drive-recording',
      title: 'Title',
      android: {
        channelId: 'drive-recording',
        ongoing: true,
        timestamp: STARTED_AT_MS,
      },
    },
  ]);
});

it('shows no recording notification on iOS', async () => {
  await createNotifications('ios').showRecordingNotification(
    CONTENT,
    STARTED_AT_MS,
  );
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('cancels only the recording notification', async () => {
  await createNotifications('android').hideRecordingNotification();
  expect(notifee.cancelNotification.mock.calls).toEqual([['drive-recording']]);
});

it('uses a channel without sound or vibration', async () => {
  await createNotifications('android').showInterruptionNotification(CONTENT);
  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'drive-interrupted',
    name: 'Channel',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
});

it('shows the interruption notice on iOS with provisional authorization', async () => {
  await createNotifications('ios').showInterruptionNotification(CONTENT);
  expect(notifee.requestPermission).toHaveBeenCalledWith({
    provisional: true,
    sound: false,
  });
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { body: 'Body', ios: { interruptionLevel: 'passive' } },
  ]);
});
