import { beforeEach, expect, test } from 'vitest';
import { createClinic, expectFailure, expectFieldError, startTestServer } from '#support';

const server = await startTestServer();
let clinic, owner, schedule;

const sendBatch = (rows, key?) =>
  owner.send(
    'POST',
    `/schedules/${schedule.id}/appointments`,
    { rows },
    key && { 'Idempotency-Key': key },
  );
const generateRows = (length) =>
  Array.from({ length }, (_, index) => ({ name: `Patient ${index}` }));
const countPatients = async () => (await owner.get('/patients')).items.length;

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
  schedule = await clinic.addSchedule({ capacity: 3 });
});

test('rows beyond capacity are rejected one by one and create no patient', async () => {
  expect(await sendBatch(generateRows(4))).toMatchObject({
    status: 201,
    data: {
      created: [{ token: 1 }, { token: 2 }, { token: 3 }],
      rejected: [{ rowIndex: 3, code: 'schedule_full', message: 'Schedule full' }],
    },
  });
  expect(await countPatients()).toBe(3);
});

test.each([
  [{}, 'name', 'Name required'],
  [{ name: ' \u200b ' }, 'name', 'Name required'],
  [{ name: '😀'.repeat(81) }, 'name', 'Name can have at most 80 characters'],
  [{ name: ['Ann'] }, 'name', 'Name must be text'],
  [{ name: 'A\0' }, 'name', undefined],
  [{ name: 'Ann', phone: '1234' }, 'phone', undefined],
  [{ name: 'Ann', phone: '077 call me' }, 'phone', undefined],
  [{ name: 'Ann', age: 131 }, 'age', undefined],
  [{ name: 'Ann', age: '34' }, 'age', undefined],
  [{ name: 'Ann', sex: 'F' }, 'sex', undefined],
])('the row %j refuses the whole batch', async (row, field, message) => {
  await expectFieldError(sendBatch([{ name: 'Valid' }, row]), `rows[1].${field}`, message);
  expect(await countPatients()).toBe(0);
});

test.each([0, 51])('a batch of %i rows is refused', async (rowCount) => {
  await expectFieldError(sendBatch(generateRows(rowCount)), 'rows');
});

test('fields are stored as typed, apart from trimming', async () => {
  const { data } = await sendBatch([
    { name: `  ${'😀'.repeat(80)} `, phone: '+94 (77) 123-45.67', age: 0 },
    { name: `Robert'); DROP TABLE patients;--`, phone: '', note: ' line 1\nline 2 ' },
  ]);
  expect(data.created).toMatchObject([
    {
      patient: { name: '😀'.repeat(80), phone: '+94 (77) 123-45.67', age: 0, sex: 'unspecified' },
      note: null,
    },
    {
      patient: { name: `Robert'); DROP TABLE patients;--`, phone: null, age: null },
      note: 'line 1\nline 2',
    },
  ]);
});

test('simultaneous batches never overfill a schedule or share a token', async () => {
  await owner.patch(`/schedules/${schedule.id}`, { capacity: 25 });
  const responses = await Promise.all(Array.from({ length: 20 }, () => sendBatch(generateRows(3))));
  const tokens = responses.flatMap(({ data }) => data.created.map(({ token }) => token));
  expect(tokens.sort((left, right) => left - right)).toEqual(
    Array.from({ length: 25 }, (_, index) => index + 1),
  );
  expect(await countPatients()).toBe(25);
});

test('a repeated batch books once and returns the first result', async () => {
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => sendBatch(generateRows(4), 'key-1')),
  );
  for (const response of responses)
    expect(response).toMatchObject({ status: 201, data: responses[0].data });
  expect(await countPatients()).toBe(3);
  await expectFailure(sendBatch(generateRows(1), 'key-1'), 409, 'idempotency_key_reused');

  await server.query(`update idempotency_keys set created_at = now() - interval '24 hours'`);
  expect((await sendBatch(generateRows(1), 'key-1')).status).toBe(201);
});

