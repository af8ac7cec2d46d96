import Geolocation from '@react-native-community/geolocation';

import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

function startWatch() {
  const onFix = jest.fn();
  const onUnavailable = jest.fn();
  const stopWatch = createLocationService().watchPosition(onFix, onUnavailable);
  const [emitPosition, emitError, options] = Geolocation.watchPosition.mock.lastCall;
  return {onFix, onUnavailable, stopWatch, emitPosition, emitError, options};
}

it('leaves permission prompts to the permission service', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
});

it('requests precise fixes even when the phone is stationary', () => {
  expect(startWatch().options).toMatchObject({enableHighAccuracy: true, distanceFilter: 0});
});

it('reports a position as a fix', () => {
  const {emitPosition, onFix} = startWatch();

  emitPosition({coords: {latitude: 33.3, longitude: 44.4, accuracy: 12}});

  expect(onFix).toHaveBeenCalledWith({lat: 33.3, lng: 44.4, accuracyM: 12});
});

it('ignores a position with a negative accuracy', () => {
  const {emitPosition, onFix} = startWatch();

  emitPosition({coords: {latitude: 0, longitude: 0, accuracy: -1}});

  expect(onFix).not.toHaveBeenCalled();
});

it.each([
  ['a revoked permission', 1],
  ['location that is switched off or has no signal', 2],
])('reports %s as unavailable', (_cause, code) => {
  const {emitError, onUnavailable} = startWatch();

  emitError({code});

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('clears the watch when it is unsubscribed', () => {
  Geolocation.watchPosition.mockReturnValue(1000);

  startWatch().stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
