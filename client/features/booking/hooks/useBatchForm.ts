import { MAX_BATCH_ROWS, type Schedule } from '@turnwell/domain';
import type { ListedPatient, PatientList } from '@turnwell/domain/patient-list';
import { useState } from 'react';
import { EMPTY_ROW, isRowEmpty, type BookingRowValues } from '../bookingRows';
import { useBooking, type Booking } from './useBooking';
import { useBookingForm, type BookingForm } from './useBookingForm';

export interface BatchForm {
  form: BookingForm;
  booking: Booking;
  /** How the latest list was read, until its first rows are saved. */
  listReport: { patientCount: number; notices: string[] } | null;
  /** Listed patients that did not fit in the form. */
  remainingCount: number;
  /** Appends a list to the rows that are already filled in. */
  addList: (list: PatientList) => void;
  /** Replaces the summary with the next remaining rows, or with an empty form. */
  startNextBatch: () => void;
}

export function useBatchForm(schedule: Schedule): BatchForm {
  const booking = useBooking();
  const [listReport, setListReport] = useState<BatchForm['listReport']>(null);
  const [remainingPatients, setRemainingPatients] = useState<ListedPatient[]>([]);
  const form = useBookingForm((rows) => booking.bookRows(schedule, rows));

  const fillRows = (keptRows: BookingRowValues[], patients: ListedPatient[]): void => {
    const addedPatients = patients.slice(0, MAX_BATCH_ROWS - keptRows.length);
    setRemainingPatients(patients.slice(addedPatients.length));
    const rows = [...keptRows, ...addedPatients.map(({ values }) => ({ ...EMPTY_ROW, ...values }))];
    form.reset({ rows: rows.length > 0 ? rows : [EMPTY_ROW] }, { keepDefaultValues: true });
    for (const [index, { problems }] of addedPatients.entries())
      for (const [field, message] of Object.entries(problems))
        form.setError(`rows.${keptRows.length + index}.${field as keyof typeof problems}`, {
          message,
        });
  };

  return {
    form,
    booking,
    listReport,
    remainingCount: remainingPatients.length,
    addList: ({ patients, notices }) => {
      const filledRows = form.getValues('rows').filter((row) => !isRowEmpty(row));
      fillRows(filledRows, [...remainingPatients, ...patients]);
      setListReport({ patientCount: patients.length, notices });
    },
    startNextBatch: () => {
      fillRows([], remainingPatients);
      setListReport(null);
      booking.clearOutcome();
    },
  };
}
