import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPage,
  createSchedule,
  createScheduleDetail,
  DOCTOR,
} from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

const DOCTOR_ID = '0190a8c0-0000-7000-8000-000000000001';
const SERIES_ROUTE = 'POST /clinics/clinic-1/schedule-series';
const FOLLOWING_ROUTE = 'PATCH /clinics/clinic-1/schedules/schedule-1/following';

test('Repeat weekly sends one request and lists the rejected dates', async () => {
  const app = renderApp('/manage/schedules/new?date=2030-01-07', {
    responses: {
      'GET /clinics/clinic-1/doctors': createPage([{ ...DOCTOR, id: DOCTOR_ID }]),
      [SERIES_ROUTE]: {
        created: [createSchedule()],
        rejected: [{ date: '2030-01-10', code: 'schedule_overlap', message: 'Overlaps' }],
      },
    },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Repeat weekly' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Thu' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/10 Jan 2030/)).toBeOnTheScreen();
  expect(app.requests.filter(({ route }) => route === SERIES_ROUTE)).toMatchObject([
    {
      body: { doctorId: DOCTOR_ID, weekdays: [1, 4], fromDate: '2030-01-07', toDate: '2030-04-07' },
    },
  ]);
});

test('"This and following" sends only the changed field', async () => {
  const app = renderApp('/manage/schedules/schedule-1', {
    responses: {
      'GET /clinics/clinic-1/schedules/schedule-1': createScheduleDetail([], {
        seriesId: 'series-1',
      }),
      [FOLLOWING_ROUTE]: { updated: [createSchedule()], rejected: [] },
    },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'This and following' }));
  fireEvent.changeText(screen.getByLabelText('Capacity'), '30');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('1 schedule changed');
  expect(app.requests.find(({ route }) => route === FOLLOWING_ROUTE).body).toEqual({
    capacity: 30,
  });
});
