import { createFieldError } from '@turnwell/domain';
import { and, eq, gt, sql } from 'drizzle-orm';
import { accessCodes } from '../../models/staff.model';
import type { Database } from '../../shared/database/connection';
import { generateAccessCode, hashSecret } from '../../shared/secrets';

type AccessCode = typeof accessCodes.$inferSelect;
type CodeBinding = Pick<typeof accessCodes.$inferInsert, 'purpose' | 'email' | 'staffMemberId'>;

/** Each value is both a PostgreSQL interval and the text of the mail. */
const LIFETIMES: Record<AccessCode['purpose'], string> = {
  password_reset: '30 minutes',
  invitation: '7 days',
};

export async function issueAccessCode(
  db: Database,
  binding: CodeBinding,
): Promise<{ code: string; lifetime: string }> {
  const code = generateAccessCode();
  const lifetime = LIFETIMES[binding.purpose];
  await db.insert(accessCodes).values({
    ...binding,
    codeHash: hashSecret(code),
    expiresAt: sql`now() + ${lifetime}::interval`,
  });
  return { code, lifetime };
}

/**
 * Throws a field error unless `code` is valid. To use a code once, lock the row that it is bound to,
 * verify it, and delete it in the same transaction.
 */
export async function verifyAccessCode(
  db: Database,
  purpose: AccessCode['purpose'],
  { email, code }: { email: string; code: string },
): Promise<AccessCode> {
  const [accessCode] = await db
    .select()
    .from(accessCodes)
    .where(
      and(
        eq(accessCodes.purpose, purpose),
        eq(accessCodes.email, email),
        eq(accessCodes.codeHash, hashSecret(code)),
        gt(accessCodes.expiresAt, sql`now()`),
      ),
    );
  if (!accessCode) throw createFieldError('code', 'This code is wrong or has expired');
  return accessCode;
}
