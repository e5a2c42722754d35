import { assertDoctorAccess, requireFound, type Page, type Schedule } from '@turnwell/domain';
import { summarizeQueue, type StoredSchedule } from '@turnwell/domain/queue';
import { sql, type SQL } from 'drizzle-orm';
import { ACTIVE_ENTRIES, type ActiveEntry } from '../../models/appointment.sql';
import {
  matchAccessibleSchedules,
  matchScheduleDate,
  SCHEDULE_TABLES,
  STORED_SCHEDULE_COLUMNS,
  toSchedule,
} from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { runQuery } from '../../shared/database/statement';
import { readPage, type PageQuery } from '../../shared/http/pagination';
import { getDoctor } from '../doctors/doctor.service';

interface ScheduleQuery extends PageQuery {
  date?: string;
  /** Either bound selects a range in place of `date`. */
  fromDate?: string;
  toDate?: string;
  doctorId?: string;
}

/** Reads the schedules that match `condition`, in start order. */
export async function readSchedules(
  db: Database,
  condition: SQL,
  rowLimit: number | null = null,
  offset = 0,
): Promise<Schedule[]> {
  const rows = await runQuery<StoredSchedule & { entries: ActiveEntry[] }>(
    db,
    sql`select ${STORED_SCHEDULE_COLUMNS}, ${ACTIVE_ENTRIES} as entries
      from ${SCHEDULE_TABLES} where ${condition}
      order by s.date, s.start_time, d.display_name, s.id limit ${rowLimit} offset ${offset}`,
  );
  return rows.map(({ entries, ...schedule }) => toSchedule(schedule, summarizeQueue(entries)));
}

export function readSchedulesById(db: Database, scheduleIds: string[]): Promise<Schedule[]> {
  return readSchedules(db, sql`s.id = any(${sql.param(scheduleIds)})`);
}

export async function getSchedule(
  db: Database,
  clinicId: string,
  scheduleId: string,
): Promise<Schedule> {
  const [schedule] = await readSchedules(
    db,
    sql`s.id = ${scheduleId} and s.clinic_id = ${clinicId}`,
  );
  return requireFound(schedule, 'Schedule');
}

export async function listSchedules(
  { db, member }: ClinicScope,
  query: ScheduleQuery,
): Promise<Page<Schedule>> {
  const { date, fromDate, toDate, doctorId } = query;
  const conditions = [matchAccessibleSchedules(member)];
  if (doctorId) {
    await getDoctor(db, member.clinicId, doctorId);
    assertDoctorAccess(member, doctorId);
    conditions.push(sql`s.doctor_id = ${doctorId}`);
  }
  if (fromDate) conditions.push(sql`s.date >= ${fromDate}`);
  if (toDate) conditions.push(sql`s.date <= ${toDate}`);
  if (!fromDate && !toDate) conditions.push(matchScheduleDate(member.timezone, date));
  return readPage(query, (rowLimit, offset) =>
    readSchedules(db, sql.join(conditions, sql` and `), rowLimit, offset),
  );
}
