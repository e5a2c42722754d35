import { DomainError } from '../errors';
import type { PriorityInput } from '../inputs/appointment';
import { findNowServing } from '../order';
import { isAppointmentOpen } from '../transitions';
import type { AppointmentStatus } from '../types/enums';
import { startConsultation } from './calls';
import { assertTransition, QueueDraft } from './draft';
import type { Queue, QueueChange, QueueEntry } from './state';

function assertAppointmentOpen({ status }: QueueEntry): void {
  if (isAppointmentOpen(status)) return;
  throw new DomainError('appointment_closed', `Appointment status is ${status}`);
}

export function recordArrival(draft: QueueDraft, entry: QueueEntry): void {
  draft.applyTransition('status_change', entry.id, {
    status: 'arrived',
    isSteppedOut: false,
    ...(!entry.isSteppedOut && {
      arrivedAt: draft.now,
      queuePosition: draft.allocateQueuePosition(),
    }),
  });
}

export function changeAppointmentStatus(
  queue: Queue,
  appointmentId: string,
  status: AppointmentStatus,
  now: string,
): QueueChange {
  const draft = new QueueDraft(queue, now);
  const entry = draft.getEntry(appointmentId);
  assertTransition('status_change', entry, status);
  if (isAppointmentOpen(status)) draft.assertScheduleOpen();

  if (status === 'arrived') {
    recordArrival(draft, entry);
  } else if (status === 'in_consultation') {
    const nowServing = findNowServing(queue.entries);
    if (nowServing)
      throw new DomainError('queue_conflict', `Token ${nowServing.token} is in consultation`);
    startConsultation(draft, 'status_change', appointmentId);
  } else {
    const finishedAt = status === 'finished' ? now : null;
    draft.applyTransition('status_change', appointmentId, {
      status,
      finishedAt,
      isSteppedOut: false,
    });
  }
  return draft.toChange();
}

export function changePriority(
  queue: Queue,
  appointmentId: string,
  { priority, priorityReason: reason = null }: PriorityInput,
  now: string,
): QueueChange {
  const draft = new QueueDraft(queue, now);
  assertAppointmentOpen(draft.getEntry(appointmentId));
  const changes = {
    priority,
    priorityReason: priority === 'normal' ? null : reason,
    isSkipped: false,
  };
  draft.applyTransition('priority_change', appointmentId, changes, { priority, reason });
  return draft.toChange();
}

/** Records an edit of the appointment's patient or note. `patientId` may name a new patient. */
export function editAppointment(
  queue: Queue,
  appointmentId: string,
  patientId: string,
  now: string,
): QueueChange {
  const draft = new QueueDraft(queue, now);
  assertAppointmentOpen(draft.getEntry(appointmentId));
  draft.updateEntry(appointmentId, { patientId });
  return draft.toChange();
}

export function deleteAppointment(queue: Queue, appointmentId: string, now: string): QueueChange {
  const draft = new QueueDraft(queue, now);
  const { status } = draft.getEntry(appointmentId);
  if (status !== 'booked') {
    throw new DomainError(
      'invalid_transition',
      `Cannot delete an appointment with status ${status}`,
    );
  }
  draft.deleteEntry(appointmentId);
  return draft.toChange();
}
