import type { Notification } from '@turnwell/domain';
import { createJumpLink } from './jumpLink';
import type { SystemNotification } from './systemNotifier.types';

export function getCategory({ kind, refType }: Notification): SystemNotification['category'] {
  if (kind !== 'queue_call') return 'update';
  return refType === 'schedule' ? 'call' : 'urgent';
}

/** Routine calls of one schedule share a tag. Every other notification has its own. */
export function getTag(notification: Notification): string {
  return getCategory(notification) === 'call' ? `call-${notification.refId}` : notification.id;
}

export function toSystemNotification(notification: Notification): SystemNotification {
  return {
    tag: getTag(notification),
    category: getCategory(notification),
    title: notification.title,
    body: notification.body,
    timestamp: Date.parse(notification.createdAt),
    jumpLink: createJumpLink(notification.id),
  };
}
