import { afterAll } from 'vitest';
import { LOCAL_SETTINGS } from '../../dev/serverProcess';
import { parseConfig } from '../../src/config/env';
import { startServer } from '../../src/server';
import { createLogger } from '../../src/shared/logger';
import { createApiClient } from './api';
import { createTestEnvironment } from './environment';

/** Starts the whole server in this process, on its own database, until the test file ends. */
export async function startTestServer(settings = {}) {
  const environment = await createTestEnvironment();
  const logLines = [];
  const config = parseConfig({ ...LOCAL_SETTINGS, ...environment.settings, ...settings });
  const { context, port, stop } = await startServer(
    config,
    createLogger({ write: (line) => logLines.push(line) }),
  );
  afterAll(async () => {
    await stop();
    await environment.dispose();
  });
  const url = `http://127.0.0.1:${port}`;
  return { ...environment, url, context, logLines, visitor: createApiClient(`${url}/api`) };
}
