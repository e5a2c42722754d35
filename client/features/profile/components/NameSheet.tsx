import { profileSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormSheet, FormTextField, useServerForm } from '@/components/form';
import { updateProfile } from '../services/profile.service';

export function NameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose: () => void;
}): ReactNode {
  const form = useServerForm({
    schema: profileSchema,
    defaultValues: { displayName },
    save: (input) => updateProfile(input).then(onClose),
  });
  return (
    <FormSheet form={form} title="Change name" onClose={onClose}>
      <FormTextField
        name="displayName"
        label="Name"
        hint="Colleagues see it beside the changes that you make."
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
