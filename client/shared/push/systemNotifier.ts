import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { openSettings } from 'expo-linking';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { brandColors } from '@/constants/colors';
import type {
  SystemNotification,
  SystemNotifier,
  SystemNotifierCallbacks,
} from './systemNotifier.types';

type BackgroundDelivery = Pick<
  SystemNotifier,
  'startBackgroundDelivery' | 'stopBackgroundDelivery'
>;

const CATCH_UP_TASK_NAME = 'turnwell.push-catch-up';
const CATCH_UP_INTERVAL_MINUTES = 15;

const ANDROID_CHANNELS = {
  urgent: { name: 'Urgent patients', importance: AndroidImportance.HIGH, sound: 'default' },
  call: { name: 'Token calls', importance: AndroidImportance.DEFAULT, sound: 'default' },
  update: { name: 'Schedules and bookings', importance: AndroidImportance.HIGH, sound: 'default' },
  connection: { name: 'Background connection', importance: AndroidImportance.LOW, badge: false },
};

/** Creates the channel if it is missing. On iOS, notifee ignores both the call and its result. */
async function prepareAndroidOptions(
  id: keyof typeof ANDROID_CHANNELS,
): Promise<NotificationAndroid> {
  return {
    channelId: await notifee.createChannel({ id, ...ANDROID_CHANNELS[id] }),
    // Expo generates this resource from `android.adaptiveIcon.monochromeImage`.
    smallIcon: 'ic_launcher_monochrome',
    color: brandColors.navy,
    visibility: AndroidVisibility.PUBLIC,
    pressAction: { id: 'default' },
  };
}

async function showNotification(notification: SystemNotification): Promise<void> {
  const { tag, category, title, body, timestamp, jumpLink } = notification;
  await notifee.displayNotification({
    id: tag,
    title,
    // Android renders the body as HTML, and a doctor's name is user input.
    body: Platform.OS === 'android' ? body.replace(/&/g, '&amp;').replace(/</g, '&lt;') : body,
    data: { jumpLink },
    android: { ...(await prepareAndroidOptions(category)), timestamp, showTimestamp: true },
    ios: { sound: 'default' },
  });
}

/**
 * The service keeps the process and its socket alive. Its task stays pending until the service
 * stops, because React Native runs background timers, which reconnect the socket, only during one.
 */
function createForegroundService(): BackgroundDelivery {
  const taskResolvers: (() => void)[] = [];
  notifee.registerForegroundService(() => new Promise((resolve) => taskResolvers.push(resolve)));
  return {
    startBackgroundDelivery: async () => {
      // Android 12 and later refuse to start a foreground service from the background.
      if (AppState.currentState !== 'active') return;
      // For a running service, the same id only updates its notification.
      await notifee.displayNotification({
        id: 'connection',
        title: 'Notifications are on',
        body: 'Turnwell stays connected to your clinic. Turn this off in More.',
        android: {
          ...(await prepareAndroidOptions('connection')),
          ongoing: true,
          asForegroundService: true,
          // Must match the type that plugins/withPushDelivery.js writes to the manifest.
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
        },
      });
    },
    stopBackgroundDelivery: async () => {
      await notifee.stopForegroundService();
      for (const resolveTask of taskResolvers.splice(0)) resolveTask();
    },
  };
}

function createBackgroundTask(onBackgroundFetch: () => Promise<void>): BackgroundDelivery {
  defineTask(CATCH_UP_TASK_NAME, () =>
    onBackgroundFetch().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    startBackgroundDelivery: () =>
      registerTaskAsync(CATCH_UP_TASK_NAME, { minimumInterval: CATCH_UP_INTERVAL_MINUTES }),
    stopBackgroundDelivery: () => unregisterTaskAsync(CATCH_UP_TASK_NAME),
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call while the bundle loads: the system runs the handlers without mounting a component. */
export function createSystemNotifier({
  onPress,
  onBackgroundFetch,
}: SystemNotifierCallbacks): SystemNotifier {
  const emitPress = (notification: Notification | undefined): void => {
    const jumpLink = notification?.data?.jumpLink;
    if (typeof jumpLink === 'string') onPress(jumpLink);
  };
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) emitPress(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  const commonMethods = {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    showNotification,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
  };
  // iOS reports the launch tap as an ordinary event.
  if (Platform.OS === 'ios')
    return { ...commonMethods, ...createBackgroundTask(onBackgroundFetch), openSettings };
  return {
    ...commonMethods,
    ...createForegroundService(),
    openSettings: () => notifee.openNotificationSettings(),
    emitLaunchPress: async () => emitPress((await notifee.getInitialNotification())?.notification),
  };
}
