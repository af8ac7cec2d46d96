import {createStore} from 'zustand';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {PermissionStatus} from '@/shared/services/permissions';
import type {Services} from '@/shared/services/services';

/** What a shift needs from the phone's settings. A status is null until its first check. */
interface PermissionState {
  location: PermissionStatus | null;
  notifications: PermissionStatus | null;
  isBatteryOptimized: boolean;
}

type ShiftPermission = 'location' | 'notifications';

export interface PermissionStore extends ReadableStore<PermissionState> {
  refreshPermissions: () => Promise<void>;
  requestPermission: (name: ShiftPermission) => Promise<PermissionStatus>;
  /** Shows the system prompt if it can still appear, and the system settings otherwise. */
  recoverPermission: (name: ShiftPermission) => Promise<void>;
}

export function createPermissionStore({permissions, backgroundExecution}: Services): PermissionStore {
  const store = createStore<PermissionState>(() => ({location: null, notifications: null, isBatteryOptimized: false}));

  async function requestPermission(name: ShiftPermission): Promise<PermissionStatus> {
    const status = await permissions.requestPermission(name);
    store.setState({[name]: status});
    return status;
  }

  return {
    ...store,
    requestPermission,
    async refreshPermissions() {
      const [location, notifications, isBatteryOptimized] = await Promise.all([
        permissions.checkPermission('location'),
        permissions.checkPermission('notifications'),
        backgroundExecution.isBatteryOptimized(),
      ]);
      store.setState({location, notifications, isBatteryOptimized});
    },
    async recoverPermission(name) {
      // Android reports `blocked` only from a request, so the request always comes first.
      const status = await requestPermission(name);
      if (status === 'unavailable') {
        await permissions.openLocationSettings();
      } else if (status === 'blocked' || status === 'approximate') {
        await permissions.openAppSettings();
      }
    },
  };
}

export const [PermissionContext, usePermissionStore] = createRequiredContext<PermissionStore>('PermissionContext');
