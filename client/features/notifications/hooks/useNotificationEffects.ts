import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { openJumpLink } from '@/shared/push/jumpLink';
import { reconcilePush } from '@/shared/push/pushSettings';
import { useRealtimeEvent } from '@/shared/realtime/hooks';
import { useServices } from '@/shared/services/appServices';
import { useAccount } from '@/shared/session/membership';
import { cacheNotification, refreshFeed } from '../services/notification.service';

/** Keeps the list, the badge and the push switch current, and opens tapped notifications. */
export function useNotificationEffects(): void {
  const { push } = useServices();
  const userId = useAccount().data?.user.id;

  const applyPushChoice = useCallback(() => {
    // After a failure the switch shows off, and the next reconnect tries again.
    if (userId) reconcilePush(push, userId).catch(() => undefined);
  }, [push, userId]);
  useEffect(() => {
    applyPushChoice();
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && applyPushChoice(),
    );
    return () => subscription.remove();
  }, [applyPushChoice]);

  useEffect(() => push.onReceive(cacheNotification), [push]);
  useEffect(() => push.onPress(openJumpLink), [push]);
  useRealtimeEvent('notification:created', refreshFeed);
  useRealtimeEvent('connection:changed', (isConnected) => {
    if (!isConnected) return;
    void refreshFeed();
    applyPushChoice();
  });
}
