import { isScheduleOpen, type Appointment, type QueueState } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Card, Column, Text, useConfirmation } from '@/components/ui';
import { AppointmentRow } from '@/features/appointments/components/AppointmentRow';
import { useWrite } from '@/shared/hooks/useWrite';
import { useHasJustChanged } from '../hooks/useHasJustChanged';
import { skipNext } from '../services/queue.service';

export function NextCard({
  queue: { schedule, nextAppointment },
}: {
  queue: QueueState;
}): ReactNode {
  const skip = useWrite((appointment: Appointment) => skipNext(schedule, appointment));
  const hasJustSkipped = useHasJustChanged(skip.variables?.id);
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const isOpen = isScheduleOpen(schedule.status);

  const requestSkip = (appointment: Appointment): void => {
    if (appointment.priority === 'normal') return skip.mutate(appointment);
    requestConfirmation({
      title: `Skip token ${appointment.token}?`,
      message: `This patient has ${appointment.priority} priority (${appointment.priorityReason}). They will go behind everyone who is waiting.`,
      confirmLabel: 'Skip anyway',
      isDestructive: true,
      onConfirm: () => skip.mutate(appointment),
    });
  };

  return (
    <Column role="group" aria-label="Next" gap="xs">
      <Text variant="label" isSecondary>
        Next
      </Text>
      {nextAppointment ? (
        <AppointmentRow
          appointment={nextAppointment}
          isScheduleOpen={isOpen}
          action={
            isOpen && (
              <Button
                label="Skip"
                icon="skip-forward"
                isCompact
                isWrite
                isLoading={skip.isPending}
                isDisabled={hasJustSkipped}
                onPress={() => requestSkip(nextAppointment)}
              />
            )
          }
        />
      ) : (
        <Card>
          <Text isSecondary>Nobody is waiting.</Text>
        </Card>
      )}
      {confirmationSheet}
    </Column>
  );
}
