export interface NotificationContent {
  /** The Android channel's name in the system settings. */
  channelName: string;
  title: string;
  body: string;
}

/** Every notification is silent. */
export interface Notifications {
  showRecordingNotification(
    content: NotificationContent,
    startedAtMs: number,
  ): Promise<void>;
  hideRecordingNotification(): Promise<void>;
  showInterruptionNotification(content: NotificationContent): Promise<void>;
}
