import notifee, {AndroidImportance} from 'react-native-notify-kit';

import {createSerialQueue} from '@/shared/lib/serialQueue';
import type {NotificationContent, NotificationService} from '@/shared/services/background';
import type {PermissionService} from '@/shared/services/permissions';

import {ANDROID_NOTIFICATION_ICON, formatNotificationText} from './notificationFormat';

const CHANNEL_ID = 'orders';

export function createNotificationService(
  permissions: Pick<PermissionService, 'checkPermission'>,
): NotificationService {
  // notify-kit warns when no handler is set. A press opens the app without one.
  notifee.onBackgroundEvent(() => Promise.resolve());

  // Showing takes several native calls, and a removal that overtook them would leave a closed offer on screen.
  const enqueueChange = createSerialQueue();

  return {
    showNotification: (id, content) =>
      enqueueChange(async () => {
        if ((await permissions.checkPermission('notifications')) === 'granted') {
          await displayNotification(id, content);
        }
      }),
    removeNotification: id => enqueueChange(() => notifee.cancelNotification(id)),
  };
}

async function displayNotification(id: string, content: NotificationContent): Promise<void> {
  // Creating an existing channel renames it, so its name follows the app's language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    ...formatNotificationText(content),
    android: {
      ...ANDROID_NOTIFICATION_ICON,
      channelId: CHANNEL_ID,
      // Android 7 has no channels, and reads the importance from the notification.
      importance: AndroidImportance.HIGH,
      onlyAlertOnce: true,
    },
    ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
  });
}
