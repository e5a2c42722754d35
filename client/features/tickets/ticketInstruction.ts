import { getZonedTime, MINUTE_MS, type Ticket } from '@turnwell/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { describeDestination } from '@/features/board/boardText';
import { getLocale } from '@/shared/i18n/locale';

const GO_IN_DURATION_MS = 10 * MINUTE_MS;

export interface TicketInstruction {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** What the patient should do at `now`, the server's time. */
export function getTicketInstruction(ticket: Ticket, now: number): TicketInstruction {
  const { status, aheadCount, waitingCount, board } = ticket;
  const { t } = getLocale(board.language);
  const describeClosure = (title: string): TicketInstruction => ({
    icon: 'x-circle',
    tone: 'danger',
    title,
    detail: t('ticket.bookAgain'),
  });

  if (status === 'finished')
    return {
      icon: 'check-circle',
      tone: 'neutral',
      title: t('ticket.finished'),
      detail: t('ticket.finishedHint'),
    };
  if (status === 'no_show') return describeClosure(t('ticket.noShow'));
  if (board.status === 'cancelled') return describeClosure(t('ticket.scheduleCancelled'));
  if (status === 'cancelled') return describeClosure(t('ticket.cancelled'));
  if (board.status === 'completed') return describeClosure(t('ticket.scheduleCompleted'));
  if (status === 'in_consultation')
    return board.calledAt && now - Date.parse(board.calledAt) < GO_IN_DURATION_MS
      ? {
          icon: 'bell',
          tone: 'accent',
          title: t('ticket.goIn'),
          detail: describeDestination(board),
        }
      : {
          icon: 'user-check',
          tone: 'neutral',
          title: t('ticket.inConsultation'),
          detail: t('ticket.inConsultationHint'),
        };
  if (status === 'booked')
    return {
      icon: 'map-pin',
      tone: 'info',
      title: t('ticket.checkIn'),
      detail: t('ticket.waitingCount', { count: waitingCount }),
    };
  return aheadCount
    ? {
        icon: 'users',
        tone: 'info',
        title: t('ticket.aheadCount', { count: aheadCount }),
        detail: t('ticket.checkedIn'),
      }
    : { icon: 'user', tone: 'success', title: t('ticket.next'), detail: t('ticket.nextHint') };
}

/** The estimate without any part that has passed since it was read; null when nothing remains. */
export function describeEstimate({ estimate, board }: Ticket, now: number): string | null {
  if (!estimate || Date.parse(estimate.latestAt) < now) return null;
  const { t } = getLocale(board.language);
  const from = getZonedTime(Math.max(Date.parse(estimate.earliestAt), now), board.timezone);
  const to = getZonedTime(estimate.latestAt, board.timezone);
  return from === to
    ? t('ticket.estimateAround', { time: to })
    : t('ticket.estimate', { from, to });
}
