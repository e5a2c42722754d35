import type { RoomRequest } from '@turnwell/domain';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices } from '../services/appServices';
import type { RealtimeEvents } from './realtimeService';

export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  name: Name,
  listener: RealtimeEvents[Name],
): void {
  const { events } = useServices().realtime;
  const handleEvent = useEffectEvent(listener as (payload?: unknown) => void);
  useEffect(() => {
    const forwardEvent = (payload?: unknown): void => handleEvent(payload);
    events.on<keyof RealtimeEvents>(name, forwardEvent);
    return () => void events.off<keyof RealtimeEvents>(name, forwardEvent);
  }, [events, name]);
}

/**
 * Stays in `room` while mounted; null joins none. `refetch` runs whenever events may have been
 * missed: after each join, and when access is lost. A refused room is not asked for again until
 * `room` changes or the socket reconnects.
 */
export function useRoom(
  room: string | null,
  refetch: () => unknown,
  displayKey?: RoomRequest['displayKey'],
): void {
  const { realtime } = useServices();
  useEffect(
    () => (room ? realtime.joinRoom({ room, displayKey }) : undefined),
    [realtime, room, displayKey],
  );
  useRealtimeEvent('room:joined', (joinedRoom) => joinedRoom === room && refetch());
  useRealtimeEvent('room:revoked', (revocation) => revocation.room === room && refetch());
}

export function useIsRealtimeConnected(): boolean {
  const { events, isConnected } = useServices().realtime;
  const subscribe = useCallback(
    (onChange: () => void) => {
      events.on('connection:changed', onChange);
      return () => events.off('connection:changed', onChange);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, isConnected);
}
