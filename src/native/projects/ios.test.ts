import {readdirSync, readFileSync} from 'node:fs';

import plist from '@expo/plist';

import appManifest from '../../../app.json';

const infoPlist = plist.parse(readFileSync('ios/Wardiya/Info.plist', 'utf8'));
const podfile = readFileSync('ios/Podfile', 'utf8');
const xcodeProject = readFileSync('ios/Wardiya.xcodeproj/project.pbxproj', 'utf8');

const PERMISSION_PROMPTS = {
  NSCameraUsageDescription: infoPlist.NSCameraUsageDescription,
  NSLocationWhenInUseUsageDescription: infoPlist.NSLocationWhenInUseUsageDescription,
  ShiftTracking: infoPlist.NSLocationTemporaryUsageDescriptionDictionary.ShiftTracking,
};

function readLocalizedString(language, key) {
  const strings = readFileSync(`ios/Wardiya/${language}.lproj/InfoPlist.strings`, 'utf8');
  return strings.match(new RegExp(`^"${key}" = "(.+)";$`, 'm'))[1];
}

it.each(Object.entries(PERMISSION_PROMPTS))('has the same English %s prompt in both files', (key, prompt) => {
  expect(readLocalizedString('en', key)).toBe(prompt);
});

it.each(['CFBundleDisplayName', ...Object.keys(PERMISSION_PROMPTS)])('translates %s into Arabic', key => {
  expect(readLocalizedString('ar', key)).toMatch(/^\p{Script=Arabic}/u);
});

it.each(['Camera', 'LocationAccuracy', 'LocationWhenInUse', 'Notifications'])(
  'links the %s permission handler',
  name => {
    expect(podfile).toMatch(new RegExp(`^setup_permissions.*'${name}'`, 'm'));
  },
);

it('links the Google Maps provider', () => {
  expect(podfile).toContain("pod 'react-native-maps/Google'");
});

it('declares the location background mode', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

it('has the geolocation patch that enables background updates', () => {
  const source = readFileSync('node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm', 'utf8');

  expect(source).toMatch(
    /enableBackgroundLocationUpdates];\s+_locationManager.pausesLocationUpdatesAutomatically = NO/,
  );
});

it('is entitled to time-sensitive notifications', () => {
  const entitlements = plist.parse(readFileSync('ios/Wardiya/Wardiya.entitlements', 'utf8'));

  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

it('can detect Waze and Google Maps', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['waze', 'comgooglemaps']);
});

it('allows no cleartext HTTP by default', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false});
});

it("does not mirror the layout for the phone's language", () => {
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

it.each(readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf')))('bundles %s', fileName => {
  expect(infoPlist.UIAppFonts).toContain(fileName);
  expect(xcodeProject).toContain(`${fileName} in Resources`);
});

it('has the version that the app displays', () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(new Set(versions)).toEqual(new Set([appManifest.expo.version]));
});
