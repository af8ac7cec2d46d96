import {drizzle, type NodePgDatabase, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Config} from '../config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & {$client: pg.Pool};

/** The database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export async function connectDatabase(config: Config, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  const logError = (error: Error) => logger.warn({error}, 'PostgreSQL connection lost');
  pool.on('error', logError).on('connect', client => client.on('error', logError));
  releaseDisconnectedClients(pool);

  await pool.query('select 1').catch((error: unknown) => throwConnectionError(config.DATABASE_URL, error));
  return drizzle({client: pool, casing: 'snake_case'});
}

/** Runs `callback` on a connection of its own, outside any pool. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
  await client.connect().catch((error: unknown) => throwConnectionError(databaseUrl, error));
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/**
 * Drizzle (when BEGIN fails) and the Socket.IO adapter never release a client that has lost its connection.
 * Each PostgreSQL restart would otherwise shrink the pool, until no query could run.
 */
function releaseDisconnectedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
        // Other owners do release the client later, and a second release would throw.
        client.release = () => undefined;
      }
    }),
  );
}

function throwConnectionError(databaseUrl: string, cause: unknown): never {
  const {host, pathname} = new URL(databaseUrl);
  // A host name with several addresses fails with one error for each.
  const reason = String(cause instanceof AggregateError ? cause.errors[0] : cause);
  throw new Error(`Cannot connect to PostgreSQL at ${host}${pathname}. Check DATABASE_URL. (${reason})`, {cause});
}
