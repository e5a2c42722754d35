import { formatCount } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, Notice } from '@/components/ui';
import { ROW_FIELDS } from '../bookingRows';
import type { BookingForm } from '../hooks/useBookingForm';

/** Leads to the first row with a message, which may be scrolled out of view. */
export function RowErrorNotice({ form: { control, setFocus } }: { form: BookingForm }): ReactNode {
  const { rows } = useFormState({ control }).errors;
  const [rowIndex, ...otherIndexes] = Object.keys(rows ?? {})
    .map(Number)
    .filter((index) => rows?.[index]);
  if (rowIndex === undefined) return null;

  // The sex chips take no focus, so the note beside them does.
  const field = ROW_FIELDS.find((name) => name !== 'sex' && rows?.[rowIndex]?.[name]) ?? 'note';
  const otherRows =
    otherIndexes.length > 0 ? ` and ${formatCount(otherIndexes.length, 'other')}` : '';
  return (
    <Notice
      tone="warning"
      message={`Check row ${rowIndex + 1}${otherRows}`}
      action={
        <Button
          label="Show"
          variant="ghost"
          isCompact
          onPress={() => setFocus(`rows.${rowIndex}.${field}`)}
        />
      }
    />
  );
}
