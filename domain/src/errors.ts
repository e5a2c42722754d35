import type { ErrorCode, FieldError, Rejection } from './types/envelope';

/** A refusal that the API reports with `code`. `message` is technical and holds no patient data. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly errors?: FieldError[],
  ) {
    super(message);
  }
}

export function createValidationError(errors: FieldError[]): DomainError {
  const fields = [...new Set(errors.map((error) => error.field))].join(', ');
  return new DomainError('validation_failed', `Invalid fields: ${fields}`, errors);
}

export function createFieldError(field: string, message: string): DomainError {
  return createValidationError([{ field, message }]);
}

/** Returns `value`, or throws `not_found` when it is missing. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value === null || value === undefined) {
    throw new DomainError('not_found', `${resourceName} not found`);
  }
  return value;
}

const REJECTION_MESSAGES = {
  schedule_full: 'Schedule full',
  already_booked: 'Already booked on this schedule',
  invalid_transition: 'Only booked or waiting patients can be moved',
  schedule_overlap: 'Overlaps another schedule of this doctor',
  schedule_in_use: 'Has appointments',
  schedule_closed: 'Already completed or cancelled',
} satisfies Partial<Record<ErrorCode, string>>;

export type RejectionCode = keyof typeof REJECTION_MESSAGES;

export function createRejection(code: RejectionCode): Rejection {
  return { code, message: REJECTION_MESSAGES[code] };
}
