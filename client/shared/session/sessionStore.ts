import type { SignInResult } from '@turnwell/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { ACCOUNT_KEY, queryClient } from '../api/queryClient';
import { tokenStorage } from './tokenStorage';

interface SessionState {
  sessionToken: string | null;
  /** Null until the user has chosen a clinic. */
  clinicId: string | null;
  /** Why the session or the chosen clinic was lost. Shown until the next sign-in or choice. */
  accessNotice: string | null;
}

export const SESSION_STORAGE_KEY = 'turnwell.session';

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ sessionToken: null, clinicId: null, accessNotice: null }), {
    name: SESSION_STORAGE_KEY,
    storage: createJSONStorage(() => tokenStorage),
  }),
);

// Queries are reset, not removed: `queryClient.clear()` would detach a screen that stays mounted,
// such as a board, from the cache.
useSessionStore.subscribe((session, previous) => {
  if (session.sessionToken === previous.sessionToken) return;
  queryClient.getMutationCache().clear();
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
});

export function useIsSignedIn(): boolean {
  return useSessionStore(({ sessionToken }) => sessionToken !== null);
}

export function startSession({ sessionToken, ...account }: SignInResult): void {
  useSessionStore.setState({ sessionToken, clinicId: null, accessNotice: null });
  queryClient.setQueryData(ACCOUNT_KEY, account);
}

/** Forgets the session and everything read with it. */
export function endSession(accessNotice: string | null = null): void {
  if (useSessionStore.getState().sessionToken)
    useSessionStore.setState({ sessionToken: null, clinicId: null, accessNotice });
}

export function selectClinic(clinicId: string): void {
  useSessionStore.setState({ clinicId, accessNotice: null });
}
