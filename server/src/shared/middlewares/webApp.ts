import path from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Directories whose file names contain a content hash. */
const HASHED_PATH = /^[\\/]?(_expo|assets)[\\/]/;

/** Serves the exported web app, with `index.html` for every screen address. */
export function createWebAppRouter(directory: string): Router {
  const router = Router();
  router.use(
    serveCompressed(directory, {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        cacheControl: false,
        setHeaders: (response, filePath) => {
          const isHashed = HASHED_PATH.test(path.relative(directory, filePath));
          response.setHeader(
            'Cache-Control',
            isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  router.get('/{*screenPath}', (request, response, next) => {
    if (HASHED_PATH.test(request.path)) return next();
    response.sendFile('index.html', { root: directory, headers: { 'Cache-Control': 'no-cache' } });
  });
  return router;
}
