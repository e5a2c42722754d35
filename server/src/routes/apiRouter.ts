import { DomainError, MINUTE_MS } from '@turnwell/domain';
import compression from 'compression';
import cors from 'cors';
import { Router, type RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { createSessionLoader } from '../modules/auth/session.middleware';
import type { ServerContext } from '../shared/context';
import type { ApiRequest } from '../shared/http/route';
import { readJsonBody } from '../shared/middlewares/jsonBody';
import { routes } from './index';

const EXPOSED_HEADERS = ['X-Clinic-Id', 'X-Clinic-Role', 'X-Request-Id', 'Retry-After', 'Date'];

function createRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    keyGenerator: (request, response) =>
      response.locals.session?.userId ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) =>
      next(new DomainError('rate_limited', `More than ${limit} requests per minute`)),
  });
}

export function createApiRouter(context: ServerContext): Router {
  const { ALLOWED_ORIGINS, RATE_LIMIT_PER_MINUTE } = context.config;
  const router = Router();
  if (ALLOWED_ORIGINS.length > 0)
    router.use(cors({ origin: ALLOWED_ORIGINS, exposedHeaders: EXPOSED_HEADERS }));
  router.use(
    readJsonBody,
    createSessionLoader(context.db),
    createRateLimiter(RATE_LIMIT_PER_MINUTE),
    compression(),
  );

  for (const { method, path, status = 200, controller } of routes) {
    router[method](path, async (request: ApiRequest, response) => {
      if (response.locals.bodyError) throw response.locals.bodyError;
      const data = await controller(
        { session: response.locals.session, ...context },
        request,
        response,
      );
      if (!response.headersSent)
        response.status(status).json({ success: true, data: data ?? null });
    });
  }
  router.use(() => {
    throw new DomainError('not_found', 'No API route matches this method and path');
  });
  return router;
}
