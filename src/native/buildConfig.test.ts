import {NativeModules} from 'react-native';

import {readBuildConfig} from './buildConfig';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = '';
  process.env.EXPO_PUBLIC_DEFAULT_COUNTRY = '';
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios'});
});

it("uses the dev server on Metro's host when no API address is set", () => {
  expect(readBuildConfig().apiUrl).toBe('http://192.168.1.20:3000');
});

it('uses EXPO_PUBLIC_API_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(readBuildConfig().apiUrl).toBe('https://api.example.com');
});

it.each([
  ['', 'IQ'],
  ['JO', 'JO'],
])('reads the default country "%s" as %s', (value, expected) => {
  process.env.EXPO_PUBLIC_DEFAULT_COUNTRY = value;

  expect(readBuildConfig().defaultCountry).toBe(expected);
});
