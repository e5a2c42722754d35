import { beforeEach, expect, test } from 'vitest';
import { createClinic, expectFieldError, startTestServer } from '#support';

const server = await startTestServer();
let clinic, owner, doctor;

// The Mondays of March 2099; Europe/London changes to summer time on the 29th.
const sendSeries = (fields?) =>
  owner.send('POST', '/schedule-series', {
    doctorId: clinic.doctor.id,
    weekdays: [1],
    fromDate: '2099-03-01',
    toDate: '2099-03-31',
    startTime: '09:00',
    endTime: '12:00',
    capacity: 5,
    ...fields,
  });
const listTitles = async () =>
  (await doctor.api.get('/notifications')).items.map(({ title }) => title);

beforeEach(async () => {
  clinic = await createClinic(server, { timezone: 'Europe/London' });
  owner = clinic.owner;
  doctor = await clinic.addMember('doctor', clinic.doctor.id);
});

test('a series keeps its wall-clock time across daylight saving, and lists overlapping dates', async () => {
  await clinic.addSchedule({ date: '2099-03-08', startTime: '23:00', endTime: '09:30' });
  const { created, rejected } = (await sendSeries()).data;
  expect(created.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    '03-02T09:00',
    '03-16T09:00',
    '03-23T09:00',
    '03-30T08:00',
  ]);
  expect(rejected).toMatchObject([{ date: '2099-03-09', code: 'schedule_overlap' }]);
  expect(await listTitles()).toEqual(['4 schedules added', 'Schedule added']);
});

test('a series covers at most a year', async () => {
  await expectFieldError(sendSeries({ toDate: '2100-03-03' }), 'toDate');
  await expectFieldError(sendSeries({ toDate: '2099-03-01' }), 'weekdays');
  const { created } = (await sendSeries({ toDate: '2100-03-01', weekdays: [1, 2, 3, 4, 5, 6, 7] }))
    .data;
  expect(created).toHaveLength(366);
  // Each new window overlaps the next day's old one until all have changed.
  const { updated } = await owner.patch(`/schedules/${created[0].id}/following`, {
    startTime: '22:00',
    endTime: '10:00',
  });
  expect(updated).toHaveLength(366);
});

test('editing this and following rejects the schedules that cannot change', async () => {
  const { created } = (await sendSeries()).data;
  await clinic.addAppointments(created[2], 3);
  await clinic.addSchedule({ date: created[3].date, startTime: '12:00', endTime: '14:00' });
  expect(
    await owner.patch(`/schedules/${created[1].id}/following`, { endTime: '13:00', capacity: 2 }),
  ).toMatchObject({
    updated: [{ id: created[1].id, endTime: '13:00', capacity: 2 }, { id: created[4].id }],
    rejected: [
      { scheduleId: created[2].id, code: 'schedule_in_use' },
      { scheduleId: created[3].id, code: 'schedule_overlap' },
    ],
  });
  await owner.patch(`/schedules/${created[3].id}/following`, { capacity: 9 });
  expect((await listTitles()).slice(0, 3)).toEqual([
    '2 schedules updated',
    '2 schedules moved',
    'Schedule added',
  ]);
});

test('deleting this and following keeps those with appointments', async () => {
  const { created } = (await sendSeries()).data;
  await clinic.addAppointments(created[2], 1);
  expect((await owner.delete(`/schedules/${created[1].id}/following`)).rejected).toMatchObject([
    { date: '2099-03-16', code: 'schedule_in_use' },
  ]);
  expect((await owner.get('/schedules?fromDate=2099-01-01')).items).toMatchObject([
    { date: '2099-03-02' },
    { date: '2099-03-16' },
  ]);
  expect((await listTitles())[0]).toBe('3 schedules removed');
});

test('an absence previews, then cancels, the schedules and patients in its range', async () => {
  const { created } = (await sendSeries()).data;
  await clinic.addAppointments(created[1], 1);
  const path = `/doctors/${clinic.doctor.id}/absence`;
  const range = { fromDate: '2099-03-09', toDate: '2099-03-16' };
  expect((await owner.get(`${path}?${new URLSearchParams(range)}`)).schedules).toMatchObject([
    { appointments: [{ status: 'booked' }] },
    { appointments: [] },
  ]);
  expect((await owner.post(path, { ...range, reason: 'Conference' })).schedules).toMatchObject([
    {
      schedule: { status: 'cancelled', statusNote: 'Conference' },
      appointments: [{ status: 'cancelled' }],
    },
    { schedule: { id: created[2].id, status: 'cancelled' } },
  ]);
  expect((await listTitles())[0]).toBe('2 schedules cancelled');
});

test('cancellations list the patients that an absence cancelled, not those who had cancelled before', async () => {
  const { created } = (await sendSeries()).data;
  const [withdrawn, affected] = await clinic.addAppointments(created[1], 2);
  await owner.post(`/appointments/${withdrawn.id}/status`, { status: 'cancelled' });
  const { date } = created[1];
  const doctorPath = `/doctors/${clinic.doctor.id}`;
  await owner.post(`${doctorPath}/absence`, { fromDate: date, toDate: date, reason: 'Conference' });

  const query = new URLSearchParams({ fromDate: created[0].date, toDate: created[2].date });
  expect((await owner.get(`${doctorPath}/cancellations?${query}`)).schedules).toMatchObject([
    { schedule: { id: created[1].id }, appointments: [{ id: affected.id }] },
  ]);
});
