import type { Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { FormTextField } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { useClinicToday } from '@/shared/session/membership';
import { useBooking } from '../hooks/useBooking';
import { useBookingForm, type BookingForm } from '../hooks/useBookingForm';
import { useRowPatient } from '../hooks/useRowPatient';
import { closeSuggestions } from '../suggestionStore';
import { BookingSheet } from './BookingSheet';
import { PatientSearchField } from './PatientSearchField';
import { ReturningPatient } from './ReturningPatient';

function WalkInFields({ form, isLocked }: { form: BookingForm; isLocked: boolean }): ReactNode {
  const { patient, selectPatient, clearPatient } = useRowPatient(0);
  const inputProps = {
    readOnly: isLocked,
    enterKeyHint: 'done',
    onSubmitEditing: form.submit,
  } as const;
  return (
    <>
      {patient ? (
        <ReturningPatient patient={patient} isLocked={isLocked} onClear={clearPatient} />
      ) : (
        <>
          <PatientSearchField
            name="rows.0.name"
            label="Name"
            autoCapitalize="words"
            autoFocus
            onSelect={selectPatient}
            {...inputProps}
          />
          <PatientSearchField
            name="rows.0.phone"
            label="Phone"
            placeholder="Optional"
            inputMode="tel"
            onSelect={selectPatient}
            {...inputProps}
          />
        </>
      )}
      <FormTextField
        name="rows.0.note"
        label="Note"
        placeholder="Optional"
        onFocus={closeSuggestions}
        {...inputProps}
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
  const today = useClinicToday();
  const booking = useBooking();
  const form = useBookingForm((rows) =>
    booking.bookRows(
      schedule,
      rows.map((row) => ({ ...row, hasArrived: true })),
    ),
  );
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
        {schedule.date !== today && (
          <Notice
            tone="warning"
            message="This schedule is not today’s. A walk-in is checked in now."
          />
        )}
        <WalkInFields form={form} isLocked={booking.isLocked} />
      </BookingSheet>
    </FormProvider>
  );
}
