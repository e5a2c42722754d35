import type { StaffMember } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { goBack } from '@/components/layout';
import { Button, showToast, useConfirmation } from '@/components/ui';
import { useWrite } from '@/shared/hooks/useWrite';
import { useIsCurrentUser } from '../hooks/useIsCurrentUser';
import { removeStaffMember } from '../services/staff.service';

function describeRemoval(
  { status, displayName, email }: StaffMember,
  isCurrentUser: boolean,
): Record<'label' | 'message' | 'confirmLabel' | 'outcome', string> {
  if (status === 'invited')
    return {
      label: 'Withdraw invitation',
      message: `The code sent to ${email} will stop working.`,
      confirmLabel: 'Withdraw',
      outcome: 'Invitation withdrawn',
    };
  if (isCurrentUser)
    return {
      label: 'Leave this clinic',
      message: 'You will lose access at once. Only another owner can invite you back.',
      confirmLabel: 'Leave',
      outcome: 'You left the clinic',
    };
  return {
    label: 'Remove from staff',
    message: `${displayName} will lose access at once, on every device. Their past work stays in the history.`,
    confirmLabel: 'Remove',
    outcome: 'Removed from staff',
  };
}

export function RemoveMemberButton({ member }: { member: StaffMember }): ReactNode {
  const { label, outcome, ...question } = describeRemoval(member, useIsCurrentUser(member));
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const roleForm = useFormContext();
  const removal = useWrite(async () => {
    // An unsaved role would otherwise trigger the discard guard.
    roleForm.reset();
    await removeStaffMember(member);
    showToast(outcome);
    goBack();
  });
  return (
    <>
      <Button
        label={label}
        icon="user-x"
        variant="danger"
        isWrite
        isLoading={removal.isPending}
        onPress={() =>
          requestConfirmation({
            ...question,
            title: `${label}?`,
            isDestructive: true,
            onConfirm: removal.mutate,
          })
        }
      />
      {confirmationSheet}
    </>
  );
}
