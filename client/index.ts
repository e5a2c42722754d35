import '@expo/metro-runtime';
import { getApiUrl } from '@/shared/api/apiUrl';
import { createSocketRealtime } from '@/shared/realtime/socketRealtime';
import { registerApp } from '@/shared/services/registerApp';

const apiUrl = getApiUrl();
registerApp({ apiUrl, realtime: createSocketRealtime(apiUrl) });
