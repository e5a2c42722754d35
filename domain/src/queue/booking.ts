import { createRejection, DomainError, type RejectionCode } from '../errors';
import type { TransferInput } from '../inputs/appointment';
import { isAppointmentOpen, listAppointmentTransitions } from '../transitions';
import type { BookingResult, TransferResult } from '../types/appointment';
import { recordArrival } from './appointments';
import { QueueDraft } from './draft';
import type { Queue, QueueChange, QueueEntry } from './state';

interface BookingCandidate {
  appointmentId: string;
  patientId: string;
  note: string | null;
  hasArrived: boolean;
}

const BOOKED_FIELDS = {
  status: 'booked',
  queuePosition: 0,
  isSkipped: false,
  isSteppedOut: false,
  isAutoClosed: false,
  arrivedAt: null,
  startedAt: null,
  finishedAt: null,
} satisfies Partial<QueueEntry>;

/** Returns a function that reserves a seat for a patient, or returns why it cannot. */
function createSeatAllocator(draft: QueueDraft): (patientId: string) => RejectionCode | null {
  draft.assertScheduleOpen();
  const { isDoctorActive, doctorId, capacity, bookedCount } = draft.schedule;
  if (!isDoctorActive) throw new DomainError('doctor_inactive', `Doctor ${doctorId} is inactive`);

  const openEntries = draft.entries.filter(({ status }) => isAppointmentOpen(status));
  const bookedPatientIds = new Set(openEntries.map(({ patientId }) => patientId));
  let freeSeatCount = capacity - bookedCount;
  return (patientId) => {
    if (bookedPatientIds.has(patientId)) return 'already_booked';
    if (freeSeatCount <= 0) return 'schedule_full';
    bookedPatientIds.add(patientId);
    freeSeatCount--;
    return null;
  };
}

export function bookAppointments(
  queue: Queue,
  candidates: BookingCandidate[],
  now: string,
): { change: QueueChange; rejected: BookingResult['rejected'] } {
  const draft = new QueueDraft(queue, now);
  const allocateSeat = createSeatAllocator(draft);
  const rejected: BookingResult['rejected'] = [];

  for (const [rowIndex, { appointmentId, patientId, note, hasArrived }] of candidates.entries()) {
    const rejectionCode = allocateSeat(patientId);
    if (rejectionCode) {
      rejected.push({ rowIndex, ...createRejection(rejectionCode) });
      continue;
    }
    const entry: QueueEntry = {
      id: appointmentId,
      scheduleId: queue.schedule.id,
      patientId,
      token: draft.allocateToken(),
      priority: 'normal',
      priorityReason: null,
      revision: 0,
      ...BOOKED_FIELDS,
    };
    draft.createEntry(entry, note);
    if (hasArrived) recordArrival(draft, entry);
  }
  return { change: draft.toChange(), rejected };
}

/** Moves appointments in the order of `appointmentIds`. A rejected one stays in `sourceQueue`. */
export function transferAppointments(
  sourceQueue: Queue,
  targetQueue: Queue,
  { appointmentIds, hasArrived }: Omit<TransferInput, 'targetScheduleId'>,
  now: string,
): { sourceChange: QueueChange; targetChange: QueueChange; rejected: TransferResult['rejected'] } {
  const source = new QueueDraft(sourceQueue, now);
  const target = new QueueDraft(targetQueue, now);
  const allocateSeat = createSeatAllocator(target);
  const { doctorName, date, startTime } = sourceQueue.schedule;
  const rejected: TransferResult['rejected'] = [];

  for (const appointmentId of new Set(appointmentIds)) {
    const entry = source.getEntry(appointmentId);
    const isTransferable = listAppointmentTransitions(entry.status, 'transfer').length > 0;
    const rejectionCode = isTransferable ? allocateSeat(entry.patientId) : 'invalid_transition';
    if (rejectionCode) {
      rejected.push({ appointmentId, ...createRejection(rejectionCode) });
      continue;
    }
    const changes: Partial<QueueEntry> = {
      ...BOOKED_FIELDS,
      scheduleId: targetQueue.schedule.id,
      token: target.allocateToken(),
      ...(hasArrived && {
        status: 'arrived',
        arrivedAt: entry.arrivedAt ?? now,
        queuePosition: target.allocateQueuePosition(),
      }),
    };
    source.detachEntry(appointmentId);
    target.attachEntry(entry);
    target.applyTransition('transfer', appointmentId, changes, {
      reason: `Was token ${entry.token} with ${doctorName}, ${date} ${startTime}`,
    });
  }
  return { sourceChange: source.toChange(), targetChange: target.toChange(), rejected };
}
