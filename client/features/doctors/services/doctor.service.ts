import type { Doctor } from '@turnwell/domain';
import { fetchAllPages } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchDoctors(clinicId: string): Promise<Doctor[]> {
  return fetchAllPages(PATHS.doctors, { pathParams: { clinicId } });
}
