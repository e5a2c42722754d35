import { formatCount, MAX_BATCH_ROWS, type Appointment, type Schedule } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import {
  Button,
  Card,
  Column,
  LiveAnnouncement,
  Notice,
  Row,
  Section,
  Text,
  useConfirmation,
} from '@/components/ui';
import { TicketActions } from '@/features/tickets/components/TicketActions';
import { formatScheduleTitle, getLeaveQuestion } from '../bookingLabels';
import type { BatchForm } from '../hooks/useBatchForm';
import type { BookingOutcome } from '../hooks/useBooking';
import { AddSeatsButton } from './AddSeatsButton';
import { BookingFooter } from './BookingFooter';
import { RejectedRows } from './RejectedRows';

interface BatchSummaryViewProps {
  schedule: Schedule;
  batch: BatchForm;
  outcome: BookingOutcome;
}

function CreatedRow({
  appointment,
  schedule,
}: {
  appointment: Appointment;
  schedule: Schedule;
}): ReactNode {
  return (
    <View role="group" aria-label={`Token ${appointment.token}`}>
      <Card gap="sm">
        <Row gap="md">
          <Column isFlexible>
            <Text variant="strong">{appointment.patient.name}</Text>
          </Column>
          <Text variant="heading">Token {appointment.token}</Text>
        </Row>
        <TicketActions appointment={appointment} schedule={schedule} />
      </Card>
    </View>
  );
}

export function BatchSummaryView({
  schedule,
  batch: { booking, remainingCount, startNextBatch },
  outcome: { created, rejected },
}: BatchSummaryViewProps): ReactNode {
  const title = `${formatCount(created.length, 'appointment')} created`;
  const rejectedTitle = `${formatCount(rejected.length, 'row')} rejected`;
  const closeSummary = (): void =>
    router.canGoBack() ? router.back() : router.replace(`/schedules/${schedule.id}`);

  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const requestNextBatch = (): void => {
    const question = getLeaveQuestion(booking, false);
    if (question) requestConfirmation({ ...question, onConfirm: startNextBatch });
    else startNextBatch();
  };

  const footer = (
    <BookingFooter booking={booking}>
      <AddSeatsButton booking={booking} scheduleId={schedule.id} />
      <Row isWrapping>
        <Button
          label={
            remainingCount > 0
              ? `Next ${formatCount(Math.min(remainingCount, MAX_BATCH_ROWS), 'row')}`
              : 'Add more'
          }
          variant={remainingCount > 0 ? 'primary' : 'secondary'}
          isFlexible
          isDisabled={booking.isLocked}
          onPress={requestNextBatch}
        />
        <Button
          label="Done"
          variant={remainingCount + rejected.length > 0 ? 'secondary' : 'primary'}
          isFlexible
          onPress={closeSummary}
        />
      </Row>
    </BookingFooter>
  );

  return (
    <Screen title={title} subtitle={formatScheduleTitle(schedule)} footer={footer}>
      <LiveAnnouncement message={`${title}, ${rejectedTitle}`} />
      {remainingCount > 0 && (
        <Notice
          icon="layers"
          message={`${formatCount(remainingCount, 'row')} of your list still to add.`}
        />
      )}
      {rejected.length > 0 && (
        <Section title={rejectedTitle}>
          <RejectedRows rejected={rejected} scheduleId={schedule.id} />
        </Section>
      )}
      {created.length > 0 && (
        <Section title="Booked">
          {created.map((appointment) => (
            <CreatedRow key={appointment.id} appointment={appointment} schedule={schedule} />
          ))}
        </Section>
      )}
      {confirmationSheet}
    </Screen>
  );
}
