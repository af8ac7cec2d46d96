import {createSocketPushService} from '@/shared/api/socketPushService';
import type {Services} from '@/shared/services/services';

import {createFakeCamera, createFakePhotoFiles} from '../../fakes/photos';
import {createFakeServices, DEV_CONFIG} from '../../fakes/services';
import {createFakeKeyValueStorage, createFakeTokenStorage} from '../../fakes/storage';
import {DirectionView} from '../components/DirectionView';
import {RemoteImage} from '../components/RemoteImage';
import {SchematicMap} from '../components/SchematicMap';
import {API_URL} from '../devApi';
import {appendLogEntry} from './activityStore';
import {httpAdapter} from './httpAdapter';
import {clearImageCache} from './imageCache';
import {createLocalStorageBackend} from './localStorageBackend';
import {drawSamplePhoto} from './samplePhoto';
import {isDeviceOnline, settingsStore} from './settingsStore';
import type {DeviceSettings} from './types';

/** A courier leaves the app to change these, so a change also returns the app to the foreground. */
const SYSTEM_SETTING_NAMES: (keyof DeviceSettings)[] = [
  'locationPermission',
  'cameraPermission',
  'notificationsPermission',
  'isBatteryOptimized',
  'isWazeInstalled',
  'isGoogleMapsInstalled',
];

type BrowserFakes = ReturnType<typeof createBrowserFakes>;

export function createPreviewServices(): Services {
  const fakes = createBrowserFakes();
  applySettings(fakes, settingsStore.getState());
  subscribeToSettings(fakes);
  subscribeToBrowserEvents(fakes);
  recordActivity(fakes);
  return {...fakes, push: createSocketPushService(fakes)};
}

function createBrowserFakes() {
  const photoFiles = createFakePhotoFiles(createLocalStorageBackend('photos'));

  return createFakeServices({
    config: {...DEV_CONFIG, apiUrl: API_URL},
    httpAdapter,
    tokenStorage: createFakeTokenStorage(createLocalStorageBackend('keychain')),
    keyValueStorage: createFakeKeyValueStorage(createLocalStorageBackend('storage')),
    photoFiles: {...photoFiles, createUploadPart: (fileName: string) => decodeDataUri(photoFiles.getUri(fileName))},
    camera: createFakeCamera(drawSamplePhoto),
    deviceLocale: {getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language)},
    clearImageCache,
    MapView: SchematicMap,
    RemoteImage,
    DirectionView,
  });
}

async function decodeDataUri(dataUri: string): Promise<Blob> {
  const response = await fetch(dataUri);
  return response.blob();
}

function applySettings(fakes: BrowserFakes, settings: DeviceSettings): void {
  fakes.permissions.setStatus('location', settings.locationPermission);
  fakes.permissions.setStatus('camera', settings.cameraPermission);
  fakes.permissions.setStatus('notifications', settings.notificationsPermission);
  fakes.camera.setResultStatus(settings.cameraResult);
  fakes.externalLinks.setInstalled('waze', settings.isWazeInstalled);
  fakes.externalLinks.setInstalled('google', settings.isGoogleMapsInstalled);
  fakes.backgroundExecution.setBatteryOptimized(settings.isBatteryOptimized);
  fakes.tokenStorage.setWriteFailure(settings.isStorageFailing);
  fakes.keyValueStorage.setWriteFailure(settings.isStorageFailing);
  fakes.photoFiles.setWriteFailure(settings.isStorageFailing);
  fakes.location.setPosition(settings.position);
  fakes.networkStatus.setConnected(isDeviceOnline());
}

function subscribeToSettings(fakes: BrowserFakes): void {
  settingsStore.subscribe((settings, previousSettings) => {
    applySettings(fakes, settings);
    if (SYSTEM_SETTING_NAMES.some(name => settings[name] !== previousSettings[name])) {
      fakes.appLifecycle.moveToForeground();
    }
  });
}

function subscribeToBrowserEvents({networkStatus, appLifecycle}: BrowserFakes): void {
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => networkStatus.setConnected(isDeviceOnline()));
  }
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) {
      appLifecycle.moveToBackground();
    } else {
      appLifecycle.moveToForeground();
    }
  });
}

function recordActivity({externalLinks, notifications, permissions}: BrowserFakes): void {
  externalLinks.onUrlOpened(url => appendLogEntry('link', url));
  notifications.onNotificationShown(({title, body}) => appendLogEntry('notification', `${title}: ${body}`));
  permissions.onSettingsOpened(page => appendLogEntry('settings', page));
}
