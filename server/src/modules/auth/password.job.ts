import { eq } from 'drizzle-orm';
import { users } from '../../models/account.model';
import type { Job } from '../../shared/jobs/jobQueue';
import { sendCodeMail } from '../../shared/mail/mailer';
import { issueAccessCode } from './accessCode.service';

export const resetMailJob: Job<{ userId: string }> = {
  name: 'send_reset_mail',
  run: async ({ db, config }, { userId }) => {
    const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
    if (!user) return;
    await sendCodeMail(config, {
      ...(await issueAccessCode(db, { purpose: 'password_reset', email: user.email })),
      email: user.email,
      screenPath: '/reset-password',
      subject: 'Reset your Turnwell password',
      introduction: 'Someone asked to reset the password of your Turnwell account.',
      actionLabel: 'Choose a new password',
    });
  },
};
