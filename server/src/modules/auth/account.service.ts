import { DomainError, requireFound, type Account, type SignInResult } from '@turnwell/domain';
import type { OwnerAccountInput, ProfileInput, SignInInput } from '@turnwell/domain/inputs';
import { and, eq } from 'drizzle-orm';
import { users } from '../../models/account.model';
import { clinics } from '../../models/clinic.model';
import { staffMembers } from '../../models/staff.model';
import type { ServerContext, UserScope } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { hashPassword, verifyPassword } from './passwordHash';
import { createSession, HAS_ACCESS } from './session.service';

export interface Credentials {
  id: string;
  passwordHash: string;
}

export async function getAccount(db: Database, userId: string): Promise<Account> {
  const { id, email, displayName, canCreateClinic } = users;
  const [row] = await db
    .select({ id, email, displayName, canCreateClinic })
    .from(users)
    .where(eq(id, userId));
  const { clinicId, role, doctorId } = staffMembers;
  const memberships = await db
    .select({ clinicId, clinicName: clinics.name, timezone: clinics.timezone, role, doctorId })
    .from(staffMembers)
    .innerJoin(clinics, eq(clinics.id, clinicId))
    .where(and(eq(staffMembers.userId, userId), eq(staffMembers.status, 'active')))
    .orderBy(clinics.name, clinics.id);
  const user = requireFound(row, 'User');
  user.canCreateClinic ||= memberships.some((membership) => membership.role === 'owner');
  return { user, memberships };
}

export async function findCredentials(
  db: Database,
  email: string,
): Promise<(Credentials & { hasAccess: boolean }) | undefined> {
  const [credentials] = await db
    .select({ id: users.id, passwordHash: users.passwordHash, hasAccess: HAS_ACCESS })
    .from(users)
    .where(eq(users.email, email));
  return credentials;
}

export async function assertPassword(credentials: Credentials, password: string): Promise<void> {
  if (await verifyPassword(password, credentials.passwordHash)) return;
  throw new DomainError('invalid_credentials', 'Password does not match');
}

export async function openSession(db: Database, credentials: Credentials): Promise<SignInResult> {
  const sessionToken = await createSession(db, credentials);
  return { ...(await getAccount(db, credentials.id)), sessionToken };
}

export async function signIn(
  { db }: ServerContext,
  { email, password }: SignInInput,
): Promise<SignInResult> {
  const credentials = await findCredentials(db, email);
  if (!credentials?.hasAccess)
    throw new DomainError('unknown_account', 'No account with access has this email');
  await assertPassword(credentials, password);
  return openSession(db, credentials);
}

export async function updateProfile(
  { db, session }: UserScope,
  input: ProfileInput,
): Promise<Account> {
  await db.update(users).set(input).where(eq(users.id, session.userId));
  return getAccount(db, session.userId);
}

/** Creates an account that may create clinics. An existing account only gains that right. */
export async function createOwnerAccount(
  db: Database,
  { email, name, password }: OwnerAccountInput,
): Promise<{ isNew: boolean }> {
  const passwordHash = await hashPassword(password);
  const [user] = await db
    .insert(users)
    .values({ email, displayName: name, passwordHash, canCreateClinic: true })
    .onConflictDoUpdate({ target: users.email, set: { canCreateClinic: true } })
    .returning();
  return { isNew: user?.passwordHash === passwordHash };
}
