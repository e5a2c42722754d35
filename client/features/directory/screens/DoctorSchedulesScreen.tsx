import { getBoardRoom } from '@turnwell/domain';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getVisibleData, PagedList, QueryFallback, Screen } from '@/components/layout';
import { Button, Card } from '@/components/ui';
import { refreshQueries } from '@/shared/api/queryClient';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useRealtimeEvent, useRoom } from '@/shared/realtime/hooks';
import { ScheduleSummary } from '../components/ScheduleSummary';
import { usePublicClinic } from '../hooks/usePublicClinic';
import { fetchPublicSchedules } from '../services/directory.service';

export function DoctorSchedulesScreen(): ReactNode {
  const { clinicId, doctorId } = useLocalSearchParams<{ clinicId: string; doctorId: string }>();
  const clinicQuery = usePublicClinic(clinicId);
  const queryKey = ['directory', 'schedules', clinicId, doctorId];
  const schedules = usePagedQuery({
    queryKey,
    fetchPage: (cursor) => fetchPublicSchedules(clinicId, doctorId, cursor),
  });
  const isFocused = useIsFocused();
  useRoom(isFocused ? getBoardRoom(clinicId, doctorId) : null, () => refreshQueries(queryKey));
  useRealtimeEvent('queue:update', () => isFocused && refreshQueries(queryKey));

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
