import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce, useDebouncedCallback } from 'use-debounce';
import { isRefusal } from '@/shared/api/errors';
import { refreshQueries } from '@/shared/api/queryClient';
import { useIsOnline } from '@/shared/connection/connectionStore';
import { useIsRealtimeConnected, useRealtimeEvent, useRoom } from '@/shared/realtime/hooks';

const REFETCH_INTERVAL_MS = 30_000;
const REJOIN_DELAY_MS = 3000;
/** A socket that connects within this time, as on a first load, is not reported as down. */
const RECONNECT_GRACE_MS = 1000;

interface LiveQueryOptions<Data> {
  queryKey: QueryKey;
  fetchData: () => Promise<Data>;
  room: string;
  displayKey?: string;
}

export interface LiveQuery<Data> {
  /** Undefined until the server has answered; null while it refuses access. */
  data: Data | null | undefined;
  /** Device time at which `data` arrived. */
  receivedAt: number;
  isReconnecting: boolean;
  refetch: () => unknown;
}

/** A public read that runs unattended: it polls, stays in its room, and resumes after a refusal. */
export function useLiveQuery<Data>({
  queryKey,
  fetchData,
  room,
  displayKey,
}: LiveQueryOptions<Data>): LiveQuery<Data> {
  const { data, dataUpdatedAt, isError, isFetched } = useQuery({
    queryKey,
    // A refusal replaces the cached data, so a later connection failure cannot bring it back.
    queryFn: () =>
      fetchData().catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error))),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
  const refetch = (): Promise<void> => refreshQueries(queryKey);

  const [isRevoked, setIsRevoked] = useState(false);
  const scheduleRejoin = useDebouncedCallback(() => setIsRevoked(false), REJOIN_DELAY_MS);
  useRoom(data === null || isRevoked ? null : room, refetch, displayKey);
  useRealtimeEvent('room:revoked', (revocation) => {
    if (revocation.room !== room) return;
    setIsRevoked(true);
    scheduleRejoin();
  });

  const isOnline = useIsOnline();
  const isDown = !useIsRealtimeConnected() || !isOnline || isError;
  const [hasStayedDown] = useDebounce(isDown && isFetched, RECONNECT_GRACE_MS);
  return { data, receivedAt: dataUpdatedAt, isReconnecting: isDown && hasStayedDown, refetch };
}
