export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_code: 401,
  account_suspended: 403,
  not_found: 404,
  courier_not_registered: 404,
  shift_in_progress: 409,
  outside_start_window: 409,
  order_in_progress: 409,
  order_already_taken: 409,
  invalid_transition: 409,
  order_cancelled: 409,
  id_conflict: 409,
  phone_in_use: 409,
  shift_overlap: 409,
  offer_unavailable: 410,
  payload_too_large: 413,
  too_far_from_store: 422,
  invalid_photo: 422,
  rate_limited: 429,
  internal_error: 500,
  sms_unavailable: 502,
  database_unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An error whose code, message and headers are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Returns `resource`, or throws `not_found` with `description`, such as "Order <id>". */
export function requireFound<Resource>(resource: Resource | null | undefined, description: string): Resource {
  if (resource === undefined || resource === null) {
    throw new ApiError('not_found', `${description} was not found`);
  }
  return resource;
}
