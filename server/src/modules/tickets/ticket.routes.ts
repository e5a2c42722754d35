import { definePublicRoute } from '../../shared/http/route';
import { getTicket } from './ticket.service';

export const ticketRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/public/tickets/:ticketCode',
    controller: ({ db }, { params }) => getTicket(db, params.ticketCode),
  }),
];
