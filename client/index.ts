import '@expo/metro-runtime';
import { getApiUrl } from '@/shared/api/apiUrl';
import { startCrashReporter } from '@/shared/crash/startCrashReporter';
import { createSocketPush } from '@/shared/push/socketPush';
import { createSocketRealtime } from '@/shared/realtime/socketRealtime';
import { registerApp } from '@/shared/services/registerApp';

const crashReporter = startCrashReporter();
const apiUrl = getApiUrl();
const realtime = createSocketRealtime(apiUrl);
registerApp({ apiUrl, realtime, push: createSocketPush(realtime), crashReporter });
