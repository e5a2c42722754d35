import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@/__tests__/support/pressButton';
import { createAppointment, createPage } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

const PATIENT_PATH = '/clinics/clinic-1/patients/patient-7';
const BOOKING_ROUTE = 'POST /clinics/clinic-1/schedules/schedule-1/appointments';
const patient = { ...createAppointment(7).patient, age: 34, ageRecordedYear: 2020 };
const visit = {
  appointmentId: 'appointment-1',
  doctorName: 'Dr Anika Rao',
  date: '2020-03-02',
  startTime: '09:00',
  token: 4,
  status: 'finished',
  note: 'Asthma review',
};
const responses = {
  'GET /clinics/clinic-1/patients': createPage([{ ...patient, lastVisitDate: visit.date }]),
  [`GET ${PATIENT_PATH}`]: { ...patient, visits: [visit] },
  [`DELETE ${PATIENT_PATH}`]: null,
  [BOOKING_ROUTE]: { created: [createAppointment(7)], rejected: [] },
};

const listWrites = (app) => app.requests.filter(({ route }) => /^(POST|DELETE)/.test(route));

test('a patient opens with their visits and is booked again', async () => {
  const app = renderApp('/patients', { role: 'receptionist', responses });
  fireEvent.press(await screen.findByText(/34 y in 2020 · Last visit .*2 Mar 2020/));
  expect(await screen.findByText('Asthma review')).toBeOnTheScreen();
  expect(screen.queryByText('Erase patient')).toBeNull();
  await pressButton('Book again');
  fireEvent.press(await screen.findByText(/2\/20 booked/));
  await pressButton('Save');
  expect(await screen.findByText('7')).toBeOnTheScreen();
  expect(listWrites(app)).toMatchObject([{ body: { rows: [{ patientId: patient.id }] } }]);
});

test('erasure is sent only after the owner confirms it', async () => {
  const app = renderApp('/patients/patient-7', { responses });
  await pressButton('Erase patient');
  expect(listWrites(app)).toEqual([]);
  await pressButton('Erase for good');
  expect(await screen.findByLabelText('Name or phone')).toBeOnTheScreen();
  expect(listWrites(app)).toMatchObject([{ route: `DELETE ${PATIENT_PATH}` }]);
});
