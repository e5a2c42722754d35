import { z } from 'zod';
import { MAX_CAPACITY, MAX_DELAY_MINUTES, MIN_DELAY_MINUTES } from '../limits';
import { SCHEDULE_STATUSES } from '../types/enums';
import { doctorIdSchema } from './clinic';
import {
  checkReason,
  createIntegerSchema,
  createListSchema,
  dateRangeSchema,
  dateSchema,
  optionalReasonSchema,
  reasonSchema,
  timeSchema,
} from './fields';

const capacitySchema = createIntegerSchema('Capacity', 1, MAX_CAPACITY);
const windowShape = { startTime: timeSchema, endTime: timeSchema, capacity: capacitySchema };
const scheduleShape = { doctorId: doctorIdSchema, date: dateSchema, ...windowShape };

function checkWindow(
  window: { startTime: string; endTime: string },
  context: z.RefinementCtx,
): void {
  if (window.startTime !== window.endTime) return;
  context.addIssue({
    code: 'custom',
    path: ['endTime'],
    message: 'The end time must differ from the start time',
  });
}

export const scheduleSchema = z.object(scheduleShape).superRefine(checkWindow);
export type ScheduleInput = z.infer<typeof scheduleSchema>;

/** The server merges an update into the stored schedule, then applies `scheduleSchema`. */
export const scheduleUpdateSchema = z.object(scheduleShape).partial();

export const seriesSchema = dateRangeSchema
  .safeExtend({
    doctorId: doctorIdSchema,
    weekdays: createListSchema(createIntegerSchema('Weekday', 1, 7), 7, 'Choose 1 to 7 weekdays'),
    ...windowShape,
  })
  .superRefine(checkWindow);
export type SeriesInput = z.infer<typeof seriesSchema>;

export const seriesUpdateSchema = z.object(windowShape).partial();
export type SeriesUpdateInput = z.infer<typeof seriesUpdateSchema>;

/** `capacity` is the new total, so a repeated request adds nothing. */
export const capacityIncreaseSchema = z.object({ capacity: capacitySchema });

export const pauseSchema = z.object({
  delayMinutes: createIntegerSchema('Delay', MIN_DELAY_MINUTES, MAX_DELAY_MINUTES).nullish(),
  statusNote: optionalReasonSchema,
});
export type PauseInput = z.infer<typeof pauseSchema>;

export const scheduleStatusSchema = pauseSchema
  .extend({ status: z.enum(SCHEDULE_STATUSES, 'Choose a status') })
  .superRefine(({ status, delayMinutes, statusNote }, context) => {
    if (status === 'cancelled') checkReason(statusNote, 'statusNote', context);
    if (status === 'delayed' && typeof delayMinutes !== 'number') {
      context.addIssue({ code: 'custom', path: ['delayMinutes'], message: 'Delay required' });
    }
  });
export type ScheduleStatusInput = z.infer<typeof scheduleStatusSchema>;

export const absenceSchema = dateRangeSchema.safeExtend({ reason: reasonSchema });
export type AbsenceInput = z.infer<typeof absenceSchema>;
