import { MIN_PASSWORD_LENGTH } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form';
import type { TextFieldProps } from '@/components/ui';

interface PasswordFieldProps extends Partial<TextFieldProps> {
  name?: string;
  /** States the length rule, and lets a password manager generate the value. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...props }: PasswordFieldProps): ReactNode {
  return (
    <FormTextField
      name="password"
      label={isNew ? 'New password' : 'Password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      {...props}
    />
  );
}
