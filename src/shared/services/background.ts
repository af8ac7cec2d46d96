export interface NotificationContent {
  title: string;
  body: string;
  /** The name of the notification's category in the Android settings. */
  channelName: string;
}

export interface NotificationService {
  /** Plays a sound and vibrates once, in the foreground or the background. Does nothing without the permission. */
  showNotification(id: string, content: NotificationContent): Promise<void>;
  removeNotification(id: string): Promise<void>;
}

export interface BackgroundExecution {
  /**
   * Keeps timers running behind another app or a locked screen. The caller is in the foreground,
   * holds the location permission, and calls it again on each return to the foreground.
   */
  startService(notification: NotificationContent): Promise<void>;
  /** Resolves also when the service is not running. */
  stopService(): Promise<void>;
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
