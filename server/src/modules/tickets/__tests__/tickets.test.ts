import { addDays, MINUTE_MS } from '@turnwell/domain';
import { beforeEach, expect, test } from 'vitest';
import { connectSocket, createClinic, expectFailure, startTestServer, TODAY } from '#support';

const server = await startTestServer();
let clinic, owner, schedule;

beforeEach(async () => {
  clinic = await createClinic(server, { isPublic: false });
  owner = clinic.owner;
  schedule = await clinic.addSchedule();
});

const getTicket = ({ ticketCode }) => server.visitor.get(`/public/tickets/${ticketCode}`);
const setStatus = ({ id }, status) => owner.post(`/appointments/${id}/status`, { status });
const postAction = (action, body) => owner.post(`/schedules/${schedule.id}/${action}`, body);
const setUrgent = ({ id }) =>
  owner.post(`/appointments/${id}/priority`, { priority: 'urgent', priorityReason: 'chest pain' });
const countMinutes = (from, to) => (Date.parse(to) - Date.parse(from)) / MINUTE_MS;

async function expectNotFound(ticketCode) {
  await expectFailure(
    server.visitor.send('GET', `/public/tickets/${ticketCode}`),
    404,
    'not_found',
  );
  const socket = await connectSocket(server);
  expect(await socket.joinRoom(`ticket:${ticketCode}`)).toMatchObject({ code: 'not_found' });
}

test("a private clinic's ticket has a position and an estimate only while waiting", async () => {
  const [appointment] = await clinic.addAppointments(schedule, 1);
  await clinic.addAppointments(schedule, 3, { hasArrived: true });
  const { nowServingAppointment } = await postAction('call-next', { expectedNowServingId: null });
  expect(await getTicket(appointment)).toEqual({
    token: 1,
    status: 'booked',
    aheadCount: null,
    waitingCount: 2,
    estimate: null,
    board: expect.objectContaining({ doctorName: 'Dr Anika Rao', nowServingToken: 2 }),
  });

  await setStatus(appointment, 'arrived');
  const { aheadCount, waitingCount, estimate } = await getTicket(appointment);
  expect({ aheadCount, waitingCount }).toEqual({ aheadCount: 2, waitingCount: 3 });
  expect(countMinutes(nowServingAppointment.startedAt, estimate.expectedAt)).toBe(30);
  expect(countMinutes(estimate.earliestAt, estimate.expectedAt)).toBeGreaterThan(0);
  expect(countMinutes(estimate.expectedAt, estimate.latestAt)).toBeGreaterThan(0);

  await setStatus(nowServingAppointment, 'finished');
  for (const status of ['in_consultation', 'finished']) {
    await setStatus(appointment, status);
    expect(await getTicket(appointment)).toMatchObject({
      status,
      aheadCount: null,
      estimate: null,
    });
  }
});

test('aheadCount follows priority and skips', async () => {
  const appointments = await clinic.addAppointments(schedule, 3, { hasArrived: true });
  await postAction('skip', { appointmentId: appointments[0].id });
  await setUrgent(appointments[2]);
  const tickets = await Promise.all(appointments.map(getTicket));
  expect(tickets.map(({ aheadCount }) => aheadCount)).toEqual([2, 1, 0]);
});

test('a delay moves the estimate, and a closed schedule has none', async () => {
  const [appointment] = await clinic.addAppointments(schedule, 1, { hasArrived: true });
  await postAction('status', { status: 'delayed', delayMinutes: 45 });
  const { estimate, board } = await getTicket(appointment);
  expect(estimate.earliestAt).toBe(board.schedule.expectedResumeAt);

  await postAction('status', { status: 'completed' });
  expect(await getTicket(appointment)).toMatchObject({ status: 'arrived', estimate: null });
  await postAction('status', { status: 'running' });
  const resumedTicket = await getTicket(appointment);
  expect(resumedTicket.estimate.earliestAt).toBe(resumedTicket.board.updatedAt);

  await postAction('status', { status: 'cancelled', statusNote: 'Doctor ill' });
  expect(await getTicket(appointment)).toMatchObject({
    status: 'cancelled',
    estimate: null,
    board: { status: 'cancelled' },
  });
});

test('the ticket and its room follow a transfer to another doctor and date', async () => {
  const [appointment] = await clinic.addAppointments(schedule, 1, { hasArrived: true });
  const socket = await connectSocket(server);
  expect(await socket.joinRoom(`ticket:${appointment.ticketCode}`)).toMatchObject({
    success: true,
  });
  const target = await clinic.addSchedule({
    doctorId: (await clinic.addDoctor()).id,
    date: addDays(TODAY, 3),
  });
  await clinic.addAppointments(target, 2, { hasArrived: true });
  await postAction('transfer', { appointmentIds: [appointment.id], targetScheduleId: target.id });
  expect(await getTicket(appointment)).toMatchObject({
    token: 3,
    status: 'booked',
    estimate: null,
    board: { doctorName: 'Dr Ben Silva', schedule: { id: target.id } },
  });

  await setStatus(appointment, 'arrived');
  const { estimate, board } = await getTicket(appointment);
  expect(countMinutes(target.startsAt, estimate.expectedAt)).toBe(20);
  await expect
    .poll(() => socket.listPayloads('ticket:update'))
    .toEqual(
      expect.arrayContaining([
        { scheduleId: schedule.id, version: 3 },
        { scheduleId: target.id, version: board.version },
      ]),
    );
});

test('neither the ticket nor its events hold patient data', async () => {
  const [appointment, other] = await clinic.addAppointments(schedule, 2, {
    name: 'Asha Perera',
    phone: '077 123 4567',
    note: 'fasting',
    hasArrived: true,
  });
  const socket = await connectSocket(server);
  await socket.joinRoom(`ticket:${appointment.ticketCode}`);
  await setUrgent(other);
  await postAction('pause', { statusNote: 'surgery' });
  const ticket = await getTicket(appointment);
  await expect
    .poll(() => socket.listPayloads('ticket:update').at(-1)?.version)
    .toBe(ticket.board.version);

  const text = JSON.stringify([ticket, socket.events]);
  expect(text).not.toMatch(/Asha|077 123|fasting|urgent|chest|surgery|visit/i);
  for (const secret of [
    appointment.id,
    appointment.patientId,
    other.id,
    other.ticketCode,
    owner.email,
  ])
    expect(text).not.toContain(secret);
});

test("a ticket does not open a private clinic's boards", async () => {
  const [{ ticketCode }] = await clinic.addAppointments(schedule, 1);
  const socket = await connectSocket(server);
  await socket.joinRoom(`ticket:${ticketCode}`);
  expect(await socket.joinRoom(`lobby:${clinic.id}`, ticketCode)).toMatchObject({
    code: 'not_found',
  });
});

test("a ticket expires 24 hours after its schedule's date ends", async () => {
  const bookOnDay = async (dayOffset) =>
    (
      await clinic.addAppointments(await clinic.addSchedule({ date: addDays(TODAY, dayOffset) }), 1)
    )[0];
  expect(await getTicket(await bookOnDay(-1))).toMatchObject({ token: 1 });
  await expectNotFound((await bookOnDay(-2)).ticketCode);
});

test('an id, a malformed code and the code of a deleted appointment are not found', async () => {
  const [{ id, ticketCode }] = await clinic.addAppointments(schedule, 1);
  for (const code of [id, ticketCode.slice(1), '%00']) await expectNotFound(code);
  await owner.delete(`/appointments/${id}`);
  await expectNotFound(ticketCode);
});
