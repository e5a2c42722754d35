import { fireEvent, screen } from '@testing-library/react-native';
import { CLINIC, createPage, createSchedule, DOCTOR } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

test("a visitor goes from Browse to a doctor's schedules, in the clinic's timezone", async () => {
  const nextSchedule = createSchedule({
    status: 'delayed',
    delayMinutes: 30,
    expectedResumeAt: '2027-01-08T04:00:00Z',
  });
  renderApp('/', {
    role: null,
    responses: {
      'GET /public/clinics': createPage([{ ...CLINIC, doctorCount: 1 }]),
      'GET /public/clinics/clinic-1': { ...CLINIC, doctors: [{ ...DOCTOR, nextSchedule }] },
      'GET /public/clinics/clinic-1/doctors/doctor-1/schedules': createPage([
        createSchedule({ startTime: '22:00', endTime: '02:00' }),
      ]),
    },
  });
  fireEvent.press(await screen.findByText('Kandy · 1 doctor'));
  expect(await screen.findByText('Delayed +30 min')).toBeOnTheScreen();
  expect(screen.getByText('until 09:30')).toBeOnTheScreen();
  fireEvent.press(screen.getByText(DOCTOR.displayName));
  expect(await screen.findByText('22:00–02:00 next day')).toBeOnTheScreen();
});

test('Retry reloads Browse after a failure', async () => {
  const app = renderApp('/', {
    role: null,
    responses: { 'GET /public/clinics': { errorCode: 'internal_error' } },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.responses['GET /public/clinics'] = createPage([]);
  fireEvent.press(retryButton);
  expect(await screen.findByText('No clinics listed yet.')).toBeOnTheScreen();
});
