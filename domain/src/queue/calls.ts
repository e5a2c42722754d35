import { DomainError } from '../errors';
import { findNext, findNowServing } from '../order';
import { QueueDraft } from './draft';
import { applyScheduleStatus } from './schedules';
import type { Queue, QueueChange, QueueEntry } from './state';

/** Opens a draft, provided that the caller saw the same appointment as `actual`. */
function openCheckedDraft(
  queue: Queue,
  actual: QueueEntry | null,
  expectedId: string | null,
  now: string,
): QueueDraft {
  const draft = new QueueDraft(queue, now);
  draft.assertScheduleOpen();
  const actualId = actual?.id ?? null;
  if (actualId !== expectedId) {
    throw new DomainError(
      'queue_conflict',
      `Expected appointment ${expectedId}, found ${actualId}`,
    );
  }
  return draft;
}

export function startConsultation(
  draft: QueueDraft,
  action: 'call_next' | 'status_change',
  appointmentId: string,
): void {
  draft.applyTransition(action, appointmentId, { status: 'in_consultation', startedAt: draft.now });
  if (draft.schedule.status !== 'running') applyScheduleStatus(draft, { status: 'running' });
  draft.updateSchedule({ lastCalledAt: draft.now, announcedAt: draft.now });
}

function startNextConsultation(draft: QueueDraft): void {
  const next = findNext(draft.entries);
  if (next) startConsultation(draft, 'call_next', next.id);
}

export function callNext(
  queue: Queue,
  expectedNowServingId: string | null,
  now: string,
): QueueChange {
  const nowServing = findNowServing(queue.entries);
  const draft = openCheckedDraft(queue, nowServing, expectedNowServingId, now);
  if (nowServing)
    draft.applyTransition('call_next', nowServing.id, { status: 'finished', finishedAt: now });
  if (draft.schedule.status === 'scheduled') applyScheduleStatus(draft, { status: 'running' });
  startNextConsultation(draft);
  return draft.toChange();
}

export function skipNext(queue: Queue, appointmentId: string, now: string): QueueChange {
  const draft = openCheckedDraft(queue, findNext(queue.entries), appointmentId, now);
  draft.applyTransition('skip', appointmentId, {
    isSkipped: true,
    queuePosition: draft.allocateQueuePosition(),
  });
  return draft.toChange();
}

/** "Not here": returns the called patient to booked and calls the next one. */
export function deferCall(queue: Queue, appointmentId: string, now: string): QueueChange {
  const draft = openCheckedDraft(queue, findNowServing(queue.entries), appointmentId, now);
  draft.applyTransition('defer_call', appointmentId, {
    status: 'booked',
    isSteppedOut: true,
    startedAt: null,
  });
  startNextConsultation(draft);
  return draft.toChange();
}

export function repeatCall(queue: Queue, appointmentId: string, now: string): QueueChange {
  const draft = openCheckedDraft(queue, findNowServing(queue.entries), appointmentId, now);
  draft.updateSchedule({ announcedAt: now });
  return draft.toChange();
}
