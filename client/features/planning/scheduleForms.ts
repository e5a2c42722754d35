import { scheduleSchema, seriesSchema, seriesUpdateSchema } from '@turnwell/domain/inputs';
import { z } from 'zod';

// Each variant drops the other's fields, so a hidden field is neither validated nor sent.

export const newScheduleFormSchema = z.discriminatedUnion('isRepeating', [
  scheduleSchema.safeExtend({ isRepeating: z.literal(false) }),
  seriesSchema.safeExtend({ isRepeating: z.literal(true) }),
]);

export const editScheduleFormSchema = z.discriminatedUnion('scope', [
  scheduleSchema.safeExtend({ scope: z.literal('single') }),
  seriesUpdateSchema.safeExtend({ scope: z.literal('following') }),
]);

export type SeriesScope = z.infer<typeof editScheduleFormSchema>['scope'];

export const SCOPE_CHOICES = [
  { value: 'single', label: 'This one' },
  { value: 'following', label: 'This and following' },
] as const;
