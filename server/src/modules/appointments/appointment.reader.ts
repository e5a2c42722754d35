import {
  assertDoctorAccess,
  normalizeDigits,
  requireFound,
  type Appointment,
  type AppointmentDetail,
  type AppointmentMatch,
  type Page,
} from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { APPOINTMENT_COLUMNS, IS_APPOINTMENT_OPEN } from '../../models/appointment.sql';
import { aggregateRows, formatInstant, formatWallTime } from '../../models/expressions';
import {
  matchAccessibleSchedules,
  matchScheduleDate,
  SCHEDULE_TABLES,
} from '../../models/schedule.sql';
import type { ClinicScope, Member } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { prepareSelection, runQuery } from '../../shared/database/statement';
import { readPage, type PageQuery } from '../../shared/http/pagination';
import { matchPatientSearch } from '../patients/patient.search';

interface AppointmentQuery extends PageQuery {
  date?: string;
  search?: string;
}

const selectDetail = prepareSelection<
  { clinicId: string; appointmentId: string },
  AppointmentDetail & { doctorId: string }
>(
  'select_appointment_detail',
  sql`select ${APPOINTMENT_COLUMNS},
      (select s.doctor_id from schedules s where s.id = a.schedule_id) as "doctorId",
      exists (select from appointments other
        where other.patient_id = a.patient_id and other.id <> a.id) as "hasOtherVisits",
      ${aggregateRows(sql`
        select e.id, e.appointment_id as "appointmentId", e.action, e.from_status as "fromStatus",
          e.to_status as "toStatus", e.priority, e.reason, ${formatInstant(sql`e.at`)} as at,
          e.by_user_id as "byUserId", coalesce(
            (select display_name from users where id = e.by_user_id), 'System') as "byDisplayName"
        from appointment_events e where e.appointment_id = a.id order by e.sequence`)} as events
    from appointments a
    where a.id = ${sql.placeholder('appointmentId')} and a.clinic_id = ${sql.placeholder('clinicId')}`,
);

export async function readAppointmentDetail(
  db: Database,
  member: Member,
  appointmentId: string,
): Promise<AppointmentDetail> {
  const [row] = await selectDetail(db, { clinicId: member.clinicId, appointmentId });
  const { doctorId, ...detail } = requireFound(row, 'Appointment');
  assertDoctorAccess(member, doctorId);
  return detail;
}

/** Reads those of `appointmentIds` that `member` may see, in that order. */
export function readAccessibleAppointments(
  db: Database,
  member: Member,
  appointmentIds: string[],
): Promise<Appointment[]> {
  return runQuery(
    db,
    sql`select ${APPOINTMENT_COLUMNS}
      from unnest(${sql.param(appointmentIds)}::uuid[]) with ordinality requested(id, position)
      join appointments a using (id) join schedules s on s.id = a.schedule_id
      where ${matchAccessibleSchedules(member)} order by requested.position`,
  );
}

/** Finds one day's bookings by token, name or phone. Open bookings come first. */
export function searchAppointments(
  { db, member }: ClinicScope,
  query: AppointmentQuery,
): Promise<Page<AppointmentMatch>> {
  const { date, search = '' } = query;
  const token = /^#?\s*(\d{1,3})$/.exec(normalizeDigits(search))?.[1];
  const isMatch = token ? sql`a.token = ${Number(token)}` : matchPatientSearch(search);
  return readPage(query, (rowLimit, offset) =>
    runQuery(
      db,
      sql`select ${APPOINTMENT_COLUMNS},
          json_build_object('doctorName', d.display_name, 'date', s.date, 'status', s.status,
            'startTime', ${formatWallTime(sql`s.start_time`)},
            'endTime', ${formatWallTime(sql`s.end_time`)}) as schedule
        from ${SCHEDULE_TABLES} join appointments a on a.schedule_id = s.id
        where ${matchAccessibleSchedules(member)} and ${matchScheduleDate(member.timezone, date)}
          and (select ${isMatch} from patients p where p.id = a.patient_id)
        order by ${IS_APPOINTMENT_OPEN} desc, s.date, s.start_time, s.id, a.token
        limit ${rowLimit} offset ${offset}`,
    ),
  );
}
