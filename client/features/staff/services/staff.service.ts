import type { StaffMember } from '@turnwell/domain';
import type { InvitationInput, RoleAssignmentInput } from '@turnwell/domain/inputs';
import { fetchAllPages, sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { refreshQueries } from '@/shared/api/queryClient';

/** Refetches everything: a staff change can also change a doctor's link or the caller's own access. */
async function trackStaffWrite(write: Promise<unknown>): Promise<void> {
  await write;
  void refreshQueries();
}

export function fetchStaff(clinicId: string): Promise<StaffMember[]> {
  return fetchAllPages(PATHS.staff, { pathParams: { clinicId } });
}

export function inviteStaffMember(clinicId: string, body: InvitationInput): Promise<void> {
  return trackStaffWrite(sendRequest('POST', PATHS.staff, { pathParams: { clinicId }, body }));
}

export function assignRole(
  { clinicId, id }: StaffMember,
  body: RoleAssignmentInput,
): Promise<void> {
  return trackStaffWrite(
    sendRequest('PATCH', PATHS.staffMember, { pathParams: { clinicId, id }, body }),
  );
}

export function resendInvitation({ clinicId, id }: StaffMember): Promise<void> {
  return trackStaffWrite(
    sendRequest('POST', PATHS.invitationResend, { pathParams: { clinicId, id } }),
  );
}

export function removeStaffMember({ clinicId, id }: StaffMember): Promise<void> {
  return trackStaffWrite(
    sendRequest('DELETE', PATHS.staffMember, { pathParams: { clinicId, id } }),
  );
}
