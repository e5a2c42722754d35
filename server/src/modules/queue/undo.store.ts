import { createUndoSnapshot, type QueueChange, type UndoSnapshot } from '@turnwell/domain/queue';
import { and, eq, sql } from 'drizzle-orm';
import { undoSnapshots } from '../../models/schedule.model';
import type { Database } from '../../shared/database/connection';
import { prepareStatement } from '../../shared/database/statement';
import { generateId } from '../../shared/ids';

interface SnapshotKey {
  actionId: string;
  scheduleId: string;
  userId: string;
}

const insertSnapshot = prepareStatement<SnapshotKey & { snapshot: UndoSnapshot }>(
  'insert_undo_snapshot',
  sql`insert into undo_snapshots (id, schedule_id, user_id, snapshot)
    values (${sql.placeholder('actionId')}, ${sql.placeholder('scheduleId')},
      ${sql.placeholder('userId')}, ${sql.placeholder('snapshot')})`,
);

/** Returns the `actionId` with which `userId` can undo `change`. */
export async function saveUndoSnapshot(
  db: Database,
  userId: string,
  change: QueueChange,
): Promise<string> {
  const actionId = generateId();
  await insertSnapshot(db, {
    actionId,
    userId,
    scheduleId: change.after.schedule.id,
    snapshot: createUndoSnapshot(change),
  });
  return actionId;
}

export async function findUndoSnapshot(
  db: Database,
  { actionId, scheduleId, userId }: SnapshotKey,
): Promise<UndoSnapshot | undefined> {
  const [row] = await db
    .select()
    .from(undoSnapshots)
    .where(
      and(
        eq(undoSnapshots.id, actionId),
        eq(undoSnapshots.scheduleId, scheduleId),
        eq(undoSnapshots.userId, userId),
      ),
    );
  return row?.snapshot;
}
