import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { aggregateRows } from '../../models/expressions';
import { batchSocketWrites, type Database } from './connection';

const dialect = new PgDialect({ casing: 'snake_case' });

export type Statement<Parameters, Row> = (db: Database, parameters: Parameters) => Promise<Row[]>;

/**
 * Compiles `query` once and prepares it on each connection. Unlike Drizzle's `prepare`, the result
 * also runs inside any transaction. Parameters are `sql.placeholder` names.
 */
export function prepareStatement<Parameters extends object, Row = never>(
  name: string,
  query: SQL,
): Statement<Parameters, Row> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (db, parameters) => {
    const values = fillPlaceholders(params, parameters as Record<string, unknown>);
    batchSocketWrites(db.$client);
    return (await db.$client.query({ name, text }, values)).rows;
  };
}

/**
 * A prepared `select` whose rows travel as one JSON value, which the driver parses several times
 * faster than columns. Instants and times need `formatInstant` and `formatWallTime`.
 */
export function prepareSelection<Parameters extends object, Row>(
  name: string,
  query: SQL,
): Statement<Parameters, Row> {
  const statement = prepareStatement<Parameters, { rows: Row[] }>(
    name,
    sql`select ${aggregateRows(query)} as rows`,
  );
  return async (db, parameters) => (await statement(db, parameters))[0]?.rows ?? [];
}

/** Runs `query` with a plan for its actual values. Dates, times and instants are API strings. */
export async function runQuery<Row = never>(db: Database, query: SQL): Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return (await db.$client.query(text, params)).rows;
}
