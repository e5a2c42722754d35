import type { SignInResult } from '@turnwell/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { ACCOUNT_KEY, queryClient } from '../api/queryClient';
import { tokenStorage } from './tokenStorage';

interface SessionState {
  sessionToken: string | null;
  /** Null until the user has chosen a clinic. */
  clinicId: string | null;
  /** Shown on Sign in when the session did not end by the user's choice. */
  signOutReason: string | null;
}

export const SESSION_STORAGE_KEY = 'turnwell.session';

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ sessionToken: null, clinicId: null, signOutReason: null }), {
    name: SESSION_STORAGE_KEY,
    storage: createJSONStorage(() => tokenStorage),
    partialize: ({ sessionToken, clinicId }) => ({ sessionToken, clinicId }),
  }),
);

export function useIsSignedIn(): boolean {
  return useSessionStore(({ sessionToken }) => sessionToken !== null);
}

export function startSession({ sessionToken, ...account }: SignInResult): void {
  queryClient.clear();
  queryClient.setQueryData(ACCOUNT_KEY, account);
  useSessionStore.setState({ sessionToken, clinicId: null, signOutReason: null });
}

/** Forgets the session and everything read with it. */
export function endSession(signOutReason: string | null = null): void {
  if (!useSessionStore.getState().sessionToken) return;
  useSessionStore.setState({ sessionToken: null, clinicId: null, signOutReason });
  queryClient.clear();
}

export function selectClinic(clinicId: string | null): void {
  useSessionStore.setState({ clinicId });
}
