import { formatDate, type PatientMatch } from '@turnwell/domain';
import { formatAge } from '@/features/appointments/appointmentLabels';

/** The age, phone and last visit, which tell patients of the same name apart. */
export function describePatient(patient: PatientMatch, today: string): string {
  const lastVisit = patient.lastVisitDate
    ? `Last visit ${formatDate(patient.lastVisitDate, 'withYear')}`
    : 'Not seen yet';
  return [formatAge(patient, today), patient.phone, lastVisit].filter(Boolean).join(' · ');
}
