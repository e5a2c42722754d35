import { createRequire } from 'node:module';
import path from 'node:path';

const serverDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@turnwell/server/package.json'),
);

export const MIGRATIONS_DIRECTORY = path.join(serverDirectory, 'migrations');
export const WEB_APP_DIRECTORY = path.join(serverDirectory, '../client/dist');
