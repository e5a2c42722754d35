import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { addDays, MINUTE_MS } from '@turnwell/domain';
import { trainModel } from '@turnwell/domain/estimate';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createClinic, expectFailure, startTestServer, TODAY } from '#support';
import { estimateTrainingJob, trainModelIncrementally } from '../training.job';

const server = await startTestServer();
let clinic, owner;

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
});

const getEstimate = async ({ id }) => (await owner.get(`/schedules/${id}/estimate`)).estimate;
const setStatus = ({ id }, status, fields = {}) =>
  owner.post(`/schedules/${id}/status`, { status, ...fields });

async function getMinutesToFinish(schedule) {
  const { expectedAt } = await getEstimate(schedule);
  return (Date.parse(expectedAt) - Date.parse(schedule.startsAt)) / MINUTE_MS;
}

/** Serves `rows` and completes `schedule`, then rewrites the times to 3 minutes per token. */
async function completeSchedule(schedule, rows) {
  const appointments = await clinic.addAppointments(schedule, rows);
  for (const { id } of appointments) {
    for (const status of ['arrived', 'in_consultation', 'finished'])
      await owner.post(`/appointments/${id}/status`, { status });
  }
  await server.query(
    `update appointments set arrived_at = $2, started_at = $2::timestamptz + (token - 1) * interval '3 minutes',
       finished_at = $2::timestamptz + token * interval '3 minutes' where schedule_id = $1`,
    [schedule.id, schedule.startsAt],
  );
  await setStatus(schedule, 'completed');
  return appointments;
}

function createExpectedHistory(schedule, firstVisitFlags) {
  const arrivedAt = Date.parse(schedule.startsAt);
  const calls = firstVisitFlags.map((isFirstVisit, index) => ({
    arrivedAt,
    startedAt: arrivedAt + index * 3 * MINUTE_MS,
    finishedAt: arrivedAt + (index + 1) * 3 * MINUTE_MS,
    isFirstVisit,
  }));
  return { endsAt: Date.parse(schedule.endsAt), calls };
}

/** Returns the doctor's stored row; its `xmin` changes with every write. */
async function runTraining() {
  await estimateTrainingJob.run(server.context);
  const [row] = await server.query('select model, xmin from estimate_models where doctor_id = $1', [
    clinic.doctor.id,
  ]);
  return row;
}

test('the finish time counts waiting and booked patients, a future start and a delay', async () => {
  const schedule = await clinic.addSchedule({ date: addDays(TODAY, 1) });
  expect(await getEstimate(schedule)).toBeNull();
  await clinic.addAppointments(schedule, 2, { hasArrived: true });
  await clinic.addAppointments(schedule, 3);
  expect(await getMinutesToFinish(schedule)).toBe(50);
  await setStatus(schedule, 'delayed', { delayMinutes: 30 });
  expect(await getMinutesToFinish(schedule)).toBe(80);
  await setStatus(schedule, 'completed');
  expect(await getEstimate(schedule)).toBeNull();
});

test('after the window, only patients who checked in count, and no time is in the past', async () => {
  const schedule = await clinic.addSchedule({ startTime: '06:00', endTime: '08:00' });
  const [{ id }] = await clinic.addAppointments(schedule, 5);
  expect(await getEstimate(schedule)).toBeNull();
  await owner.post(`/appointments/${id}/status`, { status: 'arrived' });
  const { startedAt } = await owner.post(`/appointments/${id}/status`, {
    status: 'in_consultation',
  });
  expect(Date.parse((await getEstimate(schedule)).expectedAt)).toBe(
    Date.parse(startedAt) + 10 * MINUTE_MS,
  );

  await server.query('update appointments set started_at = $2 where id = $1', [
    id,
    schedule.startsAt,
  ]);
  const requestTime = Date.now();
  expect(Date.parse((await getEstimate(schedule)).earliestAt)).toBeGreaterThan(requestTime);
});

test('the finish time is authorized like the schedule', async () => {
  const path = `/schedules/${(await clinic.addSchedule()).id}/estimate`;
  expect(await (await clinic.addMember('receptionist')).get(path)).toEqual({ estimate: null });
  const otherDoctor = await clinic.addMember('doctor', (await clinic.addDoctor()).id);
  await expectFailure(otherDoctor.send('GET', path), 403, 'forbidden');
  await expectFailure((await createClinic(server)).owner.send('GET', path), 404, 'not_found');
});

