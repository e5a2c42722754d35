import {
  DomainError,
  ERASED_PATIENT_NAME,
  isAppointmentOpen,
  requireFound,
} from '@turnwell/domain';
import { incrementVersion } from '@turnwell/domain/queue';
import { eq, inArray, sql } from 'drizzle-orm';
import { appointmentEvents, appointments } from '../../models/appointment.model';
import { patients } from '../../models/patient.model';
import type { ClinicScope } from '../../shared/context';
import { runQuery } from '../../shared/database/statement';
import { recordActivity } from '../activity/activity.service';
import { matchAccessiblePatients } from './patient.store';
import { runPatientTransaction } from './patient.transaction';

const ERASED_FIELDS = {
  name: ERASED_PATIENT_NAME,
  phone: null,
  phoneDigits: null,
  age: null,
  ageRecordedYear: null,
  sex: 'unspecified',
} as const;

/** Removes the patient's fields, notes and reasons. Appointments, events and their times stay. */
export async function erasePatient(scope: ClinicScope, patientId: string): Promise<void> {
  const { member } = scope;
  await runPatientTransaction(scope, { patientId }, async (transaction) => {
    const { db, now, queues } = transaction;
    const [patient] = await runQuery<object>(
      db,
      sql`select from patients p where p.id = ${patientId} and ${matchAccessiblePatients(member)}`,
    );
    requireFound(patient, 'Patient');

    // A higher revision stops an undo from reopening an appointment of the erased patient.
    const visits = await db
      .update(appointments)
      .set({ note: null, priorityReason: null, revision: sql`revision + 1` })
      .where(eq(appointments.patientId, patientId))
      .returning({ id: appointments.id, status: appointments.status });
    if (visits.some(({ status }) => isAppointmentOpen(status))) {
      throw new DomainError('patient_in_use', 'Patient has an open appointment');
    }
    await db
      .update(appointmentEvents)
      .set({ reason: null })
      .where(
        inArray(
          appointmentEvents.appointmentId,
          visits.map(({ id }) => id),
        ),
      );
    await db
      .update(patients)
      .set({ ...ERASED_FIELDS, erasedAt: now })
      .where(eq(patients.id, patientId));
    await transaction.saveChanges(queues.map(incrementVersion));
    await recordActivity(db, member, 'patient_erased', { visitCount: visits.length });
  });
}
