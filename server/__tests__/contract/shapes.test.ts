import { addDays } from '@turnwell/domain';
import { expect, test } from 'vitest';
import {
  connectSocket,
  createClinic,
  expectFieldError,
  PASSWORD,
  startTestServer,
  TODAY,
} from '#support';

// Field names are spelled out, not imported, so that a rename which breaks other programs fails here.

const PUBLIC_SCHEDULE = 'id date startTime endTime status delayMinutes expectedResumeAt';
const SCHEDULE = `${PUBLIC_SCHEDULE} clinicId doctorId doctorName capacity statusNote nextToken
  nowServingAppointmentId nowServingToken bookedCount waitingCount version updatedAt`;
const PATIENT = 'id clinicId name phone age sex';
const APPOINTMENT = `id scheduleId patientId patient token queuePosition status priority
  priorityReason note ticketCode createdBy arrivedAt startedAt finishedAt updatedAt`;
const EVENT = 'id appointmentId fromStatus toStatus at byUserId action reason byDisplayName';
const QUEUE_STATE = 'schedule nowServingAppointment nextAppointment';
const NOTIFICATION = 'id userId clinicId title body kind refType refId read createdAt';
const BOARD = `clinicId clinicName timezone language doctorId doctorName room schedule status
  delayMinutes nowServingToken nextTokens calledAt version updatedAt`;

const server = await startTestServer();
const { visitor } = server;
const clinic = await createClinic(server);
const { owner } = clinic;
const schedule = await clinic.addSchedule();
const schedulePath = `/schedules/${schedule.id}`;
const [appointment] = await clinic.addAppointments(schedule, 2, { hasArrived: true });
const appointmentPath = `/appointments/${appointment.id}`;

function expectFields(value, fieldNames) {
  expect(Object.keys(value)).toEqual(expect.arrayContaining(fieldNames.split(/\s+/)));
  for (const [name, instant] of Object.entries(value))
    if (/(^a|A)t$/.test(name) && instant !== null)
      expect(instant).toBe(new Date(instant).toISOString());
}

/** For public shapes, where an extra field can be a leak. */
function expectExactFields(value, fieldNames) {
  expect(Object.keys(value).sort()).toEqual(fieldNames.split(/\s+/).sort());
}

test('account and clinic shapes', async () => {
  const account = await visitor.post('/auth/sign-in', { email: owner.email, password: PASSWORD });
  expectExactFields(account, 'user memberships sessionToken');
  expectExactFields(account.user, 'id email displayName canCreateClinic');
  expectFields(account.memberships[0], 'clinicId clinicName timezone role doctorId');
  expectFields(await owner.get(''), 'id name area timezone isPublic createdAt');
  expectFields(clinic.doctor, 'id clinicId displayName specialty userId active');
  const [staffMember] = (await owner.get('/staff')).items;
  expectFields(staffMember, 'id userId clinicId role doctorId email status');
});

test('queue shapes', async () => {
  const state = await owner.post(`${schedulePath}/call-next`, { expectedNowServingId: null });
  const [scheduleDetail, detail] = [
    await owner.get(schedulePath),
    await owner.get(appointmentPath),
  ];
  expectFields(state, `${QUEUE_STATE} actionId`);
  expectFields(scheduleDetail, `${QUEUE_STATE} appointments`);
  expect(scheduleDetail.schedule).toEqual(state.schedule);
  expect((await owner.get('/schedules')).items).toEqual([state.schedule]);
  expect(schedule).toMatchObject({ date: TODAY, startTime: '09:00', statusNote: null });
  for (const value of [schedule, state.schedule]) expectFields(value, SCHEDULE);
  for (const value of [appointment, detail, state.nextAppointment])
    expectFields(value, APPOINTMENT);
  expectFields(detail.events[0], EVENT);
  expectFields(detail.patient, PATIENT);
  expectFields(await owner.get(`/patients/${detail.patientId}`), `${PATIENT} visits`);
});

test('public shapes', async () => {
  const clinicPath = `/public/clinics/${clinic.id}`;
  const doctorPath = `${clinicPath}/doctors/${clinic.doctor.id}`;
  const publicClinic = await visitor.get(clinicPath);
  const ticket = await visitor.get(`/public/tickets/${appointment.ticketCode}`);
  expectExactFields((await visitor.get('/public/clinics')).items[0], 'id name area doctorCount');
  expectExactFields(publicClinic, 'id name area timezone doctors');
  expectExactFields(publicClinic.doctors[0], 'id displayName specialty nextSchedule');
  expectExactFields(publicClinic.doctors[0].nextSchedule, PUBLIC_SCHEDULE);
  expectExactFields((await visitor.get(`${doctorPath}/schedules`)).items[0], PUBLIC_SCHEDULE);
  expectExactFields(ticket, 'token status aheadCount waitingCount estimate board');

  const { boards } = await visitor.get(`${clinicPath}/lobby`);
  for (const board of [boards[0], ticket.board, await visitor.get(`${doctorPath}/board`)]) {
    expectExactFields(board, BOARD);
    expectExactFields(board.schedule, PUBLIC_SCHEDULE);
  }
});

test('device, notification and socket event shapes', async () => {
  const device = { pushToken: 'push-1', platform: 'web', enabled: true };
  expectFields(await owner.api.put('/me/device', device), 'id userId pushToken platform enabled');
  const socket = await connectSocket(server, owner.sessionToken);
  await socket.joinRoom(`schedule:${schedule.id}`);
  await socket.joinRoom(`board:${clinic.id}:${clinic.doctor.id}`);
  await owner.post(`${schedulePath}/pause`);

  for (const [eventName, fieldNames] of Object.entries({
    'queue:update': BOARD,
    'schedule:update': 'scheduleId version',
    'notification:created': 'id',
    'push:message': NOTIFICATION,
  })) {
    await expect.poll(() => socket.listPayloads(eventName)).not.toEqual([]);
    expectExactFields(socket.listPayloads(eventName)[0], fieldNames);
  }
  const page = await owner.api.get('/notifications');
  expectExactFields(page, 'items nextCursor unreadCount');
  expectFields(page.items[0], NOTIFICATION);
});

test('a list gives 50 items by default and at most 200, and its cursor reaches every item', async () => {
  const fromDate = addDays(TODAY, 1);
  const { created } = await owner.post('/schedule-series', {
    ...schedule,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    fromDate,
    toDate: addDays(TODAY, 250),
  });
  const path = `/schedules?fromDate=${fromDate}`;
  const firstPage = await owner.get(path);
  const lastPage = await owner.get(`${path}&limit=200&cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toEqual(created.slice(0, 50));
  expect(lastPage).toEqual({ items: created.slice(50), nextCursor: null });
  for (const limit of [0, 201])
    await expectFieldError(owner.send('GET', `${path}&limit=${limit}`), 'limit');
});
