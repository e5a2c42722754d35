import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import {
  createWorkloadClinic,
  expectDatabaseToMatch,
  expectServersRunning,
  IS_FULL_RUN,
  openBoard,
  reportFigures,
  startDeployment,
  startWorkload,
  waitForCurrentBoards,
} from './support';

const BOARD_COUNT = IS_FULL_RUN ? 500 : 30;
const DOCTOR_COUNT = IS_FULL_RUN ? 25 : 3;
const DURATION_MS = IS_FULL_RUN ? 20 * 60_000 : 4000;
const SAMPLE_COUNT = IS_FULL_RUN ? 40 : 4;
/** Under a schedule's capacity of 200. */
const PATIENTS_PER_DOCTOR = IS_FULL_RUN ? 190 : 20;
const DISCONNECT_INTERVAL_MS = 50;
/** The request pool, the job pool and the LISTEN connection of two servers, and this test's pool. */
const MAX_DATABASE_CONNECTIONS = 2 * (10 + 4 + 1) + 2;
/** Largest ratio of the last quarter's mean to the second's. The first quarter is warm-up. */
const MAX_GROWTH = { heapMegabytes: 1.1, rssMegabytes: 1.15, socketCount: 1.15 };

const PROBE_ARGUMENTS = [
  '--expose-gc',
  '--import',
  new URL('support/memoryProbe.js', import.meta.url).href,
];

const sumBy = (items, key) => items.reduce((total, item) => total + item[key], 0);
const averageBy = (items, key) => Number((sumBy(items, key) / items.length).toFixed(1));

async function readProbe({ child, logLines }) {
  const startIndex = logLines.length;
  const findSample = () => logLines.slice(startIndex).find((line) => line.includes('probe.sample'));
  child.kill('SIGUSR2');
  await expect.poll(findSample).toBeDefined();
  return JSON.parse(findSample());
}

/** Totals over both servers, after a garbage collection. */
async function sampleResources({ servers, query }) {
  const probes = await Promise.all(servers.map(readProbe));
  const connections = await query(`select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'`);
  return {
    heapMegabytes: sumBy(probes, 'heapUsed') / 1e6,
    rssMegabytes: sumBy(probes, 'rss') / 1e6,
    socketCount: sumBy(probes, 'socketCount'),
    databaseConnectionCount: connections.length,
  };
}

test(`${BOARD_COUNT} boards reconnect for ${DURATION_MS / 1000} s without a leak`, async () => {
  const deployment = await startDeployment({ nodeArguments: PROBE_ARGUMENTS });
  const clinic = await createWorkloadClinic(deployment, DOCTOR_COUNT);
  const boards = Array.from({ length: BOARD_COUNT }, (_, index) =>
    openBoard(deployment.servers[index % 2], clinic.schedules[index % DOCTOR_COUNT]),
  );
  await waitForCurrentBoards(deployment, boards);

  const workload = startWorkload(deployment.servers, clinic, {
    intervalMs: DURATION_MS / PATIENTS_PER_DOCTOR,
    batchSize: 1,
  });
  const disconnectTimer = setInterval(() => {
    const { socket } = boards[randomInt(BOARD_COUNT)];
    if (socket.connected) socket.io.engine.close();
  }, DISCONNECT_INTERVAL_MS);
  onTestFinished(() => clearInterval(disconnectTimer));

  const samples = [];
  while (samples.length < SAMPLE_COUNT) {
    await delay(DURATION_MS / SAMPLE_COUNT);
    samples.push(await sampleResources(deployment));
  }
  clearInterval(disconnectTimer);
  await workload.stop();

  await expect.poll(() => boards.every(({ socket }) => socket.connected)).toBe(true);
  await waitForCurrentBoards(deployment, boards);
  await expectDatabaseToMatch(deployment, workload);
  expectServersRunning(deployment);

  const reconnectionCount = sumBy(boards, 'connectionCount') - BOARD_COUNT;
  const listQuarterMeans = (key) =>
    [0, 1, 2, 3].map((quarter) =>
      averageBy(
        samples.slice((quarter * SAMPLE_COUNT) / 4, ((quarter + 1) * SAMPLE_COUNT) / 4),
        key,
      ),
    );
  reportFigures({
    reconnectionCount,
    ...workload.getCounts(),
    ...Object.fromEntries(Object.keys(samples[0]).map((key) => [key, listQuarterMeans(key)])),
  });
  expect(reconnectionCount).toBeGreaterThan(0);
  for (const { databaseConnectionCount } of samples)
    expect(databaseConnectionCount).toBeLessThanOrEqual(MAX_DATABASE_CONNECTIONS);

  // The short form ends before the warm-up does.
  if (!IS_FULL_RUN) return;
  for (const [key, maximumRatio] of Object.entries(MAX_GROWTH)) {
    const [, baseline, , final] = listQuarterMeans(key);
    expect.soft(final / baseline, `growth of ${key}`).toBeLessThan(maximumRatio);
  }
});
