import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormTextField } from '@/components/form';
import { EmailField } from './EmailField';

/** The query parameters of a mail's link. */
export type AccessCodeParams = { email?: string; code?: string };

export function AccessCodeFields({ nextFieldName }: { nextFieldName: string }): ReactNode {
  const { setFocus } = useFormContext();
  return (
    <>
      <EmailField enterKeyHint="next" onSubmitEditing={() => setFocus('code')} />
      <FormTextField
        name="code"
        label="Code"
        placeholder="From the e-mail"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus(nextFieldName)}
      />
    </>
  );
}
