import { normalizeDigits } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import {
  Chips,
  DateTimeField,
  Field,
  Notice,
  RadioCards,
  TextField,
  type Choice,
  type FieldProps,
  type TextFieldProps,
} from '@/components/ui';

// These fields read the form of the enclosing FormScreen, FormSheet or FormProvider.

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  parseText?: (text: string) => unknown;
}

export function FormTextField({
  name,
  parseText = String,
  ...props
}: FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(parseText(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Text that is not a whole number stays as typed, so that the field's rule reports it. */
function parseInteger(text: string): number | string | null {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : digits ? text : null;
}

export function FormNumberField(props: FormTextFieldProps): ReactNode {
  return <FormTextField inputMode="numeric" parseText={parseInteger} {...props} />;
}

interface FormChoiceFieldProps<Value> extends FieldProps {
  name: string;
  choices: readonly Choice<Value>[];
  appearance?: 'chips' | 'cards';
}

export function FormChoiceField<Value>({
  name,
  choices,
  appearance = 'chips',
  ...props
}: FormChoiceFieldProps<Value>): ReactNode {
  const { field, fieldState } = useController({ name });
  const Choices = appearance === 'chips' ? Chips : RadioCards;
  return (
    <Field error={fieldState.error?.message} {...props}>
      <Choices
        label={props.label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormDateTimeField({
  name,
  ...props
}: FieldProps & { name: string; mode: 'date' | 'time' }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** The reason for a failed save that belongs to no field. */
export function FormError(): ReactNode {
  const message = useFormState().errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
