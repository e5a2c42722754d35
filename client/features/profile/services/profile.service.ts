import type { Account } from '@turnwell/domain';
import type { PasswordChangeInput, ProfileInput } from '@turnwell/domain/inputs';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { ACCOUNT_KEY, queryClient } from '@/shared/api/queryClient';

export async function updateProfile(body: ProfileInput): Promise<void> {
  queryClient.setQueryData(
    ACCOUNT_KEY,
    await sendRequest<Account>('PATCH', PATHS.account, { body }),
  );
}

export function changePassword(body: PasswordChangeInput): Promise<null> {
  return sendRequest('POST', PATHS.password, { body });
}
