import { beforeEach, expect, test } from 'vitest';
import { createClinic, startTestServer } from '#support';
import { pruneJob } from '../prune.job';

const server = await startTestServer();

async function countRows(table) {
  return (await server.query(`select count(*)::int from ${table}`))[0].count;
}

const countRecords = () =>
  Promise.all(['users', 'patients', 'appointments', 'appointment_events'].map(countRows));

beforeEach(async () => {
  const { owner, addSchedule } = await createClinic(server);
  const path = `/schedules/${(await addSchedule()).id}`;
  const rows = [{ name: 'Ann', hasArrived: true }];
  await owner.post(`${path}/appointments`, { rows }, { 'Idempotency-Key': 'key-1' });
  await owner.post(`${path}/call-next`, { expectedNowServingId: null });
  await owner.post(`${path}/pause`);
  await owner.api.put('/me/device', { pushToken: 'push-1', platform: 'web', enabled: true });
  await server.visitor.post('/auth/password-reset', { email: owner.email });
  await server.waitForMail(owner.email);
});

test.each([
  ['sessions', `last_used_at = $1::timestamptz - interval '14 days'`],
  ['access_codes', 'expires_at = $1'],
  ['idempotency_keys', `created_at = $1::timestamptz - interval '24 hours'`],
  ['undo_snapshots', `created_at = $1::timestamptz - interval '10 minutes'`],
  ['failed_attempts', 'expire = extract(epoch from $1::timestamptz) * 1000'],
  ['notifications', `created_at = $1::timestamptz - interval '90 days'`],
])('rows of %s are deleted after they expire, and not before', async (table, expiryAssignment) => {
  const [rowCount, recordCounts] = [await countRows(table), await countRecords()];
  const countRowsAfterJob = async (minutesUntilExpiry) => {
    const expiry = new Date(Date.now() + minutesUntilExpiry * 60_000);
    await server.query(`update ${table} set ${expiryAssignment}`, [expiry]);
    await pruneJob.run(server.context);
    return countRows(table);
  };

  expect(rowCount).toBeGreaterThan(0);
  expect(await countRowsAfterJob(2)).toBe(rowCount);
  expect(await countRowsAfterJob(-2)).toBe(0);
  expect(await countRecords()).toEqual(recordCounts);
});

test('one run deletes a backlog of several batches', async () => {
  const recentCount = await countRows('notifications');
  await server.query(
    `insert into notifications (user_id, clinic_id, title, body, kind, read, created_at)
     select gen_random_uuid(), gen_random_uuid(), '', '', 'assignment', true, '2020-01-01'
     from generate_series(1, 20001)`,
  );
  await pruneJob.run(server.context);
  expect(await countRows('notifications')).toBe(recentCount);
});
