import { getBoardRoom } from '@turnwell/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getVisibleData, PagedList, QueryFallback, Screen } from '@/components/layout';
import { Button, Card } from '@/components/ui';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useRealtimeEvent, useRoom } from '@/shared/realtime/hooks';
import { ScheduleSummary } from '../components/ScheduleSummary';
import { usePublicClinic } from '../hooks/usePublicClinic';
import { fetchPublicSchedules } from '../services/directory.service';

export function DoctorSchedulesScreen(): ReactNode {
  const { clinicId, doctorId } = useLocalSearchParams<{ clinicId: string; doctorId: string }>();
  const clinicQuery = usePublicClinic(clinicId);
  const schedules = usePagedQuery({
    queryKey: ['directory', 'schedules', clinicId, doctorId],
    fetchPage: (cursor) => fetchPublicSchedules(clinicId, doctorId, cursor),
  });
  useRoom(getBoardRoom(clinicId, doctorId), schedules.refetch);
  useRealtimeEvent('queue:update', ({ schedule }) => {
    const listed = schedules.data?.find(({ id }) => id === schedule?.id);
    if (!listed || !schedule) return;
    if (listed.status !== schedule.status || listed.expectedResumeAt !== schedule.expectedResumeAt)
      schedules.refetch();
  });

  const clinic = getVisibleData(clinicQuery);
  if (!clinic)
    return (
      <Screen title="Schedules">
        <QueryFallback query={clinicQuery} />
      </Screen>
    );
  const doctor = clinic.doctors.find(({ id }) => id === doctorId);
  return (
    <Screen
      title={doctor?.displayName ?? 'Schedules'}
      subtitle={[doctor?.specialty, clinic.name].filter(Boolean).join(' · ')}
      isFixed
      footer={
        doctor && (
          <Button
            label="Queue board"
            icon="monitor"
            variant="main"
            onPress={() => router.push(`/board/${clinicId}/${doctorId}`)}
          />
        )
      }
    >
      <PagedList
        query={schedules}
        renderItem={(schedule) => (
          <Card>
            <ScheduleSummary schedule={schedule} timezone={clinic.timezone} />
          </Card>
        )}
        emptyState={{
          icon: 'calendar',
          title: 'No upcoming schedules',
          message: 'Check again later, or ask at the clinic.',
        }}
      />
    </Screen>
  );
}
