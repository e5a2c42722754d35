import { isUtf8 } from 'node:buffer';
import { DomainError } from '@turnwell/domain';
import express, { type RequestHandler } from 'express';

const parseJson = express.json({
  limit: '256kb',
  // Every content type is read, so that a mislabelled body is refused instead of taken as empty.
  type: () => true,
  // The decoder would silently replace the accented letters of a Latin-1 name.
  verify: (_request, _response, bytes) => {
    if (!isUtf8(bytes)) throw new DomainError('malformed_request', 'Request body must be UTF-8');
  },
});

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
