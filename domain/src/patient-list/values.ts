import { bookingRowSchema } from '../inputs/appointment';
import { extractDigits, isPhoneText, normalizeDigits } from '../phone';
import type { Sex } from '../types/enums';

export type PatientField = 'name' | 'phone' | 'age' | 'sex' | 'note';
export type FieldTexts = Partial<Record<PatientField, string>>;

export interface ListedPatient {
  /** A value that could not be read keeps its original text. */
  values: { name: string; phone: string; age: number | string | null; sex: string; note: string };
  /** A user-facing message for each value that is invalid or ambiguous. */
  problems: FieldTexts;
}

/** What one layout's reader made of a list. */
export interface ListReading {
  patients: ListedPatient[];
  /** Titles, totals and greetings. */
  skippedLines: string[];
  notices: string[];
}

const SEX_PATTERNS: [Sex, RegExp][] = [
  ['female', /^(f|female|woman|girl)\.?$/i],
  ['male', /^(m|male|man|boy)\.?$/i],
  ['other', /^(o|other|non-?binary)$/i],
  ['unspecified', /^(u|unspecified)?$/i],
];

export const YEAR_UNIT = String.raw`(?:years?(?: old)?|yrs?|y/o|y\.?o|y)\.?`;
const AGE = new RegExp(String.raw`^(\d{1,3})(?:[.,]0+)? ?(?:${YEAR_UNIT})?$`, 'i');
const INFANT_AGE = /^\d+ ?(m|mos?|mths?|months?|w|wks?|weeks?|d|days?|\/12|\/52)$/i;
const EMPTY_MARKER = /^(\p{Pd}+|\?|#?n\/?a|nil|none|null|unknown|not given)$/iu;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
export const NUMERIC_DATE = String.raw`(?:\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-](?:19|20)\d\d|\d{1,4}/\d\d?/\d{1,4})`;
const WHOLE_DATE = new RegExp(`^${NUMERIC_DATE}$`);
/** Shorter numbers are more often record numbers or fees. A phone column accepts 5 digits. */
const MIN_INFERRED_PHONE_DIGITS = 7;

/** Whether at least half of `items` match. */
export function isMajority<Item>(items: Item[], isMatch: (item: Item) => boolean): boolean {
  return items.length > 0 && items.filter(isMatch).length * 2 >= items.length;
}

/** "6m" is a boy of six or a baby of six months. */
export function listMonthWarnings(text: string): FieldTexts {
  const match = /\b(1?\d|2[0-4])m\b/.exec(text)?.[0];
  return match
    ? { age: `“${match}” was read as years and male. Correct it if it meant months` }
    : {};
}

export function parseSex(text: string): Sex | undefined {
  return SEX_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function parseAge(text: string): number | undefined {
  const digits = AGE.exec(normalizeDigits(text))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Removes what spreadsheets add to a number: `'077…`, `="077…"` and `77….0`. */
function unwrapPhone(text: string): string {
  return text.replace(/^'(.*)$|^="(.*)"$|^(\d{5,})[.,]00?$/, '$1$2$3');
}

export function isLikelyPhone(text: string): boolean {
  const phone = unwrapPhone(text);
  if (SCIENTIFIC_NOTATION.test(phone)) return true;
  return (
    isPhoneText(phone) &&
    extractDigits(phone).length >= MIN_INFERRED_PHONE_DIGITS &&
    !WHOLE_DATE.test(phone)
  );
}

function removeEmptyMarker(text = ''): string {
  return EMPTY_MARKER.test(text) ? '' : text;
}

/** The form's own messages, replaced where the cause is known more precisely. */
function listProblems(values: ListedPatient['values']): FieldTexts {
  const issues = bookingRowSchema.safeParse(values).error?.issues ?? [];
  const problems: FieldTexts = Object.fromEntries(
    issues.map(({ path, message }) => [path[0], message]),
  );
  if (SCIENTIFIC_NOTATION.test(values.phone))
    problems.phone =
      'The spreadsheet shortened this number. Retype it, or format its column as text';
  if (WHOLE_DATE.test(values.phone)) problems.phone = 'This looks like a date, not a phone number';
  if (INFANT_AGE.test(String(values.age)))
    problems.age = 'Age is in whole years. Enter 0 for a baby under one';
  if (problems.sex) problems.sex = `“${values.sex}” was not understood. Choose one of these`;
  if (/^\P{L}+$|\d{4}/u.test(values.name)) problems.name = 'This does not look like a name';
  return problems;
}

export function createListedPatient(texts: FieldTexts, warnings?: FieldTexts): ListedPatient {
  const age = removeEmptyMarker(texts.age);
  const sex = removeEmptyMarker(texts.sex);
  const values = {
    name: texts.name ?? '',
    phone: unwrapPhone(removeEmptyMarker(texts.phone)),
    age: parseAge(age) ?? (age || null),
    sex: parseSex(sex) ?? sex,
    note: texts.note ?? '',
  };
  return { values, problems: { ...warnings, ...listProblems(values) } };
}
