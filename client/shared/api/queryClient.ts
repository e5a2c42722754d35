import { notifyManager, QueryClient, type QueryKey } from '@tanstack/react-query';

/** Sockets keep data fresh; this only bounds how old a newly opened screen's data can be. */
const STALE_TIME_MS = 5000;

// React Query's default network mode would hold a write made offline and send it later.
const NO_QUEUEING = { networkMode: 'always', retry: false } as const;

// With the default timer, a double tap can land before the button has become disabled.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export const queryClient = new QueryClient({
  defaultOptions: { queries: { ...NO_QUEUEING, staleTime: STALE_TIME_MS }, mutations: NO_QUEUEING },
});

export const ACCOUNT_KEY = ['account'];

/** Staff data of one clinic. It is dropped when the membership ends or its role changes. */
export function getClinicKey(clinicId: string, ...parts: unknown[]): QueryKey {
  return ['clinic', clinicId, ...parts];
}

/** Staff data that derives from schedules or appointments. It is refetched when any of them changes. */
export function getQueueDataKey(clinicId: string, ...parts: unknown[]): QueryKey {
  return getClinicKey(clinicId, 'queue-data', ...parts);
}

/** Refetches matching queries. A first load in flight is restarted, because it may predate the change. */
export async function refreshQueries(queryKey: QueryKey = []): Promise<void> {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}
