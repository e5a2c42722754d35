import { bookingSchema, type BookingRow } from '@turnwell/domain/inputs';
import { z } from 'zod';
import { useServerForm, type ServerForm } from '@/components/form';
import { getErrorCode } from '@/shared/api/errors';
import { EMPTY_ROW, type BookingFormValues } from '../bookingRows';

export type BookingForm = ServerForm<BookingFormValues, { rows: BookingRow[] }>;

/** The request's own rules, applied after each returning patient has replaced the typed fields. */
const bookingFormSchema = z.preprocess(
  ({ rows }: BookingFormValues) => ({
    rows: rows.map(({ patient, ...row }) =>
      patient ? { patientId: patient.id, name: patient.name, note: row.note } : row,
    ),
  }),
  bookingSchema,
);

/** A form of booking rows that starts with an empty one, and passes valid rows to `bookRows`. */
export function useBookingForm(
  bookRows: (rows: BookingRow[]) => Promise<Error | null>,
): BookingForm {
  return useServerForm({
    schema: bookingFormSchema,
    defaultValues: { rows: [EMPTY_ROW] },
    save: async ({ rows }) => {
      // BookingFooter shows every failure; a 422 is also shown on its fields.
      const error = await bookRows(rows);
      if (error && getErrorCode(error) === 'validation_failed') throw error;
    },
  });
}
