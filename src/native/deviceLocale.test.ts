import {getLocales} from 'expo-localization';

import {createDeviceLocale} from './deviceLocale';

jest.mock('expo-localization', () => ({getLocales: jest.fn()}));

it('skips a locale that has no language code', () => {
  getLocales.mockReturnValue([{languageCode: 'ar'}, {languageCode: null}, {languageCode: 'en'}]);

  expect(createDeviceLocale().getLanguageCodes()).toEqual(['ar', 'en']);
});
