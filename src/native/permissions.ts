import {Linking, Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type {PermissionName, PermissionService, PermissionStatus} from '@/shared/services/permissions';

/** `request` can show a system prompt; `check` never does. */
type Operation = 'check' | 'request';

export function createPermissionService(): PermissionService {
  return {
    checkPermission: name => getStatus(name, 'check'),
    requestPermission: name => getStatus(name, 'request'),
    openAppSettings: () => openSettings(),
    // iOS has no public link to Location Services.
    openLocationSettings: () =>
      Platform.OS === 'ios' ? openSettings() : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}

function getStatus(name: PermissionName, operation: Operation): Promise<PermissionStatus> {
  switch (name) {
    case 'location':
      return Platform.OS === 'ios' ? getIosLocationStatus(operation) : getAndroidLocationStatus(operation);
    case 'camera':
      return getCameraStatus(operation);
    case 'notifications':
      return getNotificationStatus(operation);
  }
}

async function getIosLocationStatus(operation: Operation): Promise<PermissionStatus> {
  const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
  const status = operation === 'check' ? await check(permission) : await request(permission);
  if (status !== 'granted') {
    return convertStatus(status);
  }
  const accuracy = operation === 'check' ? await checkLocationAccuracy() : await requestFullAccuracy();
  return accuracy === 'full' ? 'granted' : 'approximate';
}

function requestFullAccuracy() {
  // purposeKey names a prompt in Info.plist. The request rejects when iOS declines to show that prompt.
  return requestLocationAccuracy({purposeKey: 'ShiftTracking'}).catch(() => checkLocationAccuracy());
}

async function getAndroidLocationStatus(operation: Operation): Promise<PermissionStatus> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for the fine permission without the coarse one.
  const permissions = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
  const statuses = operation === 'check' ? await checkMultiple(permissions) : await requestMultiple(permissions);
  const isApproximate = statuses[ACCESS_COARSE_LOCATION] === 'granted' && statuses[ACCESS_FINE_LOCATION] !== 'granted';
  return isApproximate ? 'approximate' : convertStatus(statuses[ACCESS_FINE_LOCATION]);
}

async function getCameraStatus(operation: Operation): Promise<PermissionStatus> {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return convertStatus(operation === 'check' ? await check(permission) : await request(permission));
}

async function getNotificationStatus(operation: Operation): Promise<PermissionStatus> {
  const {status} = operation === 'check' ? await checkNotifications() : await requestNotifications(['alert', 'sound']);
  return convertStatus(status);
}

function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}
