import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_PAGE_SIZE, type Notification } from '@turnwell/domain';
import { getCategory, getTag } from './systemNotification';

/** What this device has already displayed or skipped. It outlives a restart, and holds no text. */
export interface DeliveryLog {
  /** Newest first. */
  entries: Pick<Notification, 'id' | 'createdAt'>[];
  /** Everything up to this instant of the server's clock counts as handled. */
  handledUntil: string;
}

const STORAGE_KEY = 'turnwell.push-log';

export async function readDeliveryLog(): Promise<DeliveryLog | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
}

export function writeDeliveryLog(log: DeliveryLog): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(log));
}

export function deleteDeliveryLog(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export function isHandled(log: DeliveryLog, { id, createdAt }: Notification): boolean {
  return createdAt <= log.handledUntil || log.entries.some((entry) => entry.id === id);
}

/** Ids are kept, and not only the latest instant, because notifications can arrive out of order. */
export function addToLog(log: DeliveryLog, notifications: Notification[]): DeliveryLog {
  const entries = notifications
    .filter((notification) => !isHandled(log, notification))
    .map(({ id, createdAt }) => ({ id, createdAt }))
    .concat(log.entries)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  return {
    entries: entries.slice(0, MAX_PAGE_SIZE),
    handledUntil: entries[MAX_PAGE_SIZE]?.createdAt ?? log.handledUntil,
  };
}

/**
 * Those of `notifications` (newest first) to display, oldest first. A routine call is saved as
 * read, so each schedule's latest one is displayed regardless of `read`.
 */
export function selectUndelivered(log: DeliveryLog, notifications: Notification[]): Notification[] {
  const tags = notifications.map(getTag);
  return notifications
    .filter(
      (notification, index) =>
        tags.indexOf(getTag(notification)) === index &&
        (!notification.read || getCategory(notification) === 'call') &&
        !isHandled(log, notification),
    )
    .reverse();
}
