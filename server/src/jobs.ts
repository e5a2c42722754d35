import { resetMailJob } from './modules/auth/password.job';
import { estimateTrainingJob } from './modules/estimates/training.job';
import { dayCloseJob } from './modules/schedules/dayClose.job';
import { invitationMailJob } from './modules/staff/invitation.job';
import { pruneJob } from './modules/retention/prune.job';
import type { Job } from './shared/jobs/jobQueue';

export const jobs: Job<never>[] = [
  resetMailJob,
  invitationMailJob,
  dayCloseJob,
  estimateTrainingJob,
  pruneJob,
];
