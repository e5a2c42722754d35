import { DomainError } from '../errors';
import { UNDO_WINDOW_MS } from '../limits';
import { findNowServing } from '../order';
import { isAppointmentOpen, isScheduleOpen } from '../transitions';
import { QueueDraft } from './draft';
import type { Queue, QueueChange, QueueEntry, StoredSchedule } from './state';

/** The state before an action. It holds no patient text, so erasure has nothing to remove here. */
export interface UndoSnapshot {
  actedAt: string;
  schedule: Pick<
    StoredSchedule,
    'status' | 'statusNote' | 'delayMinutes' | 'delaySetAt' | 'lastCalledAt' | 'announcedAt'
  >;
  /** `revision` is the value that the action left. */
  entries: Omit<QueueEntry, 'priorityReason'>[];
}

export function createUndoSnapshot({ before, after, updatedEntries }: QueueChange): UndoSnapshot {
  const { status, statusNote, delayMinutes, delaySetAt, lastCalledAt, announcedAt } =
    before.schedule;
  return {
    actedAt: after.schedule.updatedAt,
    schedule: { status, statusNote, delayMinutes, delaySetAt, lastCalledAt, announcedAt },
    entries: updatedEntries.flatMap(({ id, revision }) =>
      before.entries
        .filter((entry) => entry.id === id)
        .map(({ priorityReason, ...fields }) => ({ ...fields, revision })),
    ),
  };
}

function assertUndoable(condition: unknown, cause: string): asserts condition {
  if (!condition) throw new DomainError('undo_unavailable', `Cannot undo: ${cause}`);
}

function assertQueueInvariants({ schedule, entries }: Queue): void {
  const openEntries = entries.filter(({ status }) => isAppointmentOpen(status));
  const consultationCount = entries.filter(({ status }) => status === 'in_consultation').length;
  const patientCount = new Set(openEntries.map(({ patientId }) => patientId)).size;
  assertUndoable(schedule.bookedCount <= schedule.capacity, 'bookedCount would exceed capacity');
  assertUndoable(consultationCount <= 1, 'another appointment is in consultation');
  assertUndoable(patientCount === openEntries.length, 'the patient has been booked again');
}

/** `snapshot` is undefined when the caller has no such action on this schedule. */
export function undoAction(
  queue: Queue,
  snapshot: UndoSnapshot | undefined,
  now: string,
): QueueChange {
  assertUndoable(snapshot, 'actionId is unknown or belongs to another user');
  assertUndoable(snapshot.entries.length > 0, 'the action changed no appointment');
  assertUndoable(
    Date.parse(now) - Date.parse(snapshot.actedAt) <= UNDO_WINDOW_MS,
    'the action has expired',
  );
  assertUndoable(isScheduleOpen(queue.schedule.status), 'the schedule is closed');

  const draft = new QueueDraft(queue, now);
  let isCallReverted = false;
  for (const previous of snapshot.entries) {
    const current = queue.entries.find(({ id }) => id === previous.id);
    assertUndoable(
      current?.revision === previous.revision,
      `token ${previous.token} has changed since`,
    );
    isCallReverted ||= current.status === 'in_consultation';
    draft.addEvent('undo', current.status, draft.updateEntry(previous.id, previous));
  }

  const { lastCalledAt, announcedAt, ...statusFields } = snapshot.schedule;
  if (findNowServing(snapshot.entries)) draft.updateSchedule({ announcedAt });
  if (isCallReverted) draft.updateSchedule({ lastCalledAt });
  // A delay that was set after the call takes precedence over the one that the call cleared.
  if (isCallReverted && queue.schedule.status === 'running') draft.updateSchedule(statusFields);

  const change = draft.toChange();
  assertQueueInvariants(change.after);
  return change;
}
