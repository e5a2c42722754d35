import { createFieldError, DomainError } from '../errors';
import type { ScheduleInput, ScheduleStatusInput } from '../inputs/schedule';
import {
  isScheduleOpen,
  listAppointmentTransitions,
  listScheduleTransitions,
} from '../transitions';
import { QueueDraft } from './draft';
import { summarizeQueue, type Queue, type QueueChange } from './state';

export function applyScheduleStatus(draft: QueueDraft, input: ScheduleStatusInput): void {
  const isDelayed = input.status === 'delayed';
  draft.updateSchedule({
    status: input.status,
    statusNote: input.statusNote ?? null,
    delayMinutes: isDelayed ? (input.delayMinutes ?? null) : null,
    delaySetAt: isDelayed ? draft.now : null,
  });
}

function closeOpenEntries(draft: QueueDraft, action: 'schedule_cancel' | 'day_close'): void {
  for (const entry of draft.entries) {
    const [status] = listAppointmentTransitions(entry.status, action);
    if (!status) continue;
    const changes = { status, isSteppedOut: false, isAutoClosed: action === 'day_close' };
    draft.applyTransition(action, entry.id, changes, { reason: draft.schedule.statusNote });
  }
}

export function changeScheduleStatus(
  queue: Queue,
  input: ScheduleStatusInput,
  now: string,
): QueueChange {
  const draft = new QueueDraft(queue, now);
  const allowedStatuses = listScheduleTransitions({
    ...queue.schedule,
    ...summarizeQueue(queue.entries),
  });
  if (!allowedStatuses.includes(input.status)) {
    draft.assertScheduleOpen();
    throw new DomainError(
      'invalid_transition',
      `Schedule status cannot change from ${queue.schedule.status} to ${input.status}`,
    );
  }
  applyScheduleStatus(draft, input);
  if (input.status === 'cancelled') closeOpenEntries(draft, 'schedule_cancel');
  return draft.toChange();
}

/** Completes the schedule and closes its open appointments. `finishedAt` stays null: the duration is unknown. */
export function closeDay(queue: Queue, now: string): QueueChange {
  const draft = new QueueDraft(queue, now);
  if (isScheduleOpen(queue.schedule.status)) applyScheduleStatus(draft, { status: 'completed' });
  closeOpenEntries(draft, 'day_close');
  draft.updateSchedule({ closedAt: now });
  return draft.toChange();
}

/** Marks a change to a listed patient's fields. It is not activity, so it does not postpone day close. */
export function incrementVersion(queue: Queue): QueueChange {
  const draft = new QueueDraft(queue, queue.schedule.updatedAt);
  draft.updateSchedule({ closedAt: queue.schedule.closedAt });
  return draft.toChange();
}

export function editSchedule(
  queue: Queue,
  changes: Partial<ScheduleInput & { doctorName: string }>,
  now: string,
): QueueChange {
  const draft = new QueueDraft(queue, now);
  if (queue.schedule.status === 'cancelled') draft.assertScheduleOpen();
  draft.updateSchedule(changes);
  const { capacity, bookedCount, doctorId, lastCalledAt } = draft.schedule;
  if (lastCalledAt && doctorId !== queue.schedule.doctorId) {
    throw new DomainError(
      'schedule_in_use',
      'doctorId cannot change after a patient has been called',
    );
  }
  if (capacity < bookedCount) {
    throw createFieldError(
      'capacity',
      `Capacity cannot be below the ${bookedCount} already booked`,
    );
  }
  return draft.toChange();
}

/** "Add seats": never lowers the capacity, so concurrent requests end at the larger value. */
export function raiseCapacity(queue: Queue, capacity: number, now: string): QueueChange {
  const draft = new QueueDraft(queue, now);
  draft.assertScheduleOpen();
  draft.updateSchedule({ capacity: Math.max(capacity, queue.schedule.capacity) });
  return draft.toChange();
}
