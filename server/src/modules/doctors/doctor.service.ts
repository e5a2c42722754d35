import { DomainError, requireFound, type Doctor, type Page } from '@turnwell/domain';
import type { DoctorInput } from '@turnwell/domain/inputs';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { APPOINTMENT_SCHEDULE_REFERENCE } from '../../models/appointment.model';
import { doctors } from '../../models/clinic.model';
import { schedules } from '../../models/schedule.model';
import { STAFF_DOCTOR_REFERENCE } from '../../models/staff.model';
import type { ClinicScope } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { mapViolation } from '../../shared/database/errors';
import { readPage, type PageQuery } from '../../shared/http/pagination';

const doctorColumns = {
  ...getTableColumns(doctors),
  userId: sql<
    string | null
  >`(select m.user_id from staff_members m where m.doctor_id = doctors.id)`,
};

function matchDoctor(clinicId: string, doctorId: string): SQL | undefined {
  return and(eq(doctors.clinicId, clinicId), eq(doctors.id, doctorId));
}

function publishDoctorWrite({ member, publishEvents }: ClinicScope, [row]: Doctor[]): Doctor {
  const doctor = requireFound(row, 'Doctor');
  publishEvents([{ type: 'clinic', clinicId: member.clinicId }]);
  return doctor;
}

export function listDoctors({ db, member }: ClinicScope, query: PageQuery): Promise<Page<Doctor>> {
  return readPage(query, (rowLimit, offset) =>
    db
      .select(doctorColumns)
      .from(doctors)
      .where(eq(doctors.clinicId, member.clinicId))
      .orderBy(doctors.displayName, doctors.id)
      .limit(rowLimit)
      .offset(offset),
  );
}

export async function getDoctor(db: Database, clinicId: string, doctorId: string): Promise<Doctor> {
  const [doctor] = await db
    .select(doctorColumns)
    .from(doctors)
    .where(matchDoctor(clinicId, doctorId));
  return requireFound(doctor, 'Doctor');
}

/** Serializes changes to the doctor's schedule windows until the transaction ends. */
export async function lockDoctor(
  transaction: Database,
  clinicId: string,
  doctorId: string,
): Promise<Doctor> {
  const [doctor] = await transaction
    .select(doctorColumns)
    .from(doctors)
    .where(matchDoctor(clinicId, doctorId))
    .for('no key update');
  return requireFound(doctor, 'Doctor');
}

export function assertDoctorActive({ id, active }: Doctor): void {
  if (!active) throw new DomainError('doctor_inactive', `Doctor ${id} is inactive`);
}

export async function createDoctor(scope: ClinicScope, input: DoctorInput): Promise<Doctor> {
  const values = { ...input, clinicId: scope.member.clinicId };
  return publishDoctorWrite(
    scope,
    await scope.db.insert(doctors).values(values).returning(doctorColumns),
  );
}

export async function updateDoctor(
  scope: ClinicScope,
  doctorId: string,
  changes: Partial<DoctorInput>,
): Promise<Doctor> {
  const { db, member } = scope;
  if (Object.keys(changes).length === 0) return getDoctor(db, member.clinicId, doctorId);
  return publishDoctorWrite(
    scope,
    await db
      .update(doctors)
      .set(changes)
      .where(matchDoctor(member.clinicId, doctorId))
      .returning(doctorColumns),
  );
}

export async function deleteDoctor(scope: ClinicScope, doctorId: string): Promise<void> {
  const { clinicId } = scope.member;
  const rows = await runTransaction(scope.db, async (transaction) => {
    // Schedule edits lock schedules before doctors; the cascade alone would lock in reverse order.
    await transaction
      .select({ id: schedules.id })
      .from(schedules)
      .where(and(eq(schedules.clinicId, clinicId), eq(schedules.doctorId, doctorId)))
      .orderBy(schedules.id)
      .for('no key update');
    return transaction
      .delete(doctors)
      .where(matchDoctor(clinicId, doctorId))
      .returning(doctorColumns);
  })
    .catch(
      mapViolation(
        APPOINTMENT_SCHEDULE_REFERENCE,
        () => new DomainError('doctor_in_use', 'Doctor has appointments'),
      ),
    )
    .catch(
      mapViolation(
        STAFF_DOCTOR_REFERENCE,
        () => new DomainError('doctor_in_use', 'Doctor is linked to a staff member'),
      ),
    );
  publishDoctorWrite(scope, rows);
}
