import type { Appointment, Schedule } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { getLocale } from '@/shared/i18n/locale';
import { useLinkSettings } from '../hooks/useLinkSettings';
import { renderSlip } from '../printing/documents';
import { printHtml } from '../printing/printHtml';
import { buildTicketMessage, getTicketUrl } from '../ticketMessage';
import { QrCode } from './QrCode';
import { ShareButton } from './ShareButton';

interface TicketActionsProps {
  appointment: Appointment;
  schedule: Schedule;
}

/** Hands a patient their ticket as a QR code, a link or a printed slip. */
export function TicketActions({ appointment, schedule }: TicketActionsProps): ReactNode {
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const { data: settings, error, refetch } = useLinkSettings();
  const doctor = useDoctors().data?.find(({ id }) => id === schedule.doctorId);
  if (!settings)
    return (
      <Button
        label={error ? 'Ticket not loaded. Retry' : 'Loading ticket'}
        icon="refresh-cw"
        isCompact
        isLoading={!error}
        onPress={refetch}
      />
    );

  const details = { ...settings, appointment, schedule };
  const url = getTicketUrl(details);
  const { token } = appointment;
  return (
    <>
      <Row isWrapping>
        <Button
          label="QR code"
          accessibilityLabel={`QR code for token ${token}`}
          icon="maximize"
          isCompact
          isFlexible
          onPress={() => setIsQrCodeOpen(true)}
        />
        <ShareButton
          label="Share"
          accessibilityLabel={`Share link for token ${token}`}
          text={buildTicketMessage('ticket', details)}
          isCompact
          isFlexible
        />
        <Button
          label="Print"
          accessibilityLabel={`Print slip for token ${token}`}
          icon="printer"
          isCompact
          isFlexible
          onPress={() => printHtml(renderSlip(details, doctor?.room))}
        />
      </Row>
      {isQrCodeOpen && (
        <Sheet
          title={`Ticket for token ${token}`}
          subtitle={schedule.doctorName}
          onClose={() => setIsQrCodeOpen(false)}
        >
          <QrCode url={url} label="QR code of the ticket link" />
          <Text variant="strong" isCentered>
            {getLocale(settings.clinic.language).t('print.slipHint')}
          </Text>
          <Text variant="small" isSecondary isCentered selectable>
            {url}
          </Text>
        </Sheet>
      )}
    </>
  );
}
