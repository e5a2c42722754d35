import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNotification, createScheduleDetail } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';
import { FAKE_PUSH_TOKEN } from '@/dev/fakePush';

test('the list shows an unread notification, and its detail links to the schedule', async () => {
  let notification = createNotification(1);
  renderApp('/notifications', {
    responses: {
      'GET /notifications': () => ({
        items: [notification],
        nextCursor: null,
        unreadCount: notification.read ? 0 : 1,
      }),
      'POST /notifications/notification-1/read': () =>
        (notification = { ...notification, read: true }),
      'GET /notifications/notification-1': () => notification,
      'GET /clinics/clinic-1/schedules/schedule-1': createScheduleDetail([]),
    },
  });
  await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
  fireEvent.press(await screen.findByText('Unread'));
  await screen.findByText('Sent Fri 8 Jan, 09:31');
  fireEvent.press(screen.getByRole('button', { name: 'Open schedule' }));
  await waitFor(() => expect(screen).toHavePathname('/schedules/schedule-1'));
  expect(notification.read).toBe(true);
});

test('the switch registers the token, and a pushed notification without a link opens its detail', async () => {
  const app = renderApp('/more', { responses: { 'PUT /me/device': {} } });
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByRole('switch', { checked: true });
  expect(app.requests.find(({ route }) => route === 'PUT /me/device').body).toMatchObject({
    pushToken: FAKE_PUSH_TOKEN,
    enabled: true,
  });

  const body = 'Your role is now owner.';
  act(() => {
    app.push.fireNotification(createNotification(1, { body, refType: null, refId: null }));
    app.push.pressNotification('notification-1');
  });
  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('the switch stays off when the server refuses the registration', async () => {
  const app = renderApp('/more', {
    responses: { 'PUT /me/device': { errorCode: 'internal_error' } },
  });
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(app.push.isEnabled).toBe(false);
});
