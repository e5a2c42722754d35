import { addDays } from '@turnwell/domain';
import { beforeEach, expect, test } from 'vitest';
import { createClinic, holdLock, startTestServer, TODAY, waitForBlockedQueries } from '#support';

const server = await startTestServer();
let clinic, owner, schedule, path;

const lockSchedule = () =>
  holdLock(server, `select from schedules where id = '${schedule.id}' for update`);

/** Starts every request before any gets the schedule's lock. They acquire it in argument order. */
async function sendContendingRequests(...requests) {
  const releaseLock = await lockSchedule();
  const responses = [];
  for (const request of requests) {
    responses.push(owner.send(...request));
    await waitForBlockedQueries(server, responses.length);
  }
  await releaseLock();
  return Promise.all(responses);
}

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
  schedule = await clinic.addSchedule();
  path = `/schedules/${schedule.id}`;
});

test('a booking that waits for a change of doctor books with the new doctor', async () => {
  const doctorId = (await clinic.addDoctor()).id;
  expect(
    await sendContendingRequests(
      ['PATCH', path, { doctorId }],
      ['POST', `${path}/appointments`, { rows: [{ name: 'Ann Perera' }] }],
    ),
  ).toMatchObject([{ status: 200 }, { status: 201 }]);
  expect((await owner.get(path)).schedule).toMatchObject({ doctorId, bookedCount: 1 });
});

test('an absence does not cancel a schedule that was concurrently moved out of its range', async () => {
  await clinic.addAppointments(schedule, 1);
  const absence = { fromDate: TODAY, toDate: TODAY, reason: 'Conference' };
  expect(
    await sendContendingRequests(
      ['PATCH', path, { date: addDays(TODAY, 1) }],
      ['POST', `/doctors/${clinic.doctor.id}/absence`, absence],
    ),
  ).toMatchObject([{ status: 200 }, { status: 200, data: { schedules: [] } }]);
  expect((await owner.get(path)).appointments).toMatchObject([{ status: 'booked' }]);
});

test('deleting a doctor during an edit of their schedule does not deadlock', async () => {
  expect(
    await sendContendingRequests(
      ['PATCH', path, { capacity: 5 }],
      ['DELETE', `/doctors/${clinic.doctor.id}`],
    ),
  ).toMatchObject([{ status: 200 }, { status: 200 }]);
});

test.each([
  [
    'an erasure',
    'Erased patient',
    'cancelled',
    ({ patientId }) => owner.delete(`/patients/${patientId}`),
  ],
  [
    'an edit',
    'Ann Perera',
    'arrived',
    ({ id }) => owner.patch(`/appointments/${id}`, { name: 'Ann Perera' }),
  ],
])(
  '%s also locks and updates a schedule on which the patient was booked while it waited',
  async (_description, expectedName, status, changePatient) => {
    const evening = await clinic.addSchedule({ startTime: '17:00', endTime: '19:00' });
    const addVisit = async (visitSchedule, row) => {
      const [{ id }] = await clinic.addAppointments(visitSchedule, [row]);
      return owner.post(`/appointments/${id}/status`, { status });
    };
    const visit = await addVisit(schedule, { name: 'Ann Perra' });

    const releaseLock = await lockSchedule();
    const change = changePatient(visit);
    await waitForBlockedQueries(server, 1);
    await addVisit(evening, { patientId: visit.patientId });
    const { version } = (await owner.get(`/schedules/${evening.id}`)).schedule;
    await releaseLock();
    await change;

    expect(await owner.get(`/schedules/${evening.id}`)).toMatchObject({
      schedule: { version: version + 1 },
      appointments: [{ patient: { name: expectedName } }],
    });
  },
);

test.each([
  ['undo', 'erasure', 'patient_in_use'],
  ['erasure', 'undo', 'undo_unavailable'],
  ['booking', 'erasure', 'patient_in_use'],
  ['erasure', 'booking', 'not_found'],
])('%s followed by a concurrent %s ends in %s', async (firstName, secondName, expectedCode) => {
  const [{ id, patientId }] = await clinic.addAppointments(schedule, 1);
  const { actionId } = await owner.post(`/appointments/${id}/status`, { status: 'cancelled' });
  const requests = {
    undo: ['POST', `${path}/undo`, { actionId }],
    erasure: ['DELETE', `/patients/${patientId}`],
    booking: ['POST', `${path}/appointments`, { rows: [{ patientId }] }],
  };
  expect(await sendContendingRequests(requests[firstName], requests[secondName])).toMatchObject([
    { success: true },
    { code: expectedCode },
  ]);
});
