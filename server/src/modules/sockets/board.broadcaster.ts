import { getBoardRoom, getLobbyRoom } from '@turnwell/domain';
import type { Database } from '../../shared/database/connection';
import { readBoard } from '../board/board.reader';
import type { SocketServer } from './socket.types';

/**
 * Returns a function that sends a doctor's current board to this process's viewers. It reads nothing
 * without a viewer, and changes that arrive during a read share the next one, so boards stay in order.
 */
export function createBoardBroadcaster(
  db: Database,
  io: SocketServer,
): (clinicId: string, doctorId: string) => Promise<void> {
  const staleRooms = new Set<string>();
  const busyRooms = new Set<string>();

  return async (clinicId, doctorId) => {
    const boardRoom = getBoardRoom(clinicId, doctorId);
    const rooms = [boardRoom, getLobbyRoom(clinicId)];
    if (!rooms.some((room) => io.sockets.adapter.rooms.has(room))) return;
    staleRooms.add(boardRoom);
    if (busyRooms.has(boardRoom)) return;

    busyRooms.add(boardRoom);
    try {
      while (staleRooms.delete(boardRoom)) {
        const result = await readBoard(db, clinicId, doctorId);
        if (result)
          io.to(result.isDoctorActive ? rooms : boardRoom).emit('queue:update', result.board);
      }
    } finally {
      busyRooms.delete(boardRoom);
    }
  };
}
