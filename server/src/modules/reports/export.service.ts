import { sql, type SQL } from 'drizzle-orm';
import { SCHEDULE_TABLES } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { runQuery } from '../../shared/database/statement';
import { recordActivity } from '../activity/activity.service';
import { CSV_HEADER, formatCsvRows, type ExportRow } from './export.csv';
import { resolveDoctorFilter } from './report.service';
import { OUTCOME } from './report.sql';
import type { ReportQuery } from './report.validation';

interface ExportBatch {
  /** A PostgreSQL array literal, which takes less memory than an array of strings. */
  appointmentIds: string;
}

function formatClinicTime(instant: SQL): SQL {
  return sql`to_char(${instant} at time zone c.timezone, 'YYYY-MM-DD HH24:MI:SS')`;
}

/** One batch per date, all from one snapshot, so a later transfer neither repeats nor omits a row. */
function listExportBatches(db: Database, condition: SQL): Promise<ExportBatch[]> {
  return runQuery(
    db,
    sql`select array_agg(a.id)::text as "appointmentIds"
      from schedules s join appointments a on a.schedule_id = s.id
      where ${condition} group by s.date order by s.date`,
  );
}

function readExportRows(db: Database, { appointmentIds }: ExportBatch): Promise<ExportRow[]> {
  return runQuery(
    db,
    sql`select s.date, s.start_time as "startTime", d.display_name as "doctorName", a.token,
        p.name, p.phone, p.age, p.sex, a.status, ${OUTCOME} as outcome, a.priority,
        ${formatClinicTime(sql`a.arrived_at`)} as "arrivedAt",
        ${formatClinicTime(sql`a.started_at`)} as "startedAt",
        ${formatClinicTime(sql`a.finished_at`)} as "finishedAt"
      from ${SCHEDULE_TABLES}
      join appointments a on a.schedule_id = s.id
      join patients p on p.id = a.patient_id
      where a.id = any(${appointmentIds}::uuid[])
      order by s.start_time, d.display_name, s.id, a.token`,
  );
}

/** One query per batch: memory holds one day's rows, and a slow consumer holds no connection. */
async function* generateCsv(db: Database, batches: ExportBatch[]): AsyncIterable<string> {
  yield CSV_HEADER;
  for (const batch of batches) {
    const rows = await readExportRows(db, batch);
    if (rows.length > 0) yield formatCsvRows(rows);
  }
}

/** Records the export before it returns the chunks, so an aborted download is recorded too. */
export async function exportAppointments(
  scope: ClinicScope,
  { fromDate, toDate, doctorId }: ReportQuery,
): Promise<AsyncIterable<string>> {
  const { db, member } = scope;
  const { condition, doctorName } = await resolveDoctorFilter(scope, doctorId);
  const batches = await listExportBatches(
    db,
    sql`${condition} and s.date between ${fromDate} and ${toDate}`,
  );
  await recordActivity(db, member, 'appointments_exported', { fromDate, toDate, doctorName });
  return generateCsv(db, batches);
}
