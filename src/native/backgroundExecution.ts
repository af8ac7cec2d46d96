import {Platform} from 'react-native';
import notifee, {AndroidForegroundServiceType, AndroidImportance} from 'react-native-notify-kit';

import {createSerialQueue} from '@/shared/lib/serialQueue';
import type {BackgroundExecution, NotificationContent} from '@/shared/services/background';

import {ANDROID_NOTIFICATION_ICON, formatNotificationText} from './notificationFormat';

const CHANNEL_ID = 'shift';
const NOTIFICATION_ID = 'shift';

/** Android needs a foreground service. On iOS, the location watch keeps the app running. */
export function createBackgroundExecution(): BackgroundExecution {
  let isStarted = false;
  let resolveTask: (() => void) | undefined;

  // Android runs JavaScript timers in the background only while this task is pending.
  notifee.registerForegroundService(async () => {
    if (isStarted) {
      await new Promise<void>(resolve => {
        resolveTask = resolve;
      });
    }
  });

  async function startService(notification: NotificationContent): Promise<void> {
    if (Platform.OS !== 'android') {
      return;
    }
    isStarted = true;
    await showServiceNotification(notification);
  }

  async function stopService(): Promise<void> {
    // To stop a service that is not running, notify-kit first starts it, which can crash in the background.
    if (!isStarted) {
      return;
    }
    isStarted = false;
    resolveTask?.();
    await notifee.stopForegroundService();
  }

  // Starting takes several native calls, and a stop that overtook them would leave the service running.
  const enqueueChange = createSerialQueue();

  return {
    startService: notification => enqueueChange(() => startService(notification)),
    stopService: () => enqueueChange(stopService),
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}

/** Starts the service, or updates its text when it is already running. */
async function showServiceNotification(content: NotificationContent): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    ...formatNotificationText(content),
    android: {
      ...ANDROID_NOTIFICATION_ICON,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}
