import {Platform} from 'react-native';

import type {NotificationContent} from '@/shared/services/background';

/** `smallIcon` names a drawable in android/app/src/main/res. */
export const ANDROID_NOTIFICATION_ICON = {smallIcon: 'ic_notification', color: '#087A62'};

/** notify-kit parses both fields as HTML on Android, and a store name can contain `<` or `&`. */
export function formatNotificationText({title, body}: NotificationContent): {title: string; body: string} {
  return Platform.OS === 'android' ? {title: convertToHtml(title), body: convertToHtml(body)} : {title, body};
}

function convertToHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').replaceAll('\n', '<br>');
}
