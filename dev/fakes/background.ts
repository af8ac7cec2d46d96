import type {BackgroundExecution, NotificationContent, NotificationService} from '@/shared/services/background';
import type {Unsubscribe} from '@/shared/services/subscription';

import {createEmitter} from './emitter';

interface RecordedNotification extends NotificationContent {
  id: string;
}

interface FakeNotifications extends NotificationService {
  getVisibleNotifications(): RecordedNotification[];
  /** Every notification that was shown, oldest first, including removed ones. */
  getNotificationHistory(): RecordedNotification[];
  onNotificationShown(listener: (notification: RecordedNotification) => void): Unsubscribe;
}

export function createFakeNotifications(hasPermission: () => boolean): FakeNotifications {
  const visibleNotifications = new Map<string, RecordedNotification>();
  const history: RecordedNotification[] = [];
  const showEvents = createEmitter<RecordedNotification>();

  return {
    async showNotification(id, content) {
      if (hasPermission()) {
        const notification = {id, ...content};
        visibleNotifications.set(id, notification);
        history.push(notification);
        showEvents.emitValue(notification);
      }
    },
    async removeNotification(id) {
      visibleNotifications.delete(id);
    },
    getVisibleNotifications: () => [...visibleNotifications.values()],
    getNotificationHistory: () => [...history],
    onNotificationShown: showEvents.addListener,
  };
}

interface FakeBackgroundExecution extends BackgroundExecution {
  isServiceRunning(): boolean;
  setBatteryOptimized(isOptimized: boolean): void;
  hasOpenedBatterySettings(): boolean;
}

export function createFakeBackgroundExecution(): FakeBackgroundExecution {
  let isServiceRunning = false;
  let isBatteryOptimized = false;
  let hasOpenedBatterySettings = false;

  return {
    async startService() {
      isServiceRunning = true;
    },
    async stopService() {
      isServiceRunning = false;
    },
    isBatteryOptimized: async () => isBatteryOptimized,
    async openBatterySettings() {
      hasOpenedBatterySettings = true;
    },
    isServiceRunning: () => isServiceRunning,
    setBatteryOptimized(isOptimized) {
      isBatteryOptimized = isOptimized;
    },
    hasOpenedBatterySettings: () => hasOpenedBatterySettings,
  };
}
