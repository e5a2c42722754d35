import { createValidationError } from '@turnwell/domain';
import { dateSchema, idSchema, searchSchema } from '@turnwell/domain/inputs';
import type { Request } from 'express';
import { query, validationResult, type ValidationChain } from 'express-validator';
import type { z } from 'zod';

/** An optional parameter given once. The type is checked first because other validators accept arrays. */
export function checkQuery(name: string): ValidationChain {
  return query(name)
    .optional({ values: 'falsy' })
    .custom((value) => typeof value === 'string')
    .withMessage('Give this parameter once')
    .bail();
}

/** An optional parameter that follows a domain field rule. */
export function checkQueryField(name: string, schema: z.ZodType): ValidationChain {
  return checkQuery(name)
    .custom((value) => schema.safeParse(value).success)
    .withMessage((value) => schema.safeParse(value).error?.issues[0]?.message)
    .bail()
    .customSanitizer((value) => schema.parse(value));
}

export const dateValidation = checkQueryField('date', dateSchema);
export const doctorIdValidation = checkQueryField('doctorId', idSchema);
export const searchValidation = checkQueryField('search', searchSchema);

export async function runValidation(chains: ValidationChain[], request: Request): Promise<void> {
  for (const chain of chains) await chain.run(request);
  const errors = Object.entries(validationResult(request).mapped());
  if (errors.length > 0) {
    throw createValidationError(
      errors.map(([field, { msg }]) => ({ field, message: String(msg) })),
    );
  }
}
