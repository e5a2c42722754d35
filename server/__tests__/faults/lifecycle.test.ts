import { expect, test } from 'vitest';
import { createApiClient } from '#support';
import { measureDuration } from '../../dev/measureDuration';
import journal from '../../migrations/meta/_journal.json';
import {
  checkDeadline,
  createWorkloadClinic,
  holdLock,
  IS_FULL_RUN,
  openBoards,
  startDeployment,
  waitForBlockedQueries,
  waitForCurrentBoards,
} from './support';

const ROUNDS = Array.from({ length: IS_FULL_RUN ? 10 : 1 }, (_, index) => index + 1);

const getHealth = ({ url }) =>
  createApiClient(url)
    .send('GET', '/api/health')
    .catch(() => null);

test.for(ROUNDS)('SIGTERM finishes and publishes the requests in flight (round %i)', async () => {
  const deployment = await startDeployment();
  const [stoppedServer, otherServer] = deployment.servers;
  const clinic = await createWorkloadClinic(deployment);
  const [closedBoard] = openBoards([stoppedServer], clinic);
  const boards = openBoards([otherServer], clinic);
  await waitForCurrentBoards(deployment, [closedBoard, ...boards]);

  const releaseLock = await holdLock(deployment, 'select from schedules for update');
  const bookings = Promise.all(
    clinic.schedules.map((schedule) => clinic.addAppointments(schedule, 2, { hasArrived: true })),
  );
  await waitForBlockedQueries(deployment, clinic.schedules.length);
  const exit = stoppedServer.stop('SIGTERM');
  await expect.poll(() => getHealth(stoppedServer)).toBeNull();
  await releaseLock();

  expect((await bookings).flat()).toHaveLength(2 * clinic.schedules.length);
  await exit;
  expect(stoppedServer.child.exitCode).toBe(0);
  await waitForCurrentBoards(deployment, boards);
  // An active socket reconnects by itself.
  expect([closedBoard.socket.connected, closedBoard.socket.active]).toEqual([false, true]);
});

test.for(ROUNDS)('two servers that start together migrate once (round %i)', async () => {
  const deployment = await startDeployment({ serverCount: 0 });
  // Without this barrier, one process can finish migrating before the other connects.
  const releaseLock = await holdLock(deployment, 'create schema drizzle');
  const startup = Promise.all([deployment.startServer(0), deployment.startServer(1)]);
  await waitForBlockedQueries(deployment, 2);
  await releaseLock();

  for (const server of await startup)
    expect(await getHealth(server)).toMatchObject({ status: 200 });
  expect(await deployment.query('select from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

test.for([
  {
    state: 'down',
    beginOutage: (cluster) => cluster.stop('fast'),
    endOutage: (cluster) => cluster.start(),
  },
  {
    state: 'frozen',
    beginOutage: (cluster) => cluster.freeze(),
    endOutage: (cluster) => cluster.resume(),
  },
])('SIGTERM ends the server while PostgreSQL is $state', async ({ beginOutage, endOutage }) => {
  const {
    cluster,
    servers: [server],
  } = await startDeployment({ serverCount: 1 });

  await beginOutage(cluster);
  server.child.kill('SIGTERM');
  const exitDelayMs = await measureDuration(() =>
    expect.poll(() => server.child.exitCode, { timeout: 40_000 }).toBe(0),
  ).finally(() => endOutage(cluster));
  checkDeadline('Exit without a database', [exitDelayMs], 30_000);
});
