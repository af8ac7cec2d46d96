import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';

import {INITIAL_POSITION} from '../../fakes/location';
import type {DeviceSettings} from './types';

export const DEFAULT_SETTINGS: DeviceSettings = {
  isOffline: false,
  position: INITIAL_POSITION,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  notificationsPermission: 'granted',
  cameraResult: 'captured',
  isWazeInstalled: true,
  isGoogleMapsInstalled: true,
  isBatteryOptimized: false,
  hasMapTiles: true,
  isStorageFailing: false,
};

export const settingsStore = createStore<DeviceSettings>()(persist(() => DEFAULT_SETTINGS, {name: 'deviceSettings'}));

export function isDeviceOnline(): boolean {
  return navigator.onLine && !settingsStore.getState().isOffline;
}
