import type { Board } from '@turnwell/domain';
import { waitForTimeout } from './sound/waitForTimeout';

const HIGHLIGHT_DURATION_MS = 10_000;
/** Leaves time to read a call before the next one, also without sound. */
const MIN_ANNOUNCEMENT_MS = 4000;
/** Covers one refetch interval. An older call, found after an outage, is shown silently. */
const MAX_CALL_AGE_MS = 45_000;

export interface CallState {
  highlightedDoctorIds: string[];
  /** The highlighted call whose announcement started last. */
  currentCall: Board | undefined;
}

export interface CallAnnouncer {
  updateBoards: (boards: Board[]) => void;
  stop: () => void;
}

interface CallAnnouncerOptions {
  /** Resolves when the sound of `call` has ended. */
  playCall: (call: Board) => Promise<void>;
  onChange: (state: CallState) => void;
}

/** Finds the new calls in successive snapshots of the boards, and announces them one at a time. */
export function createCallAnnouncer({ playCall, onChange }: CallAnnouncerOptions): CallAnnouncer {
  /** Per doctor, the server time up to which calls are known. An undo restores an earlier one. */
  const knownTimes = new Map<string, string>();
  let isFirstSnapshot = true;
  let calls: { board: Board; hasStarted: boolean }[] = [];
  let lastAnnouncement = Promise.resolve();

  function setCalls(nextCalls: typeof calls): void {
    calls = nextCalls;
    onChange({
      highlightedDoctorIds: calls.map(({ board }) => board.doctorId),
      currentCall: calls.filter(({ hasStarted }) => hasStarted).pop()?.board,
    });
  }

  async function announceCall(call: (typeof calls)[number]): Promise<void> {
    if (!calls.includes(call)) return;
    call.hasStarted = true;
    setCalls(calls);
    setTimeout(() => {
      if (calls.includes(call)) setCalls(calls.filter((other) => other !== call));
    }, HIGHLIGHT_DURATION_MS);
    // A sound that fails must not hold up later calls.
    await Promise.allSettled([playCall(call.board), waitForTimeout(MIN_ANNOUNCEMENT_MS)]);
  }

  function enqueueNewCall(board: Board): void {
    const { doctorId, calledAt, updatedAt } = board;
    if (isFirstSnapshot) knownTimes.set(doctorId, updatedAt);
    if (!calledAt || calledAt <= (knownTimes.get(doctorId) ?? '')) return;
    knownTimes.set(doctorId, calledAt);
    if (Date.parse(updatedAt) - Date.parse(calledAt) > MAX_CALL_AGE_MS) return;
    const call = { board, hasStarted: false };
    setCalls([...calls, call]);
    lastAnnouncement = lastAnnouncement.then(() => announceCall(call));
  }

  return {
    updateBoards: (boards) => {
      const validCalls = calls.filter(({ board }) =>
        boards.some(
          ({ doctorId, calledAt }) => doctorId === board.doctorId && calledAt === board.calledAt,
        ),
      );
      if (validCalls.length < calls.length) setCalls(validCalls);
      boards.forEach(enqueueNewCall);
      isFirstSnapshot = false;
    },
    stop: () => {
      calls = [];
    },
  };
}
