import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createContext, type Context, type Dependencies} from './context.js';
import {connectDatabases} from './db/client.js';
import {assertMigrated} from './db/migrations.js';
import {authenticateSocket} from './features/auth/sessions.js';
import {createCourierSockets} from './gateways/courier-sockets.js';
import type {ManagementPush} from './gateways/push.js';
import {createApp} from './http/app.js';
import type {Stoppable} from './lib/interval.js';

// Longer than the 60 s idle timeout of common proxies, so that a proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
// Every app reconnects after a restart, which overflows Node's default of 511. Linux caps this at net.core.somaxconn.
const MAX_PENDING_CONNECTIONS = 16_384;

export interface ServerDependencies extends Omit<Dependencies, 'db' | 'pollDb' | 'push'> {
  managementPush: ManagementPush;
}

export interface RunningServer extends Stoppable {
  context: Context;
  port: number;
}

/** Connects to PostgreSQL, and serves the API and the couriers' sockets on one port. */
export async function startServer(
  {managementPush, ...dependencies}: ServerDependencies,
  createListener = createApp,
): Promise<RunningServer> {
  const {config, logger} = dependencies;
  const {db, pollDb} = await connectDatabases(config, logger);
  await assertMigrated(db);

  const sockets = createCourierSockets(db.$client, logger);
  const context = createContext({...dependencies, db, pollDb, push: {...sockets.push, ...managementPush}});
  const httpServer = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, createListener(context));
  sockets.attach(httpServer, auth => authenticateSocket(context, auth));
  await once(httpServer.listen(config.PORT, config.HOST, MAX_PENDING_CONNECTIONS), 'listening');

  async function stopServer(): Promise<void> {
    // A connection that is busy when the server closes would otherwise stay open after its response.
    const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await sockets.closeWithHttpServer();
    clearInterval(timer);
    await Promise.all([db.$client.end(), pollDb.$client.end()]);
  }

  // address() has another type only for a Unix socket or before the server listens.
  const {port} = httpServer.address() as AddressInfo;
  return {context, port, stop: stopServer};
}