test("training changes the estimates of the schedule's doctor only", async () => {
  await completeSchedule(await clinic.addSchedule({ date: addDays(TODAY, -1) }), 15);
  await runTraining();
  const date = addDays(TODAY, 1);
  const schedule = await clinic.addSchedule({ date });
  const otherSchedule = await clinic.addSchedule({ date, doctorId: (await clinic.addDoctor()).id });
  const appointments = await clinic.addAppointments(schedule, 5, { hasArrived: true });
  await clinic.addAppointments(otherSchedule, 5);

  expect(await getMinutesToFinish(schedule)).toBeCloseTo(15, 0);
  expect(await getMinutesToFinish(otherSchedule)).toBe(50);
  const { estimate } = await server.visitor.get(`/public/tickets/${appointments[4].ticketCode}`);
  expect((Date.parse(estimate.expectedAt) - Date.parse(schedule.startsAt)) / MINUTE_MS).toBeCloseTo(
    12,
    0,
  );
});

test('training counts each schedule once, also after it is reopened', async () => {
  const first = await clinic.addSchedule({ date: addDays(TODAY, -2) });
  const second = await clinic.addSchedule({ date: addDays(TODAY, -1) });
  const [{ patientId }] = await completeSchedule(first, 2);
  await completeSchedule(second, [{ patientId }]);
  const firstHistory = createExpectedHistory(first, [true, true]);
  const row = await runTraining();
  expect(row.model).toEqual(trainModel([firstHistory, createExpectedHistory(second, [false])]));

  await setStatus(second, 'running');
  await setStatus(second, 'completed');
  expect((await runTraining()).model).toEqual(row.model);

  await setStatus(second, 'running');
  await completeSchedule(second, 1);
  const updatedRow = await runTraining();
  expect(updatedRow.model).toEqual(
    trainModel([firstHistory, createExpectedHistory(second, [false, true])]),
  );
  expect(await runTraining()).toEqual(updatedRow);
});

test('training reaches a doctor beyond the first batch', async () => {
  await server.query(
    `insert into doctors (id, clinic_id, display_name, specialty)
     select lpad(index::text, 32, '0')::uuid, $1, 'Dr Batch', 'General' from generate_series(1, 200) index`,
    [clinic.id],
  );
  await completeSchedule(await clinic.addSchedule(), 1);
  expect((await runTraining()).model.pace.interval).toBeLessThan(10 * MINUTE_MS);
});

test('a doctor with a model but no appointments can be deleted', async () => {
  const schedule = await clinic.addSchedule();
  const target = await clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id });
  const [{ id }] = await clinic.addAppointments(schedule, 1, { hasArrived: true });
  await owner.post(`/appointments/${id}/status`, { status: 'in_consultation' });
  await owner.post(`/schedules/${schedule.id}/defer-call`, { appointmentId: id });
  await owner.post(`/schedules/${schedule.id}/transfer`, {
    appointmentIds: [id],
    targetScheduleId: target.id,
  });
  await setStatus(schedule, 'completed');
  expect(await runTraining()).toBeDefined();
  await owner.delete(`/doctors/${clinic.doctor.id}`);
  expect(await runTraining()).toBeUndefined();
});

test('training continues after a doctor whose model cannot be saved', async () => {
  const [failingId, laterId] = [clinic.doctor.id, (await clinic.addDoctor()).id].sort();
  for (const doctorId of [failingId, laterId])
    await completeSchedule(await clinic.addSchedule({ doctorId }), 2);
  await server.query(
    `alter table estimate_models add constraint forced_failure check (doctor_id <> '${failingId}') not valid;
     delete from estimate_models`,
  );
  onTestFinished(() => server.query('alter table estimate_models drop constraint forced_failure'));

  await expect(estimateTrainingJob.run(server.context)).rejects.toThrow();
  expect(
    await server.query('select from estimate_models where doctor_id = $1', [laterId]),
  ).toHaveLength(1);
});

test('training yields to the event loop, and returns the same model', async () => {
  const history = [createExpectedHistory(await clinic.addSchedule(), [true, false, true])];
  const training = trainModelIncrementally(history);
  expect(await Promise.race([training, waitForNextTurn('pending')])).toBe('pending');
  expect(await training).toEqual(trainModel(history));
});
