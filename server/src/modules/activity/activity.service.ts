import type { ActivityAction, ActivityDetails, ActivityEntry, Page } from '@turnwell/domain';
import { and, desc, eq, lte } from 'drizzle-orm';
import { users } from '../../models/account.model';
import { activityEntries } from '../../models/activity.model';
import type { ClinicScope, Member } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { readFeedPage, type PageQuery } from '../../shared/http/pagination';

export async function recordActivity(
  db: Database,
  { clinicId, userId }: Pick<Member, 'clinicId' | 'userId'>,
  action: ActivityAction,
  details: ActivityDetails = {},
): Promise<void> {
  await db.insert(activityEntries).values({ clinicId, byUserId: userId, action, details });
}

export function listActivity(
  { db, member }: ClinicScope,
  query: PageQuery,
): Promise<Page<ActivityEntry>> {
  const { id, sequence, clinicId, action, details, byUserId, createdAt } = activityEntries;
  return readFeedPage(query, (rowLimit, maxSequence) =>
    db
      .select({
        id,
        sequence,
        action,
        details,
        byUserId,
        byDisplayName: users.displayName,
        at: createdAt,
      })
      .from(activityEntries)
      .innerJoin(users, eq(users.id, byUserId))
      .where(and(eq(clinicId, member.clinicId), lte(sequence, maxSequence)))
      .orderBy(desc(sequence))
      .limit(rowLimit),
  );
}
