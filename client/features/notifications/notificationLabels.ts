import type { Notification, NotificationKind } from '@turnwell/domain';
import type { BadgeProps } from '@/components/ui';
import { getCategory } from '@/shared/push/systemNotification';

const KIND_BADGES: Record<NotificationKind, Required<BadgeProps>> = {
  schedule_change: { label: 'Schedule change', tone: 'warning', icon: 'clock' },
  queue_call: { label: 'Queue call', tone: 'success', icon: 'volume-2' },
  assignment: { label: 'Assignment', tone: 'info', icon: 'clipboard' },
};

export function getNotificationBadge(notification: Notification): Required<BadgeProps> {
  return getCategory(notification) === 'urgent'
    ? { label: 'Urgent', tone: 'danger', icon: 'alert-triangle' }
    : KIND_BADGES[notification.kind];
}
