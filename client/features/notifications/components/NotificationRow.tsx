import type { Notification } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, createThemedStyles, Icon, Row, Text, useColors } from '@/components/ui';
import { radius, spacing } from '@/constants/tokens';
import { useNotificationCaption } from '../hooks/useNotifications';
import { getNotificationBadge } from '../notificationLabels';
import { cacheNotification } from '../services/notification.service';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, title, body, read } = notification;
  const styles = useStyles();
  const caption = useNotificationCaption(notification);
  const { icon, tone } = getNotificationBadge(notification);
  const { tones } = useColors();
  const openDetail = (): void => {
    cacheNotification(notification);
    router.push(`/notifications/${id}`);
  };

  return (
    <Card onPress={openDetail}>
      <Row gap="md" align="flex-start">
        <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} color={tones[tone].text} />
        </View>
        <Column gap="xs" isFlexible>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          <Text variant="small" isSecondary numberOfLines={2}>
            {body}
          </Text>
          <Row justify="space-between">
            <Text variant="caption" isSecondary>
              {caption}
            </Text>
            {!read && (
              <Row gap="xs">
                <View style={styles.unreadDot} />
                <Text variant="caption" color={tones.accent.text}>
                  Unread
                </Text>
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { padding: spacing.sm, borderRadius: radius.full },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
