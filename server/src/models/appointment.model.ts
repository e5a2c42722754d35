import { APPOINTMENT_STATUSES, EVENT_ACTIONS, PRIORITIES } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant } from './columns';
import { patients } from './patient.model';
import { schedules } from './schedule.model';

export const appointmentStatus = pgEnum('appointment_status', APPOINTMENT_STATUSES);
export const appointmentPriority = pgEnum('appointment_priority', PRIORITIES);
export const eventAction = pgEnum('event_action', EVENT_ACTIONS);

export const APPOINTMENT_SCHEDULE_REFERENCE = 'appointments_schedule_fk';

/**
 * The migration adds the exclusion constraint `appointments_one_consultation`. User ids here and in
 * events have no foreign key: users are never deleted, and each check would lock the user's row.
 */
export const appointments = pgTable(
  'appointments',
  {
    ...idColumn,
    clinicId: uuid().notNull(),
    scheduleId: uuid().notNull(),
    patientId: uuid().notNull(),
    token: integer().notNull(),
    queuePosition: integer().notNull().default(0),
    status: appointmentStatus().notNull(),
    priority: appointmentPriority().notNull().default('normal'),
    priorityReason: text(),
    isSkipped: boolean().notNull().default(false),
    isSteppedOut: boolean().notNull().default(false),
    isAutoClosed: boolean().notNull().default(false),
    note: text(),
    ticketCode: text().notNull().unique('appointments_ticket_code_key'),
    arrivedAt: instant(),
    startedAt: instant(),
    finishedAt: instant(),
    revision: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    foreignKey({
      name: APPOINTMENT_SCHEDULE_REFERENCE,
      columns: [table.scheduleId, table.clinicId],
      foreignColumns: [schedules.id, schedules.clinicId],
    }),
    foreignKey({
      name: 'appointments_patient_fk',
      columns: [table.patientId, table.clinicId],
      foreignColumns: [patients.id, patients.clinicId],
    }),
    unique('appointments_token_key').on(table.scheduleId, table.token),
    uniqueIndex('appointments_open_patient_key')
      .on(table.scheduleId, table.patientId)
      .where(sql`status in ('booked', 'arrived', 'in_consultation')`),
    index('appointments_active_index')
      .on(table.scheduleId)
      .where(sql`status in ('arrived', 'in_consultation')`),
    index('appointments_patient_index').on(table.patientId),
  ],
);

export const appointmentEvents = pgTable(
  'appointment_events',
  {
    id: uuid().notNull().defaultRandom(),
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    action: eventAction().notNull(),
    fromStatus: appointmentStatus(),
    toStatus: appointmentStatus().notNull(),
    priority: appointmentPriority(),
    reason: text(),
    at: instant().notNull(),
    byUserId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.appointmentId, table.sequence] })],
);
