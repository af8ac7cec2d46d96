import {existsSync, readFileSync} from 'node:fs';

import {XMLParser} from 'fast-xml-parser';

import appManifest from '../../../app.json';
import {ANDROID_NOTIFICATION_ICON} from '../notificationFormat';

const SOURCE_DIRECTORY = 'android/app/src/main';

function readXml(filePath) {
  const parser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true});
  return parser.parse(readFileSync(`${SOURCE_DIRECTORY}/${filePath}`));
}

const {manifest} = readXml('AndroidManifest.xml');
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

it.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
])('declares the %s permission', permission => {
  expect(manifest['uses-permission']).toContainEqual({name: `android.permission.${permission}`});
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM'])(
  'removes the %s permission that a library declares',
  permission => {
    expect(manifest['uses-permission']).toContainEqual({name: `android.permission.${permission}`, node: 'remove'});
  },
);

it("declares notify-kit's foreground service with the location type", () => {
  expect(manifest.application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'location',
  });
});

it.each(['waze', 'google.navigation', 'geo', 'tel'])('can detect apps that handle the %s scheme', scheme => {
  expect(manifest.queries.intent).toContainEqual({action: {name: 'android.intent.action.VIEW'}, data: {scheme}});
});

it('excludes app data from backups', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

it('lets the build type decide whether cleartext HTTP is allowed', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

it('takes the Maps key from the build environment', () => {
  expect(manifest.application['meta-data']).toEqual({name: 'com.google.android.geo.API_KEY', value: '${mapsKey}'});
  expect(buildScript).toMatch(/mapsKey.*EXPO_PUBLIC_ANDROID_MAPS_KEY/);
});

it("supports right-to-left views without following the phone's language", () => {
  const {resources} = readXml('res/values/strings.xml');

  expect(manifest.application.supportsRtl).toBe('true');
  expect(resources.string.find(({name}) => name === 'ExpoLocalization_supportsRTL')['#text']).toBe(false);
});

it('contains the notification icon', () => {
  expect(existsSync(`${SOURCE_DIRECTORY}/res/drawable/${ANDROID_NOTIFICATION_ICON.smallIcon}.xml`)).toBe(true);
});

it('signs a release with the upload key', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

it('has the version that the app displays', () => {
  expect(buildScript).toContain(`versionName "${appManifest.expo.version}"`);
});
