import type { Notification } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { getVisibleData, QueryView, Screen } from '@/components/layout';
import { Badge, Button, Card, Row, Text } from '@/components/ui';
import { createJumpLink, openJumpLink } from '@/shared/push/jumpLink';
import { useNotificationCaption, useOpenedNotification } from '../hooks/useNotifications';
import { getNotificationBadge } from '../notificationLabels';

function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  return (
    <Card gap="sm">
      <Row>
        <Badge {...getNotificationBadge(notification)} />
      </Row>
      <Text role="heading" aria-level={2} variant="heading">
        {notification.title}
      </Text>
      <Text selectable>{notification.body}</Text>
      <Text variant="small" isSecondary>
        Sent {useNotificationCaption(notification)}
      </Text>
    </Card>
  );
}

export function NotificationDetailScreen(): ReactNode {
  const query = useOpenedNotification();
  const notification = getVisibleData(query);
  return (
    <Screen
      title="Notification"
      footer={
        notification?.refType && (
          <Button
            label={`Open ${notification.refType}`}
            variant="main"
            icon="arrow-right"
            onPress={() => openJumpLink(createJumpLink(notification.id))}
          />
        )
      }
    >
      <QueryView query={query}>{(data) => <NotificationCard notification={data} />}</QueryView>
    </Screen>
  );
}
