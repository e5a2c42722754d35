import { invitationSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormScreen, useServerForm } from '@/components/form';
import { goBack } from '@/components/layout';
import { Card, showToast } from '@/components/ui';
import { EmailField } from '@/features/auth/components/EmailField';
import { useMembership } from '@/shared/session/membership';
import { RoleFields } from '../components/RoleFields';
import { StaffGate, type StaffData } from '../components/StaffGate';
import { inviteStaffMember } from '../services/staff.service';

function InvitationForm(data: StaffData): ReactNode {
  const { clinicId, clinicName } = useMembership();
  const form = useServerForm({
    schema: invitationSchema,
    defaultValues: { email: '', role: 'receptionist', doctorId: null },
    save: async (input) => {
      await inviteStaffMember(clinicId, input);
      showToast('Invitation sent');
      goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title="Invite someone"
      subtitle={clinicName}
      submitLabel="Send invitation"
    >
      <Card>
        <EmailField autoComplete="off" hint="They get a link and a code to join with." />
      </Card>
      <RoleFields {...data} />
    </FormScreen>
  );
}

export function InviteStaffScreen(): ReactNode {
  return <StaffGate>{(data) => <InvitationForm {...data} />}</StaffGate>;
}
