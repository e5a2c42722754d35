import { getTicketRoom, type Ticket } from '@turnwell/domain';
import { useRef } from 'react';
import { useLiveQuery, type LiveQuery } from '@/features/board/hooks/useLiveQuery';
import { useRealtimeEvent } from '@/shared/realtime/hooks';
import { fetchTicket } from '../services/ticket.service';

export function useTicket(ticketCode: string): LiveQuery<Ticket> {
  const versionsByScheduleId = useRef(new Map<string | undefined, number>());
  const isStale = ({ board }: Ticket): boolean =>
    board.version < (versionsByScheduleId.current.get(board.schedule?.id) ?? 0);

  const query = useLiveQuery({
    queryKey: ['ticket', ticketCode],
    room: getTicketRoom(ticketCode),
    fetchData: async () => {
      const ticket = await fetchTicket(ticketCode);
      // The response may reveal a transfer to a schedule that changed while it was in flight.
      return isStale(ticket) ? fetchTicket(ticketCode) : ticket;
    },
  });

  useRealtimeEvent('ticket:update', ({ scheduleId, version }) => {
    versionsByScheduleId.current.set(scheduleId, version);
    if (query.data && isStale(query.data)) query.refetch();
  });
  return query;
}
