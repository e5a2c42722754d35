import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { sendRequest } from '../api/client';
import { PATHS } from '../api/paths';
import { useSessionStore } from '../session/sessionStore';
import { tokenStorage } from '../session/tokenStorage';
import type { PushService } from './pushService';

interface PushSettings {
  /** The token with which the current session receives push; null while push is off. */
  pushToken: string | null;
  /** Users who turned the switch on here. Their next session on this device gets push too. */
  optedInUserIds: string[];
  isPermissionDenied: boolean;
}

export const usePushSettings = create<PushSettings>()(
  persist(
    (): PushSettings => ({ pushToken: null, optedInUserIds: [], isPermissionDenied: false }),
    {
      name: 'turnwell.push',
      storage: createJSONStorage(() => tokenStorage),
    },
  ),
);

function setOptIn(userId: string, isOptedIn: boolean): void {
  const otherIds = usePushSettings.getState().optedInUserIds.filter((id) => id !== userId);
  usePushSettings.setState({ optedInUserIds: isOptedIn ? [...otherIds, userId] : otherIds });
}

function saveDeviceRegistration(pushToken: string, enabled: boolean): Promise<unknown> {
  return sendRequest('PUT', PATHS.device, { body: { pushToken, platform: Platform.OS, enabled } });
}

function stopPush(push: PushService, isPermissionDenied = false): Promise<void> {
  usePushSettings.setState({ pushToken: null, isPermissionDenied });
  return push.setEnabled(false);
}

export async function enablePush(push: PushService, userId: string): Promise<void> {
  const registration = await push.register();
  if (registration.status === 'denied') {
    await stopPush(push, true);
  } else {
    const { sessionToken } = useSessionStore.getState();
    await saveDeviceRegistration(registration.pushToken, true);
    await push.setEnabled(true).catch(async (error: unknown) => {
      await stopPush(push);
      throw error;
    });
    if (sessionToken !== useSessionStore.getState().sessionToken) return;
    usePushSettings.setState({ pushToken: registration.pushToken, isPermissionDenied: false });
  }
  // Also after a denial, so that allowing notifications in the system settings is enough.
  setOptIn(userId, true);
}

export async function disablePush(push: PushService, userId: string): Promise<void> {
  const { pushToken } = usePushSettings.getState();
  if (pushToken) await saveDeviceRegistration(pushToken, false);
  setOptIn(userId, false);
  await stopPush(push);
}

/** Applies the user's stored choice and the current system permission. It never prompts. */
export async function reconcilePush(push: PushService, userId: string): Promise<void> {
  const wasEnabled = usePushSettings.getState().pushToken !== null;
  // Another browser tab may have changed the choice.
  await usePushSettings.persist.rehydrate();
  if (!usePushSettings.getState().optedInUserIds.includes(userId)) {
    if (wasEnabled) await stopPush(push);
  } else if (!(await push.hasPermission())) {
    await stopPush(push, true);
  } else if (!wasEnabled) {
    await enablePush(push, userId);
  }
}

/**
 * Resumes push for a stored session, and stops it when the session ends, which can happen with no
 * component mounted. Returns a function that unsubscribes.
 */
export function bindPushToSession(push: PushService): () => void {
  if (usePushSettings.getState().pushToken)
    void (useSessionStore.getState().sessionToken ? push.setEnabled(true) : stopPush(push));
  return useSessionStore.subscribe(({ sessionToken }, previous) => {
    if (!previous.sessionToken || sessionToken === previous.sessionToken) return;
    void usePushSettings.persist.rehydrate();
    void stopPush(push);
  });
}
