import { MAX_BATCH_ROWS } from '@turnwell/domain';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Column, Text, useIsWide } from '@/components/ui';
import { EMPTY_ROW, isRowEmpty } from '../bookingRows';
import type { BookingForm } from '../hooks/useBookingForm';
import { AutofillScope } from './AutofillScope';
import { BatchRow } from './BatchRow';

export function BatchRows({ form, isLocked }: { form: BookingForm; isLocked: boolean }): ReactNode {
  const { control, getValues, setFocus } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });

  /** Appends the row if `index` is past the last one. */
  const focusRow = useCallback(
    (index: number): void => {
      const row = getValues('rows')[index];
      if (row) setFocus(`rows.${index}.${row.patient ? 'note' : 'name'}`);
      else if (index < MAX_BATCH_ROWS) append(EMPTY_ROW, { focusName: `rows.${index}.name` });
    },
    [append, getValues, setFocus],
  );
  const completeRow = useCallback(
    (index: number): void => {
      if (!isLocked && !isRowEmpty(getValues(`rows.${index}`))) focusRow(index + 1);
    },
    [focusRow, getValues, isLocked],
  );

  // On a phone, an unasked focus would cover the form with the keyboard.
  const isWide = useIsWide();
  useEffect(() => {
    if (isWide && getValues('rows').every(isRowEmpty)) focusRow(0);
  }, [focusRow, getValues, isWide]);
  const removeRow = useCallback(
    (index: number): void => {
      if (isWide) focusRow(index === 0 ? 1 : index - 1);
      remove(index);
    },
    [focusRow, isWide, remove],
  );

  return (
    <Column>
      {fields.map(({ id }, index) => (
        <AutofillScope key={id}>
          <BatchRow
            index={index}
            isLocked={isLocked}
            isRemovable={fields.length > 1}
            onRemove={removeRow}
            onComplete={completeRow}
          />
        </AutofillScope>
      ))}
      {fields.length < MAX_BATCH_ROWS ? (
        <Button
          label="Add row"
          icon="plus"
          isDisabled={isLocked}
          onPress={() => focusRow(fields.length)}
        />
      ) : (
        <Text variant="small" isSecondary isCentered>
          One save books at most {MAX_BATCH_ROWS} rows. Save these, then add more.
        </Text>
      )}
    </Column>
  );
}
