import { assertDoctorAccess, DomainError, requireFound } from '@turnwell/domain';
import type { Queue, QueueChange } from '@turnwell/domain/queue';
import type { ActorScope } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { generateId } from '../../shared/ids';
import { createScheduleEvent, type BusEvent } from '../../shared/realtime/eventBus';
import { lockQueues, writeQueueChange, type QueueSelection } from './queue.store';

/** The locked queues of one transaction. Its getters authorize the caller. */
export class ScheduleTransaction {
  /** Taken under the locks, so that timestamps follow the order of changes. */
  readonly now = new Date().toISOString();

  constructor(
    private readonly scope: ActorScope,
    readonly db: Database,
    /** Every locked queue, without an authorization check. */
    readonly queues: Queue[],
    /** Published after the commit. */
    readonly events: BusEvent[],
  ) {}

  getQueue(scheduleId: string): Queue {
    const queue = requireFound(
      this.queues.find(({ schedule }) => schedule.id === scheduleId),
      'Schedule',
    );
    assertDoctorAccess(this.scope.member, queue.schedule.doctorId);
    return queue;
  }

  getAppointmentQueue(appointmentId: string): Queue {
    requireFound(this.queues[0], 'Appointment');
    const queue = this.queues.find(({ entries }) => entries.some(({ id }) => id === appointmentId));
    if (!queue)
      throw new DomainError(
        'queue_conflict',
        'Appointment was transferred or deleted concurrently',
      );
    return this.getQueue(queue.schedule.id);
  }

  /** Writes `changes` and their notifications. A read started in the same tick shares the round trip. */
  async saveChanges(changes: QueueChange[], actionId?: string): Promise<void> {
    const { member, writeQueueNotifications } = this.scope;
    for (const { before, after } of changes) {
      for (const doctorId of new Set([before.schedule.doctorId, after.schedule.doctorId])) {
        this.events.push(createScheduleEvent({ ...after.schedule, doctorId }));
      }
    }
    const [, notificationEvents] = await Promise.all([
      Promise.all(
        changes.map((change) => writeQueueChange(this.db, member.userId, change, actionId)),
      ),
      writeQueueNotifications(this.db, member, changes),
    ]);
    this.events.push(...notificationEvents);
  }

  /** Resolves to the `actionId` with which the caller can undo `change`. */
  async saveUndoableChange(change: QueueChange): Promise<string> {
    const actionId = generateId();
    await this.saveChanges([change], actionId);
    return actionId;
  }
}

/** The only way to change a schedule or its queue. */
export async function runScheduleTransaction<Result>(
  scope: ActorScope,
  selection: QueueSelection,
  work: (transaction: ScheduleTransaction) => Promise<Result>,
): Promise<Result> {
  const events: BusEvent[] = [];
  const result = await runTransaction(scope.db, async (db) => {
    const queues = await lockQueues(db, scope.member.clinicId, selection);
    return work(new ScheduleTransaction(scope, db, queues, events));
  });
  scope.publishEvents(events);
  return result;
}
