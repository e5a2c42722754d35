import type { UndoSnapshot } from '@turnwell/domain/queue';
import { and, eq } from 'drizzle-orm';
import { undoSnapshots } from '../../models/schedule.model';
import type { Database } from '../../shared/database/connection';

interface SnapshotKey {
  actionId: string;
  scheduleId: string;
  userId: string;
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
