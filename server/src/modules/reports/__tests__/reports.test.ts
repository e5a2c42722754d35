import { expect, test } from 'vitest';
import { createClinic, expectFailure, expectFieldError, startTestServer } from '#support';
import { createKolkataClinic, createSampleDay, DATE, runDayClose } from './sampleDay';

const server = await startTestServer();
const { clinic, owner, schedule, otherDoctor, otherSchedule } = await createSampleDay(server);
const SUMMARY_PATH = '/reports/summary?fromDate=2025-03-09&toDate=2025-03-11';

// Waits 10, 20, 30, 70: the 90th percentile is at index 2.7, so 30 + 0.7 × 40.
const FIRST_DOCTOR_FIGURES = {
  scheduleCount: 1,
  seenCount: 4,
  unseenCount: 3,
  absentCount: 2,
  cancelledCount: 1,
  openCount: 0,
  medianWaitMinutes: 25,
  p90WaitMinutes: 58,
  medianConsultationMinutes: 8,
  firstCallDelayMinutes: 10,
  capacity: 20,
  seatsFilledPercent: 20,
};

// Waits 5, 10, 20, 30, 70; consultations 6, 8, 14, 20; first-call delays 10 and -2.
const TOTAL_FIGURES = {
  ...FIRST_DOCTOR_FIGURES,
  scheduleCount: 2,
  seenCount: 5,
  medianWaitMinutes: 20,
  p90WaitMinutes: 54,
  medianConsultationMinutes: 11,
  firstCallDelayMinutes: 4,
  capacity: 25,
};

test('the summary matches the sample day, by the dates and hours of the clinic', async () => {
  expect(await owner.get(SUMMARY_PATH)).toEqual({
    fromDate: '2025-03-09',
    toDate: '2025-03-11',
    totals: TOTAL_FIGURES,
    doctors: [
      { doctorId: clinic.doctor.id, doctorName: 'Dr Anika Rao', figures: FIRST_DOCTOR_FIGURES },
      {
        doctorId: otherDoctor.id,
        doctorName: 'Dr Ben Silva',
        figures: expect.objectContaining({
          seenCount: 1,
          p90WaitMinutes: 5,
          firstCallDelayMinutes: -2,
        }),
      },
    ],
    days: [
      { date: '2025-03-09', figures: null },
      { date: DATE, figures: TOTAL_FIGURES },
      { date: '2025-03-11', figures: null },
    ],
    arrivalsByHour: [1, 0, 0, 0, 0, 2, 3, 0, 2].map((arrivalCount, index) => ({
      hour: 3 + index,
      arrivalCount,
    })),
  });
});

test('a clinic without schedules has null figures for each day of a year', async () => {
  const emptyClinic = await createClinic(server);
  const summary = await emptyClinic.owner.get(
    '/reports/summary?fromDate=2025-01-01&toDate=2025-12-31&doctorId=',
  );
  expect(summary).toMatchObject({ totals: null, doctors: [], arrivalsByHour: [] });
  expect(summary.days.map(({ figures }) => figures)).toEqual(Array(365).fill(null));
});

test('a doctor reads only their own figures, and a receptionist no report', async () => {
  const doctor = await clinic.addMember('doctor', clinic.doctor.id);
  const summary = await doctor.get(SUMMARY_PATH);
  expect(summary.totals).toEqual(FIRST_DOCTOR_FIGURES);
  expect(summary).toEqual(await owner.get(`${SUMMARY_PATH}&doctorId=${clinic.doctor.id}`));
  for (const path of [
    `${SUMMARY_PATH}&doctorId=${otherDoctor.id}`,
    `/schedules/${otherSchedule.id}/summary`,
  ])
    await expectFailure(doctor.send('GET', path), 403, 'forbidden');

  const receptionist = await clinic.addMember('receptionist');
  await expectFailure(receptionist.send('GET', SUMMARY_PATH), 403, 'forbidden');
  expect(await receptionist.get(`/schedules/${schedule.id}/summary`)).toEqual(FIRST_DOCTOR_FIGURES);
});

test('ids of another clinic are not found', async () => {
  const otherClinic = await createClinic(server);
  for (const path of [
    `${SUMMARY_PATH}&doctorId=${clinic.doctor.id}`,
    `/schedules/${schedule.id}/summary`,
  ])
    await expectFailure(otherClinic.owner.send('GET', path), 404, 'not_found');
});

test.each([
  ['toDate=2025-03-10', 'fromDate'],
  ['fromDate=2025-02-30&toDate=2025-03-10', 'fromDate'],
  ['fromDate=2025-03-11&toDate=2025-03-10', 'toDate'],
  ['fromDate=2023-03-10&toDate=2025-03-10', 'toDate'],
  ['fromDate=2025-03-10&toDate=2025-03-10&doctorId=7', 'doctorId'],
])('the query %s has an error on %s', async (query, field) => {
  await expectFieldError(owner.send('GET', `/reports/summary?${query}`), field);
});

test('day close does not change the summary shown at completion', async () => {
  const { owner, addSchedule, addAppointments } = await createKolkataClinic(server);
  const schedule = await addSchedule({ date: DATE });
  await addAppointments(schedule, [{ name: 'Waiting', hasArrived: true }, { name: 'Booked' }]);
  const getSummary = () => owner.get(`/schedules/${schedule.id}/summary`);
  expect(await getSummary()).toMatchObject({
    openCount: 2,
    absentCount: 0,
    seatsFilledPercent: 10,
  });

  await owner.post(`/schedules/${schedule.id}/status`, { status: 'completed' });
  const summary = await getSummary();
  expect(summary).toMatchObject({
    openCount: 0,
    unseenCount: 1,
    absentCount: 1,
    medianWaitMinutes: null,
    p90WaitMinutes: null,
    medianConsultationMinutes: null,
    firstCallDelayMinutes: null,
  });
  await runDayClose(server, schedule);
  expect(await getSummary()).toEqual(summary);
});

test('a cancelled schedule has no capacity', async () => {
  const { owner, addSchedule, addAppointments } = await createClinic(server);
  const schedule = await addSchedule();
  await addAppointments(schedule, [{ name: 'Waiting', hasArrived: true }, { name: 'Booked' }]);
  await owner.post(`/schedules/${schedule.id}/status`, {
    status: 'cancelled',
    statusNote: 'Doctor ill',
  });
  expect(await owner.get(`/schedules/${schedule.id}/summary`)).toMatchObject({
    unseenCount: 1,
    cancelledCount: 1,
    capacity: 0,
    seatsFilledPercent: null,
  });
});
