import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chips, Field, type Choice } from '@/components/ui';
import { SEX_CHOICES } from '@/features/appointments/appointmentLabels';
import type { BookingFormValues } from '../bookingRows';

const GIVEN_CHOICES = SEX_CHOICES.filter(({ value }) => value !== 'unspecified');

/** Three chips, which fit one line of a phone; a second press clears the choice. */
export function SexField({
  name,
  isLocked,
}: {
  name: `rows.${number}.sex`;
  isLocked: boolean;
}): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController<BookingFormValues, typeof name>({ name });
  // A list's unreadable text shows as a chip of its own until it is replaced.
  const choices: Choice<string>[] = SEX_CHOICES.some((choice) => choice.value === value)
    ? GIVEN_CHOICES
    : [...SEX_CHOICES, { value, label: value }];
  const selectSex = (sex: string): void => {
    if (!isLocked) onChange(sex === value ? 'unspecified' : sex);
  };
  return (
    <Field label="Sex" error={fieldState.error?.message}>
      <Chips label="Sex" choices={choices} value={value} onChange={selectSex} />
    </Field>
  );
}
