import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useConnectionStore, useIsOnline } from '@/shared/connection/connectionStore';

export function ConnectionBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isDataStale = useConnectionStore((state) => state.isDataStale);
  if (isOnline && !isDataStale) return null;
  return (
    <Notice
      tone="warning"
      icon={isOnline ? 'clock' : 'wifi-off'}
      title={isOnline ? 'Slow connection' : 'No connection'}
      message="Shown data may be stale. Retrying…"
    />
  );
}
