import dayjs from 'dayjs';

import {getPeriod, listDays} from './period';

function parseLocalTime(text) {
  return dayjs(text).valueOf();
}

it.each([
  ['day', '2027-01-12T23:59:59', '2027-01-12', '2027-01-13'],
  ['week', '2027-01-09T00:00:00', '2027-01-09', '2027-01-16'],
  ['week', '2027-01-10T12:00:00', '2027-01-09', '2027-01-16'],
  ['week', '2027-01-15T23:59:59', '2027-01-09', '2027-01-16'],
  ['week', '2027-01-01T12:00:00', '2026-12-26', '2027-01-02'],
  ['month', '2028-02-29T12:00:00', '2028-02-01', '2028-03-01'],
])('gives the %s of %s the bounds %s and %s', (unit, time, expectedStart, expectedEnd) => {
  const period = getPeriod(unit, parseLocalTime(time));

  expect(period).toEqual({unit, start: parseLocalTime(expectedStart), end: parseLocalTime(expectedEnd)});
});

it('runs every week of a year from Saturday to Friday, across changes of daylight saving time', () => {
  for (let weekIndex = 0; weekIndex < 53; weekIndex++) {
    const week = getPeriod('week', dayjs('2027-01-05T12:00').add(weekIndex, 'week').valueOf());

    const weekdays = listDays(week).map(day => dayjs(day.start).format('ddd'));

    expect(weekdays).toEqual(['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
  }
});
