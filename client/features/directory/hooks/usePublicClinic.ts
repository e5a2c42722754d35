import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicClinic } from '@turnwell/domain';
import { useIsFocused } from 'expo-router';
import { fetchPublicClinic } from '../services/directory.service';

const REFETCH_INTERVAL_MS = 30_000;

/** Polls while the screen is focused, so that a delay or a cancellation appears without a reload. */
export function usePublicClinic(clinicId: string): UseQueryResult<PublicClinic> {
  return useQuery({
    queryKey: ['directory', 'clinic', clinicId],
    queryFn: () => fetchPublicClinic(clinicId),
    refetchInterval: REFETCH_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}
