import { formatCount, type PublicClinicSummary } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, CardHeader, Icon } from '@/components/ui';

export function ClinicCard({ clinic }: { clinic: PublicClinicSummary }): ReactNode {
  const details = [clinic.area, formatCount(clinic.doctorCount, 'doctor')];
  return (
    <Card onPress={() => router.push(`/clinics/${clinic.id}`)}>
      <CardHeader
        name={clinic.name}
        detail={details.filter(Boolean).join(' · ')}
        trailing={<Icon name="chevron-right" />}
      />
    </Card>
  );
}
