import type { Account, Doctor } from '@turnwell/domain';
import type { DoctorInput } from '@turnwell/domain/inputs';
import { assignRole, fetchStaff } from '@/features/staff/services/staff.service';
import { fetchAllPages, sendRequest } from '@/shared/api/client';
import { ApiError } from '@/shared/api/errors';
import { PATHS } from '@/shared/api/paths';
import { ACCOUNT_KEY, getClinicKey, queryClient, refreshQueries } from '@/shared/api/queryClient';

export function fetchDoctors(clinicId: string): Promise<Doctor[]> {
  return fetchAllPages(PATHS.doctors, { pathParams: { clinicId } });
}

export async function createDoctor(clinicId: string, body: DoctorInput): Promise<Doctor> {
  const doctor = await sendRequest<Doctor>('POST', PATHS.doctors, {
    pathParams: { clinicId },
    body,
  });
  await refreshQueries(getClinicKey(clinicId));
  return doctor;
}

export async function updateDoctor(
  { clinicId, id }: Doctor,
  body: Partial<DoctorInput>,
): Promise<void> {
  await sendRequest('PATCH', PATHS.doctor, { pathParams: { clinicId, id }, body });
  await refreshQueries(getClinicKey(clinicId));
}

export async function deleteDoctor({ clinicId, id }: Doctor): Promise<void> {
  await sendRequest('DELETE', PATHS.doctor, { pathParams: { clinicId, id } });
  await refreshQueries(getClinicKey(clinicId));
}

/** Sets `doctorId` on the signed-in owner's own staff row. */
export async function linkOwnDoctor(clinicId: string, doctorId: string | null): Promise<void> {
  const ownUserId = queryClient.getQueryData<Account>(ACCOUNT_KEY)?.user.id;
  const ownMember = (await fetchStaff(clinicId)).find(({ userId }) => userId === ownUserId);
  if (!ownMember) throw new ApiError('not_a_member', null);
  await assignRole(ownMember, { role: ownMember.role, doctorId });
  await refreshQueries(ACCOUNT_KEY);
}
