import { useQuery } from '@tanstack/react-query';
import { formatCount } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getVisibleData, QueryFallback, Screen } from '@/components/layout';
import { Avatar, Button, ListRow, Section } from '@/components/ui';
import { PatientCard } from '@/features/appointments/components/PatientCard';
import { BookAgainSheet } from '@/features/booking/components/BookAgainSheet';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { useHasPermission, useMembership } from '@/shared/session/membership';
import { EraseButton } from '../components/EraseButton';
import { VisitHistory } from '../components/VisitHistory';
import { fetchPatient } from '../services/patient.service';

export function PatientDetailScreen(): ReactNode {
  const { clinicId } = useMembership();
  const canErase = useHasPermission('manageClinic');
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const [isBooking, setIsBooking] = useState(false);
  const query = useQuery({
    queryKey: getQueueDataKey(clinicId, 'patient', patientId),
    queryFn: () => fetchPatient(clinicId, patientId),
  });
  const patient = getVisibleData(query);
  if (!patient)
    return (
      <Screen title="Patient">
        <QueryFallback query={query} />
      </Screen>
    );

  return (
    <Screen
      title="Patient"
      footer={
        <Button
          label="Book again"
          icon="calendar"
          variant="main"
          isWrite
          onPress={() => setIsBooking(true)}
        />
      }
    >
      <ListRow
        title={patient.name}
        subtitle={formatCount(patient.visits.length, 'appointment')}
        leading={<Avatar name={patient.name} />}
      />
      <PatientCard patient={patient} />
      <Section title="Visit history">
        <VisitHistory visits={patient.visits} />
      </Section>
      {canErase && <EraseButton patient={patient} />}
      {isBooking && <BookAgainSheet patient={patient} onClose={() => setIsBooking(false)} />}
    </Screen>
  );
}
