import { getDoctorRestriction, type Account, type Membership } from '@turnwell/domain';
import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { goToTab } from '@/components/layout';
import { showToast } from '@/components/ui';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { getClinicKey, queryClient, refreshQueries } from '@/shared/api/queryClient';
import { startConnectionMonitor } from '@/shared/connection/connectionMonitor';
import { useRealtimeEvent } from '@/shared/realtime/hooks';
import { useServices } from '@/shared/services/appServices';
import { useAccount, useSelectedMembership } from '@/shared/session/membership';
import { selectClinic, SESSION_STORAGE_KEY, useSessionStore } from '@/shared/session/sessionStore';

/** Calls `listener` after the render in which `value` changed. */
function useValueChange<Value>(value: Value, listener: (previous: Value) => void): void {
  const previousValue = useRef(value);
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const previous = previousValue.current;
    previousValue.current = value;
    if (previous !== value) handleChange(previous);
  }, [value]);
}

/** An unattended board or a mail's link stays open when a session or a membership ends. */
function useIsPublicScreen(): boolean {
  return useSegments()[0] === '(public)';
}

function useConnection(): void {
  const { realtime } = useServices();
  const sessionToken = useSessionStore((state) => state.sessionToken);
  useEffect(() => realtime.connect(sessionToken), [realtime, sessionToken]);
  useEffect(() => startConnectionMonitor(realtime), [realtime]);
  // The refetch also reveals an ended session or a changed membership, with its reason.
  useRealtimeEvent('data:stale', () => refreshQueries());
}

/** The store has emptied every query. Unused ones are removed, because keys can hold search text. */
function reloadMountedQueries(): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ predicate: ({ state }) => state.data === undefined });
}

function useSessionChange(): void {
  const sessionToken = useSessionStore((state) => state.sessionToken);
  const isPublicScreen = useIsPublicScreen();
  useValueChange(sessionToken, (previousToken) => {
    // Deferred until every effect of this render has unmounted or disabled its queries.
    void Promise.resolve().then(reloadMountedQueries);
    if (previousToken && !isPublicScreen) goToTab(sessionToken ? '/' : '/sign-in');
  });
}

/** Browser tabs share one stored session, so a sign-in or sign-out in one applies to all. */
function useSharedBrowserSession(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const loadStoredSession = (): void => {
      const { sessionToken } = useSessionStore.getState();
      // Within one session, each tab keeps its own clinic.
      if (sessionToken && localStorage.getItem(SESSION_STORAGE_KEY)?.includes(sessionToken)) return;
      void useSessionStore.persist.rehydrate();
    };
    // A page in the back/forward cache receives no storage events.
    const eventNames = ['storage', 'pageshow'];
    for (const name of eventNames) addEventListener(name, loadStoredSession);
    return () => eventNames.forEach((name) => removeEventListener(name, loadStoredSession));
  }, []);
}

function describeRemoval(clinicName = 'the clinic that you last used'): string {
  return `Your access to ${clinicName} was removed by a clinic owner.`;
}

function handleMembershipChange(previous: Membership, current: Membership | undefined): void {
  const queryKey = getClinicKey(previous.clinicId);
  if (!current) {
    queryClient.removeQueries({ queryKey });
    if (previous.clinicId !== useSessionStore.getState().clinicId)
      showToast(describeRemoval(previous.clinicName), 'warning');
    return;
  }
  if (current.role !== previous.role)
    showToast(`Your role at ${current.clinicName} is now ${ROLE_LABELS[current.role]}.`, 'info');
  if (
    getDoctorRestriction(current) !== getDoctorRestriction(previous) ||
    current.role !== previous.role
  )
    void queryClient.resetQueries({ queryKey });
}

function findMembership(account: Account | undefined, clinicId: string): Membership | undefined {
  return account?.memberships.find((membership) => membership.clinicId === clinicId);
}

function useMembershipChanges(): void {
  const account = useAccount().data;
  const isPublicScreen = useIsPublicScreen();
  useValueChange(account, (previous) => {
    if (!account) return;
    if (previous?.user.id === account.user.id)
      for (const membership of previous.memberships)
        handleMembershipChange(membership, findMembership(account, membership.clinicId));

    const { clinicId, accessNotice } = useSessionStore.getState();
    if (!clinicId || accessNotice || findMembership(account, clinicId)) return;
    useSessionStore.setState({
      accessNotice: describeRemoval(findMembership(previous, clinicId)?.clinicName),
    });
    if (!isPublicScreen) goToTab('/');
  });

  // Storing an implicit choice keeps the user in their clinic when they join a second one.
  const clinicId = useSelectedMembership()?.clinicId;
  useEffect(() => {
    if (clinicId) selectClinic(clinicId);
  }, [clinicId, account?.user.id]);
}

/** Keeps the socket, the cache and navigation in step with the session. */
export function useSessionEffects(): void {
  useConnection();
  useSessionChange();
  useSharedBrowserSession();
  useMembershipChanges();
}
