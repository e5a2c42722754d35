import { hasPermission, type Permission } from '@turnwell/domain';
import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { goToTab, Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { useMembership } from '@/shared/session/membership';

/** Keyed by the first path segment under `app/(staff)`. */
const REQUIRED_PERMISSIONS: Partial<Record<string, Permission>> = {
  manage: 'manageClinic',
  staff: 'manageClinic',
  activity: 'manageClinic',
  reports: 'readReports',
};

const REFUSAL_TITLES: Record<Permission, string> = {
  manageClinic: 'Only an owner can open this',
  readReports: 'Only owners and doctors can open this',
};

/** Replaces a screen that the current role may not use. The server enforces the same permissions. */
export function RoleGate({ children }: { children: ReactNode }): ReactNode {
  const { role, clinicName } = useMembership();
  const [, firstSegment = ''] = useRoute().name.split('/');
  const permission = REQUIRED_PERMISSIONS[firstSegment];
  if (!permission || hasPermission(role, permission)) return children;
  return (
    <Screen title="No access" subtitle={clinicName}>
      <EmptyState
        icon="lock"
        title={REFUSAL_TITLES[permission]}
        message={`Your role is ${ROLE_LABELS[role]}. Ask a clinic owner if you need more access.`}
        action={{ label: 'Go to Today', onPress: () => goToTab('/') }}
      />
    </Screen>
  );
}
