import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Doctor } from '@turnwell/domain';
import { getClinicKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { fetchDoctors } from '../services/doctor.service';

/** Every doctor of the clinic, inactive ones included. */
export function useDoctors(): UseQueryResult<Doctor[]> {
  const { clinicId } = useMembership();
  return useQuery({
    queryKey: getClinicKey(clinicId, 'doctors'),
    queryFn: () => fetchDoctors(clinicId),
  });
}
