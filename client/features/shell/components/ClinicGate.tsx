import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallback, Screen } from '@/components/layout';
import { ClinicPickerScreen } from '@/features/auth/screens/ClinicPickerScreen';
import { MembershipContext, useAccount, useSelectedMembership } from '@/shared/session/membership';
import { useIsSignedIn } from '@/shared/session/sessionStore';

/** Renders a staff screen once there is a session and a chosen clinic. */
export function ClinicGate({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const membership = useSelectedMembership();

  if (!isSignedIn) return <Redirect href="/sign-in" />;
  if (!account.data)
    return (
      <Screen title="Turnwell" isTab>
        <QueryFallback query={account} />
      </Screen>
    );
  if (!membership) return <ClinicPickerScreen isTab />;
  // The key discards screen state, drafts included, when the user or the clinic changes.
  return (
    <MembershipContext key={account.data.user.id + membership.clinicId} value={membership}>
      {children}
    </MembershipContext>
  );
}
