import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { TodayScreen } from '@/features/schedules/screens/TodayScreen';
import { useIsSignedIn } from '@/shared/session/sessionStore';

export function HomeScreen(): ReactNode {
  return useIsSignedIn() ? <TodayScreen /> : <Redirect href="/sign-in" />;
}
