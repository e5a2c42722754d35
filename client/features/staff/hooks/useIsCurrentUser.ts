import type { StaffMember } from '@turnwell/domain';
import { useAccount } from '@/shared/session/membership';

export function useIsCurrentUser({ userId }: StaffMember): boolean {
  return useAccount().data?.user.id === userId;
}
