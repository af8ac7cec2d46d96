import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the error that PostgreSQL reported, if `error` came from one. */
export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
