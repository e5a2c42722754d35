import { MAX_BATCH_ROWS, type Schedule } from '@turnwell/domain';
import type { ListedPatient, PatientList } from '@turnwell/domain/patient-list';
import { useState } from 'react';
import { EMPTY_ROW, isRowEmpty, ROW_FIELDS } from '../bookingRows';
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

  const listFilledRows = (): ListedPatient[] =>
    form.getValues('rows').flatMap((values, index) => {
      const messages = ROW_FIELDS.map((field) => [
        field,
        form.getFieldState(`rows.${index}.${field}`).error?.message,
      ]);
      return isRowEmpty(values) ? [] : { values, problems: Object.fromEntries(messages) };
    });

  const replaceRows = (patients: ListedPatient[]): void => {
    const shownPatients = patients.slice(0, MAX_BATCH_ROWS);
    setRemainingPatients(patients.slice(MAX_BATCH_ROWS));
    const rows = shownPatients.map(({ values }) => ({ ...EMPTY_ROW, ...values }));
    form.reset({ rows: rows.length > 0 ? rows : [EMPTY_ROW] }, { keepDefaultValues: true });
    for (const [index, { problems }] of shownPatients.entries())
      for (const field of ROW_FIELDS)
        if (problems[field]) form.setError(`rows.${index}.${field}`, { message: problems[field] });
  };

  return {
    form,
    booking,
    listReport,
    remainingCount: remainingPatients.length,
    addList: ({ patients, notices }) => {
      replaceRows([...listFilledRows(), ...remainingPatients, ...patients]);
      setListReport({ patientCount: patients.length, notices });
    },
    startNextBatch: () => {
      replaceRows(remainingPatients);
      setListReport(null);
      booking.clearOutcome();
    },
  };
}
