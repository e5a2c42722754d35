import {
  createFieldError,
  DomainError,
  requireFound,
  type ActivityAction,
  type Page,
  type StaffMember,
} from '@turnwell/domain';
import {
  parseInput,
  roleAssignmentSchema,
  type InvitationInput,
  type StaffUpdateInput,
} from '@turnwell/domain/inputs';
import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { clinics } from '../../models/clinic.model';
import { STAFF_DOCTOR_KEY, staffMembers } from '../../models/staff.model';
import type { ClinicScope } from '../../shared/context';
import { runTransaction, type Database } from '../../shared/database/connection';
import { mapViolation } from '../../shared/database/errors';
import { readPage, type PageQuery } from '../../shared/http/pagination';
import { enqueueJob } from '../../shared/jobs/jobQueue';
import type { BusEvent } from '../../shared/realtime/eventBus';
import { recordActivity } from '../activity/activity.service';
import { lockDoctor } from '../doctors/doctor.service';
import { describeRoleChange } from '../notifications/notification.messages';
import { writeNotifications } from '../notifications/notification.writer';
import { invitationMailJob, revokeInvitationCodes } from './invitation.job';

const staffColumns = {
  ...getTableColumns(staffMembers),
  displayName: sql<
    string | null
  >`(select display_name from users where users.id = staff_members.user_id)`,
};

function matchCurrentStaff(clinicId: string): SQL | undefined {
  return and(eq(staffMembers.clinicId, clinicId), ne(staffMembers.status, 'removed'));
}

async function lockStaffMember(
  transaction: Database,
  clinicId: string,
  staffMemberId: string,
): Promise<StaffMember> {
  const [staffMember] = await transaction
    .select(staffColumns)
    .from(staffMembers)
    .where(and(matchCurrentStaff(clinicId), eq(staffMembers.id, staffMemberId)))
    .for('no key update');
  return requireFound(staffMember, 'Staff member');
}

/** Runs `changeMember` under the clinic's lock, so that concurrent changes cannot remove every owner. */
async function runStaffTransaction(
  { db, member, publishEvents }: ClinicScope,
  action: ActivityAction,
  changeMember: (transaction: Database, events: BusEvent[]) => Promise<StaffMember>,
): Promise<StaffMember> {
  const { clinicId } = member;
  const events: BusEvent[] = [{ type: 'clinic', clinicId }];
  const staffMember = await runTransaction(db, async (transaction) => {
    await transaction
      .select({ id: clinics.id })
      .from(clinics)
      .where(eq(clinics.id, clinicId))
      .for('no key update');
    const changed = await changeMember(transaction, events);
    const ownerCount = await transaction.$count(
      staffMembers,
      and(
        eq(staffMembers.clinicId, clinicId),
        eq(staffMembers.role, 'owner'),
        eq(staffMembers.status, 'active'),
      ),
    );
    if (ownerCount === 0) throw new DomainError('last_owner', 'Clinic must keep one active owner');
    await recordActivity(transaction, member, action, { email: changed.email, role: changed.role });
    return changed;
  }).catch(
    mapViolation(STAFF_DOCTOR_KEY, () =>
      createFieldError('doctorId', 'Another staff member is linked to this doctor'),
    ),
  );
  if (staffMember.userId) events.unshift({ type: 'user', userId: staffMember.userId });
  publishEvents(events);
  return staffMember;
}

export function listStaff(
  { db, member }: ClinicScope,
  query: PageQuery,
): Promise<Page<StaffMember>> {
  return readPage(query, (rowLimit, offset) =>
    db
      .select(staffColumns)
      .from(staffMembers)
      .where(matchCurrentStaff(member.clinicId))
      .orderBy(staffMembers.role, staffMembers.email)
      .limit(rowLimit)
      .offset(offset),
  );
}

export function inviteStaffMember(
  scope: ClinicScope,
  { email, role, doctorId = null }: InvitationInput,
): Promise<StaffMember> {
  const { clinicId } = scope.member;
  return runStaffTransaction(scope, 'staff_invited', async (transaction) => {
    if (doctorId) await lockDoctor(transaction, clinicId, doctorId);
    const invitation = { role, doctorId, userId: null, status: 'invited' as const };
    const [invited] = await transaction
      .insert(staffMembers)
      .values({ clinicId, email, ...invitation })
      .onConflictDoUpdate({
        target: [staffMembers.clinicId, staffMembers.email],
        set: invitation,
        setWhere: eq(staffMembers.status, 'removed'),
      })
      .returning(staffColumns);
    if (!invited)
      throw new DomainError('already_member', 'This email is already invited or active');
    await enqueueJob(transaction, invitationMailJob, { staffMemberId: invited.id });
    return invited;
  });
}

export function resendInvitation(scope: ClinicScope, staffMemberId: string): Promise<StaffMember> {
  return runStaffTransaction(scope, 'staff_invitation_resent', async (transaction) => {
    const staffMember = await lockStaffMember(transaction, scope.member.clinicId, staffMemberId);
    if (staffMember.status !== 'invited')
      throw new DomainError('already_member', 'Invitation is already accepted');
    await revokeInvitationCodes(transaction, staffMemberId);
    await enqueueJob(transaction, invitationMailJob, { staffMemberId });
    return staffMember;
  });
}

export function updateStaffMember(
  scope: ClinicScope,
  staffMemberId: string,
  changes: StaffUpdateInput,
): Promise<StaffMember> {
  const { member } = scope;
  return runStaffTransaction(scope, 'staff_role_changed', async (transaction, events) => {
    const previous = await lockStaffMember(transaction, member.clinicId, staffMemberId);
    const { role, doctorId = null } = parseInput(roleAssignmentSchema, {
      role: previous.role,
      doctorId: changes.role === 'receptionist' ? null : previous.doctorId,
      ...changes,
    });
    if (doctorId) await lockDoctor(transaction, member.clinicId, doctorId);
    await transaction
      .update(staffMembers)
      .set({ role, doctorId })
      .where(eq(staffMembers.id, staffMemberId));
    if (previous.userId && role !== previous.role) {
      events.push(
        ...(await writeNotifications(transaction, member, [
          describeRoleChange(previous.userId, role),
        ])),
      );
    }
    return { ...previous, role, doctorId };
  });
}

export async function removeStaffMember(scope: ClinicScope, staffMemberId: string): Promise<void> {
  await runStaffTransaction(scope, 'staff_removed', async (transaction) => {
    const staffMember = await lockStaffMember(transaction, scope.member.clinicId, staffMemberId);
    await transaction
      .update(staffMembers)
      .set({ status: 'removed', doctorId: null })
      .where(eq(staffMembers.id, staffMemberId));
    await revokeInvitationCodes(transaction, staffMemberId);
    return staffMember;
  });
}
