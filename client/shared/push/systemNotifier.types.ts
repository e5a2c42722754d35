import type { PushService } from './pushService';

export interface SystemNotification {
  /** A notification replaces a displayed one with the same tag. */
  tag: string;
  category: 'urgent' | 'call' | 'update';
  title: string;
  body: string;
  timestamp: number;
  jumpLink: string;
}

export interface SystemNotifierCallbacks {
  onPress: (jumpLink: string) => void;
  /** Runs when the system gives a suspended app time to fetch. */
  onBackgroundFetch: () => Promise<void>;
}

/** The operating system's or the browser's notification API. */
export interface SystemNotifier extends Pick<PushService, 'hasPermission' | 'openSettings'> {
  requestPermission: () => Promise<boolean>;
  showNotification: (notification: SystemNotification) => Promise<void>;
  clearNotifications: () => Promise<void>;
  /** Calls `onPress` if a notification launched the app. */
  emitLaunchPress?: () => Promise<void>;
  /** Idempotent, and repeated on each return to the foreground. */
  startBackgroundDelivery?: () => Promise<void>;
  stopBackgroundDelivery?: () => Promise<void>;
}
