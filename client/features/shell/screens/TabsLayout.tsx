import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useUnreadCount } from '@/features/notifications/hooks/useNotifications';
import { useSelectedMembership } from '@/shared/session/membership';
import { useIsSignedIn } from '@/shared/session/sessionStore';
import { ClinicGate } from '../components/ClinicGate';
import { TabBar, type TabItem } from '../components/TabBar';
import { TabScene } from '../components/TabScene';

const VISITOR_TABS: TabItem[] = [
  { name: 'index', label: 'Browse', icon: 'search' },
  { name: 'sign-in', label: 'Sign in', icon: 'log-in' },
];

function useStaffTabs(): TabItem[] {
  const unreadCount = useUnreadCount();
  if (!useSelectedMembership()) return [];
  return [
    { name: 'index', label: 'Today', icon: 'calendar' },
    { name: 'queue', label: 'Queue', icon: 'users' },
    { name: 'notifications', label: 'Notifications', icon: 'bell', unreadCount },
    { name: 'more', label: 'More', icon: 'menu' },
  ];
}

export function TabsLayout(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const staffTabs = useStaffTabs();
  const isVisitorScreen = (name: string): boolean =>
    name === 'sign-in' || (name === 'index' && !isSignedIn);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={isSignedIn ? staffTabs : VISITOR_TABS} />}
      screenLayout={({ route, children }) => (
        <TabScene>
          {isVisitorScreen(route.name) ? children : <ClinicGate>{children}</ClinicGate>}
        </TabScene>
      )}
    />
  );
}
