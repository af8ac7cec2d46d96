import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {server} from './server.js';

/** Resolves once the server has accepted the socket. `messages` collects what it then receives. */
export async function connectSocket({token}, url = server.url) {
  const auth = {sessionToken: token, pushToken: 'installation-1'};
  const socket = io(url, {auth, transports: ['websocket'], reconnection: false, forceNew: true});
  onTestFinished(() => void socket.close());
  const messages: object[] = [];
  socket.on('message', message => messages.push(message));

  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {socket, messages};
}
