import type { ReactNode } from 'react';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Field, type FieldProps } from './Field';

export function DateTimeField(props: FieldProps & DateTimeInputProps): ReactNode {
  return (
    <Field {...props}>
      <DateTimeInput {...props} />
    </Field>
  );
}
