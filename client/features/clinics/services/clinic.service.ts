import type { Account, Clinic } from '@turnwell/domain';
import type { ClinicInput } from '@turnwell/domain/inputs';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { ACCOUNT_KEY, queryClient, refreshQueries } from '@/shared/api/queryClient';
import { selectClinic } from '@/shared/session/sessionStore';

export function fetchClinic(clinicId: string): Promise<Clinic> {
  return sendRequest('GET', PATHS.clinic, { pathParams: { clinicId } });
}

function addOwnerMembership(account: Account, { id, name, timezone }: Clinic): Account {
  return {
    ...account,
    memberships: [
      ...account.memberships.filter(({ clinicId }) => clinicId !== id),
      { clinicId: id, clinicName: name, timezone, role: 'owner', doctorId: null },
    ],
  };
}

/** Creates and selects a clinic. It does not depend on a refetch, whose failure would invite a duplicate. */
export async function createClinic(body: ClinicInput): Promise<void> {
  const clinic = await sendRequest<Clinic>('POST', PATHS.clinics, { body });
  queryClient.setQueryData<Account>(
    ACCOUNT_KEY,
    (account) => account && addOwnerMembership(account, clinic),
  );
  selectClinic(clinic.id);
  void refreshQueries(ACCOUNT_KEY);
}

/** Refetches everything: the name is in the account, and the timezone is in every schedule's instants. */
export async function updateClinic(clinicId: string, body: Partial<ClinicInput>): Promise<void> {
  await sendRequest('PATCH', PATHS.clinic, { pathParams: { clinicId }, body });
  await refreshQueries();
}
