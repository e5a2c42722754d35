import type { RoomRequest, ServerEvents } from '@turnwell/domain';
import type { Server, Socket } from 'socket.io';
import type { SessionState } from '../auth/session.service';

export interface RoomGrant {
  clinicId: string;
  /** The Socket.IO room that carries the requested room's events. */
  channel: string;
}

interface SocketData {
  sessionToken: string | null;
  session: SessionState | null;
  /** By requested room name. */
  subscriptions: Map<string, RoomRequest & RoomGrant>;
}

/** Client messages are untrusted, so their arguments have no declared type. */
type IncomingEvents = Record<string, (...payload: unknown[]) => void>;

export type SocketServer = Server<IncomingEvents, ServerEvents, never, SocketData>;
export type ClientSocket = Socket<IncomingEvents, ServerEvents, never, SocketData>;
