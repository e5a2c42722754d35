import {
  DomainError,
  extractDigits,
  getDoctorRestriction,
  getZonedDate,
  type Patient,
} from '@turnwell/domain';
import type { BookingRow } from '@turnwell/domain/inputs';
import { and, eq, notExists, sql, type SQL } from 'drizzle-orm';
import { appointments } from '../../models/appointment.model';
import { patients } from '../../models/patient.model';
import type { Member } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { prepareStatement, runQuery } from '../../shared/database/statement';

type PatientFields = Pick<BookingRow, 'name' | 'phone' | 'age' | 'sex'>;
type PatientValues = Omit<Patient, 'id' | 'clinicId'> & { phoneDigits: string | null };

const insertRows = prepareStatement<{ clinicId: string; rows: string }>(
  'insert_patients',
  sql`insert into patients (clinic_id, id, name, phone, phone_digits, age, age_recorded_year, sex)
    select ${sql.placeholder('clinicId')}, p.* from json_to_recordset(${sql.placeholder('rows')}) p(
      id uuid, name text, phone text, "phoneDigits" text, age int, "ageRecordedYear" int,
      sex patient_sex)`,
);

function getCurrentYear({ timezone }: Member): number {
  return parseInt(getZonedDate(Date.now(), timezone), 10);
}

function toPatientValues(
  { name, phone = null, age = null, sex }: PatientFields,
  ageRecordedYear: number | null,
): PatientValues {
  return {
    name: name ?? '',
    phone,
    phoneDigits: phone && extractDigits(phone),
    age,
    ageRecordedYear: age === null ? null : ageRecordedYear,
    sex: sex ?? 'unspecified',
  };
}

/** A condition on `patients p`. A doctor's own patients are those with an appointment of theirs. */
export function matchAccessiblePatients(member: Member): SQL {
  const doctorId = getDoctorRestriction(member);
  const isOwnPatient = sql`and exists (select from appointments a
    join schedules s on s.id = a.schedule_id where a.patient_id = p.id and s.doctor_id = ${doctorId})`;
  return sql`p.clinic_id = ${member.clinicId} and p.erased_at is null ${doctorId ? isOwnPatient : sql``}`;
}

export async function insertPatients(
  db: Database,
  member: Member,
  newPatients: (PatientFields & { id: string })[],
): Promise<void> {
  if (newPatients.length === 0) return;
  const year = getCurrentYear(member);
  const rows = newPatients.map((patient) => ({
    id: patient.id,
    ...toPatientValues(patient, year),
  }));
  await insertRows(db, { clinicId: member.clinicId, rows: JSON.stringify(rows) });
}

/** An unchanged age keeps the year in which it was recorded. */
export async function updatePatient(
  db: Database,
  member: Member,
  patient: Patient,
  changes: PatientFields,
): Promise<void> {
  const fields = { ...patient, ...changes };
  const ageRecordedYear =
    fields.age === patient.age ? patient.ageRecordedYear : getCurrentYear(member);
  await db
    .update(patients)
    .set(toPatientValues(fields, ageRecordedYear))
    .where(eq(patients.id, patient.id));
}

/** Throws `not_found` unless `member` may book every patient. The lock blocks a concurrent erasure. */
export async function lockBookablePatients(
  db: Database,
  member: Member,
  patientIds: string[],
): Promise<void> {
  if (patientIds.length === 0) return;
  const rows = await runQuery(
    db,
    sql`select from patients p
      where p.id = any(${sql.param(patientIds)}) and ${matchAccessiblePatients(member)}
      for key share`,
  );
  if (rows.length < new Set(patientIds).size)
    throw new DomainError('not_found', 'Patient of rows[].patientId not found');
}

/** Waits for concurrent bookings of the patient, so that the next statement sees them. */
export async function lockPatient(
  db: Database,
  clinicId: string,
  patientId: string,
): Promise<void> {
  await runQuery(
    db,
    sql`select from patients where id = ${patientId} and clinic_id = ${clinicId} for update`,
  );
}

export async function deleteUnusedPatient(
  db: Database,
  clinicId: string,
  patientId: string,
): Promise<void> {
  await lockPatient(db, clinicId, patientId);
  await db
    .delete(patients)
    .where(
      and(
        eq(patients.id, patientId),
        notExists(db.select().from(appointments).where(eq(appointments.patientId, patientId))),
      ),
    );
}

export async function listPatientScheduleIds(db: Database, patientId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ scheduleId: appointments.scheduleId })
    .from(appointments)
    .where(eq(appointments.patientId, patientId));
  return rows.map(({ scheduleId }) => scheduleId);
}
