import { showToast } from '@/components/ui';
import type {
  SystemNotification,
  SystemNotifier,
  SystemNotifierCallbacks,
} from './systemNotifier.types';

/** Plain-HTTP pages and iOS browsers have no Notification API. They show a toast, with no permission. */
const HAS_NOTIFICATION_API = isSecureContext && 'Notification' in window;

function showInPage({ title, body, category }: SystemNotification): void {
  showToast(`${title}. ${body}`, category === 'urgent' ? 'danger' : 'info');
}

export function createSystemNotifier({ onPress }: SystemNotifierCallbacks): SystemNotifier {
  const notificationsByTag = new Map<string, Notification>();

  function showInSystem({ tag, category, title, body, jumpLink }: SystemNotification): void {
    // A replacement by tag alone is silent, which suits only the same push from a second tab.
    notificationsByTag.get(tag)?.close();
    const notification = new Notification(title, {
      tag,
      body,
      icon: '/favicon.ico',
      requireInteraction: category === 'urgent',
    });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      onPress(jumpLink);
    });
    notificationsByTag.set(tag, notification);
  }

  async function clearNotifications(): Promise<void> {
    for (const notification of notificationsByTag.values()) notification.close();
    notificationsByTag.clear();
  }
  // No later page can close this page's notifications or receive their clicks.
  addEventListener('pagehide', clearNotifications);

  return {
    hasPermission: async () => !HAS_NOTIFICATION_API || Notification.permission === 'granted',
    requestPermission: async () =>
      !HAS_NOTIFICATION_API || (await Notification.requestPermission()) === 'granted',
    showNotification: async (notification) => {
      if (!HAS_NOTIFICATION_API) return showInPage(notification);
      try {
        showInSystem(notification);
      } catch {
        // Chrome on Android exposes the constructor, but throws when a page calls it.
        showInPage(notification);
      }
    },
    clearNotifications,
    openSettings: null,
  };
}
