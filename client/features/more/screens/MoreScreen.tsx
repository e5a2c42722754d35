import { hasPermission, type Permission } from '@turnwell/domain';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { Avatar, Button, ListRow, RowGroup, Section, Text, type IconName } from '@/components/ui';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { signOut } from '@/features/auth/services/auth.service';
import { PushSwitch } from '@/features/notifications/components/PushSwitch';
import { useAccount, useMembership } from '@/shared/session/membership';

interface MenuItem {
  title: string;
  subtitle: string;
  icon: IconName;
  path: string;
  permission?: Permission;
}

const MENU_ITEMS: MenuItem[] = [
  { title: 'Patients', subtitle: 'Search, visits, book again', icon: 'user', path: '/patients' },
  {
    title: 'Reports',
    subtitle: 'Patients seen and waiting times',
    icon: 'bar-chart-2',
    path: '/reports',
    permission: 'readReports',
  },
  {
    title: 'Manage clinic',
    subtitle: 'Settings, doctors and schedules',
    icon: 'settings',
    path: '/manage',
    permission: 'manageClinic',
  },
  {
    title: 'Staff',
    subtitle: 'Invitations and roles',
    icon: 'users',
    path: '/staff',
    permission: 'manageClinic',
  },
  {
    title: 'Activity',
    subtitle: 'Exports, erasures and access changes',
    icon: 'shield',
    path: '/activity',
    permission: 'manageClinic',
  },
];

export function MoreScreen(): ReactNode {
  const { clinicId, clinicName, role } = useMembership();
  const account = useAccount().data;
  if (!account) return null;
  const { user, memberships } = account;

  return (
    <Screen title="More" subtitle={`${ROLE_LABELS[role]} at ${clinicName}`} isTab>
      <RowGroup>
        <ListRow
          title={user.displayName}
          subtitle="Profile and password"
          leading={<Avatar name={user.displayName} />}
          onPress={() => router.push('/profile')}
        />
        {(memberships.length > 1 || user.canCreateClinic) && (
          <ListRow
            title="Switch clinic"
            icon="repeat"
            onPress={() => router.push('/switch-clinic')}
          />
        )}
      </RowGroup>
      <PushSwitch userId={user.id} />
      <Section title="Clinic">
        <RowGroup>
          {MENU_ITEMS.filter(
            ({ permission }) => !permission || hasPermission(role, permission),
          ).map(({ path, ...item }) => (
            <ListRow key={path} {...item} onPress={() => router.push(path)} />
          ))}
          <ListRow
            title="Lobby board"
            subtitle="Every doctor's queue on one screen"
            icon="monitor"
            onPress={() => router.push(`/lobby/${clinicId}`)}
          />
        </RowGroup>
      </Section>
      <Button label="Sign out" icon="log-out" onPress={signOut} />
      <Text variant="small" isSecondary isCentered>
        Turnwell {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
