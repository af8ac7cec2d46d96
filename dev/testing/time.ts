import {act} from '@testing-library/react-native';

export const INPUT_LOCK_MS = 500;
export const MAX_RETRY_DELAY_MS = 15_000;

// The 3 s interval, plus one tick of the scheduler.
const MAX_POLL_DELAY_MS = 3_250;

// React commits when an `act` scope ends, and each commit can start more work: a launch needs several rounds.
const FLUSH_ROUND_COUNT = 5;

/** Runs the requests, writes and renders that are already due. Each round takes 1 ms of fake time. */
export async function flushPendingWork(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Runs something that happens outside the app, such as a device event, and lets the app react to it. */
export async function simulateEvent(emitEvent: () => unknown): Promise<void> {
  await act(async () => emitEvent());
  await flushPendingWork();
}

export function advanceTime(durationMs: number): Promise<void> {
  return simulateEvent(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForPoll(): Promise<void> {
  return advanceTime(MAX_POLL_DELAY_MS);
}

/** Moves both clocks to `isoTime` without running the timers in between, then runs them for one second. */
export function skipToTime(isoTime: string): Promise<void> {
  jest.setSystemTime(Date.parse(isoTime));
  return advanceTime(1_000);
}
