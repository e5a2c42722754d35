import { addDays } from '@turnwell/domain';
import { beforeEach, expect, test } from 'vitest';
import {
  bindToClinic,
  createClinic,
  expectFailure,
  expectFieldError,
  generateEmail,
  PASSWORD,
  startTestServer,
  TODAY,
} from '#support';

// Rules that span modules or servers. The others are tested beside their module.

const server = await startTestServer();
const shiftedDatabaseUrl = new URL(server.settings.DATABASE_URL);
shiftedDatabaseUrl.searchParams.set('options', '--timezone=Pacific/Kiritimati');
const secondServer = await startTestServer({
  ...server.settings,
  DATABASE_URL: String(shiftedDatabaseUrl),
});
const { visitor } = server;
let clinic, owner, schedule, path;

const setStatus = ({ id }, status) => owner.send('POST', `/appointments/${id}/status`, { status });
const setPriority = ({ id }, priority) =>
  owner.post(`/appointments/${id}/priority`, { priority, priorityReason: 'chest pain' });

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
  schedule = await clinic.addSchedule();
  path = `/schedules/${schedule.id}`;
});

test('sign-out deletes the device registration', async () => {
  await owner.api.put('/me/device', { pushToken: 'push-1', platform: 'ios', enabled: true });
  await owner.api.post('/auth/sign-out');
  expect(await server.query('select from device_registrations')).toEqual([]);
});

test('a reset request revokes neither a session nor an earlier code', async () => {
  const { email } = owner;
  const codes = [];
  while (codes.length < 2) {
    await server.query('update users set reset_requested_at = null');
    await visitor.post('/auth/password-reset', { email });
    codes.push((await server.waitForMail(email)).code);
  }
  expect((await owner.send('GET', '')).status).toBe(200);
  const body = { email, code: codes[0], password: PASSWORD };
  await expectFieldError(visitor.send('POST', '/auth/invitations/accept', body), 'code');
  expect((await visitor.send('POST', '/auth/password-reset/confirm', body)).status).toBe(200);
});

test('an invitation lasts 7 days and opens only its own membership', async () => {
  const email = generateEmail();
  const codes = [];
  for (const inviter of [owner, (await createClinic(server)).owner]) {
    await inviter.post('/staff', { email, role: 'receptionist' });
    codes.push((await server.waitForMail(email)).code);
  }
  const acceptAfter = async (interval, code) => {
    await server.query('update access_codes set expires_at = expires_at - $1::interval', [
      interval,
    ]);
    return visitor.send('POST', '/auth/invitations/accept', { email, code, password: PASSWORD });
  };
  const { data } = await acceptAfter('167 hours', codes[0]);
  expect(data.memberships).toMatchObject([{ clinicId: clinic.id }]);
  await expectFieldError(acceptAfter('1 hour', codes[1]), 'code');
});

test('failed sign-ins are counted across servers', async () => {
  const sendSignIn = (target) =>
    target.visitor.send('POST', '/auth/sign-in', { email: owner.email, password: 'wrong' });
  for (let index = 0; index < 10; index++) await sendSignIn(server);
  await expectFailure(sendSignIn(secondServer), 429, 'rate_limited');
});

test('a batch repeated on another server books nothing, and equal rows are never merged', async () => {
  const rows = Array(2).fill({ name: 'Ann Perera', phone: '0771234567' });
  const sendBatch = (member) =>
    member.post(`${path}/appointments`, { rows }, { 'Idempotency-Key': 'key-1' });
  const firstResult = await sendBatch(owner);
  expect(await sendBatch(bindToClinic(secondServer, owner, clinic.id))).toEqual(firstResult);
  expect((await owner.get('/patients')).items).toHaveLength(2);
});

test("the database connection's timezone changes no date or instant", async () => {
  await clinic.addAppointments(schedule, 1, { hasArrived: true });
  await owner.post(`${path}/pause`);
  const shiftedOwner = bindToClinic(secondServer, owner, clinic.id);
  for (const readPath of ['', '/schedules', path])
    expect(await shiftedOwner.get(readPath)).toEqual(await owner.get(readPath));
});

test.each([-30, 30])('a schedule %i days from today takes bookings and calls', async (offset) => {
  const other = await clinic.addSchedule({ date: addDays(TODAY, offset) });
  const [appointment] = await clinic.addAppointments(other, 1, { hasArrived: true });
  expect((await setStatus(appointment, 'in_consultation')).status).toBe(200);
});

test.each([
  ['booked', [], ['arrived', 'cancelled']],
  ['arrived', ['arrived'], ['in_consultation', 'cancelled', 'no_show']],
  ['in_consultation', ['arrived', 'in_consultation'], ['finished']],
  ['finished', ['arrived', 'in_consultation', 'finished'], []],
  ['cancelled', ['cancelled'], []],
  ['no_show', ['arrived', 'no_show'], []],
])(
  'the status endpoint allows only the listed moves from %s',
  async (_status, history, allowed) => {
    const statuses = ['booked', 'arrived', 'in_consultation', 'finished', 'cancelled', 'no_show'];
    for (const [index, status] of statuses.entries()) {
      const ownSchedule = await clinic.addSchedule({ date: addDays(TODAY, index + 1) });
      const [appointment] = await clinic.addAppointments(ownSchedule, 1);
      for (const earlierStatus of history) await setStatus(appointment, earlierStatus);
      expect(await setStatus(appointment, status)).toMatchObject(
        allowed.includes(status) ? { data: { status } } : { code: 'invalid_transition' },
      );
    }
  },
);

test('the list shows the consultation, arrived, booked and closed, each in its own order', async () => {
  const byToken = [null, ...(await clinic.addAppointments(schedule, 8))];
  for (const token of [2, 4, 7]) await setPriority(byToken[token], 'high');
  for (const token of [2, 1]) await setStatus(byToken[token], 'cancelled');
  for (const token of [6, 5, 7, 8]) await setStatus(byToken[token], 'arrived');
  await setStatus(byToken[8], 'in_consultation');
  const { appointments } = await owner.get(path);
  expect(appointments.map(({ token }) => token)).toEqual([8, 7, 6, 5, 4, 3, 1, 2]);
});

test('a skip keeps the priority label, and each event names its user', async () => {
  const receptionist = await clinic.addMember('receptionist');
  const [appointment] = await clinic.addAppointments(schedule, 2, { hasArrived: true });
  await setPriority(appointment, 'urgent');
  await receptionist.post(`${path}/skip`, { appointmentId: appointment.id });
  expect(await owner.get(`/appointments/${appointment.id}`)).toMatchObject({
    priority: 'urgent',
    events: [
      { action: 'book', byUserId: owner.userId },
      { action: 'status_change', byUserId: owner.userId },
      { action: 'priority_change', byUserId: owner.userId },
      { action: 'skip', byUserId: receptionist.userId },
    ],
  });
});

test("an owner linked to a doctor gets that doctor's calls, and an urgent one stays unread", async () => {
  const [{ id: staffId }] = (await owner.get('/staff')).items;
  await owner.patch(`/staff/${staffId}`, { doctorId: clinic.doctor.id });
  const receptionist = await clinic.addMember('receptionist');
  const [urgent] = await clinic.addAppointments(schedule, 2, { hasArrived: true });
  await setPriority(urgent, 'urgent');
  for (const expectedNowServingId of [null, urgent.id])
    await receptionist.post(`${path}/call-next`, { expectedNowServingId });
  expect((await owner.api.get('/notifications')).items).toMatchObject([
    { kind: 'queue_call', title: 'Token 2 called', read: true },
    { kind: 'queue_call', title: 'Token 1 called', read: false },
  ]);
});
