import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Absence } from '@turnwell/domain';
import type { DateRange } from '@turnwell/domain/inputs';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { fetchAbsencePreview, fetchCancellations } from '../services/planning.service';

/** Sends no request until both `doctorId` and `range` are defined. */
export function useAbsencePreview(doctorId?: string, range?: DateRange): UseQueryResult<Absence> {
  const { clinicId } = useMembership();
  return useQuery({
    queryKey: getQueueDataKey(clinicId, 'absence', doctorId, range),
    queryFn: doctorId && range ? () => fetchAbsencePreview(clinicId, doctorId, range) : skipToken,
  });
}

export function useCancellations(doctorId: string, range: DateRange): UseQueryResult<Absence> {
  const { clinicId } = useMembership();
  return useQuery({
    queryKey: getQueueDataKey(clinicId, 'cancellations', doctorId, range),
    queryFn: () => fetchCancellations(clinicId, doctorId, range),
  });
}
