import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { createAppointment, createScheduleDetail } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

const SCHEDULE_PATH = '/clinics/clinic-1/schedules/schedule-1';
const arrivedAt = new Date(Date.now() - 90 * 60_000).toISOString();
const waitingDetail = createScheduleDetail([
  createAppointment(1, { status: 'arrived', arrivedAt }),
  createAppointment(2),
]);
const calledDetail = createScheduleDetail(
  [createAppointment(1, { status: 'in_consultation', startedAt: '2027-03-01T04:00:00.000Z' })],
  { version: 2 },
);
const responses = { [`GET ${SCHEDULE_PATH}`]: waitingDetail };

test('Today opens a schedule, which flags a long wait and opens an appointment', async () => {
  const patient = { ...createAppointment(2).patient, age: 34, ageRecordedYear: 2020 };
  renderApp('/', {
    responses: {
      ...responses,
      'GET /clinics/clinic-1/appointments/appointment-2': createAppointment(2, {
        patient,
        events: [],
      }),
    },
  });
  fireEvent.press(await screen.findByText('2/20 booked'));
  expect(await screen.findByText(/Long wait 9\d min/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Patient 2'));
  expect(await screen.findByText('34 y in 2020')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark arrived' })).toBeEnabled();
  fireEvent.press(screen.getByRole('button', { name: 'Change priority' }));
  expect(await screen.findByRole('radio', { name: 'Normal' })).toBeChecked();
});

test("Queue follows a socket event and shows the start time in the clinic's timezone", async () => {
  const app = renderApp('/queue', { responses });
  await screen.findByText('Ready to call');
  expect(app.realtime.rooms).toEqual(
    expect.arrayContaining(['clinic:clinic-1', 'schedule:schedule-1']),
  );
  app.responses[`GET ${SCHEDULE_PATH}`] = calledDetail;
  act(
    () =>
      void app.realtime.events.emit('schedule:update', { scheduleId: 'schedule-1', version: 2 }),
  );
  expect(await screen.findByText('Started 09:30')).toBeOnTheScreen();
});

test('a conflict on Call next reloads the queue and says what happened', async () => {
  const app = renderApp('/queue', {
    responses: {
      ...responses,
      [`POST ${SCHEDULE_PATH}/call-next`]: { errorCode: 'queue_conflict' },
    },
  });
  const button = await screen.findByRole('button', { name: 'Call next' });
  app.responses[`GET ${SCHEDULE_PATH}`] = calledDetail;
  fireEvent.press(button);
  expect(await screen.findByText(/The queue had already moved on/)).toBeOnTheScreen();
  expect(await screen.findByText('Started 09:30')).toBeOnTheScreen();
  expect(app.requests.filter(({ route }) => route.startsWith('POST'))).toMatchObject([
    { body: { expectedNowServingId: null } },
  ]);
});

test('losing the network disables writes and keeps the data', async () => {
  renderApp('/queue', { responses });
  await screen.findByText('Patient 1');
  act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected: false }));
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Patient 1')).toBeOnTheScreen();
  for (const name of ['Call next', 'Skip', 'Pause'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the second half of a double tap does not check in the row that moved under it', async () => {
  const app = renderApp('/schedules/schedule-1', {
    responses: {
      [`GET ${SCHEDULE_PATH}`]: createScheduleDetail(
        [1, 2, 3].map((token) => createAppointment(token)),
      ),
    },
  });
  const buttons = await screen.findAllByRole('button', { name: /^Arrived:/ });
  for (const [index, pageY] of [
    [2, 300],
    [1, 304],
    [0, 190],
  ])
    fireEvent.press(buttons[index], { nativeEvent: { pageY } });
  await screen.findByText(/not found/);
  expect(app.requests.flatMap(({ route }) => /appointment-\d/.exec(route)?.[0] ?? [])).toEqual([
    'appointment-3',
    'appointment-1',
  ]);
});

test('Queue refetches after 30 seconds without a socket event', async () => {
  const app = renderApp('/queue', { responses });
  await screen.findByText('Ready to call');
  app.responses[`GET ${SCHEDULE_PATH}`] = calledDetail;
  act(() => jest.advanceTimersByTime(30_000));
  expect(await screen.findByText('Started 09:30')).toBeOnTheScreen();
});
