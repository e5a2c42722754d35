import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  checkDeadline,
  createWorkloadClinic,
  expectDatabaseToMatch,
  expectServersRunning,
  IS_FULL_RUN,
  openBoards,
  reportFigures,
  startDeployment,
  startWorkload,
  sumWorkloadCounts,
  waitForCurrentBoards,
} from './support';

const OUTAGES = [
  {
    name: 'restart',
    roundCount: IS_FULL_RUN ? 10 : 2,
    beginOutage: (cluster, round) => cluster.stop(round % 2 === 0 ? 'fast' : 'immediate'),
    endOutage: (cluster) => cluster.start(),
  },
  {
    name: 'freeze',
    roundCount: IS_FULL_RUN ? 5 : 1,
    beginOutage: (cluster) => cluster.freeze(),
    endOutage: (cluster) => cluster.resume(),
  },
];

/** Each round's outage is longer by this much, so that it ends in another phase of the timeouts. */
const OUTAGE_STEP_MS = 700;

test.for(OUTAGES)(
  'PostgreSQL $name, $roundCount times: requests get 503, then writes, boards and mail resume',
  async ({ roundCount, beginOutage, endOutage }) => {
    const deployment = await startDeployment();
    const { cluster } = deployment;
    const workloads = [];
    const boardDelaysMs = [];

    for (let round = 0; round < roundCount; round++) {
      const clinic = await createWorkloadClinic(deployment, 5);
      const [idleSchedule, ...schedules] = clinic.schedules;
      const boards = openBoards(deployment.servers, clinic);
      await waitForCurrentBoards(deployment, boards);
      const workload = startWorkload(deployment.servers, { ...clinic, schedules });
      workloads.push(workload);
      await workload.waitForFirstCalls();

      // A change without an event: this board becomes current only if the outage makes it refetch.
      await deployment.query('update schedules set version = version + 1 where id = $1', [
        idleSchedule.id,
      ]);
      for (const { logLines } of deployment.servers) logLines.length = 0;
      await beginOutage(cluster, round);
      for (const { logLines } of deployment.servers)
        await expect.poll(() => logLines.join()).toContain('"bus.disconnected"');
      await expect.poll(() => workload.failures.length).toBeGreaterThan(0);
      const [, boardDelayStartTime] = await Promise.all([
        workload.stop(),
        delay(round * OUTAGE_STEP_MS)
          .then(() => endOutage(cluster))
          .then(() => performance.now()),
      ]);
      await waitForCurrentBoards(deployment, boards);
      boardDelaysMs.push(performance.now() - boardDelayStartTime);

      await expectDatabaseToMatch(deployment, workload);
      await clinic.owner.post(`/schedules/${idleSchedule.id}/pause`);
      await waitForCurrentBoards(deployment, boards);
      await clinic.owner.api.post('/auth/password-reset', { email: clinic.owner.email });
      await deployment.waitForMail(clinic.owner.email);
      expectServersRunning(deployment);
      for (const { socket } of boards) socket.close();
    }

    const failures = workloads.flatMap((workload) => workload.failures);
    for (const { response } of failures) {
      expect(response).toMatchObject({ status: 503, code: 'service_unavailable' });
      expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
    }
    reportFigures(sumWorkloadCounts(workloads));
    checkDeadline(
      'Time to a 503',
      failures.map(({ durationMs }) => durationMs),
      5000,
    );
    checkDeadline('Boards current after the outage', boardDelaysMs, 5000);
  },
);
