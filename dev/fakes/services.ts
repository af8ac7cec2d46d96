import type {BuildConfig, Services} from '@/shared/services/services';

import {createFakeBackgroundExecution, createFakeNotifications} from './background';
import {FakeDirectionView, FakeMapView, FakeRemoteImage} from './components';
import {
  createFakeAppLifecycle,
  createFakeDeviceLocale,
  createFakeDisplay,
  createFakeHaptics,
  createFakeNetworkStatus,
} from './device';
import {createFakeExternalLinks} from './externalLinks';
import {createFakeLocation} from './location';
import {createFakePermissions} from './permissions';
import {createFakeCamera, createFakePhotoFiles} from './photos';
import {createFakePush} from './push';
import {createFakeKeyValueStorage, createFakeTokenStorage} from './storage';

export const DEV_CONFIG: BuildConfig = {apiUrl: 'http://localhost:3000', defaultCountry: 'IQ', appVersion: '1.0.0'};

type Fakes = ReturnType<typeof createFakes>;

type ServiceOverrides = Pick<Services, 'httpAdapter'> & Partial<Services>;

/** Simulates an English iPhone that is online, in the foreground and has granted every permission. */
function createFakes() {
  const permissions = createFakePermissions();
  let imageCacheClearCount = 0;

  return {
    config: DEV_CONFIG,
    tokenStorage: createFakeTokenStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    photoFiles: createFakePhotoFiles(),
    camera: createFakeCamera(),
    location: createFakeLocation(),
    permissions,
    networkStatus: createFakeNetworkStatus(),
    appLifecycle: createFakeAppLifecycle(),
    push: createFakePush(),
    notifications: createFakeNotifications(() => permissions.getStatus('notifications') === 'granted'),
    backgroundExecution: createFakeBackgroundExecution(),
    externalLinks: createFakeExternalLinks(),
    haptics: createFakeHaptics(),
    display: createFakeDisplay(),
    deviceLocale: createFakeDeviceLocale(),
    generateId: (): string => crypto.randomUUID(),
    clearImageCache: async () => {
      imageCacheClearCount += 1;
    },
    getImageCacheClearCount: () => imageCacheClearCount,
    MapView: FakeMapView,
    RemoteImage: FakeRemoteImage,
    DirectionView: FakeDirectionView,
  };
}

/** Returns the `services` of `App`, each with its controls. Rendering a new `App` with them simulates a relaunch. */
export function createFakeServices<Overrides extends ServiceOverrides>(
  overrides: Overrides,
): Omit<Fakes, keyof Overrides> & Overrides {
  return {...createFakes(), ...overrides} satisfies Services;
}
