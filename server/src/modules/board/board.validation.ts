import { createTextSchema } from '@turnwell/domain/inputs';
import { z } from 'zod';

/** Part of both a board's query string and a `room:join` message. */
export const displayAccessSchema = z.object({
  displayKey: createTextSchema('Display key', 0, 200).nullish(),
});
