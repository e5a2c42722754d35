import { normalizeDigits } from '../phone';
import { isLikelyPhone, isMajority, parseAge, parseSex, type PatientField } from './values';

export type ColumnRole =
  PatientField | 'firstName' | 'middleName' | 'lastName' | 'ageAndSex' | 'rowNumber' | 'unknown';

/** Matched against a header's lower-case letters, without a leading "patient". */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['name', /^((full)?names?|patient|client|nameof(the)?patient|namewithinitials)$/],
  ['firstName', /^(first|given|fore)names?$/],
  ['middleName', /^middlenames?$/],
  ['lastName', /^(last|family|sur)name$/],
  [
    'phone',
    /^((tele|cell|mobile)?phone|mobile|mob|cell|tel|ph|tp|contact|whatsapp)(no|num|number|#)?$/,
  ],
  ['age', /^age(in)?(y|yrs?|years)?$/],
  ['sex', /^((sex|gender)(mf|fm)?|mf|fm)$/],
  ['ageAndSex', /^(age(and)?(sex|gender)|(sex|gender)(and)?age)$/],
  ['note', /^(note|remark|comment|complaint|reason(forvisit)?)s?$/],
  ['rowNumber', /^(#|(s|sr|sl|serial|row)?(no|number)|sn|serial|row)$/],
];

export const AGE_AND_SEX =
  /^(?:(\d.*?)[ /,-]*([mf]|male|female)|([mf]|male|female)[ /,-]*(\d.*))$/i;

function getHeaderRole(cell: string): ColumnRole {
  // "Age: 3" and "Tel 0771234567" are labelled values; "Phone 1" is a heading.
  if (/\d\d|: ?\S/.test(cell)) return 'unknown';
  const key = cell
    .toLowerCase()
    .replace(/[^\p{L}#]/gu, '')
    .replace(/^(patient|pt|client)(s(?!ex|urname))?(?=.)/, '');
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? 'unknown';
}

/** The number of known columns that `cells` names, or 0 if it is not a header. */
export function scoreHeader(cells: string[]): number {
  if (cells.some(isLikelyPhone)) return 0;
  const roles = new Set(cells.map(getHeaderRole).filter((role) => role !== 'unknown'));
  const hasNameLabel = cells.some((cell) => /name/i.test(cell) && getHeaderRole(cell) === 'name');
  return roles.size > 1 || hasNameLabel ? roles.size : 0;
}

export function parseRowNumber(cell: string): number | undefined {
  const digits = /^#?(\d{1,3})([.)]|[.,]0+)?$/.exec(normalizeDigits(cell))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function isRowNumbering(cells: string[]): boolean {
  const [first = NaN, ...others] = cells.map(parseRowNumber);
  if (others.length === 0) return first === 1;
  return others.every((number, index) => number === first + index + 1);
}

function inferRole(cells: string[]): ColumnRole {
  if (isMajority(cells, isLikelyPhone)) return 'phone';
  if (isMajority(cells, (cell) => parseAge(cell) !== undefined)) return 'age';
  if (isMajority(cells, (cell) => parseSex(cell) !== undefined)) return 'sex';
  // Times ("9:30 am") and record numbers ("P-0412") hold letters too.
  if (isMajority(cells, (cell) => /^\d.*[ap]m$|^\p{L}+[-/]?\d{3,}$/iu.test(cell))) return 'unknown';
  if (isMajority(cells, (cell) => AGE_AND_SEX.test(cell))) return 'ageAndSex';
  return isMajority(cells, (cell) => /^[^\d\p{L}]*\p{L}/u.test(cell)) ? 'name' : 'unknown';
}

/** Only the first column of a role fills its field; later ones go to the note. */
function demoteRepeatedRoles(roles: ColumnRole[]): ColumnRole[] {
  return roles.map((role, index) => (roles.indexOf(role) === index ? role : 'unknown'));
}

/** `columns` holds the non-empty cells of each column. */
export function inferColumnRoles(columns: string[][]): ColumnRole[] {
  const roles = columns.map(inferRole);
  const firstIndex = columns.findIndex((cells) => cells.length > 0);
  const hasSecondAge = roles[firstIndex] === 'age' && roles.lastIndexOf('age') > firstIndex;
  if (hasSecondAge || isRowNumbering(columns[firstIndex] ?? [])) roles[firstIndex] = 'rowNumber';
  // A number before the name is as often a token as an age.
  if (roles[firstIndex] === 'age') roles[firstIndex] = 'unknown';
  return demoteRepeatedRoles(roles);
}

export function readColumnRoles(header: string[], columns: string[][]): ColumnRole[] {
  const roles = columns.map((cells, index): ColumnRole => {
    const label = header[index] ?? '';
    if (!label && index === 0 && isRowNumbering(cells)) return 'rowNumber';
    const role = getHeaderRole(label);
    // "Number" and "No." head phone columns too.
    return role === 'rowNumber' && inferRole(cells) === 'phone' ? 'phone' : role;
  });
  return demoteRepeatedRoles(roles);
}
