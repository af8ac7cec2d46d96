import {HttpStatusCode, isAxiosError, isCancel} from 'axios';

import type {ErrorCode, ErrorResponse} from './generated';

// 401 and 403 concern the session, not the request, which is valid again after the next sign-in.
const RETRYABLE_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.Forbidden,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

function getErrorResponse(error: unknown) {
  return isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response : undefined;
}

/** Returns undefined for an error that the API did not produce, such as a proxy's error page. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  const response = getErrorResponse(error);
  // A proxy's size limit has the same meaning as the API's.
  return response?.status === 413 ? 'payload_too_large' : response?.data?.code;
}

export function getRetryAfterSeconds(error: unknown): number {
  return Number(getErrorResponse(error)?.headers['retry-after']) || 0;
}

export function isTransportError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

/** Returns the response body, or null if the API does not have the resource. */
export async function findResource<Resource>(response: Promise<{data: Resource}>): Promise<Resource | null> {
  try {
    return (await response).data;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** Returns true when the API itself has refused a request and would refuse a repeat as well. */
export function isPermanentRejection(error: unknown): boolean {
  const status = getErrorResponse(error)?.status ?? 0;
  const isClientError = status >= 400 && status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(status) && getErrorCode(error) !== undefined;
}
