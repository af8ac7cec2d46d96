import type {ErrorCode} from '@/shared/api/generated';

import type {FakeAccount} from './account';

export interface ApiResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface RouteRequest<Body = unknown> {
  account: FakeAccount;
  /** The value of `:id` in the path. */
  id: string | undefined;
  /** The JSON body, the form data or the query parameters. */
  body: Body;
}

export function buildErrorResponse(status: number, code: ErrorCode): ApiResponse {
  return {status, body: {code, message: `Simulated ${code}`}};
}

export class ApiError extends Error {
  readonly response: ApiResponse;

  constructor(status: number, code: ErrorCode) {
    super(code);
    this.response = buildErrorResponse(status, code);
  }
}

export function getById<Item extends {id: string}>(items: (Item | null)[], id: string | undefined): Item {
  const match = items.find(item => item?.id === id);
  if (!match) {
    throw new ApiError(404, 'not_found');
  }
  return match;
}
