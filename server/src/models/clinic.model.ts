import { LANGUAGES } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from './columns';

export const clinics = pgTable(
  'clinics',
  {
    ...idColumn,
    name: text().notNull(),
    area: text().notNull(),
    timezone: text().notNull(),
    isPublic: boolean().notNull(),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    displayKey: text(),
    ...createdAtColumn,
  },
  (table) => [
    index('clinics_public_index')
      .on(table.name, table.id)
      .where(sql`is_public`),
  ],
);

export const doctors = pgTable(
  'doctors',
  {
    ...idColumn,
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id),
    displayName: text().notNull(),
    specialty: text().notNull(),
    room: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('doctors_clinic_key').on(table.clinicId, table.id)],
);
