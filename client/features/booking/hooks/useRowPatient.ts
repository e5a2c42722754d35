import type { PatientMatch } from '@turnwell/domain';
import { useController } from 'react-hook-form';
import type { BookingFormValues } from '../bookingRows';

/** The returning patient of a form row, and a function that sets or clears it. */
export function useRowPatient(
  rowIndex: number,
): [PatientMatch | null, (patient: PatientMatch | null) => void] {
  const name = `rows.${rowIndex}.patient` as const;
  const { value, onChange } = useController<BookingFormValues, typeof name>({ name }).field;
  return [value, onChange];
}
