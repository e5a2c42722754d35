import type { PatientMatch } from '@turnwell/domain';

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

export const ROW_FIELDS = ['name', 'phone', 'age', 'sex', 'note'] as const;

export const EMPTY_ROW: BookingRowValues = {
  patient: null,
  name: '',
  phone: '',
  age: null,
  sex: 'unspecified',
  note: '',
};

export function isRowEmpty({ patient, name, phone, age, sex, note }: BookingRowValues): boolean {
  return (
    !patient && age === null && sex === EMPTY_ROW.sex && `${name}${phone}${note}`.trim() === ''
  );
}
