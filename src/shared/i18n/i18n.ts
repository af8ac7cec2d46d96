// Hermes has no Intl.PluralRules, and without it i18next selects wrong Arabic plural forms.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';
import {useTranslation} from 'react-i18next';

import type {Language} from '@/shared/api/generated';
import type {LayoutDirection} from '@/shared/services/components';

import {ar} from './locales/ar';
import {en} from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, ar: {translation: ar}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}

export function selectSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find(code => code === 'en' || code === 'ar') ?? 'en';
}

export function useLanguage(): Language {
  return selectSupportedLanguage([useTranslation().i18n.language]);
}

export function useLayoutDirection(): LayoutDirection {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
