import { isAppointmentOpen, type Ticket } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Card, Column, LiveAnnouncement, Notice, Text } from '@/components/ui';
import { MAX_HEADING_SCALE } from '@/constants/tokens';
import { describeLastUpdate, describeStatus } from '@/features/board/boardText';
import type { LiveQuery } from '@/features/board/hooks/useLiveQuery';
import { useServerNow } from '@/features/board/hooks/useServerNow';
import { useLocale } from '@/shared/i18n/LocaleView';
import { describeEstimate, getTicketInstruction } from '../ticketInstruction';
import { InstructionCard } from './InstructionCard';
import { TicketHero } from './TicketHero';

export function TicketView({
  ticket,
  query,
}: {
  ticket: Ticket;
  query: LiveQuery<Ticket>;
}): ReactNode {
  const { t } = useLocale();
  const { board } = ticket;
  const now = useServerNow(board.updatedAt, query.receivedAt);
  const instruction = getTicketInstruction(ticket, now);
  const estimate = describeEstimate(ticket, now);
  const isOpen = isAppointmentOpen(ticket.status) && board.status !== 'completed';
  const isWaiting = isOpen && ticket.status !== 'in_consultation';
  const delay =
    isWaiting && board.schedule?.status === 'delayed' && describeStatus(board.schedule, board);

  return (
    <>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADING_SCALE}
      >
        {board.clinicName}
      </Text>
      {query.isReconnecting && (
        <Notice
          tone="warning"
          icon="wifi-off"
          title={t('connection.reconnecting')}
          message={describeLastUpdate(board)}
        />
      )}
      <TicketHero ticket={ticket} />
      <Column>
        <InstructionCard {...instruction} />
        {delay && <Notice tone="warning" icon="clock" title={delay.label} message={delay.detail} />}
        {estimate && (
          <Card gap="xs">
            <Text variant="strong" isCentered>
              {estimate}
            </Text>
            <Text variant="small" isSecondary isCentered>
              {t('ticket.estimateHint')}
            </Text>
          </Card>
        )}
      </Column>
      {isWaiting && (
        <Text variant="small" isSecondary isCentered>
          {t('board.orderNote')}
          {'\n'}
          {t('ticket.liveHint')}
        </Text>
      )}
      <LiveAnnouncement message={`${instruction.title}. ${instruction.detail}`} />
    </>
  );
}
