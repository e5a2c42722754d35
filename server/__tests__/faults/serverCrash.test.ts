import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { bindToClinic } from '#support';
import { measureDuration } from '../../dev/measureDuration';
import {
  checkDeadline,
  createWorkloadClinic,
  expectDatabaseToMatch,
  expectServersRunning,
  holdCommits,
  holdLock,
  IS_FULL_RUN,
  openBoards,
  reportFigures,
  startDeployment,
  startWorkload,
  sumWorkloadCounts,
  waitForBlockedQueries,
  waitForCurrentBoards,
} from './support';

const KILL_COUNT = IS_FULL_RUN ? 50 : 3;

async function createWaitingQueue(deployment) {
  const clinic = await createWorkloadClinic(deployment, 1);
  const [schedule] = clinic.schedules;
  await clinic.addAppointments(schedule, 3, { hasArrived: true });
  const sendFirstCall = (server) =>
    bindToClinic(server, clinic.owner, clinic.id)
      .send('POST', `/schedules/${schedule.id}/call-next`, { expectedNowServingId: null })
      .catch(() => null);
  return { clinic, sendFirstCall };
}

test(`${KILL_COUNT} SIGKILLs during writes lose nothing and repeat nothing`, async () => {
  const deployment = await startDeployment();
  const { servers } = deployment;
  const workloads = [];
  const boardDelaysMs = [];
  // A kill counts only if it left a write without its response.
  const countInterruptingKills = () =>
    workloads.filter(({ failures }) => failures.length > 0).length;

  for (let round = 0; round < 10 * KILL_COUNT && countInterruptingKills() < KILL_COUNT; round++) {
    const killedIndex = round % 2;
    const clinic = await createWorkloadClinic(deployment);
    const boards = openBoards([servers[1 - killedIndex]], clinic);
    const workload = startWorkload(servers, clinic);
    workloads.push(workload);
    await workload.waitForFirstCalls();
    await delay(randomInt(150));

    await Promise.all([servers[killedIndex].stop('SIGKILL'), workload.stop()]);
    boardDelaysMs.push(await measureDuration(() => waitForCurrentBoards(deployment, boards)));
    for (const { socket } of boards) socket.close();
    await deployment.startServer(killedIndex);
  }

  for (const workload of workloads) await expectDatabaseToMatch(deployment, workload);
  expect(countInterruptingKills()).toBe(KILL_COUNT);
  reportFigures({ killCount: workloads.length, ...sumWorkloadCounts(workloads) });
  checkDeadline('Boards current after a kill', boardDelaysMs, 5000);
});

test('boards show a call whose server was killed between the commit and the event', async () => {
  const deployment = await startDeployment();
  const [killedServer, otherServer] = deployment.servers;
  const { clinic, sendFirstCall } = await createWaitingQueue(deployment);
  const boards = openBoards([otherServer], clinic);
  await waitForCurrentBoards(deployment, boards);

  const releaseCommits = await holdCommits(deployment);
  const response = sendFirstCall(killedServer);
  await waitForBlockedQueries(deployment, 1);
  killedServer.child.kill('SIGSTOP');
  await releaseCommits();
  await expect
    .poll(() => deployment.query(`select from appointments where status = 'in_consultation'`))
    .toHaveLength(1);
  await killedServer.stop('SIGKILL');

  expect(await response).toBeNull();
  const boardDelayMs = await measureDuration(() => waitForCurrentBoards(deployment, boards));
  checkDeadline('Board current after an unpublished commit', [boardDelayMs], 5000);
});

test('a server that freezes inside a transaction does not keep the queue locked', async () => {
  const deployment = await startDeployment();
  const [frozenServer, otherServer] = deployment.servers;
  const { sendFirstCall } = await createWaitingQueue(deployment);

  const releaseLock = await holdLock(deployment, 'select from schedules for update');
  const response = sendFirstCall(frozenServer);
  await waitForBlockedQueries(deployment, 1);
  frozenServer.child.kill('SIGSTOP');
  await releaseLock();

  const lockDurationMs = await measureDuration(() =>
    expect
      .poll(() => sendFirstCall(otherServer), { timeout: 30_000 })
      .toMatchObject({ data: { nowServingAppointment: { token: 1 } } }),
  );
  frozenServer.child.kill('SIGCONT');
  expect(await response).toMatchObject({ status: 503 });
  expect(await sendFirstCall(frozenServer)).toMatchObject({ code: 'queue_conflict' });
  expectServersRunning(deployment);
  checkDeadline('Queue locked by a frozen server', [lockDurationMs], 10_000);
});
