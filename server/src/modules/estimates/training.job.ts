import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import {
  HISTORY_SCHEDULE_COUNT,
  iterateTrainingSteps,
  type DoctorModel,
  type ScheduleHistory,
} from '@turnwell/domain/estimate';
import { sql, type SQL } from 'drizzle-orm';
import { ENDS_AT } from '../../models/schedule.sql';
import type { Database } from '../../shared/database/connection';
import { runQuery } from '../../shared/database/statement';
import type { Job } from '../../shared/jobs/jobQueue';
import { processItems } from '../../shared/jobs/processItems';
import { aggregateCalls, IS_FIRST_VISIT, toEpochMilliseconds } from './estimate.sql';

interface DoctorHistory {
  doctorId: string;
  historyHash: string;
  isStale: boolean;
}

/** Keeps each statement far below the query timeout, whatever the number of clinics. */
const DOCTOR_BATCH_SIZE = 100;

function buildHistoryQuery(doctorId: SQL | string): SQL {
  return sql`select * from schedules s
    where s.doctor_id = ${doctorId} and s.status = 'completed' and s.last_called_at is not null
    order by s.date desc, s.start_time desc limit ${HISTORY_SCHEDULE_COUNT}`;
}

function listDoctorHistories(db: Database, afterDoctorId?: string): Promise<DoctorHistory[]> {
  return runQuery(
    db,
    sql`select d.id as "doctorId", history.hash as "historyHash",
        history.hash <> coalesce(m.history_hash, '') as "isStale"
      from (
        select id from doctors ${afterDoctorId ? sql`where id > ${afterDoctorId}` : sql``}
        order by id limit ${DOCTOR_BATCH_SIZE}
      ) d
      left join estimate_models m on m.doctor_id = d.id
      cross join lateral (
        select coalesce(md5(string_agg(
          concat(s.id, ${toEpochMilliseconds(sql`s.last_called_at`)}), '' order by s.id)), '') as hash
        from (${buildHistoryQuery(sql`d.id`)}) s
      ) history
      order by d.id`,
  );
}

async function* iterateStaleHistories(db: Database): AsyncIterable<DoctorHistory> {
  let batch: DoctorHistory[] = [];
  do {
    batch = await listDoctorHistories(db, batch.at(-1)?.doctorId);
    yield* batch.filter(({ isStale }) => isStale);
  } while (batch.length === DOCTOR_BATCH_SIZE);
}

/** Yields to the event loop between steps, so that requests are not blocked by a long history. */
export async function trainModelIncrementally(history: ScheduleHistory[]): Promise<DoctorModel> {
  const steps = iterateTrainingSteps(history);
  let step = steps.next();
  for (; !step.done; step = steps.next()) await waitForNextTurn();
  return step.value;
}

async function retrainDoctor(
  db: Database,
  { doctorId, historyHash }: DoctorHistory,
): Promise<void> {
  const history = await runQuery<ScheduleHistory>(
    db,
    sql`select ${toEpochMilliseconds(ENDS_AT)} as "endsAt", ${aggregateCalls(IS_FIRST_VISIT)} as calls
      from (${buildHistoryQuery(doctorId)}) s join clinics c on c.id = s.clinic_id
      order by s.date, s.start_time`,
  );
  const model = await trainModelIncrementally(history);
  await runQuery(
    db,
    sql`insert into estimate_models (doctor_id, history_hash, model)
      select id, ${historyHash}, ${JSON.stringify(model)}::json
      from doctors where id = ${doctorId}
      on conflict (doctor_id) do update set history_hash = excluded.history_hash, model = excluded.model`,
  );
}

/**
 * Retrains each doctor whose set of completed schedules has changed. Training starts from scratch, so
 * a repeated run or a reopened schedule counts nothing twice.
 */
export const estimateTrainingJob: Job = {
  name: 'train_estimates',
  cronPattern: '*/15 * * * *',
  run: ({ db }) => processItems(iterateStaleHistories(db), (history) => retrainDoctor(db, history)),
};
