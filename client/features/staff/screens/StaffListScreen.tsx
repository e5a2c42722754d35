import type { StaffStatus } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { Button, EmptyState, Section } from '@/components/ui';
import { useMembership } from '@/shared/session/membership';
import { StaffCard } from '../components/StaffCard';
import { StaffGate, type StaffData } from '../components/StaffGate';

function StaffSection({
  title,
  status,
  staff,
  doctors,
}: StaffData & { title: string; status: StaffStatus }): ReactNode {
  const members = staff.filter((member) => member.status === status);
  return (
    members.length > 0 && (
      <Section title={`${title} (${members.length})`}>
        {members.map((member) => (
          <StaffCard key={member.id} member={member} doctors={doctors} />
        ))}
      </Section>
    )
  );
}

export function StaffListScreen(): ReactNode {
  const { clinicName } = useMembership();
  return (
    <StaffGate>
      {(data) => (
        <Screen
          title="Staff"
          subtitle={clinicName}
          footer={
            <Button
              label="Invite someone"
              icon="user-plus"
              variant="main"
              onPress={() => router.push('/staff/invite')}
            />
          }
        >
          <StaffSection title="Invited" status="invited" {...data} />
          <StaffSection title="Members" status="active" {...data} />
          {data.staff.length === 1 && (
            <EmptyState
              icon="users"
              title="Only you so far"
              message="Invite your receptionists and doctors by e-mail."
            />
          )}
        </Screen>
      )}
    </StaffGate>
  );
}
