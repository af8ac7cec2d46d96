import type {AxiosAdapter} from 'axios';
import type {CountryCode} from 'libphonenumber-js';
import type {ComponentType} from 'react';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import type {BackgroundExecution, NotificationService} from './background';
import type {DirectionViewProps, MapViewProps, RemoteImageProps} from './components';
import type {AppLifecycle, DeviceLocale, Display, ExternalLinks, Haptics, NetworkStatus} from './device';
import type {LocationService} from './location';
import type {PermissionService} from './permissions';
import type {Camera, PhotoFiles} from './photos';
import type {PushService} from './push';
import type {KeyValueStorage, TokenStorage} from './storage';

export interface BuildConfig {
  apiUrl: string;
  defaultCountry: CountryCode;
  appVersion: string;
}

/** Everything that touches the device. The entry point creates these and passes them to `App`. */
export interface Services {
  config: BuildConfig;
  httpAdapter: AxiosAdapter;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  photoFiles: PhotoFiles;
  camera: Camera;
  location: LocationService;
  permissions: PermissionService;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  push: PushService;
  notifications: NotificationService;
  backgroundExecution: BackgroundExecution;
  externalLinks: ExternalLinks;
  haptics: Haptics;
  display: Display;
  deviceLocale: DeviceLocale;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Removes everything that `RemoteImage` has cached, in memory and on disk. */
  clearImageCache: () => Promise<void>;
  MapView: ComponentType<MapViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
  DirectionView: ComponentType<DirectionViewProps>;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
