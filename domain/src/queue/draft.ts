import { DomainError, requireFound } from '../errors';
import {
  isScheduleOpen,
  isSeatOccupied,
  listAppointmentTransitions,
  type TransitionAction,
} from '../transitions';
import type { Queue, QueueChange, QueueEntry, QueueEvent, StoredSchedule } from './state';

type EventDetails = Partial<Pick<QueueEvent, 'priority' | 'reason'>>;

function countSeats(entries: QueueEntry[]): number {
  return entries.filter(({ status }) => isSeatOccupied(status)).length;
}

/** A mutable copy of a queue that records what one action does to it. */
export class QueueDraft {
  readonly schedule: StoredSchedule;
  private readonly entriesById: Map<string, QueueEntry>;
  private readonly createdNotesById = new Map<string, string | null>();
  private readonly updatedIds = new Set<string>();
  private readonly deletedIds: string[] = [];
  private readonly events: QueueEvent[] = [];

  constructor(
    private readonly queue: Queue,
    readonly now: string,
  ) {
    this.schedule = {
      ...queue.schedule,
      version: queue.schedule.version + 1,
      updatedAt: now,
      closedAt: null,
    };
    this.entriesById = new Map(queue.entries.map((entry) => [entry.id, entry]));
  }

  get entries(): QueueEntry[] {
    return [...this.entriesById.values()];
  }

  getEntry(appointmentId: string): QueueEntry {
    return requireFound(this.entriesById.get(appointmentId), 'Appointment');
  }

  assertScheduleOpen(): void {
    if (isScheduleOpen(this.schedule.status)) return;
    throw new DomainError('schedule_closed', `Schedule status is ${this.schedule.status}`);
  }

  allocateToken(): number {
    return this.schedule.nextToken++;
  }

  allocateQueuePosition(): number {
    return this.schedule.nextQueuePosition++;
  }

  updateSchedule(changes: Partial<StoredSchedule>): void {
    Object.assign(this.schedule, changes);
  }

  createEntry(entry: QueueEntry, note: string | null): void {
    this.attachEntry(entry);
    this.createdNotesById.set(entry.id, note);
    this.addEvent('book', null, entry);
  }

  /** Adds an appointment that is stored under another schedule. */
  attachEntry(entry: QueueEntry): void {
    this.entriesById.set(entry.id, entry);
  }

  /** Removes an appointment that another schedule takes over. */
  detachEntry(appointmentId: string): void {
    this.entriesById.delete(appointmentId);
  }

  deleteEntry(appointmentId: string): void {
    this.detachEntry(appointmentId);
    this.deletedIds.push(appointmentId);
  }

  /** Changes an entry without a transition check or an event. */
  updateEntry(appointmentId: string, changes: Partial<QueueEntry>): QueueEntry {
    const previous = this.getEntry(appointmentId);
    const entry = { ...previous, ...changes, revision: previous.revision + 1 };
    this.attachEntry(entry);
    if (!this.createdNotesById.has(entry.id)) this.updatedIds.add(entry.id);
    return entry;
  }

  /** Applies `changes` if the transition table allows it under `action`, and adds its event. */
  applyTransition(
    action: TransitionAction,
    appointmentId: string,
    changes: Partial<QueueEntry>,
    details?: EventDetails,
  ): void {
    const previous = this.getEntry(appointmentId);
    assertTransition(action, previous, changes.status ?? previous.status);
    this.addEvent(action, previous.status, this.updateEntry(appointmentId, changes), details);
  }

  addEvent(
    action: QueueEvent['action'],
    fromStatus: QueueEvent['fromStatus'],
    entry: QueueEntry,
    { priority = null, reason = null }: EventDetails = {},
  ): void {
    this.events.push({
      appointmentId: entry.id,
      action,
      fromStatus,
      toStatus: entry.status,
      priority,
      reason,
    });
  }

  toChange(): QueueChange {
    const { entries } = this;
    const bookedCount =
      this.schedule.bookedCount + countSeats(entries) - countSeats(this.queue.entries);
    return {
      before: this.queue,
      after: { schedule: { ...this.schedule, bookedCount }, entries },
      createdEntries: [...this.createdNotesById].map(([id, note]) => ({
        note,
        ...this.getEntry(id),
      })),
      updatedEntries: [...this.updatedIds].map((id) => this.getEntry(id)),
      deletedIds: this.deletedIds,
      events: this.events,
    };
  }
}

export function assertTransition(
  action: TransitionAction,
  entry: QueueEntry,
  toStatus: QueueEntry['status'],
): void {
  if (listAppointmentTransitions(entry.status, action).includes(toStatus)) return;
  throw new DomainError(
    'invalid_transition',
    `Action ${action} cannot change status from ${entry.status} to ${toStatus}`,
  );
}
