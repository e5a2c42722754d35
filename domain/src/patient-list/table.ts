import { isTitle } from './chatLines';
import {
  AGE_AND_SEX,
  inferColumnRoles,
  parseRowNumber,
  readColumnRoles,
  type ColumnRole,
} from './columns';
import { countFilledCells, PatientListError, type Table } from './records';
import {
  createListedPatient,
  listMonthWarnings,
  type ListedPatient,
  type ListReading,
} from './values';

const TOTAL_LINE = /^((grand|sub) ?)?totals?( patients)?\b[^\p{L}]*(patients)?$/iu;
const NAME_ROLES: ColumnRole[] = ['firstName', 'name', 'middleName', 'lastName'];
const ROLE_LABELS: Partial<Record<ColumnRole, string>> = {
  ageAndSex: 'age and sex',
  rowNumber: 'row number',
  unknown: 'note',
};

function joinCells(cells: (string | undefined)[], separator = ' '): string {
  return cells.filter(Boolean).join(separator);
}

function readRecord(cells: string[], roles: ColumnRole[], header: string[] = []): ListedPatient {
  const getCell = (role: ColumnRole): string => cells[roles.indexOf(role)] ?? '';
  const noteParts = cells.map((cell, index) => {
    const role = roles[index];
    if (role === 'note') return cell;
    const isExtra =
      role === 'unknown' || (role === 'rowNumber' && parseRowNumber(cell) === undefined);
    return cell && isExtra ? joinCells([header[index], cell], ': ') : '';
  });
  const hasFullName = getCell('name') && getCell('firstName') && getCell('lastName');
  const [, leadingAge, trailingSex, leadingSex, trailingAge] =
    AGE_AND_SEX.exec(getCell('ageAndSex')) ?? [];
  const texts = {
    name: hasFullName ? getCell('name') : joinCells(NAME_ROLES.map(getCell)),
    phone: getCell('phone'),
    age: getCell('age') || (leadingAge ?? trailingAge ?? getCell('ageAndSex')),
    sex: getCell('sex') || (trailingSex ?? leadingSex),
    note: joinCells(noteParts, '; '),
  };
  return createListedPatient(texts, listMonthWarnings(getCell('ageAndSex')));
}

function describeColumns(columns: string[][], roles: ColumnRole[], header?: string[]): string[] {
  const filledColumns = roles.flatMap((role, index) =>
    columns[index]?.length ? { role, index } : [],
  );
  if (!header) {
    const labels = filledColumns.map(({ role }) => ROLE_LABELS[role] ?? role);
    return [`There is no header row, so the columns were read as: ${labels.join(', ')}.`];
  }
  const labels = filledColumns
    .filter(({ role }) => role === 'unknown')
    .map(({ index }) => header[index] || `column ${index + 1}`);
  return labels.length > 0 ? [`Added to each note: ${labels.join(', ')}.`] : [];
}

/** Reads a spreadsheet's records by their header, or without one by what each column holds. */
export function readTable({ records, headerIndex }: Table): ListReading {
  const header = records[headerIndex];
  const startIndex = header
    ? headerIndex + 1
    : records.findIndex((cells) => countFilledCells(cells) > 2 || !isTitle(joinCells(cells)));
  const isHeader = (cells: string[]): boolean => cells.join() === header?.join();
  const body = records
    .slice(Math.max(0, startIndex))
    .filter((cells) => !isHeader(cells) && !TOTAL_LINE.test(joinCells(cells)));

  const columnCount = Math.max(...records.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    body.flatMap((cells) => cells[index] || []),
  );
  const roles = header ? readColumnRoles(header, columns) : inferColumnRoles(columns);
  if (!NAME_ROLES.some((role) => roles.includes(role)))
    throw new PatientListError('No column of names was found. Put the heading “Name” above it.');

  return {
    patients: body
      // A template numbers its rows in advance; those with nothing else are empty.
      .filter(
        (cells) =>
          countFilledCells(cells) > 1 || !parseRowNumber(cells[roles.indexOf('rowNumber')] ?? ''),
      )
      .map((cells) => readRecord(cells, roles, header)),
    skippedLines: records
      .filter((cells) => !isHeader(cells) && !body.includes(cells))
      .map((cells) => joinCells(cells)),
    notices: describeColumns(columns, roles, header),
  };
}
