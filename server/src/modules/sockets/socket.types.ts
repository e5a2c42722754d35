import type { RoomRequest, ServerEvents } from '@turnwell/domain';
import type { Server, Socket } from 'socket.io';
import type { SessionState } from '../auth/session.service';

export interface RoomGrant {
  clinicId: string;
  /** The Socket.IO room that carries the requested room's events. */
  channel: string;
}

export interface SocketData {
  sessionToken: string | null;
  session: SessionState | null;
  /** By requested room name. */
  subscriptions: Map<string, RoomRequest & RoomGrant>;
}

/** Client messages are untrusted, so their arguments have no declared type. */
type IncomingEvents = Record<string, (...payload: unknown[]) => void>;

export type SocketServer = Server<IncomingEvents, ServerEvents, never, SocketData>;
export type ClientSocket = Socket<IncomingEvents, ServerEvents, never, SocketData>;

// Channels that the server assigns; no client can name one.
export const getUserChannel = (userId: string): string => `user:${userId}`;
export const getSessionChannel = (sessionId: string): string => `session:${sessionId}`;
/** The part of a clinic or schedule room that a member with the doctor role receives. */
export const getDoctorChannel = (doctorId: string, room: string): string =>
  `doctor:${doctorId}:${room}`;
/** Shared by a clinic's tickets, so that a subscription follows a transfer. */
export const getTicketChannel = (clinicId: string): string => `tickets:${clinicId}`;
