import type { ClinicScope } from '../../shared/context';
import { runScheduleTransaction, type ScheduleTransaction } from '../queue/queue.transaction';
import { listPatientScheduleIds, lockPatient } from './patient.store';

/**
 * Runs `work` with the patient and every schedule that lists them locked. Schedules are locked
 * before patients, so the transaction restarts when a concurrent booking or transfer adds one.
 */
export async function runPatientTransaction<Result>(
  scope: ClinicScope,
  selection: { patientId: string; appointmentIds?: string[] },
  work: (transaction: ScheduleTransaction) => Promise<Result>,
): Promise<Result> {
  const { patientId, appointmentIds } = selection;
  const scheduleIds = await listPatientScheduleIds(scope.db, patientId);
  const attempt = await runScheduleTransaction(
    scope,
    { scheduleIds, appointmentIds, omitsBooked: true },
    async (transaction) => {
      await lockPatient(transaction.db, scope.member.clinicId, patientId);
      const currentIds = await listPatientScheduleIds(transaction.db, patientId);
      if (currentIds.some((id) => !scheduleIds.includes(id))) return null;
      return { result: await work(transaction) };
    },
  );
  return attempt ? attempt.result : runPatientTransaction(scope, selection, work);
}
