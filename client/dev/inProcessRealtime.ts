import { EventEmitter } from 'eventemitter3';
import type { RealtimeEvents, RealtimeService } from '@/shared/realtime/realtimeService';

/**
 * A RealtimeService whose events are fired in this process, with `events.emit`. Given `upstream`,
 * it also carries that service's events, so that two dev devices follow each other.
 */
export function createInProcessRealtime(
  upstream?: RealtimeService,
): RealtimeService & { rooms: string[] } {
  const rooms: string[] = [];
  return {
    rooms,
    events: upstream?.events ?? new EventEmitter<RealtimeEvents>(),
    connect: (sessionToken) => upstream?.connect(sessionToken),
    isConnected: () => upstream?.isConnected() ?? true,
    joinRoom: (request) => {
      rooms.push(request.room);
      const leaveUpstream = upstream?.joinRoom(request);
      return () => {
        rooms.splice(rooms.indexOf(request.room), 1);
        leaveUpstream?.();
      };
    },
  };
}
