import { SCHEDULE_STATUSES, type BookingResult } from '@turnwell/domain';
import type { UndoSnapshot } from '@turnwell/domain/queue';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { doctors } from './clinic.model';
import { createdAtColumn, idColumn, instant, wallTime } from './columns';

export const scheduleStatus = pgEnum('schedule_status', SCHEDULE_STATUSES);

/** Drizzle cannot declare exclusion constraints; this one is written in the migration. */
export const SCHEDULE_OVERLAP_CONSTRAINT = 'schedules_no_overlap';

export const schedules = pgTable(
  'schedules',
  {
    ...idColumn,
    clinicId: uuid().notNull(),
    doctorId: uuid().notNull(),
    seriesId: uuid(),
    date: date().notNull(),
    startTime: wallTime().notNull(),
    endTime: wallTime().notNull(),
    capacity: integer().notNull(),
    bookedCount: integer().notNull().default(0),
    status: scheduleStatus().notNull().default('scheduled'),
    statusNote: text(),
    delayMinutes: integer(),
    delaySetAt: instant(),
    nextToken: integer().notNull().default(1),
    nextQueuePosition: integer().notNull().default(1),
    lastCalledAt: instant(),
    announcedAt: instant(),
    closedAt: instant(),
    version: integer().notNull().default(1),
    updatedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    unique('schedules_clinic_key').on(table.id, table.clinicId),
    foreignKey({
      name: 'schedules_doctor_fk',
      columns: [table.clinicId, table.doctorId],
      foreignColumns: [doctors.clinicId, doctors.id],
    }).onDelete('cascade'),
    index('schedules_clinic_date_index').on(table.clinicId, table.date),
    index('schedules_doctor_date_index').on(table.doctorId, table.date, table.startTime),
    index('schedules_unclosed_index')
      .on(table.clinicId, table.date)
      .where(sql`closed_at is null`),
    check('schedules_capacity_check', sql`booked_count between 0 and capacity`),
    check('schedules_window_check', sql`start_time <> end_time`),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    scheduleId: uuid()
      .notNull()
      .references(() => schedules.id, { onDelete: 'cascade' }),
    keyHash: text().notNull(),
    /** Salted with the key, which is not stored, so it reveals nothing about the rows. */
    requestHash: text().notNull(),
    appointmentIds: uuid().array().notNull(),
    rejected: json().$type<BookingResult['rejected']>().notNull(),
    ...createdAtColumn,
  },
  (table) => [primaryKey({ columns: [table.scheduleId, table.keyHash] })],
);

/** Rows live for minutes, so they carry no foreign keys. */
export const undoSnapshots = pgTable('undo_snapshots', {
  ...idColumn,
  scheduleId: uuid().notNull(),
  userId: uuid().notNull(),
  snapshot: json().$type<UndoSnapshot>().notNull(),
  ...createdAtColumn,
});
