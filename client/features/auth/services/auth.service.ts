import type { SignInResult } from '@turnwell/domain';
import type {
  InvitationAcceptanceInput,
  ResetConfirmationInput,
  ResetRequestInput,
  SignInInput,
} from '@turnwell/domain/inputs';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { endSession, startSession, useSessionStore } from '@/shared/session/sessionStore';

/** Clears the device at once, even offline. An unrevoked token is no longer stored anywhere and expires. */
export function signOut(): void {
  if (!useSessionStore.getState().sessionToken) return;
  sendRequest('POST', PATHS.signOut).catch(() => undefined);
  endSession();
}

export async function signIn(body: SignInInput): Promise<void> {
  startSession(await sendRequest<SignInResult>('POST', PATHS.signIn, { body }));
}

/** The current user, if any, is signed out only once the server has accepted the code. */
export async function acceptInvitation(body: InvitationAcceptanceInput): Promise<void> {
  const result = await sendRequest<SignInResult>('POST', PATHS.invitationAcceptance, {
    body,
    isAnonymous: true,
  });
  signOut();
  startSession(result);
}

export function requestPasswordReset(body: ResetRequestInput): Promise<null> {
  return sendRequest('POST', PATHS.passwordReset, { body, isAnonymous: true });
}

/** Sets the password and signs in with it. Resolves to false when only the sign-in failed. */
export async function resetPassword(body: ResetConfirmationInput): Promise<boolean> {
  await sendRequest('POST', PATHS.passwordResetConfirmation, { body, isAnonymous: true });
  signOut();
  return signIn({ email: body.email, password: body.password }).then(
    () => true,
    () => false,
  );
}
