import type { Notification, NotificationPage } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { queryClient, refreshQueries } from '@/shared/api/queryClient';

export const FEED_KEY = ['notifications', 'feed'];

export function getNotificationKey(id: string): string[] {
  return ['notifications', 'detail', id];
}

export function fetchNotifications(query: {
  cursor?: string | null;
  limit?: number;
}): Promise<NotificationPage> {
  return sendRequest('GET', PATHS.notifications, { query });
}

export function fetchNotification(id: string): Promise<Notification> {
  return sendRequest('GET', PATHS.notification, { pathParams: { id } });
}

export function cacheNotification(notification: Notification): void {
  queryClient.setQueryData(getNotificationKey(notification.id), notification);
}

/** Refetches the list and the unread count. */
export function refreshFeed(): Promise<void> {
  return refreshQueries(FEED_KEY);
}

export async function markNotificationRead(id: string): Promise<void> {
  cacheNotification(await sendRequest('POST', PATHS.notificationRead, { pathParams: { id } }));
  await refreshFeed();
}

export async function markAllNotificationsRead(): Promise<void> {
  await sendRequest('POST', PATHS.notificationsReadAll);
  await refreshFeed();
}
