import Papa from 'papaparse';
import { scoreHeader } from './columns';

/** The whole list was refused. `message` is user-facing, and names the cause and the fix. */
export class PatientListError extends Error {}

export interface Table {
  delimiter: string;
  /** Trimmed cells, without empty records. */
  records: string[][];
  /** -1 without a header. */
  headerIndex: number;
  /** The line of a quotation mark that is not closed, which hides the records after it. */
  brokenLineNumber: number | undefined;
}

/** In order of preference: names and notes hold commas far more often than tabs. */
const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_HEADER_INDEX = 20;

/** Collapses whitespace, and removes direction marks, zero-width spaces and byte order marks. */
export function cleanText(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

function splitRecords(text: string, delimiter: string): Table & { score: number } {
  // Papa reads a quotation mark as text unless it directly follows the delimiter.
  const source = text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"');
  const { data, errors } = Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    skipEmptyLines: true,
  });
  const records = data.map((cells) => cells.map(cleanText)).filter(countFilledCells);
  const headerScores = records.slice(0, MAX_HEADER_INDEX).map(scoreHeader);
  const headerScore = Math.max(0, ...headerScores);
  const splitShare = records.filter((cells) => cells.length > 1).length / (records.length + 1);
  return {
    delimiter,
    records,
    headerIndex: headerScore > 0 ? headerScores.indexOf(headerScore) : -1,
    brokenLineNumber: errors[0] && source.slice(0, errors[0].index).split('\n').length,
    score: headerScore || splitShare,
  };
}

/**
 * Splits `text` by the delimiter that reveals a header, or else splits the most records. Papa's own
 * guess needs records of equal length, which a title or a short row prevents.
 */
export function parseTable(text: string): Table {
  return DELIMITERS.map((delimiter) => splitRecords(text, delimiter)).reduce((best, table) =>
    table.score > best.score ? table : best,
  );
}
