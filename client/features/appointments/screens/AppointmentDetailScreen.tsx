import { useQuery } from '@tanstack/react-query';
import { isScheduleOpen, type AppointmentDetail } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getVisibleData, QueryFallback, QueryView, Screen } from '@/components/layout';
import { Badge, HeroCard, Row, Section, Text } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { UndoBar } from '@/features/queue/components/UndoBar';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import { useClinicToday, useMembership } from '@/shared/session/membership';
import { getAppointmentBadge, PRIORITY_BADGES } from '../appointmentLabels';
import { AppointmentActions } from '../components/AppointmentActions';
import { EventHistory } from '../components/EventHistory';
import { PatientCard } from '../components/PatientCard';
import { PatientHeading } from '../components/PatientHeading';
import { StatusButtons } from '../components/StatusButtons';
import { fetchAppointment, getAppointmentKey } from '../services/appointment.service';

function LoadedAppointment({ appointment }: { appointment: AppointmentDetail }): ReactNode {
  const { id, patient, note, priority, priorityReason, events } = appointment;
  const today = useClinicToday();
  const scheduleQuery = useScheduleDetail(appointment.scheduleId);
  const schedule = scheduleQuery.data?.schedule;
  const isOpen = !schedule || isScheduleOpen(schedule.status);
  const priorityBadge = PRIORITY_BADGES[priority];

  return (
    <Screen
      title={schedule?.doctorName ?? 'Appointment'}
      subtitle={schedule && formatScheduleTime(schedule)}
      footer={
        <>
          {isOpen && <UndoBar appointmentIds={[id]} />}
          <StatusButtons appointment={appointment} isScheduleOpen={isOpen} />
        </>
      }
    >
      <HeroCard label="Token" note={schedule && schedule.date !== today ? 'Not today' : undefined}>
        <PatientHeading appointment={appointment} selectable>
          <Row gap="xs" isWrapping>
            <Badge {...getAppointmentBadge(appointment)} />
            <Badge {...priorityBadge} label={`${priorityBadge.label} priority`} />
          </Row>
        </PatientHeading>
        {priorityReason && <Text color={brandColors.onNavySecondary}>{priorityReason}</Text>}
      </HeroCard>
      <PatientCard patient={patient} note={note} />
      <QueryView query={scheduleQuery}>
        {(detail) => <AppointmentActions appointment={appointment} schedule={detail.schedule} />}
      </QueryView>
      <Section title="History">
        <EventHistory events={events} />
      </Section>
    </Screen>
  );
}

export function AppointmentDetailScreen(): ReactNode {
  const { clinicId } = useMembership();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const query = useQuery({
    queryKey: getAppointmentKey(clinicId, appointmentId),
    queryFn: () => fetchAppointment(clinicId, appointmentId),
  });
  const appointment = getVisibleData(query);
  return appointment ? (
    <LoadedAppointment appointment={appointment} />
  ) : (
    <Screen title="Appointment">
      <QueryFallback query={query} />
    </Screen>
  );
}
