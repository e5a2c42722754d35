import { createCallAnnouncer } from '../callAnnouncer';
import { waitForTimeout } from '../sound/waitForTimeout';
import { createBoard, createCall, getServerTime } from './records';

const OTHER_DOCTOR = { doctorId: 'doctor-2' };
let announcer, playCall, state;

async function showBoards(boards, elapsedMs = 0) {
  announcer.updateBoards(boards);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return playCall.mock.calls.map(([call]) => call.nowServingToken);
}

beforeEach(() => {
  jest.useFakeTimers();
  playCall = jest.fn(() => waitForTimeout(6000));
  announcer = createCallAnnouncer({ playCall, onChange: (nextState) => (state = nextState) });
  announcer.updateBoards([createBoard()]);
});

test('ignores the call on screen at load, and an undo to an earlier one', async () => {
  expect(await showBoards([createBoard()])).toEqual([]);
  expect(await showBoards([createCall(10, -9, { updatedAt: getServerTime(1) })])).toEqual([]);
});

test('announces a call once and highlights it for 10 s', async () => {
  await showBoards([createCall(12, 1)]);
  expect(await showBoards([createCall(12, 1)], 9999)).toEqual([12]);
  expect(state.highlightedDoctorIds).toEqual(['doctor-1']);
  await jest.advanceTimersByTimeAsync(1);
  expect(state).toEqual({ highlightedDoctorIds: [], currentCall: undefined });
});

test('announces a repeated call of the same token', async () => {
  expect(await showBoards([createCall(11, 1)])).toEqual([11]);
});

test('highlights simultaneous calls at once, and plays them in turn', async () => {
  const boards = [createCall(12, 1), createCall(7, 1, OTHER_DOCTOR)];
  expect(await showBoards(boards, 5999)).toEqual([12]);
  expect(state.highlightedDoctorIds).toEqual(['doctor-1', 'doctor-2']);
  expect(await showBoards(boards, 1)).toEqual([12, 7]);
  expect(state.currentCall).toBe(boards[1]);
});

test('drops a queued call that is undone before its turn', async () => {
  const otherCall = createCall(7, 1, OTHER_DOCTOR);
  await showBoards([otherCall, createCall(12, 1)]);
  expect(
    await showBoards([otherCall, createBoard({ updatedAt: getServerTime(2) })], 20_000),
  ).toEqual([7]);
});

test('announces a call found by the refetch, but not one from a long outage', async () => {
  await showBoards([createCall(12, 1, { updatedAt: getServerTime(30) })], 20_000);
  expect(await showBoards([createCall(13, 60, { updatedAt: getServerTime(600) })])).toEqual([12]);
});

test('continues after a sound fails', async () => {
  playCall.mockRejectedValueOnce(new Error('No audio device'));
  expect(await showBoards([createCall(12, 1), createCall(7, 1, OTHER_DOCTOR)], 4000)).toEqual([
    12, 7,
  ]);
});
