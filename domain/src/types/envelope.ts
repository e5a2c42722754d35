/** HTTP status of every error code. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  unknown_account: 401,
  invalid_credentials: 401,
  not_a_member: 403,
  forbidden: 403,
  not_found: 404,
  queue_conflict: 409,
  invalid_transition: 409,
  schedule_closed: 409,
  appointment_closed: 409,
  schedule_overlap: 409,
  schedule_in_use: 409,
  schedule_full: 409,
  doctor_in_use: 409,
  doctor_inactive: 409,
  patient_in_use: 409,
  already_booked: 409,
  already_member: 409,
  last_owner: 409,
  idempotency_key_reused: 409,
  undo_unavailable: 409,
  payload_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface FieldError {
  /** Path in the request, such as `rows[2].name`. */
  field: string;
  /** User-facing text. */
  message: string;
}

export interface SuccessEnvelope<Data> {
  success: true;
  data: Data;
}

export interface FailureEnvelope {
  success: false;
  code: ErrorCode;
  message: string;
  errors?: FieldError[];
}

export type Envelope<Data> = SuccessEnvelope<Data> | FailureEnvelope;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Why one item of a bulk request was not applied. `message` is user-facing. */
export interface Rejection {
  code: ErrorCode;
  message: string;
}
