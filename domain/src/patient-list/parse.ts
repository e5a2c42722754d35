import { hasMessagePrefix, isChatLine, isTitle, readChatLines } from './chatLines';
import { cleanText, countFilledCells, parseTable, PatientListError } from './records';
import { readTable } from './table';
import { isMajority, type ListedPatient, type ListReading } from './values';

export interface PatientList {
  patients: ListedPatient[];
  /** User-facing sentences on every line that was left out and every column that was inferred. */
  notices: string[];
}

const MAX_LIST_BYTES = 1024 * 1024;
const MAX_LIST_ROWS = 200;
/** Leaves room for titles and headers, and bounds the work done before the rows are counted. */
const MAX_RECORD_COUNT = 2 * MAX_LIST_ROWS;
const MAX_LINE_LENGTH = 5000;
const TOO_MANY_ROWS = `A list can have at most ${MAX_LIST_ROWS} rows. Split this one into shorter lists.`;
const NOT_UTF8 =
  'This file is not UTF-8 text. In the spreadsheet, choose Save As, then “CSV UTF-8”, and import that file.';

/** Call before reading a file, so that a huge one is never loaded. */
export function assertListSize(byteCount: number): void {
  if (byteCount > MAX_LIST_BYTES)
    throw new PatientListError('A list can be at most 1 MB. Keep only the rows that you need.');
}

function readList(text: string): ListReading {
  // In a chat line, a tab after a value ends it, as a semicolon does.
  const lines = text.split('\n').map((line) => cleanText(line.replace(/([^\s.)])\t/g, '$1; ')));
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0)
    throw new PatientListError(
      `Line ${longLineIndex + 1} has over ${MAX_LINE_LENGTH} characters. Put each patient on a line of their own.`,
    );

  const table = parseTable(text);
  const { records, headerIndex, brokenLineNumber } = table;
  if (records.length > MAX_RECORD_COUNT) throw new PatientListError(TOO_MANY_ROWS);
  const isChat =
    lines.some(hasMessagePrefix) || isMajority(records, ([cell = '']) => isChatLine(cell));
  if (headerIndex < 0 && isChat) return readChatLines(lines);

  if (brokenLineNumber)
    throw new PatientListError(
      `Line ${brokenLineNumber} has a quotation mark (") that does not enclose a whole value. Remove it, then try again.`,
    );
  const header = records[headerIndex];
  const body = records.slice(headerIndex + 1);
  const hasColumns = header
    ? header.length > 1
    : isMajority(body, (cells) => countFilledCells(cells) > 1);
  if (hasColumns && body.length > 0) return readTable(table);

  // A comma may belong to a name ("Perera, Amara"); any other delimiter ends it.
  const separator = table.delimiter === ',' ? ', ' : '; ';
  const joinRecord = (cells: string[]): string => cells.filter(Boolean).join(separator);
  const reading = readChatLines(body.map(joinRecord));
  const titles = records.slice(0, Math.max(0, headerIndex)).map(joinRecord);
  return { ...reading, skippedLines: [...titles, ...reading.skippedLines] };
}

function hasDetails({ values }: ListedPatient): boolean {
  return values.phone !== '' || values.age !== null || values.sex !== 'unspecified';
}

/** A heading cannot be told from a patient with only a name, so a likely one is left to the user. */
function flagHeadings(patients: ListedPatient[]): ListedPatient[] {
  const firstDetailedIndex = isMajority(patients, hasDetails) ? patients.findIndex(hasDetails) : 0;
  return patients.map((patient, index) =>
    index < firstDetailedIndex || (!hasDetails(patient) && isTitle(patient.values.name))
      ? {
          ...patient,
          problems: { name: 'If this is a heading, remove the row', ...patient.problems },
        }
      : patient,
  );
}

/** Reads a spreadsheet's rows or a chat message. Throws a PatientListError if it cannot. */
export function parsePatientList(text: string): PatientList {
  assertListSize(new TextEncoder().encode(text).length);
  const { patients, skippedLines, notices } = readList(text.replace(/\r\n?|[\u2028\u2029]/g, '\n'));
  if (patients.length > MAX_LIST_ROWS) throw new PatientListError(TOO_MANY_ROWS);
  if (patients.length === 0)
    throw new PatientListError('No patients were found. Put each one on a line of their own.');

  const skippedTexts = skippedLines.map((line) => `“${line}”`).join(', ');
  return {
    patients: flagHeadings(patients),
    notices: skippedTexts ? [`Not read as a patient: ${skippedTexts}.`, ...notices] : notices,
  };
}

export function parsePatientFile(bytes: Uint8Array): PatientList {
  const text = new TextDecoder().decode(bytes);
  // Invalid bytes decode to U+FFFD, and UTF-16 or a workbook also holds NUL.
  if (text.includes('\ufffd') || text.includes('\0')) throw new PatientListError(NOT_UTF8);
  return parsePatientList(text);
}
