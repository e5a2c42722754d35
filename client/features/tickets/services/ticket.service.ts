import type { Ticket } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchPublicSettings(): Promise<{ publicUrl: string }> {
  return sendRequest('GET', PATHS.settings);
}

export function fetchTicket(ticketCode: string): Promise<Ticket> {
  return sendRequest('GET', PATHS.ticket, { pathParams: { ticketCode } });
}
