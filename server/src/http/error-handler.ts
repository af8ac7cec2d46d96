import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {z} from 'zod';
import {ApiError, STATUS_BY_ERROR_CODE} from './errors.js';

// Express and its JSON parser report a malformed request with an error of this shape.
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, {method, path}, response, _next) => {
    const {code, message, headers} = toApiError(error);
    if (code === 'internal_error') {
      logger.error({error, method, path}, 'Request failed');
    }
    response.status(STATUS_BY_ERROR_CODE[code]).set(headers).json({code, message});
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) {
    return new ApiError('internal_error', 'The server could not complete the request');
  }
  return requestError.limit === undefined
    ? new ApiError('validation_failed', `Malformed URL or JSON body: ${requestError.message}`)
    : new ApiError('payload_too_large', `body exceeds ${requestError.limit} bytes`);
}
