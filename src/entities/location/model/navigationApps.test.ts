import {createFakeExternalLinks} from '../../../../dev/fakes/externalLinks';
import {openNavigationApp} from './navigationApps';

const destination = {lat: 33.312, lng: -44.421};

const WAZE_URL = 'waze://?ll=33.312,-44.421&navigate=yes';
const APPLE_URL = 'https://maps.apple.com/?daddr=33.312,-44.421';
const GOOGLE_IOS_URL = 'https://www.google.com/maps/dir/?api=1&destination=33.312,-44.421';
const GOOGLE_ANDROID_URL = 'google.navigation:q=33.312,-44.421';
const ANDROID_DEFAULT_URL = 'geo:33.312,-44.421?q=33.312,-44.421';

it.each([
  ['waze', 'ios', 'car', WAZE_URL],
  ['waze', 'android', 'car', WAZE_URL],
  ['google', 'ios', 'car', `${GOOGLE_IOS_URL}&travelmode=driving&dir_action=navigate`],
  ['google', 'ios', 'motorbike', `${GOOGLE_IOS_URL}&travelmode=driving&dir_action=navigate`],
  ['google', 'ios', 'bicycle', `${GOOGLE_IOS_URL}&travelmode=bicycling&dir_action=navigate`],
  ['google', 'android', 'car', `${GOOGLE_ANDROID_URL}&mode=d`],
  ['google', 'android', 'motorbike', `${GOOGLE_ANDROID_URL}&mode=l`],
  ['google', 'android', 'bicycle', `${GOOGLE_ANDROID_URL}&mode=b`],
  ['apple', 'ios', 'car', `${APPLE_URL}&dirflg=d`],
  ['apple', 'ios', 'motorbike', `${APPLE_URL}&dirflg=d`],
  ['apple', 'ios', 'bicycle', APPLE_URL],
])('opens %s on %s for a %s', async (app, platform, vehicle, expectedUrl) => {
  const links = createFakeExternalLinks(platform);

  await openNavigationApp(links, app, {destination, vehicle});

  expect(links.getOpenedUrls()).toEqual([expectedUrl]);
});

it.each([
  ['waze', 'ios', `${APPLE_URL}&dirflg=d`],
  ['google', 'ios', `${APPLE_URL}&dirflg=d`],
  ['waze', 'android', ANDROID_DEFAULT_URL],
  ['google', 'android', ANDROID_DEFAULT_URL],
  ['apple', 'android', ANDROID_DEFAULT_URL],
])("opens the platform's default maps app when %s is missing on %s", async (app, platform, expectedUrl) => {
  const links = createFakeExternalLinks(platform);
  links.setInstalled('waze', false);
  links.setInstalled('google', false);

  await openNavigationApp(links, app, {destination, vehicle: 'motorbike'});

  expect(links.getOpenedUrls()).toEqual([expectedUrl]);
});
