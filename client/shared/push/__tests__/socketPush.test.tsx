import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { createNotification, createScheduleDetail } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';
import { createInProcessRealtime } from '@/dev/inProcessRealtime';
import { createJumpLink } from '../jumpLink';
import { bindPushToSession } from '../pushSettings';
import { createSocketPush } from '../socketPush';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const SPECIAL_USE_SERVICE_TYPE = 1 << 30;
const IS_ANDROID = Platform.OS === 'android';
const ROUTINE_CALL = { kind: 'queue_call', read: true };
const URGENT_CALL = { kind: 'queue_call', refType: 'appointment', refId: 'appointment-1' };
let savedNotifications;

const listDisplayed = () => notifee.displayNotification.mock.calls.flat();
const listDisplayedIds = () => listDisplayed().flatMap(({ id }) => (id === 'connection' ? [] : id));
const listRegistrations = ({ requests }) =>
  requests.filter(({ route }) => route === 'PUT /me/device').map(({ body }) => body);
const runAndFlush = (action) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(100);
  });
const enterForeground = () =>
  runAndFlush(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

function setPermission(authorizationStatus) {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function saveNotification(fields) {
  savedNotifications.unshift(createNotification(savedNotifications.length + 1, fields));
  return savedNotifications[0];
}

function renderWithRealPush(initialUrl) {
  return renderApp(initialUrl, {
    createPush: createSocketPush,
    responses: {
      'PUT /me/device': {},
      'GET /notifications': (_body, { limit }) => ({
        items: savedNotifications.slice(0, limit),
        unreadCount: 0,
      }),
      'GET /notifications/notification-1': createNotification(1),
      'GET /clinics/clinic-1/schedules/schedule-1': createScheduleDetail([]),
    },
  });
}

async function enablePushInMore() {
  const app = renderWithRealPush('/more');
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByRole('switch', { checked: true, busy: false });
  return app;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  notifee.getInitialNotification.mockResolvedValue(null);
  setPermission(AuthorizationStatus.AUTHORIZED);
  savedNotifications = [];
  saveNotification();
});

test('the switch registers one installation token, and starts and stops background delivery', async () => {
  const app = await enablePushInMore();
  const [{ pushToken }] = listRegistrations(app);
  const onTaskFinished = jest.fn();
  if (IS_ANDROID) {
    expect(listDisplayed()).toMatchObject([
      {
        android: { asForegroundService: true, foregroundServiceTypes: [SPECIAL_USE_SERVICE_TYPE] },
      },
    ]);
    void notifee.registerForegroundService.mock.calls[0][0]().then(onTaskFinished);
    await enterForeground();
    expect(onTaskFinished).not.toHaveBeenCalled();
  } else {
    expect(registerTaskAsync.mock.calls[0][0]).toBe(defineTask.mock.calls[0][0]);
  }

  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(IS_ANDROID ? onTaskFinished : unregisterTaskAsync).toHaveBeenCalled());
  expect(pushToken).toMatch(/^[\d-]{20,}$/);
  expect(listRegistrations(app)).toEqual([
    { pushToken, platform: Platform.OS, enabled: true },
    { pushToken, platform: Platform.OS, enabled: false },
  ]);
  expect(await app.push.register()).toEqual({ status: 'granted', pushToken });
});

test('push stays off when background delivery cannot start', async () => {
  const { realtime } = renderWithRealPush('/more');
  (IS_ANDROID ? notifee.displayNotification : registerTaskAsync).mockRejectedValueOnce(new Error());
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByText('Something went wrong. Try again.');
  await runAndFlush(() => realtime.events.emit('push:message', saveNotification()));
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(listDisplayedIds()).toEqual([]);
});

