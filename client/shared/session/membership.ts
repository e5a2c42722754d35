import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getZonedDate,
  hasPermission,
  type Account,
  type Membership,
  type Permission,
} from '@turnwell/domain';
import { createContext, use } from 'react';
import { sendRequest } from '../api/client';
import { PATHS } from '../api/paths';
import { ACCOUNT_KEY } from '../api/queryClient';
import { useNow } from '../hooks/useNow';
import { useSessionStore } from './sessionStore';

export const MembershipContext = createContext<Membership | null>(null);

export function useAccount(): UseQueryResult<Account> {
  const sessionToken = useSessionStore((state) => state.sessionToken);
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => sendRequest<Account>('GET', PATHS.account),
    enabled: sessionToken !== null,
  });
}

/**
 * The chosen clinic's membership or, before a choice, the only one. Undefined once the chosen one
 * has ended, so that the user never lands in another clinic without noticing.
 */
export function useSelectedMembership(): Membership | undefined {
  const memberships = useAccount().data?.memberships ?? [];
  const selectedId = useSessionStore(({ clinicId }) => clinicId);
  return selectedId === null && memberships.length === 1
    ? memberships[0]
    : memberships.find(({ clinicId }) => clinicId === selectedId);
}

/** The current clinic and role, on any staff screen. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership requires a ClinicGate ancestor');
  return membership;
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useMembership().role, permission);
}

/** Today's date in the clinic's timezone; it changes at the clinic's midnight. */
export function useClinicToday(): string {
  return getZonedDate(useNow(), useMembership().timezone);
}
