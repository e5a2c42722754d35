import { listDates, type Appointment, type Patient } from '@turnwell/domain';
import { sql, type SQL } from 'drizzle-orm';
import Papa from 'papaparse';
import { SCHEDULE_TABLES } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { runQuery } from '../../shared/database/statement';
import { recordActivity } from '../activity/activity.service';
import { resolveDoctorFilter } from './report.service';
import { OUTCOME, type Outcome } from './report.sql';
import type { ReportQuery } from './report.validation';

/** The instants are wall-clock text in the clinic's timezone. */
interface ExportRow
  extends
    Pick<Appointment, 'token' | 'status' | 'priority' | 'arrivedAt' | 'startedAt' | 'finishedAt'>,
    Pick<Patient, 'name' | 'phone' | 'age' | 'sex'> {
  date: string;
  startTime: string;
  doctorName: string;
  outcome: Outcome;
}

const OUTCOME_LABELS: Record<Outcome, string> = {
  seen: 'Seen',
  unseen: 'Came but not seen',
  absent: 'Did not come',
  cancelled: 'Cancelled',
  open: 'Still open',
};

/** Where the list separator is a semicolon, Excel also starts a cell after `;` or a line break. */
const FORMULA_START = /(?<=^|[;\t\r\n])(?=[\s"\p{Cf}]*[=+\-@＝＋－＠])/gu;

function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "'");
}

/** `in_consultation` becomes "In consultation". */
function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

const COLUMNS: Record<string, (row: ExportRow) => string | number | null> = {
  Date: (row) => row.date,
  'Schedule start': (row) => row.startTime,
  Doctor: (row) => escapeFormulas(row.doctorName),
  Token: (row) => row.token,
  Patient: (row) => escapeFormulas(row.name),
  // Without the apostrophe, a spreadsheet parses a number and drops its `+` or leading zeros.
  Phone: (row) => row.phone && escapeFormulas(`'${row.phone}`),
  Age: (row) => row.age,
  Sex: (row) => formatEnumValue(row.sex),
  Status: (row) => formatEnumValue(row.status),
  Outcome: (row) => OUTCOME_LABELS[row.outcome],
  Priority: (row) => formatEnumValue(row.priority),
  Arrived: (row) => row.arrivedAt,
  Called: (row) => row.startedAt,
  Finished: (row) => row.finishedAt,
};

function formatCsvLines(records: unknown[][]): string {
  return `${Papa.unparse(records)}\r\n`;
}

function formatClinicTime(instant: SQL): SQL {
  return sql`to_char(${instant} at time zone c.timezone, 'YYYY-MM-DD HH24:MI:SS')`;
}

function readExportRows(db: Database, condition: SQL, date: string): Promise<ExportRow[]> {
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
      where ${condition} and s.date = ${date}
      order by s.start_time, d.display_name, s.id, a.token`,
  );
}

/** One query per date: memory holds one day, and no connection is held while the consumer is slow. */
async function* generateCsv(db: Database, condition: SQL, dates: string[]): AsyncIterable<string> {
  yield Papa.BYTE_ORDER_MARK + formatCsvLines([Object.keys(COLUMNS)]);
  const cellGetters = Object.values(COLUMNS);
  for (const date of dates) {
    const rows = await readExportRows(db, condition, date);
    if (rows.length > 0)
      yield formatCsvLines(rows.map((row) => cellGetters.map((getCell) => getCell(row))));
  }
}

/** Records the export before it returns the chunks, so an aborted download is recorded too. */
export async function exportAppointments(
  scope: ClinicScope,
  { fromDate, toDate, doctorId }: ReportQuery,
): Promise<AsyncIterable<string>> {
  const { db, member } = scope;
  const { condition, doctorName } = await resolveDoctorFilter(scope, doctorId);
  await recordActivity(db, member, 'appointments_exported', { fromDate, toDate, doctorName });
  return generateCsv(db, condition, listDates(fromDate, toDate));
}
