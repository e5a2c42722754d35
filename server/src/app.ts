import express, { type Express } from 'express';
import { createApiRouter } from './routes/apiRouter';
import type { ServerContext } from './shared/context';
import { handleError } from './shared/middlewares/errorHandler';
import { createRequestLogger } from './shared/middlewares/requestLogger';
import { securityHeaders } from './shared/middlewares/securityHeaders';
import { createWebAppRouter } from './shared/middlewares/webApp';

export function createApp(context: ServerContext, webAppDirectory: string): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  // API responses are `no-store`, so hashing them for an ETag is wasted work.
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLogger(context.logger), securityHeaders);
  app.use('/api', createApiRouter(context));
  app.use(createWebAppRouter(webAppDirectory));
  app.use(handleError);
  return app;
}
