import { passwordChangeSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormSheet, useServerForm } from '@/components/form';
import { showToast } from '@/components/ui';
import { PasswordField } from '@/features/auth/components/PasswordField';
import { changePassword } from '../services/profile.service';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useServerForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: async (input) => {
      await changePassword(input);
      showToast('Password changed');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Change password"
      subtitle="Your other devices will be signed out."
      onClose={onClose}
    >
      <PasswordField
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField name="newPassword" isNew onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
