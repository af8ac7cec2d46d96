import {renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createI18n} from './i18n';
import {formatTimer, useTimeFormatter} from './useTimeFormatter';

async function renderFormatter(language) {
  const i18n = createI18n(language);
  const wrapper = ({children}) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  const {result} = await renderHook(useTimeFormatter, {wrapper});
  return result.current;
}

it.each([
  ['2027-01-12T14:00', 'longDate', 'الثلاثاء، 12 كانون الثاني'],
  ['2027-11-01T14:00', 'monthAndYear', 'تشرين الثاني 2027'],
  ['2027-01-12T00:30', 'time', '12:30\u00a0ص'],
  ['2027-01-12T12:30', 'time', '12:30\u00a0م'],
])('formats %s as an Arabic %s', async (localTime, pattern, expectedText) => {
  const {formatInstant} = await renderFormatter('ar');

  expect(formatInstant(localTime, pattern)).toBe(expectedText);
});

it.each([
  [45 * 60, '45 min'],
  [59 * 60 + 40, '1 h 0 min'],
  [125 * 60, '2 h 5 min'],
])('formats a duration of %d s as %s', async (seconds, expectedText) => {
  const {formatDuration} = await renderFormatter('en');

  expect(formatDuration(seconds * 1_000)).toBe(expectedText);
});

it.each([
  [5, '0:05'],
  [3_599, '59:59'],
  [3_661, '1:01:01'],
])('formats a timer of %d s as %s', (seconds, expectedText) => {
  expect(formatTimer(seconds)).toBe(expectedText);
});
