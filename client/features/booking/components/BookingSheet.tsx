import type { Appointment, Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import {
  Button,
  HeroCard,
  LiveAnnouncement,
  Row,
  Sheet,
  Text,
  useConfirmation,
} from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { getAppointmentBadge } from '@/features/appointments/appointmentLabels';
import { TicketActions } from '@/features/tickets/components/TicketActions';
import { formatScheduleTitle, getLeaveQuestion } from '../bookingLabels';
import type { Booking } from '../hooks/useBooking';
import { AddSeatsButton } from './AddSeatsButton';
import { BookingFooter } from './BookingFooter';
import { RejectedRows } from './RejectedRows';

interface BookingSheetProps {
  title: string;
  booking: Booking;
  /** Save is disabled until there is one. */
  schedule: Schedule | undefined;
  hasUnsavedText?: boolean;
  /** Shown beside Done once the patient is booked. */
  nextAction?: ReactNode;
  onSave: () => void;
  onClose: () => void;
  /** The fields, shown until there is an outcome. */
  children: ReactNode;
}

function TokenCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { token, patient } = appointment;
  return (
    <HeroCard label="Token" figure={token} note={getAppointmentBadge(appointment).label}>
      <Text variant="heading" color={brandColors.onNavy}>
        {patient.name}
      </Text>
    </HeroCard>
  );
}

/** Books one patient, then shows their token or why they were not booked. */
export function BookingSheet({
  title,
  booking,
  schedule,
  hasUnsavedText = false,
  nextAction,
  onSave,
  onClose,
  children,
}: BookingSheetProps): ReactNode {
  const { outcome, isLocked, isPending } = booking;
  const appointment = outcome?.created[0];
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const requestClose = (): void => {
    const question = getLeaveQuestion(booking, hasUnsavedText && !outcome);
    if (question) requestConfirmation({ ...question, onConfirm: onClose });
    else onClose();
  };

  const actions =
    outcome && schedule ? (
      <>
        <AddSeatsButton booking={booking} scheduleId={schedule.id} />
        <Row isWrapping>
          {appointment ? (
            nextAction
          ) : (
            <Button
              label="Go back"
              isFlexible
              isDisabled={isLocked}
              onPress={booking.clearOutcome}
            />
          )}
          <Button
            label="Done"
            variant={appointment ? 'primary' : 'secondary'}
            isFlexible
            onPress={requestClose}
          />
        </Row>
      </>
    ) : (
      <Button
        label="Save"
        variant="main"
        isWrite
        isDisabled={!schedule}
        isLoading={isPending}
        onPress={onSave}
      />
    );

  return (
    <Sheet
      title={title}
      subtitle={schedule ? formatScheduleTitle(schedule) : 'Choose an open schedule'}
      onClose={requestClose}
      footer={<BookingFooter booking={booking}>{actions}</BookingFooter>}
    >
      {!outcome && children}
      {appointment && <TokenCard appointment={appointment} />}
      {appointment && schedule && <TicketActions appointment={appointment} schedule={schedule} />}
      {outcome && schedule && !appointment && (
        <RejectedRows rejected={outcome.rejected} scheduleId={schedule.id} />
      )}
      <LiveAnnouncement message={appointment ? `Booked as token ${appointment.token}` : ''} />
      {confirmationSheet}
    </Sheet>
  );
}