test('a repeat after a delete and a transfer books nothing, and returns the current appointments', async () => {
  const [deleted, moved, kept] = (await sendBatch(generateRows(3), 'key-1')).data.created;
  const evening = await clinic.addSchedule({ startTime: '17:00', endTime: '19:00' });
  await owner.delete(`/appointments/${deleted.id}`);
  await owner.post(`/schedules/${schedule.id}/transfer`, {
    appointmentIds: [moved.id],
    targetScheduleId: evening.id,
  });
  expect((await sendBatch(generateRows(3), 'key-1')).data).toMatchObject({
    created: [{ id: moved.id, scheduleId: evening.id, token: 1 }, kept],
    rejected: [],
  });
  expect(await countPatients()).toBe(2);
});

test('a cancellation or delete frees a seat, and its token is not reused', async () => {
  const [first, , third] = await clinic.addAppointments(schedule, 3);
  await owner.post(`/appointments/${first.id}/status`, { status: 'cancelled' });
  await expectFailure(owner.send('DELETE', `/appointments/${first.id}`), 409, 'invalid_transition');
  await expectFailure(
    owner.send('PATCH', `/appointments/${first.id}`, { name: 'New' }),
    409,
    'appointment_closed',
  );
  expect(await owner.delete(`/appointments/${third.id}`)).toBeNull();
  expect(await countPatients()).toBe(2);
  expect((await clinic.addAppointments(schedule, 3)).map(({ token }) => token)).toEqual([4, 5]);
});

test('a returning patient is booked once under concurrent requests', async () => {
  const [{ id, patientId }] = await clinic.addAppointments(schedule, 1);
  await owner.post(`/appointments/${id}/status`, { status: 'cancelled' });
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => sendBatch([{ patientId }, { patientId }])),
  );
  expect(responses.flatMap(({ data }) => data.created)).toHaveLength(1);
  expect(responses.flatMap(({ data }) => data.rejected.map(({ code }) => code))).toEqual(
    Array(9).fill('already_booked'),
  );
});

test('a receptionist can raise the capacity but not lower it', async () => {
  const receptionist = await clinic.addMember('receptionist');
  const setCapacity = async (capacity) =>
    (await receptionist.post(`/schedules/${schedule.id}/capacity`, { capacity })).schedule.capacity;
  expect([await setCapacity(5), await setCapacity(2)]).toEqual([5, 5]);
});

test('an edit corrects every visit, unless it names a different person', async () => {
  const evening = await clinic.addSchedule({ startTime: '17:00', endTime: '19:00' });
  const [visit] = await clinic.addAppointments(schedule, [
    { name: 'Ann Perra', phone: '0771234567', age: 30 },
  ]);
  const [otherVisit] = await clinic.addAppointments(evening, [{ patientId: visit.patientId }]);

  expect(
    await owner.patch(`/appointments/${visit.id}`, { name: 'Ann Perera', note: 'Cough' }),
  ).toMatchObject({ note: 'Cough', hasOtherVisits: true });
  expect(await owner.get(`/schedules/${evening.id}`)).toMatchObject({
    schedule: { version: 3 },
    appointments: [{ note: null, patient: { name: 'Ann Perera', phone: '0771234567', age: 30 } }],
  });

  const relative = await owner.patch(`/appointments/${visit.id}`, {
    name: 'Tom Perera',
    age: 4,
    isDifferentPerson: true,
  });
  expect(relative).toMatchObject({
    hasOtherVisits: false,
    patient: { name: 'Tom Perera', phone: '0771234567' },
  });
  expect((await owner.get(`/appointments/${otherVisit.id}`)).patient).toMatchObject({
    name: 'Ann Perera',
    age: 30,
  });
});

test.each([['2'], ['#2'], ['perera ANN'], ['4567']])(
  "searching the day's bookings for %s finds one",
  async (search) => {
    await clinic.addAppointments(schedule, [
      { name: 'Tom Silva', phone: '0112222222' },
      { name: 'Ann Perera', phone: '077 123 4567' },
    ]);
    const { items } = await owner.get(`/appointments?${new URLSearchParams({ search })}`);
    expect(items).toMatchObject([
      { token: 2, schedule: { doctorName: 'Dr Anika Rao', startTime: '09:00' } },
    ]);
  },
);
