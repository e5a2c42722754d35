import { z } from 'zod';
import { MAX_AGE, MAX_BATCH_ROWS, MAX_CAPACITY } from '../limits';
import { extractDigits, isPhoneText } from '../phone';
import { APPOINTMENT_STATUSES, PRIORITIES, SEXES } from '../types/enums';
import {
  checkReason,
  createIntegerSchema,
  createListSchema,
  createNullableTextSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  optionalReasonSchema,
} from './fields';

const MAX_NAME_LENGTH = 80;

function isValidPhone(phone: string | null): boolean {
  if (phone === null) return true;
  const digitCount = extractDigits(phone).length;
  return isPhoneText(phone) && digitCount >= 5 && digitCount <= 15;
}

const patientDetailsShape = {
  phone: createNullableTextSchema('Phone', 40)
    .refine(isValidPhone, 'Phone needs 5 to 15 digits, and no letters')
    .optional(),
  age: createIntegerSchema('Age', 0, MAX_AGE).nullish(),
  sex: z.enum(SEXES, 'Choose female, male, other or unspecified').nullish(),
  note: createNullableTextSchema('Note', 500).optional(),
};

/** A row names either an existing patient (`patientId`) or a new one (`name` and details). */
export const bookingRowSchema = z
  .object({
    patientId: idSchema.nullish(),
    name: createNullableTextSchema('Name', MAX_NAME_LENGTH).optional(),
    ...patientDetailsShape,
    hasArrived: flagSchema.optional(),
  })
  .refine((row) => row.name || (row.patientId ?? null) !== null, {
    path: ['name'],
    error: 'Name required',
    // Runs even when another field is invalid, so that one save reports every error.
    when: ({ value }) => typeof value === 'object' && value !== null && !Array.isArray(value),
  });
export type BookingRow = z.infer<typeof bookingRowSchema>;

export const bookingSchema = z.object({
  rows: createListSchema(bookingRowSchema, MAX_BATCH_ROWS, `Add 1 to ${MAX_BATCH_ROWS} rows`),
});

export const appointmentUpdateSchema = z.object({
  name: createTextSchema('Name', 1, MAX_NAME_LENGTH).optional(),
  ...patientDetailsShape,
  /** Gives this appointment a new patient record and leaves the other visits unchanged. */
  isDifferentPerson: flagSchema.optional(),
});
export type AppointmentUpdateInput = z.infer<typeof appointmentUpdateSchema>;

export const appointmentStatusSchema = z.object({
  status: z.enum(APPOINTMENT_STATUSES, 'Choose a status'),
});

export const prioritySchema = z
  .object({
    priority: z.enum(PRIORITIES, 'Choose a priority'),
    priorityReason: optionalReasonSchema,
  })
  .superRefine(({ priority, priorityReason }, context) => {
    if (priority !== 'normal') checkReason(priorityReason, 'priorityReason', context);
  });
export type PriorityInput = z.infer<typeof prioritySchema>;

export const callNextSchema = z.object({ expectedNowServingId: idSchema.nullable() });
export const appointmentReferenceSchema = z.object({ appointmentId: idSchema });
export const undoSchema = z.object({ actionId: idSchema });

export const transferSchema = z.object({
  appointmentIds: createListSchema(idSchema, MAX_CAPACITY, `Choose 1 to ${MAX_CAPACITY} patients`),
  targetScheduleId: idSchema,
  hasArrived: flagSchema.optional(),
});
export type TransferInput = z.infer<typeof transferSchema>;
