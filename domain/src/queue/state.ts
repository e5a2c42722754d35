import { findNowServing } from '../order';
import { MINUTE_MS } from '../time';
import type { Appointment, AppointmentEvent } from '../types/appointment';
import type { Schedule } from '../types/schedule';

/** The fields of an appointment that queue actions read and write. */
export interface QueueEntry extends Omit<
  Appointment,
  'patient' | 'note' | 'ticketCode' | 'createdBy' | 'updatedAt'
> {
  /** Closed by day close instead of a user. */
  isAutoClosed: boolean;
  /** Incremented by every change of the appointment. */
  revision: number;
}

/** The fields of a Schedule that derive from its appointments. */
export type QueueSummary = Pick<
  Schedule,
  'nowServingAppointmentId' | 'nowServingToken' | 'waitingCount'
>;

export interface StoredSchedule extends Omit<Schedule, keyof QueueSummary | 'expectedResumeAt'> {
  nextQueuePosition: number;
  delaySetAt: string | null;
  /** Latest call or repeated call of the patient in consultation. */
  announcedAt: string | null;
  /** Set by day close, and cleared by any later change. */
  closedAt: string | null;
  isDoctorActive: boolean;
}

/**
 * `entries` holds every arrived or in-consultation appointment and those that the action names.
 * Booking a returning patient, transfer, undo and closing also need every booked one.
 */
export interface Queue {
  schedule: StoredSchedule;
  entries: QueueEntry[];
}

export type QueueEvent = Omit<AppointmentEvent, 'id' | 'at' | 'byUserId' | 'byDisplayName'>;

/** What an action did to one queue. */
export interface QueueChange {
  before: Queue;
  after: Queue;
  createdEntries: (QueueEntry & Pick<Appointment, 'note'>)[];
  updatedEntries: QueueEntry[];
  deletedIds: string[];
  events: QueueEvent[];
}

export type DelayFields = Pick<StoredSchedule, 'startsAt' | 'delaySetAt' | 'delayMinutes'>;

/** A delay counts from the schedule's start or from when it was set, whichever is later. */
export function getExpectedResumeAt({
  startsAt,
  delaySetAt,
  delayMinutes,
}: DelayFields): string | null {
  if (delaySetAt === null || delayMinutes === null) return null;
  const delayStart = Math.max(Date.parse(startsAt), Date.parse(delaySetAt));
  return new Date(delayStart + delayMinutes * MINUTE_MS).toISOString();
}

export function summarizeQueue(
  entries: Pick<QueueEntry, 'id' | 'token' | 'status'>[],
): QueueSummary {
  const nowServing = findNowServing(entries);
  return {
    nowServingAppointmentId: nowServing?.id ?? null,
    nowServingToken: nowServing?.token ?? null,
    waitingCount: entries.filter(({ status }) => status === 'arrived').length,
  };
}
