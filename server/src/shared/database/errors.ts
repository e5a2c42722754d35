import pg from 'pg';

/** SQLSTATE classes: connection, rollback (deadlock), resources, intervention; idle timeout. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57|25P03)/;
/** The driver reports lost connections and timeouts as plain errors without a code. */
const DRIVER_FAILURE =
  /^(Connection terminated|Query read timeout|timeout e|Client .* not queryable)/;

export function getRootCause(error: unknown): unknown {
  if (error instanceof AggregateError) return getRootCause(error.errors[0]);
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

function getViolatedConstraint(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  if (cause instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(cause.code ?? '');
  return cause instanceof Error && ('syscall' in cause || DRIVER_FAILURE.test(cause.message));
}

/** A `catch` handler that replaces a violation of `constraint` with `createError()`. */
export function mapViolation(
  constraint: string,
  createError: () => Error,
): (error: unknown) => never {
  return (error) => {
    throw getViolatedConstraint(error) === constraint ? createError() : error;
  };
}
