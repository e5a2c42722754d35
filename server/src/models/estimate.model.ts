import type { DoctorModel } from '@turnwell/domain/estimate';
import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { doctors } from './clinic.model';

/** Derived data: the training job rebuilds any row that is deleted. */
export const estimateModels = pgTable('estimate_models', {
  doctorId: uuid()
    .primaryKey()
    .references(() => doctors.id, { onDelete: 'cascade' }),
  /** Identifies the completed schedules that `model` was trained on. */
  historyHash: text().notNull(),
  model: json().$type<DoctorModel>().notNull(),
});
