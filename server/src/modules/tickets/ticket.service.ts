import { listWaiting, requireFound, type AppointmentStatus, type Ticket } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { DATE_ENDS_AT, SCHEDULE_TABLES } from '../../models/schedule.sql';
import type { Database } from '../../shared/database/connection';
import { prepareStatement } from '../../shared/database/statement';
import { isLinkKey } from '../../shared/secrets';
import { BOARD_COLUMNS, toBoard, type BoardRow } from '../board/board.reader';

const selectTicket = prepareStatement<
  { ticketCode: string },
  BoardRow & { token: number; appointmentStatus: AppointmentStatus }
>(
  'select_ticket',
  sql`select ${BOARD_COLUMNS}, ticket.token, ticket.status as "appointmentStatus"
    from ${SCHEDULE_TABLES} join appointments ticket on ticket.schedule_id = s.id
    where ticket.ticket_code = ${sql.placeholder('ticketCode')}
      and ${DATE_ENDS_AT} + interval '24 hours' > now()`,
);

export async function getTicket(db: Database, ticketCode: string): Promise<Ticket> {
  const rows = isLinkKey(ticketCode) ? await selectTicket(db, { ticketCode }) : [];
  const row = requireFound(rows[0], 'Ticket');
  const waiting = listWaiting(row.entries);
  const waitingIndex = waiting.findIndex(({ token }) => token === row.token);
  return {
    token: row.token,
    status: row.appointmentStatus,
    aheadCount: waitingIndex < 0 ? null : waitingIndex,
    waitingCount: waiting.length,
    estimate: null,
    board: toBoard(row, row, new Date().toISOString()),
  };
}
