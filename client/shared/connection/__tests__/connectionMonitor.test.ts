import { EventEmitter } from 'eventemitter3';
import { addNetworkStateListener } from 'expo-network';
import { httpClient } from '@/shared/api/client';
import { startConnectionMonitor } from '../connectionMonitor';
import { useConnectionStore } from '../connectionStore';

const CHECK_INTERVAL_MS = 2000;
let realtime, probe, stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  realtime = { events: new EventEmitter(), isConnected: jest.fn(() => true) };
  probe = jest.spyOn(httpClient, 'get').mockResolvedValue({});
  stopMonitor = startConnectionMonitor(realtime);
});

afterEach(() => {
  stopMonitor();
  probe.mockRestore();
});

test('a healthy connection sends no probes', async () => {
  await jest.advanceTimersByTimeAsync(5 * CHECK_INTERVAL_MS);
  expect(probe).not.toHaveBeenCalled();
});

test('a server that answers one probe while shutting down is still found unreachable', async () => {
  realtime.isConnected.mockReturnValue(false);
  probe.mockResolvedValueOnce({}).mockRejectedValue(new Error('ECONNREFUSED'));
  realtime.events.emit('connection:changed', false);
  await jest.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);
  expect(useConnectionStore.getState()).toMatchObject({
    isServerReachable: false,
    isDataStale: true,
  });

  probe.mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);
  expect(useConnectionStore.getState()).toMatchObject({
    isServerReachable: true,
    isDataStale: false,
  });
});

test('a LAN without internet counts as online', async () => {
  await jest.advanceTimersByTimeAsync(0);
  const [reportNetworkState] = addNetworkStateListener.mock.lastCall;
  reportNetworkState({ isConnected: false });
  expect(useConnectionStore.getState()).toMatchObject({ isDeviceOnline: false, isDataStale: true });
  reportNetworkState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(useConnectionStore.getState()).toMatchObject({ isDeviceOnline: true, isDataStale: false });
});

test('without a network, a server on localhost counts as online once it answers', async () => {
  httpClient.defaults.baseURL = 'http://localhost:3000/api';
  await jest.advanceTimersByTimeAsync(0);
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  delete httpClient.defaults.baseURL;
  expect(useConnectionStore.getState().isServerReachable).toBe(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(useConnectionStore.getState()).toEqual(useConnectionStore.getInitialState());
});
