import { closeDay } from '@turnwell/domain/queue';
import { sql } from 'drizzle-orm';
import { DATE_ENDS_AT, ENDS_AT } from '../../models/schedule.sql';
import type { Actor, ServerContext } from '../../shared/context';
import { runQuery } from '../../shared/database/statement';
import type { Job } from '../../shared/jobs/jobQueue';
import { processItems } from '../../shared/jobs/processItems';
import { runScheduleTransaction } from '../queue/queue.transaction';

interface DueSchedule {
  id: string;
  clinicId: string;
  version: number;
}

async function closeSchedule(
  context: ServerContext,
  { id, clinicId, version }: DueSchedule,
): Promise<void> {
  const member: Actor = { clinicId, userId: null, role: 'owner', doctorId: null };
  await runScheduleTransaction({ ...context, member }, { scheduleIds: [id] }, (transaction) => {
    // A schedule that changed after it was selected is no longer due.
    const dueQueues = transaction.queues.filter(({ schedule }) => schedule.version === version);
    return transaction.saveChanges(dueQueues.map((queue) => closeDay(queue, transaction.now)));
  });
}

export const dayCloseJob: Job = {
  name: 'close_days',
  cronPattern: '*/5 * * * *',
  run: async (context) => {
    const dueSchedules = await runQuery<DueSchedule>(
      context.db,
      sql`select s.id, s.clinic_id as "clinicId", s.version
        from schedules s join clinics c on c.id = s.clinic_id
        where s.closed_at is null and s.date <= current_date
          and greatest(${DATE_ENDS_AT}, ${ENDS_AT}, s.updated_at) <= now() - interval '6 hours'
        order by s.date`,
    );
    await processItems(dueSchedules, (schedule) => closeSchedule(context, schedule));
  },
};
