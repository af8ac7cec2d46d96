import type {Language} from '@/shared/api/generated';
import {selectSupportedLanguage} from '@/shared/i18n/i18n';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {DeviceLocale} from '@/shared/services/device';
import {loadPersistedStore, type Persistence} from '@/shared/storage/persistedStore';

export const TEXT_SCALES = {default: 1, large: 1.15, extraLarge: 1.3};

export interface Preferences {
  language: 'system' | Language;
  appearance: 'system' | 'light' | 'dark';
  textSize: keyof typeof TEXT_SCALES;
}

export const DEFAULT_PREFERENCES: Preferences = {language: 'system', appearance: 'system', textSize: 'default'};

export interface PreferencesStore extends ReadableStore<Preferences> {
  changePreferences: (change: Partial<Preferences>) => void;
}

export async function loadPreferencesStore(persistence: Persistence): Promise<PreferencesStore> {
  const store = await loadPersistedStore(persistence, 'preferences', DEFAULT_PREFERENCES);
  return {
    ...store,
    changePreferences: change => void store.commitState(() => change).catch(persistence.onWriteError),
  };
}

export function resolveLanguage({language}: Preferences, deviceLocale: DeviceLocale): Language {
  return language === 'system' ? selectSupportedLanguage(deviceLocale.getLanguageCodes()) : language;
}

export const [PreferencesContext, usePreferencesStore] = createRequiredContext<PreferencesStore>('PreferencesContext');
