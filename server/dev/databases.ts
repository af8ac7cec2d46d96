import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {withConnection} from '../src/db/client.js';
import {DEV_ENVIRONMENT} from './config.js';

/** Returns the URL of a database with a unique name, on the PostgreSQL server of DATABASE_URL. */
export function generateDatabaseUrl(namePrefix: string): string {
  return getDatabaseUrl(`${namePrefix}_${randomUUID().replaceAll('-', '')}`);
}

/** Connects to the `postgres` database on the server of DATABASE_URL, from which other databases are managed. */
export function withMaintenanceConnection<Result>(callback: (client: pg.Client) => Promise<Result>): Promise<Result> {
  return withConnection(getDatabaseUrl('postgres'), callback);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceConnection(async client => {
    const {rowCount} = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceConnection(client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`),
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_ENVIRONMENT.DATABASE_URL);
  url.pathname = name;
  return url.href;
}
