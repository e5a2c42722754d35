import type { Page, PatientMatch } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchPatientPage(
  clinicId: string,
  query: { search: string; limit?: number; cursor?: string | null },
): Promise<Page<PatientMatch>> {
  return sendRequest('GET', PATHS.patients, { pathParams: { clinicId }, query });
}
