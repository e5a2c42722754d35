import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout';
import { Avatar, Badge, Button, EmptyState, ListRow, RowGroup, Section } from '@/components/ui';
import { formatRoom } from '@/shared/i18n/format';
import { useMembership } from '@/shared/session/membership';
import { useDoctors } from '../hooks/useDoctors';

export function DoctorSection(): ReactNode {
  const { doctorId: ownDoctorId } = useMembership();
  return (
    <Section
      title="Doctors"
      action={
        <Button
          label="Add doctor"
          icon="plus"
          variant="ghost"
          isCompact
          onPress={() => router.push('/manage/doctors/new')}
        />
      }
    >
      <QueryView query={useDoctors()}>
        {(doctors) =>
          doctors.length === 0 ? (
            <EmptyState
              icon="user-plus"
              title="No doctors yet"
              message="Add a doctor, then give them a schedule."
            />
          ) : (
            <RowGroup>
              {doctors.map(({ id, displayName, specialty, room, active }) => (
                <ListRow
                  key={id}
                  title={id === ownDoctorId ? `${displayName} (you)` : displayName}
                  subtitle={room ? `${specialty} · ${formatRoom(room, 'en')}` : specialty}
                  leading={<Avatar name={displayName} />}
                  trailing={!active && <Badge label="Inactive" />}
                  onPress={() => router.push(`/manage/doctors/${id}`)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
