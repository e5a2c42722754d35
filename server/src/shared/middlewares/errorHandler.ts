import {
  DomainError,
  ERROR_STATUSES,
  type ErrorCode,
  type FailureEnvelope,
} from '@turnwell/domain';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseUnavailable } from '../database/errors';

const RETRY_AFTER_SECONDS = '2';

function createFailure(code: ErrorCode, message: string): FailureEnvelope {
  return { success: false, code, message };
}

/** Only a DomainError's own text reaches the client; other messages can hold request data. */
export function toFailureEnvelope(error: unknown): FailureEnvelope {
  if (error instanceof DomainError)
    return { ...createFailure(error.code, error.message), errors: error.errors };

  const httpStatus = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (httpStatus === 404) return createFailure('not_found', 'File not found');
  if (httpStatus === 413) return createFailure('payload_too_large', 'Request body exceeds 256 KiB');
  if (httpStatus < 500)
    return createFailure('malformed_request', 'Request URL or JSON body cannot be parsed');
  if (isDatabaseUnavailable(error))
    return createFailure('service_unavailable', 'Database is unavailable');
  return createFailure('internal_error', 'Internal server error');
}

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const failure = toFailureEnvelope(error);
  const status = ERROR_STATUSES[failure.code];
  response.locals.failure = { code: failure.code, ...(status >= 500 && { error }) };
  if (response.headersSent) {
    // A truncated stream must not look complete.
    response.destroy();
    return;
  }
  if (status === 503) response.set('Retry-After', RETRY_AFTER_SECONDS);
  response.status(status).json(failure);
};
