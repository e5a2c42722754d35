import {
  isAppointmentOpen,
  isSeatOccupied,
  listAppointmentTransitions,
  type Appointment,
  type AppointmentStatus,
} from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Row, useConfirmation } from '@/components/ui';
import { useHasJustChanged } from '@/features/queue/hooks/useHasJustChanged';
import { useWrite } from '@/shared/hooks/useWrite';
import { changeAppointmentStatus } from '../services/appointment.service';

const ACTION_LABELS: Record<AppointmentStatus, string> = {
  booked: 'Book',
  arrived: 'Mark arrived',
  in_consultation: 'Start consultation',
  finished: 'Finish consultation',
  cancelled: 'Cancel appointment',
  no_show: 'No show',
};

/** A button for each status that the appointment may take next. */
export function StatusButtons({
  appointment,
  isScheduleOpen,
}: {
  appointment: Appointment;
  isScheduleOpen: boolean;
}): ReactNode {
  const write = useWrite(
    (status: AppointmentStatus) => changeAppointmentStatus(appointment, status),
    {
      queue_conflict: 'Another patient is with the doctor. Finish that consultation first.',
    },
  );
  const hasJustChanged = useHasJustChanged(appointment.status);
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const statuses = listAppointmentTransitions(appointment.status).filter(
    (status) => isScheduleOpen || !isAppointmentOpen(status),
  );

  const requestStatus = (status: AppointmentStatus): void => {
    if (isSeatOccupied(status)) return write.mutate(status);
    requestConfirmation({
      title: `${ACTION_LABELS[status]}?`,
      message: `${appointment.patient.name} leaves the queue, and their seat is freed.`,
      confirmLabel: ACTION_LABELS[status],
      isDestructive: true,
      onConfirm: () => write.mutate(status),
    });
  };
  const renderButton = (status: AppointmentStatus): ReactNode => (
    <Button
      key={status}
      label={ACTION_LABELS[status]}
      variant={isSeatOccupied(status) ? 'main' : 'secondary'}
      isCompact={!isSeatOccupied(status)}
      isFlexible
      isWrite
      isDisabled={write.isPending || hasJustChanged}
      isLoading={write.isPending && write.variables === status}
      onPress={() => requestStatus(status)}
    />
  );

  return (
    <>
      <Row isWrapping>{statuses.filter((status) => !isSeatOccupied(status)).map(renderButton)}</Row>
      {statuses.filter(isSeatOccupied).map(renderButton)}
      {confirmationSheet}
    </>
  );
}
