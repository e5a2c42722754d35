import { getBoardRoom } from '@turnwell/domain';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { createApiClient } from '#support';

const RETRY_DELAY_MS = 1000;

/**
 * A board that fetches after joining and on `data:stale`, and applies `queue:update`. It omits the
 * app's 30-second refetch, which would hide a lost event.
 */
export function openBoard({ url }, { id: scheduleId, clinicId, doctorId }) {
  const api = createApiClient(`${url}/api/public/clinics/${clinicId}/doctors/${doctorId}`);
  const socket = io(url, { transports: ['websocket'], forceNew: true });
  const board = { socket, scheduleId, state: null, connectionCount: 0 };

  function applyState(state) {
    if (state.version >= (board.state?.version ?? 0)) board.state = state;
  }

  async function refreshState() {
    if (!socket.connected) return;
    try {
      const room = getBoardRoom(clinicId, doctorId);
      const { success, code } = await socket.emitWithAck('room:join', { room });
      if (!success) throw new Error(`room:join failed with ${code}`);
      applyState(await api.get('/board'));
    } catch {
      setTimeout(refreshState, RETRY_DELAY_MS);
    }
  }

  socket.on('queue:update', applyState);
  socket.on('connect', () => board.connectionCount++).on('connect', refreshState);
  socket.on('data:stale', refreshState);
  onTestFinished(() => void socket.close());
  return board;
}

/** One board per server and schedule. */
export function openBoards(servers, { schedules }) {
  return servers.flatMap((server) => schedules.map((schedule) => openBoard(server, schedule)));
}

/** Waits until each board shows what the database holds. Call it while nothing writes. */
export async function waitForCurrentBoards({ query }, boards) {
  const expectedStates = await query(
    `select s.version,
       (select token from appointments
        where schedule_id = s.id and status = 'in_consultation') as "nowServingToken",
       array(select token from appointments
        where schedule_id = s.id and status = 'arrived' order by token limit 3) as "nextTokens"
     from unnest($1::uuid[]) with ordinality board(id, index) join schedules s using (id)
     order by board.index`,
    [boards.map(({ scheduleId }) => scheduleId)],
  );
  await expect.poll(() => boards.map(({ state }) => state)).toMatchObject(expectedStates);
}
