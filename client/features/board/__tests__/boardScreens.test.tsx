import { useAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { speak } from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import { createSchedule } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';
import { useSoundStore } from '../sound/useSound';
import { createBoard, createCall } from './records';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [
    { identifier: 'fr-fr-x-frb-network', language: 'fr-FR' },
    { identifier: 'fr-fr-x-frb-local', language: 'fr-FR' },
  ],
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(async () => {}),
}));

const BOARD_ROUTE = 'GET /public/clinics/clinic-1/doctors/doctor-1/board';
const BOARD_ROOM = 'board:clinic-1:doctor-1';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The test renderer has no layout pass, and tokens are sized from one. */
function waitForToken(token) {
  return waitFor(() => {
    for (const view of screen.root.findAll(({ props }) => props.onLayout))
      fireEvent(view, 'layout', { nativeEvent: { layout: { width: 600, height: 300 } } });
    expect(screen.getByText(String(token))).toBeOnTheScreen();
  });
}

async function openBoard(board = createBoard()) {
  const app = renderApp('/board/clinic-1/doctor-1?displayKey=key-1', {
    role: null,
    responses: { [BOARD_ROUTE]: board },
  });
  await waitForToken(board.nowServingToken);
  return { ...app, emitEvent: (...event) => act(async () => app.realtime.events.emit(...event)) };
}

beforeEach(() => {
  jest.clearAllMocks();
  useSoundStore.setState({ isSoundOn: true });
});

test('the queue board is awake and in landscape until the user goes back', async () => {
  await openBoard();
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(() => expect(unlockAsync).toHaveBeenCalledTimes(1));
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

test.each([
  ['fr', 'Numéro 12, Salle 3', ['fr-fr-x-frb-local']],
  ['ar', 'الرقم 12، الغرفة 3', []],
])(
  'a call in %s chimes, and is spoken only with a local voice',
  async (language, text, expectedVoices) => {
    const { emitEvent } = await openBoard(createBoard({ language }));
    await emitEvent('queue:update', createCall(12, 1, { language }));
    await advanceTime(3000);
    expect(useAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
    expect(speak.mock.calls).toMatchObject(expectedVoices.map((voice) => [text, { voice }]));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text);
  },
);

test('a lower version is dropped, from the socket and from the refetch', async () => {
  const { emitEvent, requests } = await openBoard();
  await emitEvent('queue:update', createCall(13, 2));
  await emitEvent('queue:update', createCall(12, 1));
  await advanceTime(30_000);
  const request = { query: { displayKey: 'key-1' } };
  expect(requests.filter(({ route }) => route === BOARD_ROUTE)).toMatchObject([request, request]);
  expect(screen.getByText('13')).toBeOnTheScreen();
});

test('a board of another schedule causes a refetch', async () => {
  const { emitEvent, responses } = await openBoard();
  const fields = { schedule: createSchedule({ id: 'schedule-2' }), version: 1 };
  responses[BOARD_ROUTE] = createCall(2, 2, fields);
  await emitEvent('queue:update', createCall(1, 1, fields));
  await waitForToken(2);
});

test('a refused board shows no data, also during an outage, until access returns', async () => {
  const { emitEvent, realtime, responses } = await openBoard();
  responses[BOARD_ROUTE] = { errorCode: 'not_found' };
  await emitEvent('room:revoked', { room: BOARD_ROOM, code: 'not_found' });
  await screen.findByText('This board is not available');
  responses[BOARD_ROUTE] = { errorCode: 'internal_error' };
  await advanceTime(30_000);
  expect(screen.queryByText('Lakeside Clinic')).toBeNull();
  expect(realtime.rooms).toEqual([]);

  responses[BOARD_ROUTE] = createCall(12, 1);
  await advanceTime(30_000);
  await waitForToken(12);
  expect(realtime.rooms).toEqual([BOARD_ROOM]);
});

test('the owner of a public clinic prints the poster', async () => {
  renderApp('/manage/display');
  fireEvent.press(await screen.findByRole('button', { name: 'Print poster' }));
  expect(printAsync.mock.calls[0][0].html).toContain('https://queue.clinic.example/lobby/clinic-1');
});
