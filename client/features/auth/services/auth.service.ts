import type { SignInResult } from '@turnwell/domain';
import type { SignInInput } from '@turnwell/domain/inputs';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { endSession, startSession } from '@/shared/session/sessionStore';

export async function signIn(body: SignInInput): Promise<void> {
  startSession(await sendRequest<SignInResult>('POST', PATHS.signIn, { body }));
}

/** Clears the device at once, even offline. An unrevoked token is no longer stored anywhere and expires. */
export function signOut(): void {
  sendRequest('POST', PATHS.signOut).catch(() => undefined);
  endSession();
}
