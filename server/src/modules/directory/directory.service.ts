import {
  requireFound,
  type Page,
  type PublicClinic,
  type PublicClinicSummary,
  type PublicSchedule,
} from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { foldForLike } from '../../models/expressions';
import {
  CLINIC_TODAY,
  ENDS_AT,
  IS_SCHEDULE_OPEN,
  matchTodaysSchedules,
  PUBLIC_SCHEDULE_COLUMNS,
  SCHEDULE_TABLES,
  toPublicSchedule,
  type PublicScheduleRow,
} from '../../models/schedule.sql';
import type { Database } from '../../shared/database/connection';
import { prepareSelection, runQuery } from '../../shared/database/statement';
import { readPage, type PageQuery } from '../../shared/http/pagination';

interface ClinicDoctorRow
  extends PublicScheduleRow, Pick<PublicClinic, 'name' | 'area' | 'timezone'> {
  doctorId: string | null;
  displayName: string;
  specialty: string;
}

// A doctor's next schedule is the earliest open one that is under way or ahead, else one of today's.
const selectClinicDoctors = prepareSelection<{ clinicId: string }, ClinicDoctorRow>(
  'select_public_clinic',
  sql`with todays as materialized (
      select s.* from clinics c, lateral (
        select * from schedules s
        where s.clinic_id = c.id and ${matchTodaysSchedules(CLINIC_TODAY)} offset 0
      ) s where c.id = ${sql.placeholder('clinicId')}
    )
    select c.name, c.area, c.timezone, d.id as "doctorId", d.display_name as "displayName",
      d.specialty, ${PUBLIC_SCHEDULE_COLUMNS}
    from clinics c
    left join doctors d on d.clinic_id = c.id and d.active
    left join lateral (
      select * from (
        select * from todays s where s.doctor_id = d.id
        union all
        (select * from schedules s
          where s.doctor_id = d.id and s.date > ${CLINIC_TODAY} and ${IS_SCHEDULE_OPEN}
          order by s.date, s.start_time limit 1)
      ) s
      order by ${IS_SCHEDULE_OPEN} and (s.status <> 'scheduled' or ${ENDS_AT} > now()) desc,
        ${IS_SCHEDULE_OPEN} desc, s.date, s.start_time
      limit 1
    ) s on true
    where c.id = ${sql.placeholder('clinicId')} and c.is_public
    order by d.display_name, d.id`,
);

export function listPublicClinics(
  db: Database,
  query: PageQuery & { search?: string },
): Promise<Page<PublicClinicSummary>> {
  const pattern = query.search && sql`'%' || ${foldForLike(query.search)} || '%'`;
  const isMatch = pattern
    ? sql`(fold_text(c.name) like ${pattern} or fold_text(c.area) like ${pattern})`
    : sql`true`;
  return readPage(query, (rowLimit, offset) =>
    runQuery(
      db,
      sql`select c.id, c.name, c.area,
          (select count(*) from doctors d where d.clinic_id = c.id and d.active) as "doctorCount"
        from clinics c where c.is_public and ${isMatch}
        order by c.name, c.id limit ${rowLimit} offset ${offset}`,
    ),
  );
}

export async function getPublicClinic(db: Database, clinicId: string): Promise<PublicClinic> {
  const rows = await selectClinicDoctors(db, { clinicId });
  const { name, area, timezone } = requireFound(rows[0], 'Clinic');
  const doctors = rows.flatMap((row) => {
    const { doctorId: id, displayName, specialty } = row;
    return id
      ? { id, displayName, specialty, nextSchedule: row.id ? toPublicSchedule(row) : null }
      : [];
  });
  return { id: clinicId, name, area, timezone, doctors };
}

export async function listPublicSchedules(
  db: Database,
  clinicId: string,
  doctorId: string,
  query: PageQuery,
): Promise<Page<PublicSchedule>> {
  const [clinic] = await runQuery<{ today: string }>(
    db,
    sql`select ${CLINIC_TODAY} as today from clinics c join doctors d on d.clinic_id = c.id
      where c.id = ${clinicId} and d.id = ${doctorId} and c.is_public and d.active`,
  );
  const today = sql`${requireFound(clinic, 'Doctor').today}::date`;
  return readPage(query, async (rowLimit, offset) => {
    const rows = await runQuery<PublicScheduleRow>(
      db,
      sql`select ${PUBLIC_SCHEDULE_COLUMNS} from ${SCHEDULE_TABLES}
        where s.clinic_id = ${clinicId} and s.doctor_id = ${doctorId}
          and (s.date > ${today} or ${matchTodaysSchedules(today)})
        order by s.date, s.start_time, s.id limit ${rowLimit} offset ${offset}`,
    );
    return rows.map(toPublicSchedule);
  });
}
