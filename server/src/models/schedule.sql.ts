import {
  getDoctorRestriction,
  getZonedDate,
  OPEN_SCHEDULE_STATUSES,
  type Membership,
  type PublicSchedule,
  type Schedule,
} from '@turnwell/domain';
import {
  ACTIVE_CALL_HOURS,
  getExpectedResumeAt,
  type DelayFields,
  type QueueSummary,
  type StoredSchedule,
} from '@turnwell/domain/queue';
import { sql, type SQL } from 'drizzle-orm';
import { formatInstant, formatWallTime } from './expressions';

// These fragments expect the aliases of SCHEDULE_TABLES: `s`, `d` and `c`.
export const SCHEDULE_JOINS = sql`join doctors d on d.id = s.doctor_id
  join clinics c on c.id = s.clinic_id`;
export const SCHEDULE_TABLES = sql`schedules s ${SCHEDULE_JOINS}`;

export const CLINIC_TODAY = sql`(now() at time zone c.timezone)::date`;
export const ENDS_AT = sql`((s.date + (s.end_time < s.start_time)::int + s.end_time) at time zone c.timezone)`;
/** A start time in a daylight-saving gap is shifted forward, possibly past the end time. */
export const STARTS_AT = sql`least((s.date + s.start_time) at time zone c.timezone, ${ENDS_AT})`;
export const DATE_ENDS_AT = sql`((s.date + 1)::timestamp at time zone c.timezone)`;
export const IS_SCHEDULE_OPEN = sql`s.status in ${OPEN_SCHEDULE_STATUSES}`.inlineParams();

const ACTIVE_CALL_INTERVAL = sql.raw(`interval '${ACTIVE_CALL_HOURS} hours'`);

/** Schedules dated `today`, and earlier ones still under way. `closed_at` narrows the index scan. */
export function matchTodaysSchedules(today: SQL): SQL {
  return sql`(s.date = ${today} or (s.date < ${today} and s.closed_at is null and ${IS_SCHEDULE_OPEN}
    and (${ENDS_AT} > now() or s.last_called_at > now() - ${ACTIVE_CALL_INTERVAL})))`;
}

/** The schedules listed under `date`, which defaults to today in `timezone`. */
export function matchScheduleDate(timezone: string, date?: string): SQL {
  const today = getZonedDate(Date.now(), timezone);
  return date && date !== today ? sql`s.date = ${date}` : matchTodaysSchedules(sql`${today}::date`);
}

export function matchAccessibleSchedules(
  member: Pick<Membership, 'clinicId' | 'role' | 'doctorId'>,
): SQL {
  const doctorId = getDoctorRestriction(member);
  return sql`s.clinic_id = ${member.clinicId} ${doctorId ? sql`and s.doctor_id = ${doctorId}` : sql``}`;
}

export type PublicScheduleRow = Omit<PublicSchedule, 'expectedResumeAt'> & DelayFields;

export const PUBLIC_SCHEDULE_COLUMNS = sql`s.id, s.date, s.status,
  ${formatWallTime(sql`s.start_time`)} as "startTime",
  ${formatWallTime(sql`s.end_time`)} as "endTime", ${formatInstant(STARTS_AT)} as "startsAt",
  s.delay_minutes as "delayMinutes", ${formatInstant(sql`s.delay_set_at`)} as "delaySetAt"`;

/** What both a board and the queue need beyond the public columns. */
export const SCHEDULE_PROGRESS_COLUMNS = sql`s.version, ${formatInstant(ENDS_AT)} as "endsAt",
  ${formatInstant(sql`s.last_called_at`)} as "lastCalledAt",
  ${formatInstant(sql`s.announced_at`)} as "announcedAt"`;

export const STORED_SCHEDULE_COLUMNS = sql`${PUBLIC_SCHEDULE_COLUMNS}, ${SCHEDULE_PROGRESS_COLUMNS},
  s.clinic_id as "clinicId", s.doctor_id as "doctorId", d.display_name as "doctorName",
  d.active as "isDoctorActive", s.series_id as "seriesId", s.capacity,
  s.booked_count as "bookedCount", s.status_note as "statusNote", s.next_token as "nextToken",
  s.next_queue_position as "nextQueuePosition", ${formatInstant(sql`s.closed_at`)} as "closedAt",
  ${formatInstant(sql`s.updated_at`)} as "updatedAt"`;

export function toPublicSchedule(row: PublicScheduleRow): PublicSchedule {
  const { id, date, startTime, endTime, status, delayMinutes } = row;
  return {
    id,
    date,
    startTime,
    endTime,
    status,
    delayMinutes,
    expectedResumeAt: getExpectedResumeAt(row),
  };
}

export function toSchedule(stored: StoredSchedule, summary: QueueSummary): Schedule {
  const { nextQueuePosition, delaySetAt, announcedAt, closedAt, isDoctorActive, ...fields } =
    stored;
  return { expectedResumeAt: getExpectedResumeAt(stored), ...summary, ...fields };
}
