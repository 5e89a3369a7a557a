import type { Unsubscribe } from './subscription';

export interface NotificationContent {
  /** The Android channel's name in the system settings. */
  channelName: string;
  title: string;
  body: string;
  /** The drive that a press opens. */
  driveId?: string;
}

/** Every notification is silent. */
export interface Notifications {
  showRecordingNotification(
    content: NotificationContent,
    startedAtMs: number,
  ): Promise<void>;
  hideRecordingNotification(): Promise<void>;
  showInterruptionNotification(content: NotificationContent): Promise<void>;
  /** Replaces the summary of an earlier drive. */
  showSummaryNotification(content: NotificationContent): Promise<void>;
  hideSummaryNotification(): Promise<void>;
  /** Sets the only listener. It also receives the latest press from before the call. */
  onDrivePress(listener: (driveId: string) => void): Unsubscribe;
}
