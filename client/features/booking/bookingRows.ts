import type { PatientMatch } from '@turnwell/domain';
import { bookingSchema } from '@turnwell/domain/inputs';
import { z } from 'zod';

/** A row as the form holds it. A string in `age` or an unknown `sex` is text that could not be read. */
export interface BookingRowValues {
  /** A returning patient, who replaces the typed name, phone, age and sex. */
  patient: PatientMatch | null;
  name: string;
  phone: string;
  age: number | string | null;
  sex: string;
  note: string;
}

export interface BookingFormValues {
  rows: BookingRowValues[];
}

export const EMPTY_ROW: BookingRowValues = {
  patient: null,
  name: '',
  phone: '',
  age: null,
  sex: 'unspecified',
  note: '',
};

/** The request's own rules, applied after each returning patient has replaced the typed fields. */
export const bookingFormSchema = z.preprocess(
  ({ rows }: BookingFormValues) => ({
    rows: rows.map(({ patient, ...row }) =>
      patient ? { patientId: patient.id, name: patient.name, note: row.note } : row,
    ),
  }),
  bookingSchema,
);
