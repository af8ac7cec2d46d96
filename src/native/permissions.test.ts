import {Linking, Platform} from 'react-native';
import * as library from 'react-native-permissions';

import {createPermissionService} from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const {ANDROID, IOS} = library.PERMISSIONS;
const permissions = createPermissionService();

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it.each(['denied', 'blocked', 'unavailable'])('reports %s location without checking the accuracy', async status => {
    library.check.mockResolvedValue(status);

    expect(await permissions.checkPermission('location')).toBe(status);
    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('reports location with %s accuracy as %s', async (accuracy, expected) => {
    library.check.mockResolvedValue('granted');
    library.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await permissions.checkPermission('location')).toBe(expected);
  });

  it('reports location as granted when the courier allows full accuracy at the prompt', async () => {
    library.request.mockResolvedValue('granted');
    library.checkLocationAccuracy.mockResolvedValue('reduced');
    library.requestLocationAccuracy.mockResolvedValue('full');

    expect(await permissions.requestPermission('location')).toBe('granted');
  });

  it('reports location as approximate when the accuracy prompt cannot be shown', async () => {
    library.request.mockResolvedValue('granted');
    library.checkLocationAccuracy.mockResolvedValue('reduced');
    library.requestLocationAccuracy.mockRejectedValue(new Error('kCLErrorDomain error 18'));

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });

  it("opens the app's settings in place of the location switch", async () => {
    await permissions.openLocationSettings();

    expect(library.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  function createLocationStatuses(fineStatus, coarseStatus) {
    return {[ANDROID.ACCESS_FINE_LOCATION]: fineStatus, [ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus};
  }

  beforeEach(() => {
    Platform.OS = 'android';
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports %s fine and %s coarse location as %s', async (fineStatus, coarseStatus, expected) => {
    library.requestMultiple.mockResolvedValue(createLocationStatuses(fineStatus, coarseStatus));

    expect(await permissions.requestPermission('location')).toBe(expected);
  });

  it('checks location without a prompt', async () => {
    library.checkMultiple.mockResolvedValue(createLocationStatuses('denied', 'denied'));

    expect(await permissions.checkPermission('location')).toBe('denied');
    expect(library.requestMultiple).not.toHaveBeenCalled();
  });

  it("opens the system's location switch", async () => {
    await permissions.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

it.each([
  ['ios', IOS.CAMERA],
  ['android', ANDROID.CAMERA],
])('reports a blocked camera request on %s', async (platform, permission) => {
  Platform.OS = platform;
  library.request.mockResolvedValue('blocked');

  expect(await permissions.requestPermission('camera')).toBe('blocked');
  expect(library.request).toHaveBeenCalledWith(permission);
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
])('reports %s notifications as %s', async (status, expected) => {
  library.checkNotifications.mockResolvedValue({status, settings: {}});

  expect(await permissions.checkPermission('notifications')).toBe(expected);
});

it('requests notifications with alerts and sound', async () => {
  await permissions.requestPermission('notifications');

  expect(library.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
