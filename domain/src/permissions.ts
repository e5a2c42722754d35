import { DomainError } from './errors';
import type { Membership } from './types/clinic';
import type { Role } from './types/enums';

const ALLOWED_ROLES = {
  /** Settings, staff, doctors, schedule create/edit/delete, export, erasure and activity. */
  manageClinic: ['owner'],
  readReports: ['owner', 'doctor'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ALLOWED_ROLES;
type RoleAssignment = Pick<Membership, 'role' | 'doctorId'>;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ALLOWED_ROLES[permission];
  return allowedRoles.includes(role);
}

/** The only doctor whose schedules and patients `member` may access, or null for all. */
export function getDoctorRestriction(member: RoleAssignment): string | null {
  return member.role === 'doctor' ? member.doctorId : null;
}

export function assertDoctorAccess(member: RoleAssignment, doctorId: string): void {
  if ((getDoctorRestriction(member) ?? doctorId) === doctorId) return;
  throw new DomainError('forbidden', 'Role doctor can access only its own doctorId');
}
