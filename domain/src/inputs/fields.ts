import { z } from 'zod';
import { MAX_RANGE_DAYS, MAX_SEARCH_LENGTH } from '../limits';
import { countDaysBetween } from '../time';

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const UNSUPPORTED_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const INVISIBLE_TEXT = /^[\s\p{Cf}]*$/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function isMissing(input: unknown): boolean {
  return input === undefined || input === null;
}

/** A string that PostgreSQL stores unchanged. */
export function createStringSchema(label: string): z.ZodString {
  return z
    .string({ error: ({ input }) => `${label} ${isMissing(input) ? 'required' : 'must be text'}` })
    .refine((text) => !UNSUPPORTED_CHARACTER.test(text), {
      error: `${label} contains a character that cannot be saved`,
      abort: true,
    });
}

/** Trimmed text, with its length counted in code points. Invisible text counts as empty. */
export function createTextSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  return createStringSchema(label)
    .overwrite((text) => (INVISIBLE_TEXT.test(text) ? '' : text.trim()))
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length > maxLength) context.addIssue(`${label} can have at most ${maxLength} characters`);
      if (length >= minLength) return;
      context.addIssue(
        length === 0 ? `${label} required` : `${label} needs at least ${minLength} characters`,
      );
    });
}

/** Text for which null and a blank string both mean "none". */
export function createNullableTextSchema(
  label: string,
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(label, 0, maxLength)
    .nullable()
    .transform((text) => text || null);
}

export function createIntegerSchema(label: string, min: number, max: number): z.ZodNumber {
  const error = `${label} must be a whole number from ${min} to ${max}`;
  return z
    .number(error)
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, error);
}

/** A list of 1 to `maxLength` items. The length is checked first, so a huge list costs nothing. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
  error: string,
): z.ZodType<Item[], unknown[]> {
  return z.array(z.unknown(), error).min(1, error).max(maxLength, error).pipe(z.array(itemSchema));
}

export function createIdSchema(error = 'Not a valid id'): z.ZodGUID {
  return z.guid(error).toLowerCase();
}

export const idSchema = createIdSchema();
export const flagSchema = z.boolean('Must be true or false');
export const searchSchema = createTextSchema('Search', 0, MAX_SEARCH_LENGTH);
export const timeSchema = z.iso.time({ precision: -1, error: 'Enter a time as HH:mm' });
export const dateSchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD', abort: true })
  .refine((date) => date >= '1970' && date < '3000', 'Enter a year from 1970 to 2999');

const MAX_REASON_LENGTH = 200;
export const reasonSchema = createTextSchema('Reason', 3, MAX_REASON_LENGTH);
export const optionalReasonSchema = createNullableTextSchema(
  'Reason',
  MAX_REASON_LENGTH,
).optional();

/** Adds an issue at `field` unless `reason` is a valid required reason. */
export function checkReason(
  reason: string | null | undefined,
  field: string,
  context: z.RefinementCtx,
): void {
  const [issue] = reasonSchema.safeParse(reason).error?.issues ?? [];
  if (issue) context.addIssue({ code: 'custom', path: [field], message: issue.message });
}

export const dateRangeSchema = z
  .object({ fromDate: dateSchema, toDate: dateSchema })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    error: 'The end date cannot be before the start date',
  })
  .refine(({ fromDate, toDate }) => countDaysBetween(fromDate, toDate) <= MAX_RANGE_DAYS, {
    path: ['toDate'],
    error: 'Choose a range of at most a year',
  });
export type DateRange = z.infer<typeof dateRangeSchema>;
