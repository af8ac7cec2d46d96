import dayjs from 'dayjs';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Epoch milliseconds of local midnights: `start` is inclusive and `end` is exclusive. */
export interface Period {
  unit: PeriodUnit;
  start: number;
  end: number;
}

const SATURDAY_INDEX = 6;

// dayjs's own week start depends on the locale, and weeks here always start on Saturday.
function getPeriodStart(unit: PeriodUnit, instant: number): dayjs.Dayjs {
  const date = dayjs(instant);
  if (unit !== 'week') {
    return date.startOf(unit);
  }
  const daysSinceSaturday = (date.day() - SATURDAY_INDEX + 7) % 7;
  return date.subtract(daysSinceSaturday, 'day').startOf('day');
}

/** Returns the period that contains `instant`, in the phone's time zone. */
export function getPeriod(unit: PeriodUnit, instant: number): Period {
  const start = getPeriodStart(unit, instant);
  return {unit, start: start.valueOf(), end: start.add(1, unit).startOf('day').valueOf()};
}

export function containsInstant({start, end}: Period, instant: number): boolean {
  return start <= instant && instant < end;
}

export function listDays(period: Period): Period[] {
  const days = [];
  for (let day = getPeriod('day', period.start); day.start < period.end; day = getPeriod('day', day.end)) {
    days.push(day);
  }
  return days;
}
