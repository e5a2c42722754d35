import {
  createFieldError,
  DomainError,
  requireFound,
  type Clinic,
  type DisplayKeyResult,
} from '@turnwell/domain';
import { INVALID_TIMEZONE_MESSAGE, type ClinicInput } from '@turnwell/domain/inputs';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { clinics } from '../../models/clinic.model';
import { staffMembers } from '../../models/staff.model';
import type { ClinicScope, UserScope } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { isDatabaseUnavailable } from '../../shared/database/errors';
import { runQuery } from '../../shared/database/statement';
import { generateLinkKey } from '../../shared/secrets';
import { recordActivity } from '../activity/activity.service';
import { getAccount } from '../auth/account.service';

const { displayKey: displayKeyColumn, ...clinicColumns } = getTableColumns(clinics);

/** PostgreSQL does the timezone arithmetic, and its zone list can differ from that of `Intl`. */
async function assertTimezoneIsKnown(db: Database, timezone: string): Promise<void> {
  await runQuery(db, sql`select now() at time zone ${timezone}`).catch((error: unknown) => {
    throw isDatabaseUnavailable(error)
      ? error
      : createFieldError('timezone', INVALID_TIMEZONE_MESSAGE);
  });
}

export async function createClinic(
  { db, session, publishEvents }: UserScope,
  input: ClinicInput,
): Promise<Clinic> {
  const { user } = await getAccount(db, session.userId);
  if (!user.canCreateClinic) throw new DomainError('forbidden', 'Account may not create clinics');
  await assertTimezoneIsKnown(db, input.timezone);
  const clinic = await runTransaction(db, async (transaction) => {
    const [row] = await transaction.insert(clinics).values(input).returning(clinicColumns);
    const created = requireFound(row, 'Clinic');
    await transaction.insert(staffMembers).values({
      clinicId: created.id,
      userId: user.id,
      email: user.email,
      role: 'owner',
      status: 'active',
    });
    return created;
  });
  publishEvents([{ type: 'user', userId: user.id }]);
  return clinic;
}

export async function getClinic({ db, member }: ClinicScope): Promise<Clinic> {
  const [clinic] = await db
    .select(clinicColumns)
    .from(clinics)
    .where(eq(clinics.id, member.clinicId));
  return requireFound(clinic, 'Clinic');
}

export async function updateClinic(
  scope: ClinicScope,
  changes: Partial<ClinicInput>,
): Promise<Clinic> {
  const { db, member, publishEvents } = scope;
  if (changes.timezone) await assertTimezoneIsKnown(db, changes.timezone);
  if (Object.keys(changes).length > 0) {
    await db.update(clinics).set(changes).where(eq(clinics.id, member.clinicId));
    publishEvents([{ type: 'clinic', clinicId: member.clinicId }]);
  }
  return getClinic(scope);
}

export async function getDisplayKey({ db, member }: ClinicScope): Promise<DisplayKeyResult> {
  const [result] = await db
    .select({ displayKey: displayKeyColumn })
    .from(clinics)
    .where(eq(clinics.id, member.clinicId));
  return requireFound(result, 'Clinic');
}

export async function replaceDisplayKey({
  db,
  member,
  publishEvents,
}: ClinicScope): Promise<DisplayKeyResult> {
  const displayKey = generateLinkKey();
  await runTransaction(db, async (transaction) => {
    await transaction.update(clinics).set({ displayKey }).where(eq(clinics.id, member.clinicId));
    await recordActivity(transaction, member, 'display_key_replaced');
  });
  publishEvents([{ type: 'clinic', clinicId: member.clinicId }]);
  return { displayKey };
}
