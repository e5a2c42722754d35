import type { BookingResult } from '@turnwell/domain';
import type { BookingRow } from '@turnwell/domain/inputs';
import { bookAppointments } from '@turnwell/domain/queue';
import { v7 as generateId } from 'uuid';
import type { ClinicScope } from '../../shared/context';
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

  return runScheduleTransaction(scope, { scheduleIds: [scheduleId] }, async (transaction) => {
    const { db, now } = transaction;
    const queue = transaction.getQueue(scheduleId);
    const record = fingerprint && (await findBookingRecord(db, fingerprint));
    if (record) {
      return {
        created: await readAccessibleAppointments(db, member, record.appointmentIds),
        rejected: record.rejected,
      };
    }

    await lockBookablePatients(
      db,
      member,
      rows.flatMap(({ patientId }) => patientId ?? []),
    );
    const { change, rejected } = bookAppointments(queue, candidates, now);
    const appointmentIds = change.createdEntries.map(({ id }) => id);
    const newPatients = candidates
      .filter(({ row, appointmentId }) => !row.patientId && appointmentIds.includes(appointmentId))
      .map(({ row, patientId }) => ({ ...row, id: patientId }));

    const [, , , created] = await Promise.all([
      insertPatients(db, member, newPatients),
      transaction.saveChanges(appointmentIds.length > 0 ? [change] : []),
      fingerprint && saveBookingRecord(db, fingerprint, { appointmentIds, rejected }),
      readAppointments(db, appointmentIds),
    ]);
    return { created, rejected };
  });
}
