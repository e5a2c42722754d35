import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';

/** Stands in for a screen that needs a doctor. */
export function NoDoctorScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState
        icon="user-plus"
        title="No active doctor"
        message="Add a doctor first."
        action={{ label: 'Add doctor', onPress: () => router.replace('/manage/doctors/new') }}
      />
    </Screen>
  );
}
