import type { ReactNode } from 'react';
import { goToTab, Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Turnwell">
      <EmptyState
        icon="compass"
        title="Page not found"
        message="Check the link, or start again from the first screen."
        action={{ label: 'Go to the start', onPress: () => goToTab('/') }}
      />
    </Screen>
  );
}
