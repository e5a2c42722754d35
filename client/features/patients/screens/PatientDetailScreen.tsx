import { useQuery } from '@tanstack/react-query';
import { formatCount, type PatientDetail } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryScreen, Screen } from '@/components/layout';
import { Button, CardHeader, Section } from '@/components/ui';
import { PatientCard } from '@/features/appointments/components/PatientCard';
import { BookAgainSheet } from '@/features/booking/components/BookAgainSheet';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { useHasPermission, useMembership } from '@/shared/session/membership';
import { EraseButton } from '../components/EraseButton';
import { VisitHistory } from '../components/VisitHistory';
import { fetchPatient } from '../services/patient.service';

function LoadedPatient({ patient }: { patient: PatientDetail }): ReactNode {
  const canErase = useHasPermission('manageClinic');
  const [isBooking, setIsBooking] = useState(false);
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
      <CardHeader name={patient.name} detail={formatCount(patient.visits.length, 'appointment')} />
      <PatientCard patient={patient} />
      <Section title="Visit history">
        <VisitHistory visits={patient.visits} />
      </Section>
      {canErase && <EraseButton patient={patient} />}
      {isBooking && <BookAgainSheet patient={patient} onClose={() => setIsBooking(false)} />}
    </Screen>
  );
}

export function PatientDetailScreen(): ReactNode {
  const { clinicId } = useMembership();
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const query = useQuery({
    queryKey: getQueueDataKey(clinicId, 'patient', patientId),
    queryFn: () => fetchPatient(clinicId, patientId),
  });
  return (
    <QueryScreen title="Patient" query={query}>
      {(patient) => <LoadedPatient patient={patient} />}
    </QueryScreen>
  );
}
