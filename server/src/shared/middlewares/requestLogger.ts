import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

const SLOW_REQUEST_MS = 1000;

/** Logs failed and slow requests by route pattern. URLs hold codes and search text, so none is logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { failure } = response.locals;
      if (!failure && durationMs < SLOW_REQUEST_MS) return;
      const fields = {
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs,
        ...failure,
      };
      if (!failure) logger.warn({ event: 'request.slow', ...fields }, 'Slow request');
      else
        logger[failure.error ? 'error' : 'warn'](
          { event: 'request.failed', ...fields },
          'Request failed',
        );
    });
    next();
  };
}
