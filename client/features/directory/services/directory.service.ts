import type { Page, PublicClinic, PublicClinicSummary, PublicSchedule } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchPublicClinics(
  search: string,
  cursor: string | null,
): Promise<Page<PublicClinicSummary>> {
  return sendRequest('GET', PATHS.publicClinics, { query: { search, cursor } });
}

export function fetchPublicClinic(clinicId: string): Promise<PublicClinic> {
  return sendRequest('GET', PATHS.publicClinic, { pathParams: { clinicId } });
}

export function fetchPublicSchedules(
  clinicId: string,
  doctorId: string,
  cursor: string | null,
): Promise<Page<PublicSchedule>> {
  return sendRequest('GET', PATHS.publicSchedules, {
    pathParams: { clinicId, doctorId },
    query: { cursor },
  });
}
