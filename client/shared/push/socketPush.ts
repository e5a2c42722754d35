import { MAX_PAGE_SIZE, type Notification, type NotificationPage } from '@turnwell/domain';
import { EventEmitter } from 'eventemitter3';
import { AppState } from 'react-native';
import { sendRequest } from '../api/client';
import { ApiError } from '../api/errors';
import { PATHS } from '../api/paths';
import { generateRandomKey } from '../randomKey';
import type { RealtimeService } from '../realtime/realtimeService';
import { tokenStorage } from '../session/tokenStorage';
import {
  addToLog,
  deleteDeliveryLog,
  isHandled,
  readDeliveryLog,
  selectUndelivered,
  writeDeliveryLog,
} from './deliveryLog';
import type { PushService } from './pushService';
import { toSystemNotification } from './systemNotification';
import { createSystemNotifier } from './systemNotifier';

const TOKEN_STORAGE_KEY = 'turnwell.push-token';
const CATCH_UP_PAGE_SIZE = 20;

async function getInstallationToken(): Promise<string> {
  const pushToken = (await tokenStorage.getItem(TOKEN_STORAGE_KEY)) ?? generateRandomKey();
  await tokenStorage.setItem(TOKEN_STORAGE_KEY, pushToken);
  return pushToken;
}

async function fetchLatest(limit: number): Promise<Notification[]> {
  return (await sendRequest<NotificationPage>('GET', PATHS.notifications, { query: { limit } }))
    .items;
}

/** Push over the app's own socket. It runs outside React, which Android unmounts in the background. */
export function createSocketPush(realtime: RealtimeService): PushService {
  const events = new EventEmitter<{ receive: [Notification]; press: [string] }>();
  const pressedLinks = new Set<string>();
  const timestampsByTag = new Map<string, number>();
  let pendingLink: string | null = null;
  let isEnabled = false;
  let lastTask: Promise<unknown> = Promise.resolve();
  const notifier = createSystemNotifier({ onPress: handlePress, onBackgroundFetch: showMissed });

  /** Runs changes to the log and the display one at a time. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function handlePress(jumpLink: string): void {
    // Android can report one tap both as an event and as the launch notification.
    if (pressedLinks.has(jumpLink)) return;
    pressedLinks.add(jumpLink);
    if (!events.emit('press', jumpLink)) pendingLink = jumpLink;
  }

  async function showOnce(notifications: Notification[]): Promise<void> {
    const log = await readDeliveryLog();
    if (!isEnabled || !log) return;
    for (const notification of selectUndelivered(log, notifications)) {
      const systemNotification = toSystemNotification(notification);
      const { tag, timestamp } = systemNotification;
      if (timestamp < (timestampsByTag.get(tag) ?? 0)) continue;
      timestampsByTag.set(tag, timestamp);
      await notifier.showNotification(systemNotification);
      if (isEnabled) events.emit('receive', notification);
    }
    await writeDeliveryLog(addToLog(log, notifications));
  }

  async function showMissed(): Promise<void> {
    const log = await enqueueTask(readDeliveryLog);
    if (!isEnabled || !log) return;
    const firstPage = await fetchLatest(CATCH_UP_PAGE_SIZE);
    const lastItem = firstPage[CATCH_UP_PAGE_SIZE - 1];
    const notifications =
      lastItem && !isHandled(log, lastItem) ? await fetchLatest(MAX_PAGE_SIZE) : firstPage;
    await enqueueTask(() => showOnce(notifications));
  }

  /** After a failed request, the next reconnect or return to the foreground tries again. */
  function startCatchUp(): void {
    void showMissed().catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
    });
  }

  async function resumeDelivery(): Promise<void> {
    if (!isEnabled || !(await readDeliveryLog())) return;
    startCatchUp();
    await notifier.startBackgroundDelivery?.();
  }

  /** Notifications from before push was turned on are not displayed. */
  async function startDelivery(): Promise<void> {
    if (!(await readDeliveryLog())) {
      const [latest] = await fetchLatest(1);
      await writeDeliveryLog({ entries: [], handledUntil: latest?.createdAt ?? '' });
    }
    await resumeDelivery();
  }

  async function stopDelivery(): Promise<void> {
    pendingLink = null;
    timestampsByTag.clear();
    await deleteDeliveryLog();
    await notifier.clearNotifications();
    await notifier.stopBackgroundDelivery?.();
  }

  realtime.events.on('push:message', (message) => void enqueueTask(() => showOnce([message])));
  realtime.events.on('connection:changed', (isConnected) => isConnected && startCatchUp());
  realtime.events.on('data:stale', startCatchUp);
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void enqueueTask(resumeDelivery);
  });

  return {
    hasPermission: notifier.hasPermission,
    openSettings: notifier.openSettings,
    register: async () =>
      (await notifier.requestPermission())
        ? { status: 'granted', pushToken: await getInstallationToken() }
        : { status: 'denied' },
    setEnabled: (value) => {
      isEnabled = value;
      return enqueueTask(value ? startDelivery : stopDelivery);
    },
    onReceive: (listener) => {
      events.on('receive', listener);
      return () => void events.off('receive', listener);
    },
    onPress: (listener) => {
      events.on('press', listener);
      if (pendingLink) listener(pendingLink);
      pendingLink = null;
      void notifier.emitLaunchPress?.();
      return () => void events.off('press', listener);
    },
  };
}
