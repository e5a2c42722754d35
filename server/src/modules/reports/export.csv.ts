import type { Appointment, Patient } from '@turnwell/domain';
import Papa from 'papaparse';
import type { Outcome } from './report.sql';

/** The instants are wall-clock text in the clinic's timezone. */
export interface ExportRow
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

export const CSV_HEADER = Papa.BYTE_ORDER_MARK + formatCsvLines([Object.keys(COLUMNS)]);

export function formatCsvRows(rows: ExportRow[]): string {
  const cellGetters = Object.values(COLUMNS);
  return formatCsvLines(rows.map((row) => cellGetters.map((getCell) => getCell(row))));
}
