import { create } from 'zustand';

interface ConnectionState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
  /** A request failed or timed out, and shown data has not been refetched since. */
  isDataStale: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
  isDataStale: false,
}));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isDeviceOnline && state.isServerReachable);
}
