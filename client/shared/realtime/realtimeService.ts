import type { RoomRequest, ServerEvents } from '@turnwell/domain';
import type { EventEmitter } from 'eventemitter3';

export interface RealtimeEvents extends ServerEvents {
  'connection:changed': (isConnected: boolean) => void;
  /** Fires after every reconnect too. Events before it were missed, so the room's data needs a refetch. */
  'room:joined': (room: string) => void;
}

export interface RealtimeService {
  events: EventEmitter<RealtimeEvents>;
  /** Connects as the session's user or as a visitor, replacing a connection with another token. */
  connect: (sessionToken: string | null) => void;
  isConnected: () => boolean;
  /** Stays in the room, across reconnects, until the returned function is called. */
  joinRoom: (request: RoomRequest) => () => void;
}
