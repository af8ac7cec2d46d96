import type {Server as HttpServer} from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {Server, type DefaultEventsMap} from 'socket.io';
import {ApiError} from '../http/errors.js';
import type {CourierMessage, CourierPush} from './push.js';

// A client sends nothing but its handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4_096;

type SocketServer = Server<
  DefaultEventsMap,
  {message: (message: CourierMessage) => void},
  DefaultEventsMap,
  {courierId: string}
>;

/** Returns the courier's ID for the `auth` object of a handshake. */
type Authenticate = (auth: unknown) => Promise<string>;

interface CourierSockets {
  push: CourierPush;
  attach(httpServer: HttpServer, authenticate: Authenticate): void;
  closeWithHttpServer(): Promise<void>;
}

/** Each courier's sockets are in a room named after the courier's ID. PostgreSQL relays between processes. */
export function createCourierSockets(pool: Pool, logger: Logger): CourierSockets {
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(pool, {errorHandler: error => logger.warn({error}, 'Push relay failed')}),
  });

  return {
    push: {
      sendToCouriers(courierIds, message) {
        // Socket.IO treats an empty list of rooms as every socket.
        if (courierIds.length > 0) {
          io.to(courierIds).emit('message', message);
        }
      },
      disconnectCourier: courierId => io.in(courierId).disconnectSockets(true),
    },
    attach(httpServer, authenticate) {
      requireAuthentication(io, authenticate, logger);
      io.on('connection', socket => socket.join(socket.data.courierId));
      io.attach(httpServer);
    },
    closeWithHttpServer: () => io.close(),
  };
}

function requireAuthentication(io: SocketServer, authenticate: Authenticate, logger: Logger): void {
  io.use((socket, next) => {
    authenticate(socket.handshake.auth).then(
      courierId => {
        socket.data.courierId = courierId;
        next();
      },
      (error: unknown) => {
        if (error instanceof ApiError) {
          next(new Error(error.code));
          return;
        }
        logger.error({error}, 'Socket authentication failed');
        // A client reconnects by itself after a closed transport, but not after a refused handshake.
        socket.conn.close();
      },
    );
  });
}
