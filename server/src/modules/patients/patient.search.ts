import { extractDigits, isPhoneText } from '@turnwell/domain';
import { sql, type SQL } from 'drizzle-orm';
import { foldForLike } from '../../models/expressions';

const MIN_PHONE_SUFFIX_LENGTH = 4;
const MIN_NATIONAL_NUMBER_LENGTH = 7;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
/** Too short for a trigram inside a word, so it is matched at the start of words only. */
const SHORT_WORD = /^\p{Script=Latin}{1,2}$/u;

function trimLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

function listPhonePatterns(digits: string): string[] {
  // A typed trunk prefix (0) or international prefix (00) may be absent from the stored number.
  const significantDigits = trimLeadingZeros(digits);
  if (significantDigits.length <= MIN_PHONE_SUFFIX_LENGTH) return [`%${digits}%`];

  // A typed country code may be absent from the stored number.
  const isNational = /^0[1-9]/.test(digits);
  const nationalNumbers = (isNational ? [] : COUNTRY_CODE_LENGTHS)
    .map((length) => trimLeadingZeros(significantDigits.slice(length)))
    .filter((number) => number.length >= MIN_NATIONAL_NUMBER_LENGTH);
  return [
    `%${significantDigits}%`,
    ...nationalNumbers.flatMap((number) => [`${number}%`, `0${number}%`]),
  ];
}

function matchPhone(text: string): SQL {
  const conditions = listPhonePatterns(extractDigits(text)).map(
    (pattern) => sql`p.phone_digits like ${pattern}`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function isPhoneSearch(text: string): boolean {
  return isPhoneText(text) && extractDigits(text) !== '';
}

function matchWord(word: string): SQL {
  const pattern = foldForLike(word);
  if (SHORT_WORD.test(word)) {
    return sql`(p.search_name like ${pattern} || '%' or p.search_name like '% ' || ${pattern} || '%'
      or p.search_name like '%.' || ${pattern} || '%' or p.search_name like '%-' || ${pattern} || '%')`;
  }
  const isInName = sql`p.search_name like '%' || ${pattern} || '%'`;
  return isPhoneSearch(word) ? sql`(${isInName} or ${matchPhone(word)})` : isInName;
}

function splitWords(search: string): string[] {
  return search.split(/[\s,.]+/).filter(Boolean);
}

/** A condition on `patients p`: the phone, or every word in any order, ignoring case and accents. */
export function matchPatientSearch(search: string): SQL {
  if (isPhoneSearch(search)) return matchPhone(search);
  return sql`(${sql.join([sql`true`, ...splitWords(search).map(matchWord)], sql` and `)})`;
}

/** A condition on `patients p` that holds for the best matches: names that start as typed. */
export function matchNamePrefix(search: string): SQL {
  const [firstWord] = splitWords(search);
  if (!firstWord || isPhoneSearch(search)) return sql`false`;
  return sql`(p.search_name collate "C" like ${foldForLike(firstWord)} || '%')`;
}
