import type { BookingResult } from '@turnwell/domain';
import type { BookingRow } from '@turnwell/domain/inputs';
import { bookAppointments } from '@turnwell/domain/queue';
import type { ClinicScope } from '../../shared/context';
import { generateId } from '../../shared/ids';
import { insertPatients, lockBookablePatients } from '../patients/patient.store';
import { readAppointments } from '../queue/queue.reader';
import { runScheduleTransaction } from '../queue/queue.transaction';
import { readAccessibleAppointments } from './appointment.reader';
import { createFingerprint, findBookingRecord, saveBookingRecord } from './idempotency.store';

export function bookBatch(
  scope: ClinicScope,
  scheduleId: string,
  rows: BookingRow[],
  idempotencyKey?: string,
): Promise<BookingResult> {
  const { member } = scope;
  const fingerprint = idempotencyKey ? createFingerprint(scheduleId, idempotencyKey, rows) : null;
  const candidates = rows.map((row) => ({
    row,
    appointmentId: generateId(),
    patientId: row.patientId ?? generateId(),
    note: row.note ?? null,
    hasArrived: row.hasArrived ?? false,
  }));

  const returningIds = rows.flatMap(({ patientId }) => patientId ?? []);
  // Only a returning patient can already be booked.
  const selection = { scheduleIds: [scheduleId], omitsBooked: returningIds.length === 0 };

  return runScheduleTransaction(scope, selection, async (transaction) => {
    const { db, now } = transaction;
    const queue = transaction.getQueue(scheduleId);
    const record = fingerprint && (await findBookingRecord(db, fingerprint));
    if (record) {
      return {
        created: await readAccessibleAppointments(db, member, record.appointmentIds),
        rejected: record.rejected,
      };
    }

    await lockBookablePatients(db, member, returningIds);
    const { change, rejected } = bookAppointments(queue, candidates, now);
    const appointmentIds = change.createdEntries.map(({ id }) => id);
    const newPatients = candidates
      .filter(({ row, appointmentId }) => !row.patientId && appointmentIds.includes(appointmentId))
      .map(({ row, patientId }) => ({ id: patientId, ...row }));

    const [, , , created] = await Promise.all([
      insertPatients(db, member, newPatients),
      transaction.saveChanges(appointmentIds.length > 0 ? [change] : []),
      fingerprint && saveBookingRecord(db, fingerprint, { appointmentIds, rejected }),
      readAppointments(db, appointmentIds),
    ]);
    return { created, rejected };
  });
}
