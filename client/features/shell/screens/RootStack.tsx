import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { ToastHost, useColors } from '@/components/ui';
import { useNotificationEffects } from '@/features/notifications/hooks/useNotificationEffects';
import { useLiveClinicData } from '@/features/schedules/hooks/useLiveClinicData';
import { queryClient } from '@/shared/api/queryClient';
import { useCrashContext } from '@/shared/crash/useCrashContext';
import { useSessionEffects } from '../hooks/useSessionEffects';

/** A component of its own, so that its subscriptions do not re-render the navigator. */
function AppEffects(): null {
  useSessionEffects();
  useLiveClinicData();
  useNotificationEffects();
  useCrashContext();
  return null;
}

export function RootStack({
  screenLayout,
}: Pick<ComponentProps<typeof Stack>, 'screenLayout'>): ReactNode {
  const colors = useColors();
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        screenLayout={screenLayout}
      />
      <AppEffects />
      <ToastHost />
    </QueryClientProvider>
  );
}
