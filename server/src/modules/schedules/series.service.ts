import {
  createFieldError,
  listSeriesDates,
  type Schedule,
  type SeriesCreateResult,
  type SeriesDeleteResult,
  type SeriesUpdateResult,
  formatWindow,
} from '@turnwell/domain';
import {
  parseInput,
  scheduleSchema,
  type SeriesInput,
  type SeriesUpdateInput,
} from '@turnwell/domain/inputs';
import { editSeries } from '@turnwell/domain/queue';
import { and, eq, gte } from 'drizzle-orm';
import { schedules } from '../../models/schedule.model';
import type { ClinicScope } from '../../shared/context';
import { generateId } from '../../shared/ids';
import type { Database } from '../../shared/database/connection';
import { lockDoctor } from '../doctors/doctor.service';
import { describeAssignment } from '../notifications/notification.messages';
import { writeNotifications } from '../notifications/notification.writer';
import { runScheduleTransaction } from '../queue/queue.transaction';
import { getSchedule, readSchedulesById } from './schedule.reader';
import { createSchedules, deleteSchedules, listNearbyWindows } from './schedule.service';

/** `first` and the later schedules of its series that still belong to the same doctor. */
async function listFollowingIds(db: Database, first: Schedule): Promise<string[]> {
  if (!first.seriesId) return [first.id];
  const rows = await db
    .select({ id: schedules.id })
    .from(schedules)
    .where(
      and(
        eq(schedules.doctorId, first.doctorId),
        gte(schedules.date, first.date),
        eq(schedules.seriesId, first.seriesId),
      ),
    );
  return rows.map(({ id }) => id);
}

export async function createSeries(
  scope: ClinicScope,
  { weekdays, fromDate, toDate, ...template }: SeriesInput,
): Promise<SeriesCreateResult> {
  const dates = listSeriesDates(fromDate, toDate, weekdays);
  if (dates.length === 0)
    throw createFieldError('weekdays', 'None of these weekdays falls between the two dates');
  return createSchedules(scope, { ...template, seriesId: generateId() }, dates);
}

export async function updateFollowing(
  scope: ClinicScope,
  scheduleId: string,
  input: SeriesUpdateInput,
): Promise<SeriesUpdateResult> {
  const { member } = scope;
  const first = await getSchedule(scope.db, member.clinicId, scheduleId);
  const scheduleIds = await listFollowingIds(scope.db, first);

  return runScheduleTransaction(scope, { scheduleIds, omitsBooked: true }, async (transaction) => {
    const { db, now, queues, events } = transaction;
    for (const { schedule } of queues) parseInput(scheduleSchema, { ...schedule, ...input });
    await lockDoctor(db, member.clinicId, first.doctorId);
    const windows = await listNearbyWindows(
      db,
      first.doctorId,
      queues.map(({ schedule }) => schedule.date),
    );
    const { changes, rejected } = editSeries(queues, windows, input, now);
    await transaction.saveChanges(changes);

    const updated = await readSchedulesById(
      db,
      changes.map(({ after }) => after.schedule.id),
    );
    // A changed window has already notified the doctor, along with the other staff.
    if (
      changes.every(
        ({ before, after }) => formatWindow(before.schedule) === formatWindow(after.schedule),
      )
    ) {
      events.push(
        ...(await writeNotifications(db, member, describeAssignment(updated, 'updated'))),
      );
    }
    return { updated, rejected };
  });
}

export async function deleteFollowing(
  scope: ClinicScope,
  scheduleId: string,
): Promise<SeriesDeleteResult> {
  const first = await getSchedule(scope.db, scope.member.clinicId, scheduleId);
  return deleteSchedules(scope, await listFollowingIds(scope.db, first));
}
