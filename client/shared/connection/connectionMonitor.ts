import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { httpClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import { PATHS } from '../api/paths';
import { queryClient, refreshQueries } from '../api/queryClient';
import type { RealtimeService } from '../realtime/realtimeService';
import { useConnectionStore } from './connectionStore';

const RECOVERY_INTERVAL_MS = 2000;
const PROBE_TIMEOUT_MS = 5000;
const LOCALHOST_URL = /^https?:\/\/localhost[:/]/;

async function probeServer(): Promise<boolean> {
  const isServerReachable = await httpClient
    .get(PATHS.health, { timeout: PROBE_TIMEOUT_MS, validateStatus: (status) => status < 500 })
    .then(
      () => true,
      () => false,
    );
  useConnectionStore.setState({
    isServerReachable,
    ...(!isServerReachable && { isDataStale: true }),
  });
  return isServerReachable;
}

async function refetchStaleData(): Promise<void> {
  if (!(await probeServer())) return;
  await refreshQueries();
  const hasTimeout = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .some(({ state }) => getErrorCode(state.error) === 'timeout');
  useConnectionStore.setState(({ isServerReachable, isDeviceOnline }) => ({
    isDataStale: hasTimeout || !isServerReachable || !isDeviceOnline,
  }));
}

/** Tracks the network and the server, and refetches when both are back. Returns a function that stops it. */
export function startConnectionMonitor(realtime: RealtimeService): () => void {
  let activeCheck: Promise<unknown> | null = null;
  // Probing continues while the socket is down: a server that is shutting down may answer the first probe.
  const checkConnection = (): void => {
    const { isDeviceOnline, isDataStale } = useConnectionStore.getState();
    if (!isDeviceOnline || (!isDataStale && realtime.isConnected())) return;
    activeCheck ??= (isDataStale ? refetchStaleData() : probeServer()).finally(
      () => (activeCheck = null),
    );
  };
  // `isInternetReachable` is ignored: a clinic's server may be on a LAN without internet.
  const handleNetworkState = ({ isConnected = true }: NetworkState): void => {
    // A server on localhost needs no network, so there the next probe decides.
    const needsProbe = !isConnected && LOCALHOST_URL.test(httpClient.defaults.baseURL ?? '');
    useConnectionStore.setState({
      isDeviceOnline: isConnected || needsProbe,
      ...(!isConnected && { isDataStale: true }),
      ...(needsProbe && { isServerReachable: false }),
    });
    if (useConnectionStore.getState().isDataStale) checkConnection();
  };

  void getNetworkStateAsync().then(handleNetworkState);
  const subscriptions = [
    addNetworkStateListener(handleNetworkState),
    AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active')),
  ];
  const timer = setInterval(checkConnection, RECOVERY_INTERVAL_MS);
  realtime.events.on('connection:changed', checkConnection);
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    clearInterval(timer);
    realtime.events.off('connection:changed', checkConnection);
  };
}
