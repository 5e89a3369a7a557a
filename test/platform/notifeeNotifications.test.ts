import notifeeLibrary, {
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeNotifications } from '../../src/platform/notifeeNotifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { LOW: 2 },
  EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
  cancelNotification: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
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

it.each([
  ['showInterruptionNotification', 'drive-interrupted'],
  ['showSummaryNotification', 'drive-summary'],
] as const)(
  '%s uses the channel %s without sound or vibration',
  async (method, id) => {
    await createNotifications('android')[method](CONTENT);
    expect(notifee.createChannel).toHaveBeenCalledWith({
      id,
      name: 'Channel',
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
  },
);

it.each(['showInterruptionNotification', 'showSummaryNotification'] as const)(
  '%s uses provisional authorization on iOS',
  async method => {
    await createNotifications('ios')[method](CONTENT);
    expect(notifee.requestPermission).toHaveBeenCalledWith({
      provisional: true,
      sound: false,
    });
    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      { body: 'Body', ios: { interruptionLevel: 'passive' } },
    ]);
  },
);

describe('onDrivePress', () => {
  const notification = { data: { driveId: 'drive-1' } };
  const listener = jest.fn();

  function emitEvent(
    registration: 'onBackgroundEvent' | 'onForegroundEvent',
    type = EventType.PRESS,
  ) {
    const [handleEvent] = notifee[registration].mock.lastCall!;
    handleEvent({ type, detail: { notification } });
  }

  it('reads the data that the displayed notification carries', async () => {
    await createNotifications('android').showSummaryNotification({
      ...CONTENT,
      driveId: 'drive-1',
    });
    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      notification,
    ]);
  });

  it.each(['onBackgroundEvent', 'onForegroundEvent'] as const)(
    'reports a press from %s',
    registration => {
      createNotifications('ios').onDrivePress(listener);
      emitEvent(registration);
      expect(listener.mock.calls).toEqual([['drive-1']]);
    },
  );

  it('ignores the delivery of a notification', () => {
    createNotifications('android').onDrivePress(listener);
    emitEvent('onBackgroundEvent', EventType.DELIVERED);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports an earlier press to the first listener only', () => {
    const notifications = createNotifications('ios');
    emitEvent('onForegroundEvent');
    const unsubscribe = notifications.onDrivePress(listener);
    unsubscribe();
    notifications.onDrivePress(listener);
    expect(listener.mock.calls).toEqual([['drive-1']]);
  });

  describe('after a press launched the app on Android', () => {
    beforeEach(() => {
      notifee.getInitialNotification.mockResolvedValueOnce({
        notification,
        pressAction: { id: 'default' },
      });
      createNotifications('android').onDrivePress(listener);
    });

    it('reports the press without an event', () => {
      expect(listener.mock.calls).toEqual([['drive-1']]);
    });

    it('ignores the event of the same press', () => {
      emitEvent('onBackgroundEvent');
      expect(listener).toHaveBeenCalledTimes(1);
    });
  });
});
