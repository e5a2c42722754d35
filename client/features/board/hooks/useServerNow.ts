import { useNow } from '@/shared/hooks/useNow';

const INTERVAL_MS = 5000;

/** The server's current time. The device's clock may be wrong, so it only measures elapsed time. */
export function useServerNow(updatedAt: string, receivedAt: number): number {
  return Date.parse(updatedAt) + Math.max(0, useNow(INTERVAL_MS) - receivedAt);
}
