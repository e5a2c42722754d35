import type { Membership, Notification } from '@turnwell/domain';
import { Redirect, router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { getVisibleData, goToTab, QueryFallback, Screen } from '@/components/layout';
import { showToast } from '@/components/ui';
import { useAccount } from '@/shared/session/membership';
import { selectClinic, useIsSignedIn, useSessionStore } from '@/shared/session/sessionStore';
import { useOpenedNotification } from '../hooks/useNotifications';

const TARGET_PATHS = { schedule: '/schedules', appointment: '/appointments' };

function openTarget(notification: Notification, memberships: Membership[]): void {
  const { id, clinicId, refType, refId } = notification;
  const membership = memberships.find((candidate) => candidate.clinicId === clinicId);
  if (!refType || !membership) return router.replace(`/notifications/${id}`);

  const targetPath = `${TARGET_PATHS[refType]}/${refId}`;
  const previousClinicId = useSessionStore.getState().clinicId ?? clinicId;
  selectClinic(clinicId);
  if (previousClinicId === clinicId) return router.replace(targetPath);

  // The screens below this one belong to the previous clinic.
  goToTab('/');
  router.push(targetPath);
  showToast(`Switched to ${membership.clinicName}`);
}

function JumpLinkResolver(): ReactNode {
  const query = useOpenedNotification();
  const account = useAccount();
  const notification = getVisibleData(query);
  const isLoaded = Boolean(notification && account.data);
  const handleLoad = useEffectEvent(() => {
    if (notification && account.data) openTarget(notification, account.data.memberships);
  });
  useEffect(() => handleLoad(), [isLoaded]);
  return (
    <Screen title="Notification">
      <QueryFallback query={notification ? account : query} />
    </Screen>
  );
}

/** Its route is outside the staff group, because the notification determines the clinic. */
export function JumpLinkScreen(): ReactNode {
  return useIsSignedIn() ? <JumpLinkResolver /> : <Redirect href="/sign-in" />;
}
