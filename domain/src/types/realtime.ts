import type { Envelope, ErrorCode } from './envelope';
import type { Notification } from './notification';
import type { Board } from './public';

export interface ScheduleUpdate {
  scheduleId: string;
  version: number;
}

export interface RoomRequest {
  room: string;
  displayKey?: string | null;
}

export interface ServerEvents {
  /** To board and lobby rooms. */
  'queue:update': (board: Board) => void;
  /** To schedule and clinic rooms, also when the schedule is created or deleted. */
  'schedule:update': (update: ScheduleUpdate) => void;
  /** To ticket rooms. The ticket is stale when `scheduleId` is its own schedule. */
  'ticket:update': (update: ScheduleUpdate) => void;
  'notification:created': (notification: { id: string }) => void;
  'push:message': (notification: Notification) => void;
  /** The socket lost access to `room` and has left it. */
  'room:revoked': (revocation: { room: string; code: ErrorCode }) => void;
  /** The session was revoked or expired; the socket is now a visitor's. */
  'session:ended': () => void;
  /** Events were lost, or settings, doctors or memberships changed: refetch everything. */
  'data:stale': () => void;
}

export interface ClientEvents {
  'room:join': (request: RoomRequest, acknowledge: (result: Envelope<RoomRequest>) => void) => void;
  'room:leave': (
    request: RoomRequest,
    acknowledge?: (result: Envelope<RoomRequest>) => void,
  ) => void;
}

export const getBoardRoom = (clinicId: string, doctorId: string): string =>
  `board:${clinicId}:${doctorId}`;
export const getLobbyRoom = (clinicId: string): string => `lobby:${clinicId}`;
export const getTicketRoom = (ticketCode: string): string => `ticket:${ticketCode}`;
export const getScheduleRoom = (scheduleId: string): string => `schedule:${scheduleId}`;
export const getClinicRoom = (clinicId: string): string => `clinic:${clinicId}`;
