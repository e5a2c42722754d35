import { sql, type SQL } from 'drizzle-orm';

/** ISO 8601 in UTC, as `Date.toISOString` writes it. */
export function formatInstant(value: SQL): SQL {
  return sql`to_char(${value} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** `text` without case or accents, as a literal part of a LIKE pattern. */
export function foldForLike(text: string): SQL {
  return sql`regexp_replace(fold_text(${text}), '[\\\\%_]', '\\\\\\&', 'g')`;
}

export function formatWallTime(value: SQL): SQL {
  return sql`to_char(${value}, 'HH24:MI')`;
}

/** The rows of `query`, in order, as a JSON array of objects. */
export function aggregateRows(query: SQL): SQL {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}
