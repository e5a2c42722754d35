import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { createTestEnvironment } from './environment';

/**
 * Runs `serverCount` production processes on one new database until the test ends. The result works
 * as the `server` argument of the fixtures.
 */
export async function startDeployment({ serverCount = 2, postgresUrl, nodeArguments } = {}) {
  const environment = await createTestEnvironment(postgresUrl);
  const servers = [];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await environment.dispose();
  });

  /** Replaces `servers[index]`, which must have exited. */
  async function startServer(index, settings = {}) {
    servers[index] = await startServerProcess(
      { ...environment.settings, ...settings },
      nodeArguments,
    );
    return servers[index];
  }

  await Promise.all(Array.from({ length: serverCount }, (_, index) => startServer(index)));
  return {
    ...environment,
    servers,
    startServer,
    get url() {
      return servers[0].url;
    },
  };
}
