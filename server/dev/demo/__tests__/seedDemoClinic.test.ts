import { expect, test } from 'vitest';
import { bindToClinic, signIn, startTestServer } from '#support';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import { seedDemoClinic } from '../seedDemoClinic';

const server = await startTestServer();

async function listBusyScheduleIds() {
  const [clinic] = await server.query('select id from clinics');
  const account = await signIn(server, TEST_LOGINS.receptionist.email, TEST_PASSWORD);
  const { items } = await bindToClinic(server, account, clinic.id).get('/schedules');
  return items
    .filter(({ nowServingToken, waitingCount }) => nowServingToken && waitingCount >= 4)
    .map(({ id }) => id);
}

test('the demo has two busy queues, has new ones days later, and never replaces a changed one', async () => {
  await seedDemoClinic(server.context);
  let previousIds = await listBusyScheduleIds();
  expect(previousIds).toHaveLength(2);
  await seedDemoClinic(server.context);
  expect(await listBusyScheduleIds()).toEqual(previousIds);

  for (const elapsedDays of [2, 100]) {
    // Two steps, because the overlap constraint is checked row by row.
    await server.query('update schedules set date = date - 1000');
    await server.query(
      `update schedules set date = date + 1000 - $1::int,
         last_called_at = last_called_at - $1::int * interval '1 day'`,
      [elapsedDays],
    );
    expect(await listBusyScheduleIds()).toEqual([]);
    await seedDemoClinic(server.context);
    const currentIds = await listBusyScheduleIds();
    expect(currentIds.filter((id) => !previousIds.includes(id))).toHaveLength(2);
    previousIds = currentIds;
  }

  await server.query(
    `update schedules set status = 'completed', updated_at = now() where id = any($1)`,
    [previousIds],
  );
  await seedDemoClinic(server.context);
  expect(
    await server.query('select id from schedules where id = any($1)', [previousIds]),
  ).toHaveLength(2);
});
