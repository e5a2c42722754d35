import type { Schedule } from '@turnwell/domain';
import { DISCARD_QUESTION } from '@/components/form';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import type { Booking } from './hooks/useBooking';

/** Replaces the discard question, whose "has not been saved" may be false after a lost response. */
const UNCONFIRMED_QUESTION = {
  ...DISCARD_QUESTION,
  title: 'Leave without checking?',
  message:
    'This booking may have been saved. If you leave, look at the schedule before booking again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

const MISSING_SEAT_QUESTION = {
  ...DISCARD_QUESTION,
  title: 'Continue without adding seats?',
  message: 'Anyone marked “Schedule full” is not booked, and what you typed for them is discarded.',
  confirmLabel: 'Continue',
  cancelLabel: 'Go back',
};

/** What to ask before a booking form is left, or undefined if leaving loses nothing. */
export function getLeaveQuestion(
  booking: Booking,
  hasUnsentRows: boolean,
): typeof DISCARD_QUESTION | undefined {
  if (booking.isLocked) return UNCONFIRMED_QUESTION;
  if (hasUnsentRows) return DISCARD_QUESTION;
  return booking.missingSeatCount > 0 ? MISSING_SEAT_QUESTION : undefined;
}

export function formatScheduleTitle(schedule: Schedule): string {
  return `${formatScheduleTime(schedule)} · ${schedule.doctorName}`;
}
