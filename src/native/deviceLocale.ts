import {getLocales} from 'expo-localization';

import type {DeviceLocale} from '@/shared/services/device';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
  };
}
