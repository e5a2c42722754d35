import { z } from 'zod';
import { createValidationError } from '../errors';

/** Returns the parsed `input`, or throws `validation_failed` with the first error of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = new Map<string, string>();
  for (const { path, message } of result.error.issues) {
    const field = z.core.toDotPath(path) || 'body';
    if (!messages.has(field)) messages.set(field, message);
  }
  throw createValidationError([...messages].map(([field, message]) => ({ field, message })));
}
