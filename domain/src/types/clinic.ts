import type { ActivityAction, Language, Role, StaffStatus } from './enums';

export interface User {
  id: string;
  email: string;
  displayName: string;
  canCreateClinic: boolean;
}

export interface Membership {
  clinicId: string;
  clinicName: string;
  timezone: string;
  role: Role;
  doctorId: string | null;
}

export interface Account {
  user: User;
  memberships: Membership[];
}

export interface SignInResult extends Account {
  sessionToken: string;
}

export interface Clinic {
  id: string;
  name: string;
  area: string;
  timezone: string;
  isPublic: boolean;
  language: Language;
  createdAt: string;
}

export interface DisplayKeyResult {
  displayKey: string | null;
}

export interface Doctor {
  id: string;
  clinicId: string;
  displayName: string;
  specialty: string;
  room: string | null;
  userId: string | null;
  active: boolean;
}

export interface StaffMember {
  id: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  clinicId: string;
  role: Role;
  doctorId: string | null;
  email: string;
  displayName: string | null;
  status: StaffStatus;
}

/** Parameters of an activity entry. Never holds patient fields. */
export interface ActivityDetails {
  email?: string;
  role?: Role;
  fromDate?: string;
  toDate?: string;
  doctorName?: string;
  visitCount?: number;
}

export interface ActivityEntry {
  id: string;
  action: ActivityAction;
  details: ActivityDetails;
  byUserId: string;
  byDisplayName: string;
  at: string;
}
