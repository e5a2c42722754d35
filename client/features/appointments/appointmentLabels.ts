import type { Appointment, AppointmentStatus, Patient, Priority, Sex } from '@turnwell/domain';
import type { BadgeProps, Choice } from '@/components/ui';

export const APPOINTMENT_STATUS_BADGES: Record<AppointmentStatus, BadgeProps> = {
  booked: { label: 'Booked', tone: 'neutral' },
  arrived: { label: 'Arrived', tone: 'info' },
  in_consultation: { label: 'In consultation', tone: 'accent' },
  finished: { label: 'Finished', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  no_show: { label: 'No show', tone: 'warning' },
};

export const PRIORITY_BADGES: Record<Priority, BadgeProps> = {
  normal: { label: 'Normal', tone: 'neutral' },
  high: { label: 'High', tone: 'warning', icon: 'flag' },
  urgent: { label: 'Urgent', tone: 'danger', icon: 'flag' },
};

export const SEX_CHOICES: Choice<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: 'unspecified', label: 'Not given' },
];

export function getAppointmentBadge({ status, isSteppedOut }: Appointment): BadgeProps {
  return isSteppedOut
    ? { label: 'Stepped out', tone: 'warning' }
    : APPOINTMENT_STATUS_BADGES[status];
}

/** "34 y", or "34 y in 2025" for an age recorded before the year of `today`. */
export function formatAge({ age, ageRecordedYear }: Patient, today: string): string | null {
  if (age === null) return null;
  return today.startsWith(`${ageRecordedYear}-`) ? `${age} y` : `${age} y in ${ageRecordedYear}`;
}
