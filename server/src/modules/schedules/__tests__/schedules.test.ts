import { addDays, getZonedDate } from '@turnwell/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  countConcurrentStatuses,
  createClinic,
  expectFailure,
  expectFieldError,
  startTestServer,
  TODAY,
} from '#support';
import { dayCloseJob } from '../dayClose.job';

const server = await startTestServer();
let clinic, owner;

const sendSchedule = (fields?) =>
  owner.send('POST', '/schedules', {
    doctorId: clinic.doctor.id,
    date: TODAY,
    startTime: '09:00',
    endTime: '13:00',
    capacity: 5,
    ...fields,
  });

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
});

test('windows may touch but not overlap, across midnight too, cancelled ones aside', async () => {
  const { data: night } = await sendSchedule({ startTime: '22:00', endTime: '02:00' });
  const nextDay = { date: addDays(TODAY, 1), startTime: '01:00', endTime: '02:00' };
  await expectFailure(sendSchedule(nextDay), 409, 'schedule_overlap');
  await expectFieldError(sendSchedule({ endTime: '09:00' }), 'endTime');
  const { data: evening } = await sendSchedule({ startTime: '20:00', endTime: '22:00' });
  await expectFailure(
    owner.send('PATCH', `/schedules/${evening.id}`, { endTime: '22:01' }),
    409,
    'schedule_overlap',
  );
  await expectFieldError(
    owner.send('PATCH', `/schedules/${evening.id}`, { startTime: '22:00' }),
    'endTime',
  );
  await owner.post(`/schedules/${night.id}/status`, { status: 'cancelled', statusNote: 'Closed' });
  expect((await sendSchedule(nextDay)).status).toBe(201);
});

test('simultaneous requests create one schedule', async () => {
  expect(await countConcurrentStatuses(10, () => sendSchedule())).toEqual({ 201: 1, 409: 9 });
});

test('appointments block a delete and a capacity below their count', async () => {
  const schedule = await clinic.addSchedule();
  const appointments = await clinic.addAppointments(schedule, 2);
  await expectFieldError(
    owner.send('PATCH', `/schedules/${schedule.id}`, { capacity: 1 }),
    'capacity',
  );
  await expectFailure(owner.send('DELETE', `/schedules/${schedule.id}`), 409, 'schedule_in_use');
  for (const { id } of appointments) await owner.delete(`/appointments/${id}`);
  await owner.delete(`/schedules/${schedule.id}`);
  expect((await owner.get('/schedules')).items).toEqual([]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'today is the date in %s',
  async (timezone) => {
    await owner.patch('', { timezone });
    const date = getZonedDate(Date.now(), timezone);
    for (const offset of [-1, 0, 1]) await clinic.addSchedule({ date: addDays(date, offset) });
    expect((await owner.get('/schedules')).items).toMatchObject([{ date }]);
  },
);

test("today includes yesterday's open schedule while its window lasts or a call is under 4 hours old", async () => {
  const date = addDays(TODAY, -1);
  const ended = await clinic.addSchedule({ date });
  const overnight = await clinic.addSchedule({ date, startTime: '23:00', endTime: '14:00' });
  const listIdsAfterCall = async (age) => {
    await server.query(
      'update schedules set closed_at = null, last_called_at = now() - $2::interval where id = $1',
      [ended.id, age],
    );
    return (await owner.get(`/schedules?date=${TODAY}`)).items.map(({ id }) => id);
  };
  expect(await listIdsAfterCall('239 minutes')).toEqual([ended.id, overnight.id]);
  expect(await listIdsAfterCall('241 minutes')).toEqual([overnight.id]);
});

test('day close waits 6 hours after the last change, then closes open appointments as the system', async () => {
  const schedule = await clinic.addSchedule({ date: addDays(TODAY, -1) });
  const current = await clinic.addSchedule();
  const [called] = await clinic.addAppointments(schedule, 2, { hasArrived: true });
  await clinic.addAppointments(schedule, 1);
  await owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId: null });
  const readAfterJob = async (age) => {
    await server.query('update schedules set updated_at = now() - $1::interval', [age]);
    await dayCloseJob.run(server.context);
    return owner.get(`/schedules/${schedule.id}`);
  };

  expect((await readAfterJob('359 minutes')).schedule.status).toBe('running');
  expect(await readAfterJob('361 minutes')).toMatchObject({
    schedule: { status: 'completed', bookedCount: 1 },
    appointments: [
      { status: 'finished', finishedAt: null },
      { status: 'no_show' },
      { status: 'cancelled' },
    ],
  });
  expect((await owner.get(`/appointments/${called.id}`)).events.at(-1)).toMatchObject({
    action: 'day_close',
    byUserId: null,
    byDisplayName: 'System',
  });
  expect((await owner.get(`/schedules/${current.id}`)).schedule.status).toBe('scheduled');
});

test('day close continues after a schedule that fails, then reports the failure', async () => {
  const failing = await clinic.addSchedule({ date: addDays(TODAY, -3) });
  const later = await clinic.addSchedule({ date: addDays(TODAY, -2) });
  await server.query(`
    alter table schedules add constraint forced_failure check (id <> '${failing.id}' or closed_at is null);
    update schedules set updated_at = now() - interval '1 day'`);
  onTestFinished(() => server.query('alter table schedules drop constraint forced_failure'));

  await expect(dayCloseJob.run(server.context)).rejects.toThrow();
  expect((await owner.get(`/schedules/${later.id}`)).schedule.status).toBe('completed');
});

// Europe/London skips 01:00–02:00 on 29 March 2099, and repeats it on 25 October.
test.each([
  ['2099-03-29', '01:30', '04:00', '01:30', '03:00'],
  ['2099-03-29', '01:30', '02:15', '01:15', '01:15'],
  ['2099-10-25', '01:30', '04:00', '01:30', '04:00'],
])(
  'at the daylight-saving change on %s, %s–%s is %s–%s UTC',
  async (date, startTime, endTime, expectedStart, expectedEnd) => {
    await owner.patch('', { timezone: 'Europe/London' });
    expect(await clinic.addSchedule({ date, startTime, endTime })).toMatchObject({
      startsAt: `${date}T${expectedStart}:00.000Z`,
      endsAt: `${date}T${expectedEnd}:00.000Z`,
    });
  },
);
