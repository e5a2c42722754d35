import type { QueueChange } from '@turnwell/domain/queue';
import { sql } from 'drizzle-orm';
import type { Actor } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { prepareStatement } from '../../shared/database/statement';
import type { BusEvent } from '../../shared/realtime/eventBus';
import { describeQueueChanges, type NotificationMessage } from './notification.messages';

const insertNotifications = prepareStatement<Actor & { messages: string }, BusEvent>(
  'insert_notifications',
  sql`insert into notifications (user_id, clinic_id, kind, title, body, ref_type, ref_id, read)
    select m.user_id, m.clinic_id, n.kind, n.title, n.body, n."refType", n."refId", n.read is true
    from json_to_recordset(${sql.placeholder('messages')}) n(
      kind notification_kind, title text, body text, "refType" text, "refId" uuid, read boolean,
      roles staff_role[], "doctorId" uuid, "userId" uuid, "includesActor" boolean)
    join staff_members m on m.clinic_id = ${sql.placeholder('clinicId')} and m.status = 'active'
    where (m.role = any(n.roles) or m.doctor_id = n."doctorId" or m.user_id = n."userId")
      and (n."includesActor" or m.user_id is distinct from ${sql.placeholder('userId')})
    returning 'notification' as type, id, user_id as "userId"`,
);

/** Saves one row per recipient, and returns the events to publish after the commit. */
export async function writeNotifications(
  db: Database,
  actor: Actor,
  messages: NotificationMessage[],
): Promise<BusEvent[]> {
  if (messages.length === 0) return [];
  return insertNotifications(db, { messages: JSON.stringify(messages), ...actor });
}

export function writeQueueNotifications(
  db: Database,
  actor: Actor,
  changes: QueueChange[],
): Promise<BusEvent[]> {
  return writeNotifications(db, actor, describeQueueChanges(changes));
}
