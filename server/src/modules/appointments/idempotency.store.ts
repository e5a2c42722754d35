import { DomainError, type BookingResult } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../../shared/database/connection';
import { prepareStatement } from '../../shared/database/statement';
import { hashSecret } from '../../shared/secrets';

interface RequestFingerprint {
  scheduleId: string;
  keyHash: string;
  requestHash: string;
}

interface BookingRecord {
  appointmentIds: string[];
  rejected: BookingResult['rejected'];
}

export const IS_KEY_EXPIRED = sql`idempotency_keys.created_at <= now() - interval '24 hours'`;

const selectRecord = prepareStatement<RequestFingerprint, BookingRecord & { requestHash: string }>(
  'select_idempotency_key',
  sql`select request_hash as "requestHash", appointment_ids as "appointmentIds", rejected
    from idempotency_keys
    where schedule_id = ${sql.placeholder('scheduleId')}
      and key_hash = ${sql.placeholder('keyHash')} and not ${IS_KEY_EXPIRED}`,
);

const upsertRecord = prepareStatement<
  RequestFingerprint & { appointmentIds: string[]; rejected: string }
>(
  'upsert_idempotency_key',
  sql`insert into idempotency_keys (schedule_id, key_hash, request_hash, appointment_ids, rejected)
    values (${sql.placeholder('scheduleId')}, ${sql.placeholder('keyHash')},
      ${sql.placeholder('requestHash')}, ${sql.placeholder('appointmentIds')},
      ${sql.placeholder('rejected')})
    on conflict (schedule_id, key_hash) do update
    set (request_hash, appointment_ids, rejected, created_at) =
      (excluded.request_hash, excluded.appointment_ids, excluded.rejected, excluded.created_at)`,
);

export function createFingerprint(
  scheduleId: string,
  idempotencyKey: string,
  rows: unknown,
): RequestFingerprint {
  return {
    scheduleId,
    keyHash: hashSecret(idempotencyKey),
    requestHash: hashSecret(idempotencyKey + JSON.stringify(rows)),
  };
}

/** Call under the schedule's lock, which serializes repeats of one request. */
export async function findBookingRecord(
  db: Database,
  fingerprint: RequestFingerprint,
): Promise<BookingRecord | undefined> {
  const [record] = await selectRecord(db, fingerprint);
  if (record && record.requestHash !== fingerprint.requestHash) {
    throw new DomainError('idempotency_key_reused', 'Idempotency-Key was used with different rows');
  }
  return record;
}

export async function saveBookingRecord(
  db: Database,
  fingerprint: RequestFingerprint,
  { appointmentIds, rejected }: BookingRecord,
): Promise<void> {
  await upsertRecord(db, { ...fingerprint, appointmentIds, rejected: JSON.stringify(rejected) });
}
