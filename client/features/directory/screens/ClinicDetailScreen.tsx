import { formatCount, type PublicClinic } from '@turnwell/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getVisibleData, QueryView, Screen } from '@/components/layout';
import { EmptyState, ListRow, RowGroup, Section } from '@/components/ui';
import { DoctorCard } from '../components/DoctorCard';
import { usePublicClinic } from '../hooks/usePublicClinic';

function DoctorList({ clinic }: { clinic: PublicClinic }): ReactNode {
  if (clinic.doctors.length === 0)
    return (
      <EmptyState
        icon="users"
        title="No doctors listed yet"
        message="Check again later, or ask at the clinic."
      />
    );
  return (
    <>
      <RowGroup>
        <ListRow
          title="Lobby board"
          subtitle="All of today's queues, live"
          icon="grid"
          onPress={() => router.push(`/lobby/${clinic.id}`)}
        />
      </RowGroup>
      <Section title={formatCount(clinic.doctors.length, 'doctor')}>
        {clinic.doctors.map((doctor) => (
          <DoctorCard key={doctor.id} clinic={clinic} doctor={doctor} />
        ))}
      </Section>
    </>
  );
}

export function ClinicDetailScreen(): ReactNode {
  const clinicQuery = usePublicClinic(useLocalSearchParams<{ clinicId: string }>().clinicId);
  const { name = 'Clinic', area } = getVisibleData(clinicQuery) ?? {};
  return (
    <Screen title={name} subtitle={area}>
      <QueryView query={clinicQuery}>{(clinic) => <DoctorList clinic={clinic} />}</QueryView>
    </Screen>
  );
}
