export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** `earliest` takes precedence when it is after `latest`. */
export function clampDate(date: Date, earliest: Date, latest: Date): Date {
  return new Date(Math.max(earliest.getTime(), Math.min(date.getTime(), latest.getTime())));
}

/** Returns the calendar date of `instant` in `timeZone` as YYYY-MM-DD, which is the Swedish locale's format. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  return instant.toLocaleDateString('sv-SE', {timeZone});
}
