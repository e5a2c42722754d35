import { getZonedTime, type Appointment, type QueueState, type Schedule } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, HeroCard, Row, showToast, Text, Touchable } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { PatientHeading } from '@/features/appointments/components/PatientHeading';
import { changeAppointmentStatus } from '@/features/appointments/services/appointment.service';
import { useWrite } from '@/shared/hooks/useWrite';
import { useMembership } from '@/shared/session/membership';
import { deferCall, repeatCall } from '../services/queue.service';

interface ConsultationProps {
  schedule: Schedule;
  appointment: Appointment;
  isLocked: boolean;
}

function Consultation({ schedule, appointment, isLocked }: ConsultationProps): ReactNode {
  const { timezone } = useMembership();
  const repeat = useWrite(() =>
    repeatCall(schedule, appointment).then(() =>
      showToast(`Token ${appointment.token} called again`),
    ),
  );
  const defer = useWrite(() => deferCall(schedule, appointment));
  const finish = useWrite(() => changeAppointmentStatus(appointment, 'finished'));
  const buttonProps = {
    variant: 'onNavy',
    isCompact: true,
    isFlexible: true,
    isWrite: true,
    isDisabled: isLocked,
  } as const;

  return (
    <>
      <Touchable onPress={() => router.push(`/appointments/${appointment.id}`)}>
        <PatientHeading appointment={appointment} numberOfLines={2}>
          {appointment.startedAt && (
            <Text variant="small" color={brandColors.onNavySecondary}>
              Started {getZonedTime(appointment.startedAt, timezone)}
            </Text>
          )}
        </PatientHeading>
      </Touchable>
      {appointment.note && (
        <Text variant="small" color={brandColors.onNavySecondary} numberOfLines={2}>
          {appointment.note}
        </Text>
      )}
      <Row isWrapping>
        <Button
          {...buttonProps}
          label="Call again"
          isLoading={repeat.isPending}
          onPress={repeat.mutate}
        />
        <Button
          {...buttonProps}
          label="Not here"
          isLoading={defer.isPending}
          onPress={defer.mutate}
        />
        <Button
          {...buttonProps}
          label="Finish"
          isLoading={finish.isPending}
          onPress={finish.mutate}
        />
      </Row>
    </>
  );
}

export function NowServingCard({
  queue,
  isLocked,
}: {
  queue: QueueState;
  isLocked: boolean;
}): ReactNode {
  const { schedule, nowServingAppointment, nextAppointment } = queue;
  return (
    <HeroCard label="Now serving">
      {nowServingAppointment ? (
        <Consultation schedule={schedule} appointment={nowServingAppointment} isLocked={isLocked} />
      ) : (
        <>
          <Text variant="title" color={brandColors.onNavy}>
            {nextAppointment ? 'Ready to call' : 'Queue empty'}
          </Text>
          <Text color={brandColors.onNavySecondary}>
            {nextAppointment
              ? 'Nobody is with the doctor.'
              : 'Patients join the queue when they are marked as arrived.'}
          </Text>
        </>
      )}
    </HeroCard>
  );
}
