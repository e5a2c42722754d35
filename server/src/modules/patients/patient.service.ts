import {
  requireFound,
  type Page,
  type Patient,
  type PatientDetail,
  type PatientMatch,
  type Visit,
} from '@turnwell/domain';
import { sql, type SQL } from 'drizzle-orm';
import { PATIENT_COLUMNS } from '../../models/appointment.sql';
import { matchAccessibleSchedules } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import { runQuery } from '../../shared/database/statement';
import { readPage, type PageQuery } from '../../shared/http/pagination';
import { matchNamePrefix, matchPatientSearch } from './patient.search';
import { matchAccessiblePatients } from './patient.store';

export function searchPatients(
  { db, member }: ClinicScope,
  query: PageQuery & { search?: string },
): Promise<Page<PatientMatch>> {
  const { search = '' } = query;
  const isPrefixMatch = matchNamePrefix(search);
  return readPage(query, (rowLimit, offset) => {
    // Each rank is limited on its own, so a common name stops early in the name index.
    const selectRank = (rank: number, condition: SQL): SQL => sql`(
      select ${rank}::int as rank, p.* from patients p
      where ${matchAccessiblePatients(member)} and ${matchPatientSearch(search)} and ${condition}
      order by p.search_name collate "C", p.id limit ${offset + rowLimit})`;
    return runQuery(
      db,
      sql`select ${PATIENT_COLUMNS}, (
            select max((select s.date from schedules s
              where s.id = a.schedule_id and ${matchAccessibleSchedules(member)}))
            from appointments a where a.patient_id = p.id and a.status = 'finished'
          ) as "lastVisitDate"
        from (
          select * from (
            ${selectRank(0, isPrefixMatch)} union all ${selectRank(1, sql`not ${isPrefixMatch}`)}
          ) p order by p.rank, p.search_name collate "C", p.id limit ${rowLimit} offset ${offset}
        ) p order by p.rank, p.search_name collate "C", p.id`,
    );
  });
}

export async function getPatient(
  { db, member }: ClinicScope,
  patientId: string,
): Promise<PatientDetail> {
  const [row] = await runQuery<Patient>(
    db,
    sql`select ${PATIENT_COLUMNS} from patients p
      where p.id = ${patientId} and ${matchAccessiblePatients(member)}`,
  );
  const patient = requireFound(row, 'Patient');
  const visits = await runQuery<Visit>(
    db,
    sql`select a.id as "appointmentId", s.id as "scheduleId", d.id as "doctorId",
        d.display_name as "doctorName", s.date, s.start_time as "startTime", a.token, a.status, a.note
      from appointments a join schedules s on s.id = a.schedule_id join doctors d on d.id = s.doctor_id
      where a.patient_id = ${patientId} and ${matchAccessibleSchedules(member)}
      order by s.date desc, s.start_time desc, a.token desc`,
  );
  return { ...patient, visits };
}
