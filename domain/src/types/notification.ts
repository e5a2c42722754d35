import type { DevicePlatform, NotificationKind } from './enums';
import type { Page } from './envelope';

export interface Notification {
  id: string;
  userId: string;
  clinicId: string;
  title: string;
  body: string;
  kind: NotificationKind;
  /** A routine `queue_call` refers to its schedule, an urgent one to its appointment. */
  refType: 'schedule' | 'appointment' | null;
  refId: string | null;
  read: boolean;
  createdAt: string;
}

export interface NotificationPage extends Page<Notification> {
  unreadCount: number;
}

export interface DeviceRegistration {
  id: string;
  userId: string;
  pushToken: string;
  platform: DevicePlatform;
  enabled: boolean;
}
