import {
  requireFound,
  type DeviceRegistration,
  type Notification,
  type NotificationPage,
} from '@turnwell/domain';
import type { DeviceInput } from '@turnwell/domain/inputs';
import {
  and,
  desc,
  eq,
  getTableColumns,
  lte,
  ne,
  not,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { deviceRegistrations } from '../../models/account.model';
import { notifications } from '../../models/notification.model';
import type { UserScope } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { readFeedPage, type PageQuery } from '../../shared/http/pagination';

const { sequence, ...notificationColumns } = getTableColumns(notifications);
const { sessionId, ...deviceColumns } = getTableColumns(deviceRegistrations);

/** The user's notifications from clinics in which they are still active. */
function matchVisible(userId: string | Column, condition: SQL): SQL | undefined {
  const isMember = sql`${notifications.clinicId} = any(array(
    select m.clinic_id from staff_members m where m.user_id = ${userId} and m.status = 'active'))`;
  return and(eq(notifications.userId, userId), isMember, condition);
}

export async function listNotifications(
  { db, session }: UserScope,
  query: PageQuery,
): Promise<NotificationPage> {
  const page = await readFeedPage(query, (rowLimit, maxSequence) =>
    db
      .select()
      .from(notifications)
      .where(matchVisible(session.userId, lte(sequence, maxSequence)))
      .orderBy(desc(sequence))
      .limit(rowLimit),
  );
  const unreadCount = await db.$count(
    notifications,
    matchVisible(session.userId, not(notifications.read)),
  );
  return { ...page, unreadCount };
}

export async function getNotification(
  { db, session }: UserScope,
  notificationId: string,
): Promise<Notification> {
  const [notification] = await db
    .select(notificationColumns)
    .from(notifications)
    .where(matchVisible(session.userId, eq(notifications.id, notificationId)));
  return requireFound(notification, 'Notification');
}

async function markRead({ db, session }: UserScope, condition: SQL): Promise<void> {
  await db.update(notifications).set({ read: true }).where(matchVisible(session.userId, condition));
}

export async function markNotificationRead(
  scope: UserScope,
  notificationId: string,
): Promise<Notification> {
  await markRead(scope, eq(notifications.id, notificationId));
  return getNotification(scope, notificationId);
}

export function markAllNotificationsRead(scope: UserScope): Promise<void> {
  return markRead(scope, not(notifications.read));
}

/** One row per session that should receive the notification as a push. */
export function listPushDeliveries(
  db: Database,
  notificationId: string,
): Promise<{ sessionId: string; notification: Notification }[]> {
  return db
    .select({ sessionId, notification: notificationColumns })
    .from(notifications)
    .innerJoin(
      deviceRegistrations,
      matchVisible(deviceColumns.userId, eq(deviceColumns.enabled, true)),
    )
    .where(eq(notifications.id, notificationId));
}

/** A push token belongs to one session at a time: the one that registered it last. */
export function registerDevice(
  { db, session }: UserScope,
  input: DeviceInput,
): Promise<DeviceRegistration> {
  return runTransaction(db, async (transaction) => {
    await transaction
      .delete(deviceRegistrations)
      .where(and(eq(deviceColumns.pushToken, input.pushToken), ne(sessionId, session.id)));
    const [registration] = await transaction
      .insert(deviceRegistrations)
      .values({ ...input, userId: session.userId, sessionId: session.id })
      .onConflictDoUpdate({ target: sessionId, set: input })
      .returning(deviceColumns);
    return requireFound(registration, 'Device registration');
  });
}
