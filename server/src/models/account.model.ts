import { PLATFORMS } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, instant } from './columns';

export const devicePlatform = pgEnum('device_platform', PLATFORMS);

export const users = pgTable('users', {
  ...idColumn,
  email: text().notNull().unique('users_email_key'),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  /** Granted by `owner:create`. An active owner may create clinics without it. */
  canCreateClinic: boolean().notNull().default(false),
  resetRequestedAt: instant(),
  ...createdAtColumn,
});

export const sessions = pgTable(
  'sessions',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_key'),
    lastUsedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const deviceRegistrations = pgTable(
  'device_registrations',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid()
      .notNull()
      .unique('device_registrations_session_key')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    pushToken: text().notNull(),
    platform: devicePlatform().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [
    index('device_registrations_user_index').on(table.userId),
    index('device_registrations_token_index').on(table.pushToken),
  ],
);

/** The table layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds. */
export const failedAttempts = pgTable('failed_attempts', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
