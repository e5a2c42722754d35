import { DomainError } from '@turnwell/domain';
import express, { type RequestHandler } from 'express';

// Every content type is read, so that a mislabelled body is refused instead of taken as empty.
const parseJson = express.json({ limit: '256kb', type: () => true });

/**
 * Reads the body before the session is checked; otherwise a client could delay its body and act
 * after losing access. A failure waits in `response.locals.bodyError` until the request is counted.
 */
export const readJsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, (error?: unknown) => {
    const isMislabelled = !request.is('json') && Object.keys(request.body ?? {}).length > 0;
    response.locals.bodyError = isMislabelled
      ? new DomainError('malformed_request', 'Content-Type must be application/json')
      : error;
    next();
  });
};
