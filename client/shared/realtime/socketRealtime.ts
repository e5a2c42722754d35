import {
  ERROR_STATUSES,
  type ClientEvents,
  type RoomRequest,
  type ServerEvents,
} from '@turnwell/domain';
import { EventEmitter } from 'eventemitter3';
import { io, type Socket } from 'socket.io-client';
import type { RealtimeEvents, RealtimeService } from './realtimeService';

const MAX_RETRY_DELAY_MS = 3000;

export function createSocketRealtime(apiUrl: string): RealtimeService {
  const socket: Socket<ServerEvents, ClientEvents> = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  const events = new EventEmitter<RealtimeEvents>();
  const requests = new Set<RoomRequest>();
  let currentToken: string | null | undefined;

  function sendJoin(request: RoomRequest): void {
    if (!socket.connected || !requests.has(request)) return;
    socket.emit('room:join', request, (result) => {
      if (result.success) events.emit('room:joined', request.room);
      else if (ERROR_STATUSES[result.code] >= ERROR_STATUSES.rate_limited)
        setTimeout(() => sendJoin(request), MAX_RETRY_DELAY_MS);
      else events.emit('room:revoked', { room: request.room, code: result.code });
    });
  }

  socket.onAny((name, payload) => events.emit(name, payload));
  socket.on('connect', () => {
    requests.forEach(sendJoin);
    events.emit('connection:changed', true);
  });
  socket.on('disconnect', () => events.emit('connection:changed', false));

  return {
    events,
    isConnected: () => socket.connected,
    connect: (sessionToken) => {
      if (sessionToken === currentToken) return;
      currentToken = sessionToken;
      socket.auth = { sessionToken };
      socket.disconnect().connect();
    },
    joinRoom: (request) => {
      requests.add(request);
      sendJoin(request);
      return () => {
        requests.delete(request);
        const isStillRequested = [...requests].some(({ room }) => room === request.room);
        if (socket.connected && !isStillRequested) socket.emit('room:leave', request);
      };
    },
  };
}
