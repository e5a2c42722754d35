import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { createTestEnvironment } from './environment';
import { startPostgresCluster } from './postgresCluster';

/**
 * Runs `serverCount` production processes until the test ends. Their `cluster` is their own, so a test
 * may stop it and shares no connection limit. The result works as the fixtures' `server` argument.
 */
export async function startDeployment({ serverCount = 2, postgresSettings, nodeArguments } = {}) {
  const cluster = await startPostgresCluster(postgresSettings);
  const environment = await createTestEnvironment(cluster.url);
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
    cluster,
    servers,
    startServer,
    get url() {
      return servers[0].url;
    },
  };
}
