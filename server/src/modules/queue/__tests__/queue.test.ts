import { beforeEach, expect, test } from 'vitest';
import {
  countConcurrentStatuses,
  createClinic,
  expectFailure,
  expectFieldError,
  startTestServer,
} from '#support';

const server = await startTestServer();
let clinic, owner, schedule, path, first, second, third;

const callNext = (nowServing) =>
  owner.post(`${path}/call-next`, { expectedNowServingId: nowServing?.id ?? null });
const sendStatus = (body) => owner.send('POST', `${path}/status`, body);
const sendAppointmentStatus = ({ id }, status) =>
  owner.send('POST', `/appointments/${id}/status`, { status });
const listTokens = async () => (await owner.get(path)).appointments.map(({ token }) => token);

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
  schedule = await clinic.addSchedule();
  path = `/schedules/${schedule.id}`;
  [first, second, third] = await clinic.addAppointments(schedule, 3, { hasArrived: true });
});

test('call next finishes the current patient, starts the next and sets Running', async () => {
  await callNext(null);
  expect(await callNext(first)).toMatchObject({
    schedule: {
      status: 'running',
      nowServingToken: 2,
      nowServingAppointmentId: second.id,
      waitingCount: 1,
      version: 4,
    },
    nowServingAppointment: {
      id: second.id,
      status: 'in_consultation',
      patient: { name: 'Patient 2' },
    },
    nextAppointment: { id: third.id },
  });
  const { events, finishedAt } = await owner.get(`/appointments/${first.id}`);
  expect(events.map(({ toStatus }) => toStatus)).toEqual([
    'booked',
    'arrived',
    'in_consultation',
    'finished',
  ]);
  expect(events[3]).toMatchObject({
    at: finishedAt,
    byUserId: owner.userId,
    byDisplayName: 'Olivia Owner',
  });
  expect(new Date(finishedAt).toISOString()).toBe(finishedAt);
});

test('call next never calls a booked patient', async () => {
  await clinic.addAppointments(schedule, 1);
  for (const nowServing of [null, first, second]) await callNext(nowServing);
  expect(await callNext(third)).toMatchObject({
    nowServingAppointment: null,
    nextAppointment: null,
  });
});

test('20 simultaneous calls advance the queue once', async () => {
  await callNext(null);
  const counts = await countConcurrentStatuses(20, () =>
    owner.send('POST', `${path}/call-next`, { expectedNowServingId: first.id }),
  );
  expect(counts).toEqual({ 200: 1, 409: 19 });
  expect((await owner.get(path)).schedule).toMatchObject({ nowServingToken: 2, waitingCount: 1 });
});

test('of two conflicting status changes exactly one succeeds, in 50 rounds', async () => {
  await owner.post(`${path}/capacity`, { capacity: 60 });
  for (const appointment of await clinic.addAppointments(schedule, 50, { hasArrived: true })) {
    const counts = await countConcurrentStatuses(2, (index) =>
      sendAppointmentStatus(appointment, ['cancelled', 'no_show'][index]),
    );
    expect(counts).toEqual({ 200: 1, 409: 1 });
  }
});

test('a priority needs a reason, re-sorts the queue, and yields to a skip until it is set again', async () => {
  const sendPriority = (body) => owner.send('POST', `/appointments/${third.id}/priority`, body);
  await expectFieldError(sendPriority({ priority: 'urgent' }), 'priorityReason', 'Reason required');
  await sendPriority({ priority: 'urgent', priorityReason: 'chest pain' });
  expect(await listTokens()).toEqual([3, 1, 2]);

  await expectFailure(
    owner.send('POST', `${path}/skip`, { appointmentId: first.id }),
    409,
    'queue_conflict',
  );
  await owner.post(`${path}/skip`, { appointmentId: third.id });
  await clinic.addAppointments(schedule, 1, { hasArrived: true });
  expect(await listTokens()).toEqual([1, 2, 3, 4]);

  await sendPriority({ priority: 'high', priorityReason: 'elderly' });
  expect(await listTokens()).toEqual([3, 1, 2, 4]);
  const { data } = await sendPriority({ priority: 'normal' });
  expect(data.priorityReason).toBeNull();
  expect(data.events.flatMap(({ reason }) => reason ?? [])).toEqual(['chest pain', 'elderly']);
});

test('starting a consultation acts like a call, and conflicts with another one', async () => {
  await sendAppointmentStatus(second, 'in_consultation');
  expect((await owner.get(path)).schedule).toMatchObject({ status: 'running', nowServingToken: 2 });
  await expectFailure(sendAppointmentStatus(first, 'in_consultation'), 409, 'queue_conflict');
  await expectFailure(sendAppointmentStatus(second, 'cancelled'), 409, 'invalid_transition');
  await sendAppointmentStatus(second, 'finished');
  expect((await owner.get(path)).nowServingAppointment).toBeNull();
});

test('pause delays by 15 minutes from now, keeps the consultation, and ends with a call', async () => {
  await callNext(null);
  const { schedule: paused } = await owner.post(`${path}/pause`);
  expect(paused).toMatchObject({ status: 'delayed', delayMinutes: 15, nowServingToken: 1 });
  expect(Date.parse(paused.expectedResumeAt) - Date.parse(paused.updatedAt)).toBe(15 * 60_000);
  expect((await callNext(first)).schedule).toMatchObject({
    status: 'running',
    delayMinutes: null,
    expectedResumeAt: null,
  });
});

test('a delay before the start counts from the start', async () => {
  const evening = await clinic.addSchedule({ startTime: '18:00', endTime: '20:00' });
  const { schedule: delayed } = await owner.post(`/schedules/${evening.id}/status`, {
    status: 'delayed',
    delayMinutes: 30,
  });
  expect(Date.parse(delayed.expectedResumeAt) - Date.parse(evening.startsAt)).toBe(30 * 60_000);
});

test.each([undefined, 4, 241, 7.5, '30'])(
  'a delay of %j minutes is refused',
  async (delayMinutes) => {
    await expectFieldError(sendStatus({ status: 'delayed', delayMinutes }), 'delayMinutes');
  },
);

test('cancelling needs a reason, cancels every open appointment, and is final', async () => {
  await callNext(null);
  await callNext(first);
  await expectFieldError(sendStatus({ status: 'cancelled' }), 'statusNote');
  expect(
    (await sendStatus({ status: 'cancelled', statusNote: 'Doctor ill' })).data.schedule.bookedCount,
  ).toBe(1);
  expect((await owner.get(path)).appointments.map(({ status }) => status)).toEqual([
    'finished',
    'cancelled',
    'cancelled',
  ]);
  await expectFailure(sendStatus({ status: 'running' }), 409, 'schedule_closed');
  await expectFailure(
    owner.send('POST', `${path}/appointments`, { rows: [{ name: 'Late' }] }),
    409,
    'schedule_closed',
  );
});

test('completing waits for the consultation, changes no appointment, and can be reopened', async () => {
  await callNext(null);
  await expectFailure(sendStatus({ status: 'completed' }), 409, 'invalid_transition');
  await expectFailure(sendStatus({ status: 'scheduled' }), 409, 'invalid_transition');
  await sendAppointmentStatus(first, 'finished');
  expect((await sendStatus({ status: 'completed' })).data.schedule.waitingCount).toBe(2);
  await expectFailure(sendAppointmentStatus(second, 'in_consultation'), 409, 'schedule_closed');
  expect((await sendAppointmentStatus(third, 'no_show')).status).toBe(200);
  await sendStatus({ status: 'running' });
  expect((await callNext(null)).schedule.nowServingToken).toBe(2);
});
