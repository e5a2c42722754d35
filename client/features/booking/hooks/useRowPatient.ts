import type { PatientMatch } from '@turnwell/domain';
import { useController, useFormContext } from 'react-hook-form';
import type { BookingFormValues } from '../bookingRows';

interface RowPatient {
  patient: PatientMatch | null;
  selectPatient: (patient: PatientMatch) => void;
  clearPatient: () => void;
}

/** The returning patient of a form row. A change replaces the focused control, so it moves the focus. */
export function useRowPatient(rowIndex: number): RowPatient {
  const { setFocus, clearErrors } = useFormContext<BookingFormValues>();
  const name = `rows.${rowIndex}.patient` as const;
  const { value, onChange } = useController<BookingFormValues, typeof name>({ name }).field;
  return {
    patient: value,
    selectPatient: (patient) => {
      onChange(patient);
      clearErrors(`rows.${rowIndex}`);
      setFocus(`rows.${rowIndex}.note`);
    },
    clearPatient: () => {
      onChange(null);
      // The name field exists only after the next render.
      setTimeout(() => setFocus(`rows.${rowIndex}.name`));
    },
  };
}
