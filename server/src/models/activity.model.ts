import { ACTIVITY_ACTIONS, type ActivityDetails } from '@turnwell/domain';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './account.model';
import { clinics } from './clinic.model';
import { createdAtColumn, idColumn } from './columns';

export const activityEntries = pgTable(
  'activity_entries',
  {
    ...idColumn,
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id),
    action: text({ enum: ACTIVITY_ACTIONS }).notNull(),
    details: jsonb().$type<ActivityDetails>().notNull(),
    byUserId: uuid()
      .notNull()
      .references(() => users.id),
    ...createdAtColumn,
  },
  (table) => [index('activity_entries_clinic_index').on(table.clinicId, table.sequence)],
);
