import type { Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useServerForm } from '@/components/form';
import { Button } from '@/components/ui';
import { bookingFormSchema, EMPTY_ROW } from '../bookingRows';
import { useBooking } from '../hooks/useBooking';
import { useRowPatient } from '../hooks/useRowPatient';
import { BookingSheet } from './BookingSheet';
import { PatientSearchField } from './PatientSearchField';
import { ReturningPatient } from './ReturningPatient';

function WalkInFields({ isLocked, onSave }: { isLocked: boolean; onSave: () => void }): ReactNode {
  const [patient, setPatient] = useRowPatient(0);
  if (patient)
    return (
      <ReturningPatient patient={patient} isLocked={isLocked} onClear={() => setPatient(null)} />
    );

  const fieldProps = {
    readOnly: isLocked,
    enterKeyHint: 'done',
    onSelect: setPatient,
    onSubmitEditing: onSave,
  } as const;
  return (
    <>
      <PatientSearchField
        name="rows.0.name"
        label="Name"
        autoCapitalize="words"
        autoFocus
        {...fieldProps}
      />
      <PatientSearchField
        name="rows.0.phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        {...fieldProps}
      />
    </>
  );
}

export function WalkInSheet({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose: () => void;
}): ReactNode {
  const booking = useBooking();
  const form = useServerForm({
    schema: bookingFormSchema,
    defaultValues: { rows: [EMPTY_ROW] },
    save: ({ rows }) =>
      booking.bookRows(
        schedule,
        rows.map((row) => ({ ...row, hasArrived: true })),
      ),
  });
  const { isDirty } = useFormState({ control: form.control });
  const startNextWalkIn = (): void => {
    form.reset();
    booking.clearOutcome();
  };

  return (
    <FormProvider {...form}>
      <BookingSheet
        title="Walk-in"
        booking={booking}
        schedule={schedule}
        hasUnsavedText={isDirty}
        nextAction={<Button label="Next walk-in" isFlexible onPress={startNextWalkIn} />}
        onSave={form.submit}
        onClose={onClose}
      >
        <WalkInFields isLocked={booking.isLocked} onSave={form.submit} />
      </BookingSheet>
    </FormProvider>
  );
}
