import {
  formatDate,
  formatWindow,
  type PublicSchedule,
  type Schedule,
  type ScheduleStatus,
} from '@turnwell/domain';
import type { BadgeProps } from '@/components/ui';

export const SCHEDULE_STATUS_BADGES: Record<ScheduleStatus, BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  running: { label: 'Running', tone: 'success' },
  delayed: { label: 'Delayed', tone: 'warning' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function getScheduleBadge({ status, delayMinutes }: PublicSchedule): BadgeProps {
  const badge = SCHEDULE_STATUS_BADGES[status];
  return delayMinutes ? { ...badge, label: `${badge.label} +${delayMinutes} min` } : badge;
}

/** "Fri 8 Jan, 09:00–13:00". */
export function formatScheduleTime(
  schedule: Pick<PublicSchedule, 'date' | 'startTime' | 'endTime'>,
): string {
  return `${formatDate(schedule.date)}, ${formatWindow(schedule)}`;
}

export function formatOccupancy({ bookedCount, capacity }: Schedule): string {
  return `${bookedCount}/${capacity} booked`;
}
