import type { ReactNode } from 'react';
import { BrowseScreen } from '@/features/directory/screens/BrowseScreen';
import { TodayScreen } from '@/features/schedules/screens/TodayScreen';
import { useIsSignedIn } from '@/shared/session/sessionStore';

export function HomeScreen(): ReactNode {
  return useIsSignedIn() ? <TodayScreen /> : <BrowseScreen />;
}
