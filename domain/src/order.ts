import type { Appointment } from './types/appointment';
import type { AppointmentStatus, Priority } from './types/enums';

export type OrderFields = Pick<
  Appointment,
  'status' | 'priority' | 'isSkipped' | 'queuePosition' | 'token'
>;

const CLOSED_RANK = 3;
const STATUS_RANKS: Record<AppointmentStatus, number> = {
  in_consultation: 0,
  arrived: 1,
  booked: 2,
  finished: CLOSED_RANK,
  cancelled: CLOSED_RANK,
  no_show: CLOSED_RANK,
};
const PRIORITY_RANKS: Record<Priority, number> = { urgent: 0, high: 1, normal: 2 };

function getPriorityRank(appointment: OrderFields): number {
  return PRIORITY_RANKS[appointment.isSkipped ? 'normal' : appointment.priority];
}

/** List order: in consultation; arrived (priority, arrival); booked (priority); closed. Ties go by token. */
export function compareAppointments(left: OrderFields, right: OrderFields): number {
  const statusRank = STATUS_RANKS[left.status];
  return (
    statusRank - STATUS_RANKS[right.status] ||
    (statusRank === CLOSED_RANK ? 0 : getPriorityRank(left) - getPriorityRank(right)) ||
    (left.status === 'arrived' ? left.queuePosition - right.queuePosition : 0) ||
    left.token - right.token
  );
}

/** The arrived appointments, in call order. */
export function listWaiting<Item extends OrderFields>(appointments: readonly Item[]): Item[] {
  return appointments.filter(({ status }) => status === 'arrived').sort(compareAppointments);
}

export function findNext<Item extends OrderFields>(appointments: readonly Item[]): Item | null {
  return appointments.reduce<Item | null>(
    (first, item) =>
      item.status === 'arrived' && (!first || compareAppointments(item, first) < 0) ? item : first,
    null,
  );
}

export function findNowServing<Item extends Pick<OrderFields, 'status'>>(
  appointments: readonly Item[],
): Item | null {
  return appointments.find(({ status }) => status === 'in_consultation') ?? null;
}
