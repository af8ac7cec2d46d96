import {HOUR_MS} from '../../src/lib/time.js';

export function getHourStart(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / HOUR_MS) * HOUR_MS);
}
