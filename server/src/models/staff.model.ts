import { ROLES, STAFF_STATUSES } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { check, foreignKey, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './account.model';
import { clinics, doctors } from './clinic.model';
import { idColumn, instant } from './columns';

export const staffRole = pgEnum('staff_role', ROLES);
export const staffStatus = pgEnum('staff_status', STAFF_STATUSES);
export const codePurpose = pgEnum('code_purpose', ['password_reset', 'invitation']);

export const STAFF_DOCTOR_REFERENCE = 'staff_members_doctor_fk';
export const STAFF_DOCTOR_KEY = 'staff_members_doctor_key';

export const staffMembers = pgTable(
  'staff_members',
  {
    ...idColumn,
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id),
    userId: uuid().references(() => users.id),
    email: text().notNull(),
    role: staffRole().notNull(),
    doctorId: uuid().unique(STAFF_DOCTOR_KEY),
    status: staffStatus().notNull(),
  },
  (table) => [
    unique('staff_members_email_key').on(table.clinicId, table.email),
    unique('staff_members_user_key').on(table.userId, table.clinicId),
    foreignKey({
      name: STAFF_DOCTOR_REFERENCE,
      columns: [table.clinicId, table.doctorId],
      foreignColumns: [doctors.clinicId, doctors.id],
    }),
    check(
      'staff_members_doctor_check',
      sql`role <> 'doctor' or status = 'removed' or doctor_id is not null`,
    ),
    check('staff_members_user_check', sql`status <> 'active' or user_id is not null`),
  ],
);

export const accessCodes = pgTable(
  'access_codes',
  {
    ...idColumn,
    purpose: codePurpose().notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    staffMemberId: uuid().references(() => staffMembers.id),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('access_codes_email_index').on(table.email),
    index('access_codes_member_index').on(table.staffMemberId),
  ],
);
