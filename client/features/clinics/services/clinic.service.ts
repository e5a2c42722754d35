import type { Clinic } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchClinic(clinicId: string): Promise<Clinic> {
  return sendRequest('GET', PATHS.clinic, { pathParams: { clinicId } });
}
