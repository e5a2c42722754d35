import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

/** Browsers refuse a wake lock on plain HTTP, and an orientation lock outside full screen. */
function ignoreRefusal(): void {}

export function useWakeLock(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const acquireLock = (): void => void activateKeepAwakeAsync(tag).catch(ignoreRefusal);
      acquireLock();
      // A browser releases the lock whenever the page is hidden.
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') acquireLock();
      });
      return () => {
        subscription.remove();
        deactivateKeepAwake(tag).catch(ignoreRefusal);
      };
    }, [tag]),
  );
}

export function useLandscapeLock(): void {
  useFocusEffect(
    useCallback(() => {
      lockAsync(OrientationLock.LANDSCAPE).catch(ignoreRefusal);
      return () => void unlockAsync().catch(ignoreRefusal);
    }, []),
  );
}
