import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

export function parseInstant(text: string): string {
  return new Date(text).toISOString();
}

export function parseWallTime(text: string): string {
  return text.slice(0, 'HH:mm'.length);
}

/** `timestamptz` as an ISO 8601 string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: parseInstant,
});

/** `time` as `HH:mm`. */
export const wallTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: parseWallTime,
});

export const idColumn = { id: uuid().primaryKey().defaultRandom() };
export const createdAtColumn = {
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
};
