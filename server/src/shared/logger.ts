import pino, { type DestinationStream, type Logger } from 'pino';
import { getRootCause } from './database/errors';

export type { Logger };

/** Error messages can hold bound values and addresses, so only codes and stack frames are logged. */
function serializeError(error: unknown): Record<string, unknown> {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const {
    code,
    constraint,
    responseCode,
    message,
    stack = '',
  } = cause as Error & Record<string, unknown>;
  const frames = stack
    .slice(stack.indexOf(message) + message.length)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
  return { type: cause.constructor.name, code, constraint, responseCode, frames };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: serializeError } }, destination);
}
