import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../services/appServices';

/** Names the current screen in crash reports. */
export function useCrashContext(): void {
  const { crashReporter } = useServices();
  const routePattern = useSegments().join('/');
  useEffect(() => crashReporter?.setRoutePattern(routePattern), [crashReporter, routePattern]);
}
