import {
  createRejection,
  DomainError,
  findOverlappingWindows,
  type Schedule,
  type SeriesCreateResult,
  type SeriesDeleteResult,
} from '@turnwell/domain';
import { parseInput, scheduleSchema, type ScheduleInput } from '@turnwell/domain/inputs';
import { editSchedule } from '@turnwell/domain/queue';
import { and, eq, inArray, ne, notExists, sql } from 'drizzle-orm';
import { appointments } from '../../models/appointment.model';
import { SCHEDULE_OVERLAP_CONSTRAINT, schedules } from '../../models/schedule.model';
import type { ClinicScope } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { mapViolation } from '../../shared/database/errors';
import { createScheduleEvent, type BusEvent } from '../../shared/realtime/eventBus';
import { assertDoctorActive, lockDoctor } from '../doctors/doctor.service';
import { describeAssignment } from '../notifications/notification.messages';
import { writeNotifications } from '../notifications/notification.writer';
import { runScheduleTransaction } from '../queue/queue.transaction';
import { getSchedule, readSchedulesById } from './schedule.reader';

type ScheduleTemplate = Omit<ScheduleInput, 'date'> & { seriesId?: string };

function createOverlapError(): DomainError {
  return new DomainError('schedule_overlap', 'Window overlaps another schedule of this doctor');
}

/** The doctor's windows that a schedule on one of `dates` could overlap. */
export function listNearbyWindows(
  db: Database,
  doctorId: string,
  dates: string[],
): Promise<Pick<Schedule, 'id' | 'date' | 'startTime' | 'endTime'>[]> {
  const { id, date, startTime, endTime } = schedules;
  const isNearby = sql`${date} in (select day + shift
    from unnest(${sql.param(dates)}::date[]) day, generate_series(-1, 1) shift)`;
  return db
    .select({ id, date, startTime, endTime })
    .from(schedules)
    .where(and(eq(schedules.doctorId, doctorId), ne(schedules.status, 'cancelled'), isNearby));
}

/** Creates a schedule on each of `dates` that overlaps none, with one notification for all. */
export async function createSchedules(
  { db, member, publishEvents }: ClinicScope,
  template: ScheduleTemplate,
  dates: string[],
): Promise<SeriesCreateResult> {
  const events: BusEvent[] = [];
  const result = await runTransaction(db, async (transaction) => {
    assertDoctorActive(await lockDoctor(transaction, member.clinicId, template.doctorId));
    const candidates = dates.map((date) => ({ ...template, date, clinicId: member.clinicId }));
    const overlapping = findOverlappingWindows(
      candidates,
      await listNearbyWindows(transaction, template.doctorId, dates),
    );
    const accepted = candidates.filter((candidate) => !overlapping.includes(candidate));
    const rows =
      accepted.length > 0
        ? await transaction.insert(schedules).values(accepted).returning({ id: schedules.id })
        : [];

    const created = await readSchedulesById(
      transaction,
      rows.map(({ id }) => id),
    );
    events.push(
      ...created.map(createScheduleEvent),
      ...(await writeNotifications(transaction, member, describeAssignment(created, 'added'))),
    );
    return {
      created,
      rejected: overlapping.map(({ date }) => ({ date, ...createRejection('schedule_overlap') })),
    };
  });
  publishEvents(events);
  return result;
}

export async function createSchedule(
  scope: ClinicScope,
  { date, ...template }: ScheduleInput,
): Promise<Schedule> {
  const [schedule] = (await createSchedules(scope, template, [date])).created;
  if (!schedule) throw createOverlapError();
  return schedule;
}

export function updateSchedule(
  scope: ClinicScope,
  scheduleId: string,
  changes: Partial<ScheduleInput>,
): Promise<Schedule> {
  const { clinicId } = scope.member;
  return runScheduleTransaction(
    scope,
    { scheduleIds: [scheduleId], omitsBooked: true },
    async (transaction) => {
      const queue = transaction.getQueue(scheduleId);
      const input = parseInput(scheduleSchema, { ...queue.schedule, ...changes });
      const doctor = await lockDoctor(transaction.db, clinicId, input.doctorId);
      if (doctor.id !== queue.schedule.doctorId) assertDoctorActive(doctor);
      await transaction.saveChanges([
        editSchedule(queue, { ...input, doctorName: doctor.displayName }, transaction.now),
      ]);
      return getSchedule(transaction.db, clinicId, scheduleId);
    },
  ).catch(mapViolation(SCHEDULE_OVERLAP_CONSTRAINT, createOverlapError));
}

/** Deletes those of one doctor's `scheduleIds` that have no appointments, with one notification for all. */
export function deleteSchedules(
  scope: ClinicScope,
  scheduleIds: string[],
): Promise<SeriesDeleteResult> {
  return runScheduleTransaction(
    scope,
    { scheduleIds, omitsBooked: true },
    async ({ db, queues, events }) => {
      const isEmpty = notExists(
        db.select().from(appointments).where(eq(appointments.scheduleId, schedules.id)),
      );
      const rows = await db
        .delete(schedules)
        .where(
          and(
            inArray(
              schedules.id,
              queues.map(({ schedule }) => schedule.id),
            ),
            isEmpty,
          ),
        )
        .returning({ id: schedules.id });
      const deletedIds = rows.map(({ id }) => id);

      const locked = queues
        .map(({ schedule }) => schedule)
        .sort((left, right) => left.date.localeCompare(right.date));
      const deleted = locked.filter(({ id }) => deletedIds.includes(id));
      events.push(
        ...deleted.map((schedule) =>
          createScheduleEvent({ ...schedule, version: schedule.version + 1 }),
        ),
        ...(await writeNotifications(db, scope.member, describeAssignment(deleted, 'removed'))),
      );
      const kept = locked.filter(({ id }) => !deletedIds.includes(id));
      return {
        deletedIds,
        rejected: kept.map(({ id, date }) => ({
          scheduleId: id,
          date,
          ...createRejection('schedule_in_use'),
        })),
      };
    },
  );
}

export async function deleteSchedule(scope: ClinicScope, scheduleId: string): Promise<void> {
  const { deletedIds, rejected } = await deleteSchedules(scope, [scheduleId]);
  if (rejected.length > 0) throw new DomainError('schedule_in_use', 'Schedule has appointments');
  if (deletedIds.length === 0) throw new DomainError('not_found', 'Schedule not found');
}
