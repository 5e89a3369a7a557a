import type {
  NotificationContent,
  Notifications,
} from '../../src/shared/types/notifications';
import type { Unsubscribe } from '../../src/shared/types/subscription';
import { BufferedEvent } from '../../src/shared/utils/BufferedEvent';

export class FakeNotifications implements Notifications {
  recordingNotification: NotificationContent | null = null;
  readonly interruptionNotifications: NotificationContent[] = [];
  summaryNotification: NotificationContent | null = null;
  private readonly drivePress = new BufferedEvent<string>();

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

  async showSummaryNotification(content: NotificationContent): Promise<void> {
    this.summaryNotification = content;
  }

  async hideSummaryNotification(): Promise<void> {
    this.summaryNotification = null;
  }

  onDrivePress(listener: (driveId: string) => void): Unsubscribe {
    return this.drivePress.setListener(listener);
  }

  pressNotification({ driveId }: NotificationContent): void {
    if (driveId) {
      this.drivePress.emit(driveId);
    }
  }
}
