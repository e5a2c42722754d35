import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { useHasPermission } from '@/shared/session/membership';

export function NoSchedules({ date }: { date: string }): ReactNode {
  const canManage = useHasPermission('manageClinic');
  const hasNoDoctor = useDoctors().data?.length === 0;
  if (canManage && hasNoDoctor) {
    return (
      <EmptyState
        icon="user-plus"
        title="No doctors yet"
        message="Add a doctor, then give them a schedule."
        action={{ label: 'Add doctor', onPress: () => router.push('/manage/doctors/new') }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title="No schedules on this day"
      message={
        canManage
          ? 'Add one, or choose another day.'
          : 'Choose another day, or ask the clinic owner to add one.'
      }
      action={
        canManage && {
          label: 'Add schedule',
          onPress: () => router.push(`/manage/schedules/new?date=${date}`),
        }
      }
    />
  );
}
