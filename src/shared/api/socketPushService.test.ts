import {createFakeKeyValueStorage} from '../../../dev/fakes/storage';

// Packet prefixes of the Engine.IO and Socket.IO protocols.
const OPEN_PREFIX = '0';
const CONNECT_PREFIX = '40';
const EVENT_PREFIX = '42';

const MAX_RECONNECTION_DELAY_MS = 5_000;

const sockets = [];

// The Socket.IO client captures the global WebSocket when it loads, so the service is loaded afterwards.
globalThis.WebSocket = jest.fn(url => {
  sockets.push({url, send: jest.fn(), close: jest.fn()});
  return sockets.at(-1);
});
const {createSocketPushService} = jest.requireActual('./socketPushService');

beforeEach(() => {
  jest.useFakeTimers();
  sockets.length = 0;
});

function createService(keyValueStorage = createFakeKeyValueStorage()) {
  return createSocketPushService({
    config: {apiUrl: 'https://api.example.test'},
    keyValueStorage,
    generateId: () => crypto.randomUUID(),
  });
}

async function receivePacket(socket, prefix, payload) {
  socket.onmessage({data: prefix + JSON.stringify(payload)});
  await jest.advanceTimersByTimeAsync(0);
}

/** Completes the server's side of the handshake, and returns the credentials that the client sent. */
async function acceptConnection(socket) {
  socket.onopen();
  await receivePacket(socket, OPEN_PREFIX, {sid: 'engine-1', upgrades: [], pingInterval: 25_000, pingTimeout: 20_000});
  await receivePacket(socket, CONNECT_PREFIX, {sid: 'socket-1'});
  const [[connectPacket]] = socket.send.mock.calls;
  return JSON.parse(connectPacket.slice(CONNECT_PREFIX.length));
}

async function connectService(keyValueStorage) {
  const service = createService(keyValueStorage);
  service.register('session-1');
  return {service, credentials: await acceptConnection(sockets.at(-1))};
}

it('opens no socket before it is registered', async () => {
  createService();

  await jest.advanceTimersByTimeAsync(MAX_RECONNECTION_DELAY_MS);

  expect(sockets).toEqual([]);
});

it("sends the session token to the API's host in the handshake, not in the URL", async () => {
  const {credentials} = await connectService();

  expect(sockets).toMatchObject([{url: 'wss://api.example.test/socket.io/?EIO=4&transport=websocket'}]);
  expect(credentials).toEqual({sessionToken: 'session-1', pushToken: expect.any(String)});
});

it('sends the same push token after a relaunch', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  const firstLaunch = await connectService(keyValueStorage);

  const secondLaunch = await connectService(keyValueStorage);

  expect(secondLaunch.credentials.pushToken).toBe(firstLaunch.credentials.pushToken);
});

it('connects with a temporary push token when the storage fails', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  keyValueStorage.setReadFailure(true);

  const {credentials} = await connectService(keyValueStorage);

  expect(credentials.pushToken).toEqual(expect.any(String));
});

it('passes messages to a handler until it unsubscribes', async () => {
  const {service} = await connectService();
  const handler = jest.fn();
  const unsubscribe = service.onMessage(handler);

  await receivePacket(sockets[0], EVENT_PREFIX, ['message', {type: 'order_cancelled'}]);
  unsubscribe();
  await receivePacket(sockets[0], EVENT_PREFIX, ['message', {type: 'offers_changed'}]);

  expect(handler.mock.calls).toEqual([[{type: 'order_cancelled'}]]);
});

it('reconnects after the connection drops', async () => {
  const {credentials} = await connectService();

  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECTION_DELAY_MS);

  expect(await acceptConnection(sockets[1])).toEqual(credentials);
});

it('closes the socket when it is unregistered', async () => {
  const {service} = await connectService();

  service.unregister();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECTION_DELAY_MS);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});

it('stops reconnecting when it is unregistered', async () => {
  const {service} = await connectService();
  sockets[0].onclose();

  service.unregister();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECTION_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it("uses the next courier's token after a new registration", async () => {
  const {service} = await connectService();
  service.unregister();

  service.register('session-2');

  expect(await acceptConnection(sockets[1])).toMatchObject({sessionToken: 'session-2'});
});
