import { and, eq } from 'drizzle-orm';
import { clinics } from '../../models/clinic.model';
import { accessCodes, staffMembers } from '../../models/staff.model';
import { runTransaction, type Database } from '../../shared/database/connection';
import type { Job } from '../../shared/jobs/jobQueue';
import { sendCodeMail, type CodeMail } from '../../shared/mail/mailer';
import { issueAccessCode } from '../auth/accessCode.service';

export async function revokeInvitationCodes(db: Database, staffMemberId: string): Promise<void> {
  await db.delete(accessCodes).where(eq(accessCodes.staffMemberId, staffMemberId));
}

/** Returns null when the invitation was accepted or withdrawn before the job ran. */
async function prepareInvitationMail(
  transaction: Database,
  staffMemberId: string,
): Promise<CodeMail | null> {
  const [invitation] = await transaction
    .select({ email: staffMembers.email, role: staffMembers.role, clinicName: clinics.name })
    .from(staffMembers)
    .innerJoin(clinics, eq(clinics.id, staffMembers.clinicId))
    .where(and(eq(staffMembers.id, staffMemberId), eq(staffMembers.status, 'invited')))
    .for('no key update', { of: staffMembers });
  if (!invitation) return null;

  const { email, role, clinicName } = invitation;
  await revokeInvitationCodes(transaction, staffMemberId);
  return {
    ...(await issueAccessCode(transaction, { purpose: 'invitation', email, staffMemberId })),
    email,
    screenPath: '/accept-invitation',
    subject: `Join ${clinicName} on Turnwell`,
    introduction: `${clinicName} has invited you to Turnwell as ${role === 'owner' ? 'an' : 'a'} ${role}.`,
    actionLabel: 'Accept the invitation',
  };
}

export const invitationMailJob: Job<{ staffMemberId: string }> = {
  name: 'send_invitation_mail',
  run: async ({ db, config }, { staffMemberId }) => {
    const mail = await runTransaction(db, (transaction) =>
      prepareInvitationMail(transaction, staffMemberId),
    );
    if (mail) await sendCodeMail(config, mail);
  },
};
