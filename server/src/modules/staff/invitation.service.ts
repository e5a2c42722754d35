import { DomainError, requireFound, type SignInResult } from '@turnwell/domain';
import type { InvitationAcceptanceInput } from '@turnwell/domain/inputs';
import { eq } from 'drizzle-orm';
import { users } from '../../models/account.model';
import { staffMembers } from '../../models/staff.model';
import type { ServerContext } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { recordActivity } from '../activity/activity.service';
import { verifyAccessCode } from '../auth/accessCode.service';
import {
  assertPassword,
  findCredentials,
  openSession,
  type Credentials,
} from '../auth/account.service';
import { hashPassword } from '../auth/passwordHash';
import { revokeInvitationCodes } from './invitation.job';

async function createUser(
  db: Database,
  { email, displayName }: InvitationAcceptanceInput,
  passwordHash: string,
): Promise<Credentials> {
  const [user] = await db
    .insert(users)
    .values({ email, passwordHash, displayName: displayName || email.replace(/@.*/, '') })
    .onConflictDoNothing()
    .returning();
  if (!user)
    throw new DomainError('invalid_credentials', 'A concurrent request created this account');
  return user;
}

export async function acceptInvitation(
  { db, publishEvents }: ServerContext,
  input: InvitationAcceptanceInput,
): Promise<SignInResult> {
  const accessCode = await verifyAccessCode(db, 'invitation', input);
  const staffMemberId = requireFound(accessCode.staffMemberId, 'Staff member');
  // bcrypt runs before the transaction, so that it holds no connection or lock.
  const existingUser = await findCredentials(db, input.email);
  if (existingUser) await assertPassword(existingUser, input.password);
  const passwordHash = existingUser?.passwordHash ?? (await hashPassword(input.password));

  const { clinicId, result } = await runTransaction(db, async (transaction) => {
    const user = existingUser ?? (await createUser(transaction, input, passwordHash));
    const [row] = await transaction
      .update(staffMembers)
      .set({ status: 'active', userId: user.id })
      .where(eq(staffMembers.id, staffMemberId))
      .returning();
    // Verified again under the member's row lock: a concurrent use or removal rolls this back.
    await verifyAccessCode(transaction, 'invitation', input);
    await revokeInvitationCodes(transaction, staffMemberId);
    const { clinicId, email, role } = requireFound(row, 'Staff member');
    await recordActivity(transaction, { clinicId, userId: user.id }, 'staff_joined', {
      email,
      role,
    });
    return { clinicId, result: await openSession(transaction, user) };
  });
  publishEvents([
    { type: 'user', userId: result.user.id },
    { type: 'clinic', clinicId },
  ]);
  return result;
}
