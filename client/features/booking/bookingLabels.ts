import type { Schedule } from '@turnwell/domain';
import { DISCARD_QUESTION } from '@/components/form';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';

/** Replaces the discard question, whose "has not been saved" may be false after a lost response. */
export const UNCONFIRMED_QUESTION = {
  ...DISCARD_QUESTION,
  title: 'Leave without checking?',
  message:
    'This booking may have been saved. If you leave, look at the schedule before booking again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function formatScheduleTitle(schedule: Schedule): string {
  return `${schedule.doctorName}, ${formatScheduleTime(schedule)}`;
}
