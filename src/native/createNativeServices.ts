import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {uuid} from 'expo';

import {createSocketPushService} from '@/shared/api/socketPushService';
import type {Services} from '@/shared/services/services';

import {createAppLifecycle} from './appLifecycle';
import {createBackgroundExecution} from './backgroundExecution';
import {readBuildConfig} from './buildConfig';
import {createCamera} from './camera';
import {createDeviceLocale} from './deviceLocale';
import {DirectionView} from './DirectionView';
import {createDisplay} from './display';
import {createExternalLinks} from './externalLinks';
import {createHaptics} from './haptics';
import {createHttpAdapter} from './httpAdapter';
import {createLocationService} from './location';
import {MapView} from './MapView';
import {createNetworkStatus} from './networkStatus';
import {createNotificationService} from './notifications';
import {createPermissionService} from './permissions';
import {createPhotoFiles} from './photoFiles';
import {clearImageCache, RemoteImage} from './RemoteImage';
import {createTokenStorage} from './tokenStorage';

/** Call once, before the first render: it also keeps the splash screen visible and registers the background tasks. */
export function createNativeServices(): Services {
  const config = readBuildConfig();
  const keyValueStorage = createAsyncStorage('wardiya');
  const generateId = () => uuid.v4();
  const permissions = createPermissionService();

  return {
    config,
    httpAdapter: createHttpAdapter(),
    tokenStorage: createTokenStorage(),
    keyValueStorage,
    photoFiles: createPhotoFiles(),
    camera: createCamera(),
    location: createLocationService(),
    permissions,
    networkStatus: createNetworkStatus(),
    appLifecycle: createAppLifecycle(),
    push: createSocketPushService({config, keyValueStorage, generateId}),
    notifications: createNotificationService(permissions),
    backgroundExecution: createBackgroundExecution(),
    externalLinks: createExternalLinks(),
    haptics: createHaptics(),
    display: createDisplay(),
    deviceLocale: createDeviceLocale(),
    generateId,
    clearImageCache,
    MapView,
    RemoteImage,
    DirectionView,
  };
}
