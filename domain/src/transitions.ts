import type { AppointmentStatus, EventAction, ScheduleStatus } from './types/enums';
import type { Schedule } from './types/schedule';

type Transitions = Partial<Record<AppointmentStatus, readonly AppointmentStatus[]>>;

/** `book` has no previous status, and `undo` reverses a transition that this table allowed. */
export type TransitionAction = Exclude<EventAction, 'book' | 'undo'>;

/** Every legal appointment transition. The status endpoint exposes only `status_change`. */
const TRANSITIONS: Record<TransitionAction, Transitions> = {
  status_change: {
    booked: ['arrived', 'cancelled'],
    arrived: ['in_consultation', 'cancelled', 'no_show'],
    in_consultation: ['finished'],
  },
  call_next: { arrived: ['in_consultation'], in_consultation: ['finished'] },
  skip: { arrived: ['arrived'] },
  priority_change: {
    booked: ['booked'],
    arrived: ['arrived'],
    in_consultation: ['in_consultation'],
  },
  schedule_cancel: {
    booked: ['cancelled'],
    arrived: ['cancelled'],
    in_consultation: ['cancelled'],
  },
  defer_call: { in_consultation: ['booked'] },
  transfer: { booked: ['booked', 'arrived'], arrived: ['booked', 'arrived'] },
  day_close: { booked: ['cancelled'], arrived: ['no_show'], in_consultation: ['finished'] },
};

export const OPEN_APPOINTMENT_STATUSES: readonly AppointmentStatus[] = [
  'booked',
  'arrived',
  'in_consultation',
];
export const OPEN_SCHEDULE_STATUSES: readonly ScheduleStatus[] = [
  'scheduled',
  'running',
  'delayed',
];

export function listAppointmentTransitions(
  status: AppointmentStatus,
  action: TransitionAction = 'status_change',
): readonly AppointmentStatus[] {
  return TRANSITIONS[action][status] ?? [];
}

export function isAppointmentOpen(status: AppointmentStatus): boolean {
  return OPEN_APPOINTMENT_STATUSES.includes(status);
}

/** Whether an appointment with `status` counts in `bookedCount`. */
export function isSeatOccupied(status: AppointmentStatus): boolean {
  return status !== 'cancelled' && status !== 'no_show';
}

export function isScheduleOpen(status: ScheduleStatus): boolean {
  return OPEN_SCHEDULE_STATUSES.includes(status);
}

/** The statuses that the schedule status endpoint accepts for `schedule`. */
export function listScheduleTransitions(
  schedule: Pick<Schedule, 'status' | 'lastCalledAt' | 'nowServingAppointmentId'>,
): ScheduleStatus[] {
  if (schedule.status === 'cancelled') return [];
  if (schedule.status === 'completed') return ['running'];
  return [
    ...(schedule.lastCalledAt ? [] : ['scheduled' as const]),
    'running',
    'delayed',
    ...(schedule.nowServingAppointmentId ? [] : ['completed' as const]),
    'cancelled',
  ];
}
