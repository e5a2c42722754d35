import { NOTIFICATION_KINDS } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from './columns';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);

export const notifications = pgTable(
  'notifications',
  {
    ...idColumn,
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    clinicId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    kind: notificationKind().notNull(),
    refType: text({ enum: ['schedule', 'appointment'] }),
    refId: uuid(),
    read: boolean().notNull(),
    ...createdAtColumn,
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.sequence),
    index('notifications_unread_index')
      .on(table.userId, table.clinicId)
      .where(sql`not read`),
  ],
);
