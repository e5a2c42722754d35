import type { StaffMember } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Notice, showToast } from '@/components/ui';
import { useWrite } from '@/shared/hooks/useWrite';
import { resendInvitation } from '../services/staff.service';

export function InvitationNotice({ member }: { member: StaffMember }): ReactNode {
  const resend = useWrite(
    async () => {
      await resendInvitation(member);
      showToast('Sent again. Only the new code works.');
    },
    { already_member: 'This invitation has already been accepted.' },
  );
  return (
    <Notice
      icon="mail"
      title="Invitation sent"
      message="Not accepted yet."
      action={
        <Button
          label="Resend"
          accessibilityLabel="Resend invitation"
          isCompact
          isWrite
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      }
    />
  );
}
