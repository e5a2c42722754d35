import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '@/components/layout';
import { ClinicPickerScreen } from '@/features/auth/screens/ClinicPickerScreen';
import { CreateClinicScreen } from '@/features/clinics/screens/CreateClinicScreen';
import { MembershipContext, useAccount, useSelectedMembership } from '@/shared/session/membership';
import { useIsSignedIn } from '@/shared/session/sessionStore';
import { RoleGate } from './RoleGate';

/** Renders a staff screen once there is a session, a chosen clinic and a role that may see it. */
export function ClinicGate({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const membership = useSelectedMembership();

  if (!isSignedIn) return <Redirect href="/sign-in" />;
  return (
    <QueryScreen title="Turnwell" isTab query={account}>
      {({ user, memberships }) => {
        if (memberships.length === 0) return <CreateClinicScreen isFirstClinic />;
        if (!membership) return <ClinicPickerScreen isTab />;
        // The key discards screen state, drafts included, when the user or the clinic changes.
        return (
          <MembershipContext key={user.id + membership.clinicId} value={membership}>
            <RoleGate>{children}</RoleGate>
          </MembershipContext>
        );
      }}
    </QueryScreen>
  );
}
