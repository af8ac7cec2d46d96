import {pino, type DestinationStream, type LevelWithSilent, type Logger} from 'pino';
import {unwrapQueryError} from './db/errors.js';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({level, timestamp: pino.stdTimeFunctions.isoTime, serializers: {error: serializeError}}, destination);
}

// Drizzle's message lists the query's parameters and PostgreSQL's detail lists a row's values, so neither is logged.
function serializeError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) {
    return {message: String(error)};
  }
  return {
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}
