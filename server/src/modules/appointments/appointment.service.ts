import type { AppointmentDetail, AppointmentStatus, Undoable } from '@turnwell/domain';
import type { AppointmentUpdateInput, PriorityInput } from '@turnwell/domain/inputs';
import * as actions from '@turnwell/domain/queue';
import { eq } from 'drizzle-orm';
import { appointments } from '../../models/appointment.model';
import type { ClinicScope } from '../../shared/context';
import { generateId } from '../../shared/ids';
import { deleteUnusedPatient, insertPatients, updatePatient } from '../patients/patient.store';
import { runPatientTransaction } from '../patients/patient.transaction';
import { runScheduleTransaction, type ScheduleTransaction } from '../queue/queue.transaction';
import { readAppointmentDetail } from './appointment.reader';

function runAppointmentTransaction<Result>(
  scope: ClinicScope,
  appointmentId: string,
  work: (transaction: ScheduleTransaction, queue: actions.Queue) => Promise<Result>,
): Promise<Result> {
  return runScheduleTransaction(
    scope,
    { appointmentIds: [appointmentId], omitsBooked: true },
    (transaction) => work(transaction, transaction.getAppointmentQueue(appointmentId)),
  );
}

export function changeAppointmentStatus(
  scope: ClinicScope,
  appointmentId: string,
  status: AppointmentStatus,
): Promise<Undoable<AppointmentDetail>> {
  return runAppointmentTransaction(scope, appointmentId, async (transaction, queue) => {
    const change = actions.changeAppointmentStatus(queue, appointmentId, status, transaction.now);
    const [actionId, detail] = await Promise.all([
      transaction.saveUndoableChange(change),
      readAppointmentDetail(transaction.db, scope.member, appointmentId),
    ]);
    return { actionId, ...detail };
  });
}

export function changePriority(
  scope: ClinicScope,
  appointmentId: string,
  input: PriorityInput,
): Promise<AppointmentDetail> {
  return runAppointmentTransaction(scope, appointmentId, async (transaction, queue) => {
    await transaction.saveChanges([
      actions.changePriority(queue, appointmentId, input, transaction.now),
    ]);
    return readAppointmentDetail(transaction.db, scope.member, appointmentId);
  });
}

/** Also deletes the patient when this was their only appointment. */
export function deleteAppointment(scope: ClinicScope, appointmentId: string): Promise<void> {
  return runAppointmentTransaction(scope, appointmentId, async (transaction, queue) => {
    const { patientId } = await readAppointmentDetail(transaction.db, scope.member, appointmentId);
    await transaction.saveChanges([
      actions.deleteAppointment(queue, appointmentId, transaction.now),
    ]);
    await deleteUnusedPatient(transaction.db, scope.member.clinicId, patientId);
  });
}

export async function updateAppointment(
  scope: ClinicScope,
  appointmentId: string,
  { note, isDifferentPerson, ...patientChanges }: AppointmentUpdateInput,
): Promise<AppointmentDetail> {
  const { member } = scope;
  const unlocked = await readAppointmentDetail(scope.db, member, appointmentId);
  return runPatientTransaction(
    scope,
    { patientId: unlocked.patientId, appointmentIds: [appointmentId] },
    async (transaction) => {
      const { db, now, queues } = transaction;
      const queue = transaction.getAppointmentQueue(appointmentId);
      const { patient, hasOtherVisits } = await readAppointmentDetail(db, member, appointmentId);
      const isNewPatient = isDifferentPerson && hasOtherVisits;
      const patientId = isNewPatient ? generateId() : patient.id;
      const change = actions.editAppointment(queue, appointmentId, patientId, now);

      if (isNewPatient)
        await insertPatients(db, member, [{ ...patient, ...patientChanges, id: patientId }]);
      else await updatePatient(db, member, patient, patientChanges);
      if (note !== undefined)
        await db.update(appointments).set({ note }).where(eq(appointments.id, appointmentId));
      // A correction shows on every schedule that lists the patient, so each version is incremented.
      const otherQueues = isNewPatient ? [] : queues.filter((other) => other !== queue);
      await transaction.saveChanges([change, ...otherQueues.map(actions.incrementVersion)]);
      return readAppointmentDetail(db, member, appointmentId);
    },
  );
}
