import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { formatDateTime, type Notification } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useIsOnline } from '@/shared/connection/connectionStore';
import { useAccount, useMembership } from '@/shared/session/membership';
import { useIsSignedIn } from '@/shared/session/sessionStore';
import {
  FEED_KEY,
  fetchNotification,
  fetchNotifications,
  getNotificationKey,
  markNotificationRead,
} from '../services/notification.service';

export function useUnreadCount(): number | undefined {
  return useQuery({
    queryKey: [...FEED_KEY, 'unread-count'],
    queryFn: async () => (await fetchNotifications({ limit: 1 })).unreadCount,
    enabled: useIsSignedIn(),
  }).data;
}

/** Loads the route's notification and marks it read. */
export function useOpenedNotification(): UseQueryResult<Notification> {
  const { notificationId } = useLocalSearchParams<{ notificationId: string }>();
  const query = useQuery({
    queryKey: getNotificationKey(notificationId),
    queryFn: () => fetchNotification(notificationId),
  });
  const shouldMarkRead = useIsOnline() && query.data?.read === false;
  useEffect(() => {
    // After a failure the unread dot stays, which needs no message.
    if (shouldMarkRead) markNotificationRead(notificationId).catch(() => undefined);
  }, [notificationId, shouldMarkRead]);
  return query;
}

/** The time in the notification's own clinic, which is named if the user has several. */
export function useNotificationCaption({ clinicId, createdAt }: Notification): string {
  const currentMembership = useMembership();
  const memberships = useAccount().data?.memberships ?? [];
  const { timezone, clinicName } =
    memberships.find((membership) => membership.clinicId === clinicId) ?? currentMembership;
  const time = formatDateTime(createdAt, timezone);
  return memberships.length > 1 ? `${time} · ${clinicName}` : time;
}
