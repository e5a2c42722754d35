import { UNDO_WINDOW_MS } from '@turnwell/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { failedAttempts, sessions } from '../../models/account.model';
import { notifications } from '../../models/notification.model';
import { idempotencyKeys, undoSnapshots } from '../../models/schedule.model';
import { accessCodes } from '../../models/staff.model';
import type { Database } from '../../shared/database/connection';
import type { Job } from '../../shared/jobs/jobQueue';
import { IS_KEY_EXPIRED } from '../appointments/idempotency.store';
import { IS_SESSION_EXPIRED } from '../auth/session.service';

/** Keeps each statement well under the query timeout after a long downtime. */
const BATCH_SIZE = 10_000;

async function deleteInBatches(db: Database, table: PgTable, condition: SQL): Promise<void> {
  const statement = sql`delete from ${table}
    where ctid = any(array(select ctid from ${table} where ${condition} limit ${BATCH_SIZE}))`;
  let { rowCount } = await db.execute(statement);
  while (rowCount === BATCH_SIZE) ({ rowCount } = await db.execute(statement));
}

export const pruneJob: Job = {
  name: 'prune_expired_rows',
  cronPattern: '17 * * * *',
  run: async ({ db }) => {
    await deleteInBatches(db, sessions, IS_SESSION_EXPIRED);
    await deleteInBatches(db, accessCodes, sql`expires_at <= now()`);
    await deleteInBatches(db, idempotencyKeys, IS_KEY_EXPIRED);
    await deleteInBatches(
      db,
      undoSnapshots,
      sql`created_at < ${new Date(Date.now() - 2 * UNDO_WINDOW_MS)}`,
    );
    await deleteInBatches(db, failedAttempts, sql`expire < ${Date.now()}`);
    await deleteInBatches(db, notifications, sql`created_at < now() - interval '90 days'`);
  },
};
