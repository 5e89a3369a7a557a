import type {
  NotificationContent,
  Notifications,
} from '../../src/shared/types/notifications';

export class FakeNotifications implements Notifications {
  recordingNotification: NotificationContent | null = null;
  readonly interruptionNotifications: NotificationContent[] = [];

  async showRecordingNotification(content: NotificationContent): Promise<void> {
    this.recordingNotification = content;
  }

  async hideRecordingNotification(): Promise<void> {
    this.recordingNotification = null;
  }

  async showInterruptionNotification(
    content: NotificationContent,
  ): Promise<void> {
    this.interruptionNotifications.push(content);
  }
}
