import { createFieldError, requireFound } from '@turnwell/domain';
import type {
  PasswordChangeInput,
  ResetConfirmationInput,
  ResetRequestInput,
} from '@turnwell/domain/inputs';
import { and, eq, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { sessions, users } from '../../models/account.model';
import { accessCodes } from '../../models/staff.model';
import type { ServerContext, UserScope } from '../../shared/context';
import { runTransaction } from '../../shared/database/connection';
import { enqueueJob } from '../../shared/jobs/jobQueue';
import { verifyAccessCode } from './accessCode.service';
import { resetMailJob } from './password.job';
import { hashPassword, verifyPassword } from './passwordHash';

type UserRow = typeof users.$inferSelect;

export async function requestPasswordReset(
  { db }: ServerContext,
  { email }: ResetRequestInput,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    const isMailDue = or(
      isNull(users.resetRequestedAt),
      lte(users.resetRequestedAt, sql`now() - interval '1 minute'`),
    );
    const [user] = await transaction
      .update(users)
      .set({ resetRequestedAt: sql`now()` })
      .where(and(eq(users.email, email), isMailDue))
      .returning();
    if (user) await enqueueJob(transaction, resetMailJob, { userId: user.id });
  });
}

/**
 * Sets the password, and revokes every reset code and every session but `keptSessionId`. Returns
 * false when the password has changed since `user` was read, so only one concurrent caller succeeds.
 */
async function replacePassword(
  { db, publishEvents }: ServerContext,
  user: UserRow,
  password: string,
  keptSessionId?: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const isReplaced = await runTransaction(db, async (transaction) => {
    const { rowCount } = await transaction
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)));
    if (!rowCount) return false;
    await transaction
      .delete(sessions)
      .where(
        and(
          eq(sessions.userId, user.id),
          keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
        ),
      );
    await transaction
      .delete(accessCodes)
      .where(and(eq(accessCodes.email, user.email), eq(accessCodes.purpose, 'password_reset')));
    return true;
  });
  publishEvents([{ type: 'user', userId: user.id }]);
  return isReplaced;
}

export async function confirmPasswordReset(
  context: ServerContext,
  input: ResetConfirmationInput,
): Promise<void> {
  // The user is read before the code, so a concurrent reset fails one of the two checks.
  const [user] = await context.db.select().from(users).where(eq(users.email, input.email));
  await verifyAccessCode(context.db, 'password_reset', input);
  if (await replacePassword(context, requireFound(user, 'User'), input.password)) return;
  throw createFieldError('code', 'This code has already been used');
}

export async function changePassword(
  scope: UserScope,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<void> {
  const [user] = await scope.db.select().from(users).where(eq(users.id, scope.session.userId));
  const isChanged =
    user &&
    (await verifyPassword(currentPassword, user.passwordHash)) &&
    (await replacePassword(scope, user, newPassword, scope.session.id));
  if (!isChanged) throw createFieldError('currentPassword', 'This is not your current password');
}
