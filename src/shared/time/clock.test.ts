import {createFakeKeyValueStorage} from '../../../dev/fakes/storage';
import {loadClock} from './clock';

function createClock() {
  jest.useFakeTimers();
  return loadClock({storage: createFakeKeyValueStorage(), onWriteError: jest.fn()});
}

function syncClock(clock, {serverOffsetMs, requestMs = 0, responseMs = 0}) {
  return clock.syncWithResponse(async () => {
    jest.advanceTimersByTime(requestMs);
    const serverTime = new Date(Date.now() + serverOffsetMs).toISOString();
    jest.advanceTimersByTime(responseMs);
    return {data: {serverTime}};
  });
}

it("adopts the server's time, allowing for the round trip", async () => {
  const clock = await createClock();

  await syncClock(clock, {serverOffsetMs: 600_000, requestMs: 400, responseMs: 400});

  expect(clock.getNow()).toBe(Date.now() + 600_000);
});

it('keeps a good offset when a response is slow', async () => {
  const clock = await createClock();
  await syncClock(clock, {serverOffsetMs: 600_000});

  await syncClock(clock, {serverOffsetMs: 600_000, responseMs: 8_000});

  expect(clock.getNow()).toBe(Date.now() + 600_000);
});

it("drops the offset once the phone's clock is corrected", async () => {
  const clock = await createClock();
  await syncClock(clock, {serverOffsetMs: 600_000});

  await syncClock(clock, {serverOffsetMs: 0});

  expect(clock.getNow()).toBe(Date.now());
});
