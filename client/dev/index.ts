import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createSocketRealtime } from '@/shared/realtime/socketRealtime';
import { registerApp } from '@/shared/services/registerApp';
import { createInProcessRealtime } from './inProcessRealtime';

const API_PORT = 3000;

// The dev API runs on the computer that serves this bundle.
const host =
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${host}:${API_PORT}`;

registerApp({ apiUrl, realtime: createInProcessRealtime(createSocketRealtime(apiUrl)) });
