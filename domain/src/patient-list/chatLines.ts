import { extractDigits, normalizeDigits } from '../phone';
import {
  createListedPatient,
  isLikelyPhone,
  isMajority,
  listMonthWarnings,
  NUMERIC_DATE,
  YEAR_UNIT,
  type FieldTexts,
  type ListedPatient,
  type ListReading,
} from './values';

/** "[08/01, 20:15] Sender: ", which chat apps put before each copied message. */
const MESSAGE_PREFIX =
  /^(\[[\d/.,: apm-]{8,30}\]|[\d/.]{6,10},? [\d:. apm]{4,12} -) [^:]{1,40}: ?/i;
const LIST_MARKER =
  /^(?:[(#]?\p{Nd}{1,3} ?(?:[.):-]+ ?(?=[^\p{Nd} ])|\. )|[-–•*·] |•|(?:\d\ufe0f?\u20e3)+|\d{1,3} (?![ap]m\b)(?=\p{L}))/u;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DATE = String.raw`\b(?:${NUMERIC_DATE}|\d\d?(?:st|nd|rd|th)? ${MONTH}(?: (?:19|20)\d\d)?)\b`;
const TIME = String.raw`\b\d\d?(?:(?:[:.]\d\d)? ?[ap]m|:\d\d)\b|(?<![\d.])\d\d?\.[0-5]\d(?![\d.])`;
const DATE_OR_TIME = new RegExp(`${DATE}|${TIME}`, 'gi');
const TITLE = new RegExp(
  String.raw`\b(list|patients|appointments?|bookings?|clinic|schedule|report|today|tomorrow|morning|afternoon|evening)\b|${DATE}|:$|^sep=|^# `,
  'i',
);
const NUMBER_RUN = /(?:\((?=\+?\d+\) ?\d))?\+?\d(?:[ .()\p{Pd}]{0,2}\d)*/gu;
const NAME_LABEL = /^ ?name ?: ?(?=\p{L})/iu;
/** A phone with a stray letter, which must reach the phone field whole to be reported. */
const MISTYPED_PHONE = /\+?\d{3,}[a-z]\d{3,}|\+?\d{7,}(?![mf])[a-z]\d*\b/i;
const PHONE_LABEL = /\b(?:tel|ph|phone|mob|mobile)[.:]* ?(?=[+(]?\d)/i;
const LEADING_AGE = new RegExp(
  String.raw`^(?:aged?:? ?)?(\d{1,3}(?:\.\d)?)(?: ?${YEAR_UNIT})?(?=$|[ ,]|/? ?(?:[mf]|male|female)\b)(?! (?:day|week|wk|month|mo|hour|kg|time|visit)s?\b)`,
  'i',
);
const LEADING_SEX = /^(female|male|[mf])(?=$|[ ,/\d])/i;
/** Where the details after a name begin. A lone M or F counts only after a comma or before a slash. */
const NAME_END = /[ ,:-]+(?=(?:aged?:? ?)?\d|(?:fe)?male\b|[mf]\/?\d)|, ?(?=[mf](?:$|[ ,]))/i;
const SEGMENT_SEPARATOR = /[\n;|()]| \p{Pd} /u;
const MIN_FULL_PHONE_DIGITS = 9;

export function hasMessagePrefix(line: string): boolean {
  return MESSAGE_PREFIX.test(line);
}

function hasListMarker(line: string): boolean {
  return LIST_MARKER.test(line);
}

function findPhone(text: string): string | undefined {
  return normalizeDigits(text).replace(DATE_OR_TIME, '\n').match(NUMBER_RUN)?.find(isLikelyPhone);
}

/** Whether `text` is a numbered item, or holds a name and a phone with no delimiter between them. */
export function isChatLine(text: string): boolean {
  return (
    hasListMarker(text) ||
    NAME_LABEL.test(text) ||
    (/\p{L} /u.test(text) && Boolean(findPhone(text)))
  );
}

export function isTitle(line: string): boolean {
  return TITLE.test(line) && !findPhone(line);
}

/** Separates an age from the phone beside it: "34 0771234567" or "077 123 4567 34". */
function splitNumberRun(run: string): { phone: string; age?: string } {
  const [, leadingAge, trailingPhone] = /^\(?([1-9]\d?)\)? (0.{8,})$/.exec(run) ?? [];
  if (trailingPhone) return { phone: trailingPhone, age: `${leadingAge}\n` };
  const [, phone = '', age] = /^(.*\d{4}) \(?(\d\d?)$/.exec(run) ?? [];
  return extractDigits(phone).length >= MIN_FULL_PHONE_DIGITS ? { phone, age } : { phone: run };
}

function trimPunctuation(text: string): string {
  return text.replace(/^[ ,.:/*_\p{Pd}]+|[ ,:/*_\p{Pd}]+$/gu, '');
}

/** Moves an age and a sex at the start of `segment` into `texts`, and returns the rest. */
function consumeDetails(segment: string, texts: FieldTexts): string {
  const text = trimPunctuation(segment);
  for (const [field, pattern] of [
    ['age', LEADING_AGE],
    ['sex', LEADING_SEX],
  ] as const) {
    const match = texts[field] ? null : pattern.exec(text);
    if (!match) continue;
    texts[field] = match[1];
    return consumeDetails(text.slice(match[0].length), texts);
  }
  return text;
}

function listAmbiguities({ name = '', phone = '', age, sex }: FieldTexts): FieldTexts {
  const initial = !sex && / ([MF])$/i.exec(name)?.[1];
  const number = !age && /^([1-9]\d?) \d{5}/.exec(phone)?.[1];
  return {
    ...(initial && { name: `“${initial}” was kept as an initial. If it is the sex, move it` }),
    ...(number && { phone: `“${number}” was kept as a country code. If it is the age, move it` }),
  };
}

function readChatLine(line: string): ListedPatient {
  const texts: FieldTexts = {};
  const noteParts: string[] = [];
  let text = normalizeDigits(line).replace(LIST_MARKER, '').replace(NAME_LABEL, '');
  const numberRun = findPhone(text.replace(MISTYPED_PHONE, '\n')) ?? MISTYPED_PHONE.exec(text)?.[0];
  if (numberRun) {
    const { phone, age = '' } = splitNumberRun(numberRun);
    texts.phone = phone;
    text = text.replace(PHONE_LABEL, '').replace(numberRun, `\n${age}`);
  }

  for (const segment of text.replace(DATE_OR_TIME, '$&\n').split(SEGMENT_SEPARATOR)) {
    let details = trimPunctuation(segment);
    if (!texts.name && /^[^\d\p{L}]*\p{L}/u.test(details)) {
      const nameLength = NAME_END.exec(details)?.index ?? details.length;
      texts.name = details.slice(0, nameLength);
      details = details.slice(nameLength);
    }
    const isDateOrTime = trimPunctuation(details).search(DATE_OR_TIME) === 0;
    noteParts.push(isDateOrTime ? trimPunctuation(details) : consumeDetails(details, texts));
  }
  texts.note = noteParts.filter(Boolean).join('; ');
  return createListedPatient(texts, {
    ...listAmbiguities(texts),
    ...(texts.age && listMonthWarnings(line)),
  });
}

/** Reads one patient from each line, such as "1. Amara Perera 0771234567 34 F fever". */
export function readChatLines(copiedLines: string[]): ListReading {
  const lines = copiedLines.map((line) => line.replace(MESSAGE_PREFIX, '')).filter(Boolean);
  const isMarkedList = isMajority(lines, hasListMarker);
  const startIndex = lines.findIndex((line) => !isTitle(line));
  const isPatientLine = (line: string, index: number): boolean =>
    isMarkedList ? hasListMarker(line) || Boolean(findPhone(line)) : index >= startIndex;
  return {
    patients: lines.filter(isPatientLine).map(readChatLine),
    skippedLines: lines.filter((line, index) => !isPatientLine(line, index)),
    notices: copiedLines.some(hasMessagePrefix)
      ? ['The time and sender of each message were left out.']
      : [],
  };
}
