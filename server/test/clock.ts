import {addMilliseconds} from '../src/lib/time.js';

/** Every test starts at this time: Tuesday, 12:00 in Baghdad. */
export const START_TIME = '2030-03-05T09:00:00.000Z';

let currentTime = new Date(START_TIME);

export const clock = {
  now: () => currentTime,
  set(time: string) {
    currentTime = new Date(time);
  },
  advance(durationMs: number) {
    currentTime = addMilliseconds(currentTime, durationMs);
  },
};

/** Returns the clock's time plus `offsetMs` in ISO 8601. */
export function getTimestamp(offsetMs = 0) {
  return addMilliseconds(currentTime, offsetMs).toISOString();
}
