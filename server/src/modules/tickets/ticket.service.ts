import { listWaiting, requireFound, type AppointmentStatus, type Ticket } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { IS_APPOINTMENT_ACTIVE } from '../../models/appointment.sql';
import { DATE_ENDS_AT, SCHEDULE_TABLES } from '../../models/schedule.sql';
import type { Database } from '../../shared/database/connection';
import { prepareSelection } from '../../shared/database/statement';
import { isLinkKey } from '../../shared/secrets';
import { BOARD_COLUMNS, toBoard } from '../board/board.reader';
import { computeTimeEstimate, type EstimateRow } from '../estimates/estimate.service';
import { buildEstimateColumns } from '../estimates/estimate.sql';

const selectTicket = prepareSelection<
  { ticketCode: string },
  EstimateRow & { token: number; appointmentStatus: AppointmentStatus }
>(
  'select_ticket',
  sql`select ${BOARD_COLUMNS}, ${buildEstimateColumns(IS_APPOINTMENT_ACTIVE)},
      ticket.token, ticket.status as "appointmentStatus"
    from ${SCHEDULE_TABLES} join appointments ticket on ticket.schedule_id = s.id
    where ticket.ticket_code = ${sql.placeholder('ticketCode')}
      and ${DATE_ENDS_AT} + interval '24 hours' > now()`,
);

export async function getTicket(db: Database, ticketCode: string): Promise<Ticket> {
  const rows = isLinkKey(ticketCode) ? await selectTicket(db, { ticketCode }) : [];
  const row = requireFound(rows[0], 'Ticket');
  const waitingTokens = listWaiting(row.entries).map(({ token }) => token);
  const waitingIndex = waitingTokens.indexOf(row.token);
  const now = Date.now();
  return {
    token: row.token,
    status: row.appointmentStatus,
    aheadCount: waitingIndex < 0 ? null : waitingIndex,
    waitingCount: waitingTokens.length,
    estimate: waitingIndex < 0 ? null : computeTimeEstimate(row, waitingTokens, waitingIndex, now),
    board: toBoard(row, row, new Date(now).toISOString()),
  };
}