test('a denial is explained and opens settings; push starts on return once it is allowed', async () => {
  setPermission(AuthorizationStatus.DENIED);
  const app = renderWithRealPush('/more');
  fireEvent.press(await screen.findByRole('switch'));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(IS_ANDROID ? notifee.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
  expect(listRegistrations(app)).toEqual([]);

  setPermission(AuthorizationStatus.AUTHORIZED);
  await enterForeground();
  await screen.findByRole('switch', { checked: true });
  setPermission(AuthorizationStatus.DENIED);
  await enterForeground();
  await screen.findByText('Notifications are blocked');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('with no component mounted, only a newer routine call replaces an earlier one', async () => {
  const { realtime } = await enablePushInMore();
  screen.unmount();
  const [first, second, third] = [1, 2, 3].map(() => saveNotification(ROUTINE_CALL));
  const urgentCalls = [1, 2].map(() => saveNotification({ ...URGENT_CALL, body: 'Dr <b> & Co' }));
  for (const notification of [first, third, second, ...urgentCalls, urgentCalls[0]])
    await runAndFlush(() => realtime.events.emit('push:message', notification));
  expect(listDisplayedIds()).toEqual([
    'call-schedule-1',
    'call-schedule-1',
    ...urgentCalls.map(({ id }) => id),
  ]);
  expect(listDisplayed().at(-1).body).toBe(IS_ANDROID ? 'Dr &lt;b> &amp; Co' : 'Dr <b> & Co');
});

test('catch-up shows unread ones and the latest call, once, also behind a newer push', async () => {
  const { realtime } = await enablePushInMore();
  const urgentCall = saveNotification(URGENT_CALL);
  saveNotification({ read: true });
  for (let index = 0; index < 60; index++) saveNotification(ROUTINE_CALL);
  const liveNotification = saveNotification();
  await runAndFlush(() => {
    realtime.events.emit('push:message', liveNotification);
    realtime.events.emit('connection:changed', true);
    realtime.events.emit('data:stale');
  });
  await enterForeground();
  expect(listDisplayedIds()).toEqual([liveNotification.id, urgentCall.id, 'call-schedule-1']);
  expect(listDisplayed().map(({ title }) => title)).toContain(savedNotifications[1].title);
});

test('a launch in the background shows only what is new, with no component mounted', async () => {
  const { realtime, responses } = await enablePushInMore();
  await runAndFlush(() => realtime.events.emit('push:message', saveNotification()));
  screen.unmount();
  jest.clearAllMocks();
  AppState.currentState = 'background';

  const { id } = saveNotification();
  await runAndFlush(() => bindPushToSession(createSocketPush(createInProcessRealtime()))());
  expect(listDisplayed()).toMatchObject([{ id }]);
  if (IS_ANDROID) return;

  const runTask = defineTask.mock.calls[0][1];
  const laterNotification = saveNotification();
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(listDisplayedIds()).toEqual([id, laterNotification.id]);
  responses['GET /notifications'] = { errorCode: 'service_unavailable' };
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('a session revoked in the background stops push and clears displayed notifications', async () => {
  const { realtime, responses } = await enablePushInMore();
  screen.unmount();
  responses['GET /notifications'] = { errorCode: 'unauthenticated' };
  await runAndFlush(() => realtime.events.emit('data:stale'));
  await runAndFlush(() => realtime.events.emit('push:message', saveNotification()));
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled();
  expect(IS_ANDROID ? notifee.stopForegroundService : unregisterTaskAsync).toHaveBeenCalled();
  expect(listDisplayedIds()).toEqual([]);
  expect(await AsyncStorage.getItem('turnwell.push-log')).toBeNull();
});

test.each(['event', 'launch notification and event'])(
  'a cold-start tap reported as %s opens the linked screen once',
  async (source) => {
    const detail = { notification: { data: { jumpLink: createJumpLink('notification-1') } } };
    const emitPress = (handleEvent) => handleEvent({ type: EventType.PRESS, detail });
    const isLaunchNotification = IS_ANDROID && source !== 'event';
    if (isLaunchNotification) notifee.getInitialNotification.mockResolvedValue(detail);
    else notifee.onBackgroundEvent.mockImplementationOnce(emitPress);
    renderWithRealPush('/');
    await waitFor(() => expect(screen).toHavePathname('/schedules/schedule-1'));

    await runAndFlush(() => emitPress(notifee.onForegroundEvent.mock.calls[0][0]));
    fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
    await waitFor(() => expect(screen).toHavePathname('/'));
  },
);
