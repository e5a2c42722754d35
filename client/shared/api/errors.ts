import type { ErrorCode, FieldError } from '@turnwell/domain';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';
export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** Null when no response arrived. */
    readonly status: number | null,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(`API request failed with code ${code}`);
  }
}

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  network_error: 'The server could not be reached. Check your connection.',
  timeout: 'The server took too long to answer.',
  service_unavailable: 'The server is not available right now. Try again in a moment.',
  internal_error: 'Something went wrong. Try again.',
  malformed_request: 'The server could not read this request.',
  payload_too_large: 'This is too much to save at once.',
  validation_failed: 'Check what you typed.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  unknown_account: 'Ask your clinic administrator for access.',
  invalid_credentials: 'Wrong password. Try again, or reset it.',
  not_a_member: 'You no longer have access to this clinic.',
  forbidden: 'Your role does not allow this.',
  not_found: 'This was not found. It may have been removed.',
  queue_conflict:
    'The queue had already moved on. It is up to date now, and your tap changed nothing.',
  invalid_transition: 'The status had already changed. It is up to date now.',
  schedule_closed: 'This schedule is completed or cancelled.',
  appointment_closed: 'This appointment is closed and cannot be changed.',
  schedule_overlap: 'The doctor already has a schedule at that time.',
  schedule_in_use: 'This schedule has appointments. Cancel it instead.',
  schedule_full: 'Schedule full',
  doctor_in_use: 'This doctor has appointments or a staff account. Make them inactive instead.',
  doctor_inactive: 'This doctor is inactive and takes no new schedules or bookings.',
  patient_in_use: 'This patient has an open appointment. Close it first.',
  already_booked: 'This patient is already booked on this schedule.',
  already_member: 'This person is already invited or on the staff.',
  last_owner: 'A clinic needs at least one owner. Make someone else an owner first.',
  idempotency_key_reused: 'An earlier version of this list was already saved. Check the schedule.',
  undo_unavailable:
    'This can no longer be undone, because the queue has changed or 5 minutes have passed.',
};

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** User-facing text for `error`. */
export function describeError(error: unknown, overrides?: ErrorMessages): string {
  const code = getErrorCode(error);
  const fieldMessage = error instanceof ApiError ? error.fieldErrors[0]?.message : undefined;
  return overrides?.[code] ?? fieldMessage ?? ERROR_MESSAGES[code];
}

const UNKNOWN_OUTCOME =
  'The server did not answer, so this may or may not have been saved. Check before you try again.';

/** Like `describeError`, for a request that may have been committed without a response. */
export function describeWriteError(error: unknown, overrides?: ErrorMessages): string {
  return describeError(error, {
    network_error: UNKNOWN_OUTCOME,
    timeout: UNKNOWN_OUTCOME,
    ...overrides,
  });
}

/** Whether the server denied access or found nothing, as opposed to failing to answer. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && [401, 403, 404].includes(error.status ?? 0);
}
