import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createClinic, expectFailure } from '#support';
import {
  createWorkloadClinic,
  expectDatabaseToMatch,
  IS_FULL_RUN,
  openBoards,
  reportFigures,
  startDeployment,
  startLoadBalancer,
  startWorkload,
  waitForCurrentBoards,
} from './support';

const ROUND_COUNT = IS_FULL_RUN ? 50 : 5;

async function startBalancedDeployment() {
  const deployment = await startDeployment();
  return { ...deployment, ...(await startLoadBalancer(deployment.servers)) };
}

test(`${ROUND_COUNT} lost responses each: a retry books nothing twice and calls nobody twice`, async () => {
  const deployment = await startBalancedDeployment();
  const { owner, addSchedule } = await createClinic(deployment);
  const { id: scheduleId } = await addSchedule({ capacity: 200 });
  const ledger = { scheduleId, bookings: [], calls: [] };
  const readVersion = async () =>
    (await deployment.query('select version from schedules'))[0].version;

  /** The load balancer sends the retry to the other server. */
  async function retryAfterLostResponse(action, body, headers?) {
    const sendRequest = () =>
      owner.send('POST', `/schedules/${scheduleId}/${action}`, body, headers);
    const expectedVersion = (await readVersion()) + 1;
    deployment.dropNextResponse();
    await expect(sendRequest()).rejects.toThrow('fetch failed');
    expect(await readVersion()).toBe(expectedVersion);
    const response = await sendRequest();
    expect(await readVersion()).toBe(expectedVersion);
    return response;
  }

  for (let round = 0; round < ROUND_COUNT; round++) {
    const rows = ['A', 'B'].map((suffix) => ({
      name: `Patient ${round}${suffix}`,
      hasArrived: true,
    }));
    const booking = await retryAfterLostResponse(
      'appointments',
      { rows },
      { 'Idempotency-Key': randomUUID() },
    );
    expect(booking).toMatchObject({
      status: 201,
      data: { created: rows.map(({ name }) => ({ patient: { name } })) },
    });
    ledger.bookings.push(...booking.data.created);

    const expectedNowServingId = ledger.calls.at(-1) ?? null;
    await expectFailure(
      retryAfterLostResponse('call-next', { expectedNowServingId }),
      409,
      'queue_conflict',
    );
    ledger.calls.push(ledger.bookings[round].id);
  }
  await expectDatabaseToMatch(deployment, { ledgers: [ledger] });
});

test('sessions, writes and boards work when consecutive requests reach different servers', async () => {
  const deployment = await startBalancedDeployment();
  const clinic = await createWorkloadClinic(deployment);
  const boards = openBoards([deployment, ...deployment.servers], clinic);
  await waitForCurrentBoards(deployment, boards);

  const workload = startWorkload([deployment], clinic);
  await expect.poll(() => workload.getCounts().callCount).toBeGreaterThan(4 * ROUND_COUNT);
  await workload.stop();

  await expectDatabaseToMatch(deployment, workload);
  await waitForCurrentBoards(deployment, boards);
  expect(workload.failures).toEqual([]);
  expect(boards.filter(({ connectionCount }) => connectionCount !== 1)).toHaveLength(0);
  reportFigures(workload.getCounts());
});
