import { SEXES } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { clinics } from './clinic.model';
import { instant } from './columns';

export const patientSex = pgEnum('patient_sex', SEXES);

export const patients = pgTable(
  'patients',
  {
    id: uuid().notNull().defaultRandom(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id),
    name: text().notNull(),
    searchName: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(name)`),
    phone: text(),
    phoneDigits: text(),
    age: smallint(),
    ageRecordedYear: smallint(),
    sex: patientSex().notNull().default('unspecified'),
    erasedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.clinicId] }),
    index('patients_name_index').on(table.clinicId, sql`search_name collate "C"`, table.id),
    index('patients_search_index').using(
      'gin',
      table.clinicId,
      table.searchName.op('gin_trgm_ops'),
      table.phoneDigits.op('gin_trgm_ops'),
    ),
  ],
);
