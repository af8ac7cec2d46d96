import notifee, {AndroidImportance} from 'react-native-notify-kit';

import type {NotificationService} from '@/shared/services/background';
import type {PermissionService} from '@/shared/services/permissions';

import {ANDROID_NOTIFICATION_ICON, formatNotificationText} from './notificationFormat';

const CHANNEL_ID = 'orders';

export function createNotificationService(
  permissions: Pick<PermissionService, 'checkPermission'>,
): NotificationService {
  // notify-kit warns when no handler is set. A press opens the app without one.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async showNotification(id, content) {
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return;
      }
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
    },
    removeNotification: id => notifee.cancelNotification(id),
  };
}
