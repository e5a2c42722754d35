import { random } from 'nanoid';
import { v7 } from 'uuid';

/** A time-ordered UUID, which keeps new rows together in an index. nanoid pools the random bytes. */
export function generateId(): string {
  return v7({ random: random(16) });
}
