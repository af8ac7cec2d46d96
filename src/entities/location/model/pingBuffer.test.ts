import {AxiosError} from 'axios';

import {createFakeKeyValueStorage} from '../../../../dev/fakes/storage';
import {loadPingBuffer} from './pingBuffer';

function buildPing(index) {
  return {lat: 33.3, lng: 44.4, accuracyM: 8, occurredAt: new Date(index * 30_000).toISOString()};
}

async function loadBufferWithPings(pings) {
  const api = {recordPings: jest.fn()};
  const persistence = {storage: createFakeKeyValueStorage(), onWriteError: jest.fn()};
  const buffer = await loadPingBuffer({api, courierId: 'courier-1', persistence});
  for (const ping of pings) {
    await buffer.addPing('shift-1', ping);
  }
  return {api, buffer};
}

it('sends only the latest 240 pings', async () => {
  const pings = Array.from({length: 250}, (_, index) => buildPing(index));
  const {api, buffer} = await loadBufferWithPings(pings);

  await buffer.sendPings();

  expect(api.recordPings.mock.calls).toEqual([[{shiftId: 'shift-1', pings: pings.slice(10)}]]);
});

it('holds a repeated fix once', async () => {
  const {api, buffer} = await loadBufferWithPings([buildPing(0), buildPing(1), buildPing(1)]);

  await buffer.sendPings();

  expect(api.recordPings).toHaveBeenCalledWith({shiftId: 'shift-1', pings: [buildPing(0), buildPing(1)]});
});

it('keeps the pings after a network error', async () => {
  const {api, buffer} = await loadBufferWithPings([buildPing(0)]);
  api.recordPings.mockRejectedValue(new AxiosError('Network Error'));

  await expect(buffer.sendPings()).rejects.toThrow('Network Error');

  expect(buffer.hasPings()).toBe(true);
});

it('discards pings that the server refuses', async () => {
  const {api, buffer} = await loadBufferWithPings([buildPing(0)]);
  const response = {status: 400, data: {code: 'validation_failed'}};
  api.recordPings.mockRejectedValue(Object.assign(new AxiosError('Bad Request'), {response}));

  await buffer.sendPings();

  expect(buffer.hasPings()).toBe(false);
});
