import type { PublicClinic, PublicDoctor } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, CardHeader, Column, Divider, Icon, Text, Touchable } from '@/components/ui';
import { ScheduleSummary } from './ScheduleSummary';

export function DoctorCard({
  clinic,
  doctor,
}: {
  clinic: PublicClinic;
  doctor: PublicDoctor;
}): ReactNode {
  return (
    <Card>
      <Column role="group" aria-label={doctor.displayName}>
        <Touchable onPress={() => router.push(`/clinics/${clinic.id}/doctors/${doctor.id}`)}>
          <Column>
            <CardHeader
              name={doctor.displayName}
              detail={doctor.specialty}
              trailing={<Icon name="chevron-right" />}
            />
            <Divider />
            {doctor.nextSchedule ? (
              <ScheduleSummary schedule={doctor.nextSchedule} timezone={clinic.timezone} />
            ) : (
              <Text variant="small" isSecondary>
                No upcoming schedule
              </Text>
            )}
          </Column>
        </Touchable>
        <Button
          label="Queue board"
          icon="monitor"
          isCompact
          onPress={() => router.push(`/board/${clinic.id}/${doctor.id}`)}
        />
      </Column>
    </Card>
  );
}
