import { isAppointmentOpen, type Appointment } from '@turnwell/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, Column, Notice } from '@/components/ui';
import { getAppointmentBadge } from '@/features/appointments/appointmentLabels';
import { changeAppointmentStatus } from '@/features/appointments/services/appointment.service';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import { describeWriteError } from '@/shared/api/errors';
import type { RejectedRow } from '../hooks/useBooking';

interface RejectionNoticeProps {
  rejection: RejectedRow;
  /** The patient's open appointment on the same schedule. */
  appointment: Appointment | undefined;
}

function RejectionNotice({
  rejection: { row, message },
  appointment,
}: RejectionNoticeProps): ReactNode {
  const arrival = useMutation({
    mutationFn: (booked: Appointment) => changeAppointmentStatus(booked, 'arrived'),
  });
  return (
    <>
      <Notice
        tone="warning"
        title={[row.name, row.phone].filter(Boolean).join(' · ')}
        message={
          appointment
            ? `${message}: token ${appointment.token}, ${getAppointmentBadge(appointment).label.toLowerCase()}`
            : message
        }
        action={
          row.hasArrived &&
          appointment?.status === 'booked' && (
            <Button
              label="Arrived"
              icon="check"
              isCompact
              isWrite
              isLoading={arrival.isPending}
              onPress={() => arrival.mutate(appointment)}
            />
          )
        }
      />
      {arrival.error && <Notice tone="danger" message={describeWriteError(arrival.error)} />}
    </>
  );
}

/** Says why each row was not booked. A walk-in who already has a booking can be checked in here. */
export function RejectedRows({
  rejected,
  scheduleId,
}: {
  rejected: RejectedRow[];
  scheduleId: string;
}): ReactNode {
  const appointments = useScheduleDetail(scheduleId).data?.appointments;
  return (
    <Column role="group" aria-label="Not booked" gap="xs">
      {rejected.map((rejection, index) => (
        <RejectionNotice
          key={index}
          rejection={rejection}
          appointment={appointments?.find(
            ({ patientId, status }) =>
              patientId === rejection.row.patientId && isAppointmentOpen(status),
          )}
        />
      ))}
    </Column>
  );
}
