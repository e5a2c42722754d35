import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList, Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useWrite } from '@/shared/hooks/useWrite';
import { usePushSettings } from '@/shared/push/pushSettings';
import { NotificationRow } from '../components/NotificationRow';
import { useUnreadCount } from '../hooks/useNotifications';
import {
  FEED_KEY,
  fetchNotifications,
  markAllNotificationsRead,
} from '../services/notification.service';

export function NotificationsScreen(): ReactNode {
  const query = usePagedQuery({
    queryKey: [...FEED_KEY, 'list'],
    fetchPage: (cursor) => fetchNotifications({ cursor }),
  });
  const unreadCount = useUnreadCount();
  const isPushEnabled = usePushSettings(({ pushToken }) => pushToken !== null);
  const markAllRead = useWrite(markAllNotificationsRead);
  const pushStatus = isPushEnabled ? 'Push is on' : 'Push is off';

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount ? `${unreadCount} unread · ${pushStatus}` : pushStatus}
      isTab
      isFixed
      footer={
        Boolean(unreadCount) && (
          <Button
            label="Mark all read"
            icon="check"
            isWrite
            isLoading={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={{
          icon: 'bell',
          title: 'No notifications yet',
          message: 'Delays, cancellations, calls and new bookings will be listed here.',
          action: !isPushEnabled && {
            label: 'Turn on push in More',
            onPress: () => router.navigate('/more'),
          },
        }}
      />
    </Screen>
  );
}
