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
const setStatus = ({ id }, status) => owner.post(`/appointments/${id}/status`, { status });
const sendUndo = ({ actionId }, member = owner) =>
  member.send('POST', `${path}/undo`, { actionId });
const expectUndoRefused = (action, member?) =>
  expectFailure(sendUndo(action, member), 409, 'undo_unavailable');
const readAppointments = async () =>
  (await owner.get(path)).appointments.map(({ updatedAt, ...fields }) => fields);
const readBoard = () =>
  server.visitor.get(`/public/clinics/${clinic.id}/doctors/${clinic.doctor.id}/board`);
const addEveningSchedule = (fields?) =>
  clinic.addSchedule({ startTime: '17:00', endTime: '19:00', ...fields });

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
  schedule = await clinic.addSchedule({ capacity: 4 });
  path = `/schedules/${schedule.id}`;
  [first, second, third] = await clinic.addAppointments(schedule, 3, { hasArrived: true });
});

test('defer-call returns the patient to booked, and a new arrival restores their position', async () => {
  await callNext(null);
  expect(
    (await owner.post(`${path}/defer-call`, { appointmentId: first.id })).schedule.nowServingToken,
  ).toBe(2);
  expect(await owner.get(`/appointments/${first.id}`)).toMatchObject({
    status: 'booked',
    isSteppedOut: true,
    startedAt: null,
  });
  expect(await setStatus(first, 'arrived')).toMatchObject({
    isSteppedOut: false,
    arrivedAt: first.arrivedAt,
  });
  expect((await owner.get(path)).nextAppointment.id).toBe(first.id);
});

test('undo restores statuses, order, timestamps, the delay and the earlier calledAt', async () => {
  await callNext(null);
  const { schedule: paused } = await owner.post(`${path}/pause`, {
    delayMinutes: 20,
    statusNote: 'Tea',
  });
  const [expectedAppointments, { calledAt }] = [await readAppointments(), await readBoard()];
  const action = await callNext(first);

  const { data } = await sendUndo(action);
  expect(data.schedule).toEqual({
    ...paused,
    version: paused.version + 2,
    updatedAt: expect.any(String),
  });
  expect(await readAppointments()).toEqual(expectedAppointments);
  expect(await readBoard()).toMatchObject({ nowServingToken: 1, calledAt });
  const { events } = await owner.get(`/appointments/${second.id}`);
  expect(events.map((event) => event.action)).toEqual([
    'book',
    'status_change',
    'call_next',
    'undo',
  ]);
  await expectUndoRefused(action);
});

test('undo of the first call returns the schedule to Scheduled, despite changes to other appointments', async () => {
  const action = await callNext(null);
  await setStatus(third, 'cancelled');
  expect((await sendUndo(action)).data.schedule).toMatchObject({
    status: 'scheduled',
    lastCalledAt: null,
    waitingCount: 2,
  });
});

test('undo is refused for another user, after 5 minutes, and after a change to its appointment', async () => {
  const skip = await owner.post(`${path}/skip`, { appointmentId: first.id });
  await expectUndoRefused(skip, await clinic.addMember('receptionist'));
  await server.query(
    `update undo_snapshots set snapshot = jsonb_set(snapshot::jsonb, '{actedAt}', to_jsonb(now() - interval '301 s')) where id = $1`,
    [skip.actionId],
  );
  await expectUndoRefused(skip);

  const call = await callNext(null);
  await owner.post(`/appointments/${second.id}/priority`, {
    priority: 'high',
    priorityReason: 'fever',
  });
  await expectUndoRefused(call);
});

test('undo is refused when it would overbook, double a patient or open a second consultation', async () => {
  await callNext(null);
  const finish = await setStatus(first, 'finished');
  await callNext(null);
  await expectUndoRefused(finish);

  const cancellation = await setStatus(third, 'cancelled');
  const [rebooked] = await clinic.addAppointments(schedule, [{ patientId: third.patientId }]);
  await expectUndoRefused(cancellation);
  await owner.delete(`/appointments/${rebooked.id}`);
  await clinic.addAppointments(schedule, 2);
  await expectUndoRefused(cancellation);
  await owner.post(`${path}/capacity`, { capacity: 5 });
  expect((await sendUndo(cancellation)).data.schedule.bookedCount).toBe(5);
});

test('undo is refused on a closed schedule', async () => {
  const action = await setStatus(first, 'no_show');
  await owner.post(`${path}/status`, { status: 'completed' });
  await expectUndoRefused(action);
});

test('transfer keeps id, ticket and priority, and rejects row by row', async () => {
  const target = await addEveningSchedule({ capacity: 2 });
  await clinic.addAppointments(target, [{ patientId: first.patientId }]);
  await owner.post(`/appointments/${second.id}/priority`, {
    priority: 'high',
    priorityReason: 'fever',
  });

  const appointmentIds = [first.id, second.id, third.id];
  expect(
    await owner.post(`${path}/transfer`, { appointmentIds, targetScheduleId: target.id }),
  ).toMatchObject({
    transferred: [
      {
        id: second.id,
        ticketCode: second.ticketCode,
        scheduleId: target.id,
        token: 2,
        status: 'booked',
        priority: 'high',
        arrivedAt: null,
      },
    ],
    rejected: [
      { appointmentId: first.id, code: 'already_booked' },
      { appointmentId: third.id, code: 'schedule_full' },
    ],
  });
  expect((await owner.get('/schedules')).items.map(({ bookedCount }) => bookedCount)).toEqual([
    2, 2,
  ]);
  await expectFieldError(
    owner.send('POST', `${path}/transfer`, { appointmentIds, targetScheduleId: schedule.id }),
    'targetScheduleId',
  );
});

test('a transfer with hasArrived joins behind those already waiting', async () => {
  const target = await addEveningSchedule();
  const [waiting] = await clinic.addAppointments(target, 1, { hasArrived: true });
  await owner.post(`${path}/transfer`, {
    appointmentIds: [first.id],
    targetScheduleId: target.id,
    hasArrived: true,
  });
  expect((await owner.get(`/schedules/${target.id}`)).appointments).toMatchObject([
    { id: waiting.id },
    { id: first.id, status: 'arrived' },
  ]);
});

test('simultaneous transfers in opposite directions do not deadlock', async () => {
  await owner.post(`${path}/capacity`, { capacity: 40 });
  const schedules = [schedule, await addEveningSchedule({ capacity: 40 })];
  const groups = await Promise.all(schedules.map((source) => clinic.addAppointments(source, 10)));
  const counts = await countConcurrentStatuses(20, (index) =>
    owner.send('POST', `/schedules/${schedules[index % 2].id}/transfer`, {
      appointmentIds: [groups[index % 2][index >> 1].id],
      targetScheduleId: schedules[(index + 1) % 2].id,
    }),
  );
  expect(counts).toEqual({ 200: 20 });
});
