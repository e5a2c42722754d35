import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form';
import type { TextFieldProps } from '@/components/ui';

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      {...props}
    />
  );
}
