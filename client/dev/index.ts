import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { showToast } from '@/components/ui';
import { fetchNotification } from '@/features/notifications/services/notification.service';
import { createSocketRealtime } from '@/shared/realtime/socketRealtime';
import { registerApp } from '@/shared/services/registerApp';
import { createFakePush } from './fakePush';
import { createInProcessRealtime } from './inProcessRealtime';

const API_PORT = 3000;

// The dev API runs on the computer that serves this bundle.
const host =
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${host}:${API_PORT}`;

const realtime = createInProcessRealtime(createSocketRealtime(apiUrl));

// Dev devices share the fake's fixed token, so `push:message` would reach only the last to register.
const push = createFakePush();
realtime.events.on('notification:created', ({ id }) => {
  if (push.isEnabled) fetchNotification(id).then(push.fireNotification, console.warn);
});
push.onReceive(({ title, body }) => showToast(`${title}. ${body}`, 'info'));

registerApp({ apiUrl, realtime, push, crashReporter: null });
