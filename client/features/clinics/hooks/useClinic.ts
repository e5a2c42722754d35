import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Clinic } from '@turnwell/domain';
import { getClinicKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { fetchClinic } from '../services/clinic.service';

export function useClinic(): UseQueryResult<Clinic> {
  const { clinicId } = useMembership();
  return useQuery({
    queryKey: getClinicKey(clinicId, 'settings'),
    queryFn: () => fetchClinic(clinicId),
  });
}
