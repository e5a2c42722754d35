import { DomainError } from '@turnwell/domain';
import { eq, sql } from 'drizzle-orm';
import { sessions } from '../../models/account.model';
import type { Session, UserScope } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { prepareSelection, runQuery } from '../../shared/database/statement';
import { generateSessionToken, hashSecret } from '../../shared/secrets';

export const IS_SESSION_EXPIRED = sql`sessions.last_used_at <= now() - interval '14 days'`;

export const HAS_ACCESS = sql<boolean>`(users.can_create_clinic or exists (
  select from staff_members other where other.user_id = users.id and other.status = 'active'))`;

const selectSession = prepareSelection<
  { tokenHash: string; clinicId: string | null },
  Session & { isRenewalDue: boolean }
>(
  'select_session',
  sql`select sessions.id, users.id as "userId", ${HAS_ACCESS} as "hasAccess",
      sessions.last_used_at < now() - interval '1 minute' as "isRenewalDue",
      (select json_build_object('userId', m.user_id, 'clinicId', m.clinic_id, 'role', m.role,
          'doctorId', m.doctor_id, 'timezone', c.timezone)
        from staff_members m join clinics c on c.id = m.clinic_id
        where m.user_id = users.id and m.clinic_id = ${sql.placeholder('clinicId')}
          and m.status = 'active') as member
    from sessions join users on users.id = sessions.user_id
    where sessions.token_hash = ${sql.placeholder('tokenHash')} and not ${IS_SESSION_EXPIRED}`,
);

/** Reads a session and its membership in `clinicId`, without counting as a use. */
export async function findSession(
  db: Database,
  sessionToken: string | null,
  clinicId: string | null,
): Promise<(Session & { isRenewalDue: boolean }) | null> {
  if (!sessionToken) return null;
  const [session] = await selectSession(db, { tokenHash: hashSecret(sessionToken), clinicId });
  return session ?? null;
}

export async function renewSession(db: Database, sessionId: string): Promise<void> {
  await db
    .update(sessions)
    .set({ lastUsedAt: sql`now()` })
    .where(eq(sessions.id, sessionId));
}

export interface SessionState extends Pick<Session, 'id' | 'userId'> {
  /** Changes whenever one of the user's active memberships does. */
  membershipKey: string | null;
}

/** The valid sessions among `sessionTokens`, read without counting as a use. */
export async function listSessionStates(
  db: Database,
  sessionTokens: (string | null)[],
): Promise<SessionState[]> {
  const tokenHashes = sessionTokens.flatMap((token) => (token ? hashSecret(token) : []));
  if (tokenHashes.length === 0) return [];
  return runQuery(
    db,
    sql`select id, user_id as "userId",
        (select string_agg(concat(m.clinic_id, m.role, m.doctor_id), ',' order by m.clinic_id)
          from staff_members m
          where m.user_id = sessions.user_id and m.status = 'active') as "membershipKey"
      from sessions where token_hash = any(${sql.param(tokenHashes)}) and not ${IS_SESSION_EXPIRED}`,
  );
}

/** Returns a new token, unless the password changed after `passwordHash` was verified. */
export async function createSession(
  db: Database,
  user: { id: string; passwordHash: string },
): Promise<string> {
  const sessionToken = generateSessionToken();
  const [session] = await runQuery(
    db,
    sql`insert into sessions (user_id, token_hash)
      select id, ${hashSecret(sessionToken)} from users
      where id = ${user.id} and password_hash = ${user.passwordHash} for share
      returning id`,
  );
  if (!session) throw new DomainError('invalid_credentials', 'Password changed during sign-in');
  return sessionToken;
}

export async function revokeSession({ db, session, publishEvents }: UserScope): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, session.id));
  publishEvents([{ type: 'user', userId: session.userId }]);
}
