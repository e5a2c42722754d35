import type { Page, Patient, PatientDetail, PatientMatch } from '@turnwell/domain';
import { trackScheduleWrite } from '@/features/schedules/scheduleCache';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { getClinicKey, queryClient } from '@/shared/api/queryClient';

export function fetchPatientPage(
  clinicId: string,
  query: { search: string; limit?: number; cursor?: string | null },
): Promise<Page<PatientMatch>> {
  return sendRequest('GET', PATHS.patients, { pathParams: { clinicId }, query });
}

export function fetchPatient(clinicId: string, id: string): Promise<PatientDetail> {
  return sendRequest('GET', PATHS.patient, { pathParams: { clinicId, id } });
}

export function erasePatient({ clinicId, id }: Patient): Promise<null> {
  return trackScheduleWrite(
    clinicId,
    sendRequest<null>('DELETE', PATHS.patient, { pathParams: { clinicId, id } }),
    // Open screens refetch; a closed screen's cached response would show the erased name again.
    () => queryClient.removeQueries({ queryKey: getClinicKey(clinicId), type: 'inactive' }),
  );
}
