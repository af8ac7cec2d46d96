import type {CountryCode} from 'libphonenumber-js';
import {TurboModuleRegistry, type TurboModule} from 'react-native';

import type {BuildConfig} from '@/shared/services/services';

import appManifest from '../../app.json';

const DEV_SERVER_PORT = 3000;
const DEFAULT_COUNTRY = 'IQ';

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

export function readBuildConfig(): BuildConfig {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || getDevServerUrl(),
    // metro.config.js fails the build when the value is not a CountryCode.
    defaultCountry: (process.env.EXPO_PUBLIC_DEFAULT_COUNTRY || DEFAULT_COUNTRY) as CountryCode,
    appVersion: appManifest.expo.version,
  };
}

/** A debug build loads its bundle from Metro, which runs on the same host as the dev server. */
function getDevServerUrl(): string {
  const {scriptURL} = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;
}
