import { hasPermission, type StaffMember } from '@turnwell/domain';
import { roleAssignmentSchema } from '@turnwell/domain/inputs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen, useServerForm } from '@/components/form';
import { goBack, goToTab, Screen } from '@/components/layout';
import { EmptyState, showToast } from '@/components/ui';
import { InvitationNotice } from '../components/InvitationNotice';
import { RemoveMemberButton } from '../components/RemoveMemberButton';
import { RoleFields } from '../components/RoleFields';
import { StaffGate, type StaffData } from '../components/StaffGate';
import { useIsCurrentUser } from '../hooks/useIsCurrentUser';
import { assignRole } from '../services/staff.service';

function MemberForm({ member, ...data }: StaffData & { member: StaffMember }): ReactNode {
  const { displayName, email, role, doctorId, status } = member;
  const isCurrentUser = useIsCurrentUser(member);
  const form = useServerForm({
    schema: roleAssignmentSchema,
    defaultValues: { role, doctorId },
    save: async (input) => {
      await assignRole(member, input);
      if (isCurrentUser && !hasPermission(input.role, 'manageClinic')) return goToTab('/');
      showToast('Role saved');
      goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={displayName ?? 'Invitation'}
      subtitle={email}
      submitLabel="Save role"
    >
      {status === 'invited' && <InvitationNotice member={member} />}
      <RoleFields member={member} {...data} />
      <RemoveMemberButton member={member} />
    </FormScreen>
  );
}

export function StaffMemberScreen(): ReactNode {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  return (
    <StaffGate>
      {(data) => {
        const member = data.staff.find(({ id }) => id === staffId);
        // The key resets the form when another owner changes this member.
        if (member)
          return <MemberForm key={member.role + member.doctorId} member={member} {...data} />;
        return (
          <Screen title="Staff">
            <EmptyState
              icon="user-x"
              title="Not on the staff"
              message="This person was removed. You can invite them again."
              action={{ label: 'See all staff', onPress: () => router.dismissTo('/staff') }}
            />
          </Screen>
        );
      }}
    </StaffGate>
  );
}
