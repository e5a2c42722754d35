import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useSessionStore } from '@/shared/session/sessionStore';

/** Why the session or the chosen clinic was lost, or `fallback` when neither was. */
export function AccessNotice({ fallback }: { fallback?: ReactNode }): ReactNode {
  const accessNotice = useSessionStore((state) => state.accessNotice);
  return accessNotice ? <Notice tone="warning" message={accessNotice} /> : fallback;
}
