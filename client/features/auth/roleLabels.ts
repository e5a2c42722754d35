import type { Role } from '@turnwell/domain';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  receptionist: 'Receptionist',
  doctor: 'Doctor',
};
