import type { Membership } from '@turnwell/domain';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { goToTab } from '@/components/layout';
import { showToast } from '@/components/ui';
import { getClinicKey, queryClient, refreshQueries } from '@/shared/api/queryClient';
import { startConnectionMonitor } from '@/shared/connection/connectionMonitor';
import { useRealtimeEvent } from '@/shared/realtime/hooks';
import { useServices } from '@/shared/services/appServices';
import { useAccount, useSelectedMembership } from '@/shared/session/membership';
import { selectClinic, SESSION_STORAGE_KEY, useSessionStore } from '@/shared/session/sessionStore';

/** An unattended display keeps running when the session that opened it ends. */
const DISPLAY_PATH = /^\/(board|lobby|ticket)\//;

function useConnection(): void {
  const { realtime } = useServices();
  const sessionToken = useSessionStore((state) => state.sessionToken);
  useEffect(() => realtime.connect(sessionToken), [realtime, sessionToken]);
  useEffect(() => startConnectionMonitor(realtime), [realtime]);
  // The refetch also reveals an ended session or a changed membership, with its reason.
  useRealtimeEvent('data:stale', () => refreshQueries());
}

function useSignOutRedirect(): void {
  const pathname = usePathname();
  const handleSignOut = useEffectEvent(() => {
    if (!DISPLAY_PATH.test(pathname)) goToTab('/sign-in');
  });
  useEffect(
    () =>
      useSessionStore.subscribe(
        (state, previous) => previous.sessionToken && !state.sessionToken && handleSignOut(),
      ),
    [],
  );
}

/** Browser tabs share one stored session, so a sign-in or sign-out in one applies to all. */
function useSharedBrowserSession(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const handleStorage = ({ key, newValue }: StorageEvent): void => {
      const { sessionToken } = useSessionStore.getState();
      if (key !== SESSION_STORAGE_KEY || (sessionToken && newValue?.includes(sessionToken))) return;
      queryClient.clear();
      void useSessionStore.persist.rehydrate();
    };
    addEventListener('storage', handleStorage);
    return () => removeEventListener('storage', handleStorage);
  }, []);
}

function handleMembershipChange(previous: Membership, current: Membership | undefined): void {
  const queryKey = getClinicKey(previous.clinicId);
  if (!current) {
    queryClient.removeQueries({ queryKey });
    showToast(`Your access to ${previous.clinicName} was removed by a clinic owner.`, 'warning');
    if (previous.clinicId === useSessionStore.getState().clinicId) goToTab('/');
  } else if (current.role !== previous.role || current.doctorId !== previous.doctorId) {
    void queryClient.resetQueries({ queryKey });
  }
}

function useMembershipChanges(): void {
  const account = useAccount().data;
  const previousAccount = useRef(account);
  useEffect(() => {
    const previous = previousAccount.current;
    previousAccount.current = account;
    if (!account || previous?.user.id !== account.user.id) return;
    for (const membership of previous.memberships) {
      handleMembershipChange(
        membership,
        account.memberships.find(({ clinicId }) => clinicId === membership.clinicId),
      );
    }
  }, [account]);

  // Storing an implicit choice keeps the user in their clinic when they join a second one.
  const clinicId = useSelectedMembership()?.clinicId;
  useEffect(() => {
    if (clinicId) selectClinic(clinicId);
  }, [clinicId]);
}

/** Keeps the socket, the cache and navigation in step with the session. */
export function useSessionEffects(): void {
  useConnection();
  useSignOutRedirect();
  useSharedBrowserSession();
  useMembershipChanges();
}
