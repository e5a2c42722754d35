import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool, type Database } from '../database/connection';
import { isDatabaseUnavailable } from '../database/errors';
import { runQuery } from '../database/statement';
import type { Logger } from '../logger';

export interface Job<Payload = void> {
  name: string;
  /** A crontab time pattern. A recurring job also runs at every start, to catch up after downtime. */
  cronPattern?: string;
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

const CONCURRENCY = 4;
const POLL_INTERVAL_MS = 1000;
/** A job locked for longer counts as abandoned and runs again, so every job must be repeatable. */
const LEASE_SECONDS = 60;
const LEASE_SWEEP_INTERVAL_MS = 5000;

/** Queues `job` in the caller's transaction, replacing a pending one with the same payload. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload?: Payload,
): Promise<void> {
  const json = JSON.stringify(payload ?? {});
  await runQuery(
    db,
    sql`select from graphile_worker.add_job(${job.name}, ${json}::json, job_key => ${job.name + json})`,
  );
}

function createTask(context: ServerContext, job: Job<never>): Task {
  return async (payload) => {
    const isSuccessful = await job.run(context, payload as never).then(
      () => true,
      (error: unknown) =>
        context.logger.error({ event: 'job.failed', job: job.name, error }, 'Job failed'),
    );
    // The worker stores the thrown message, and the original one can hold bound values.
    if (!isSuccessful) throw new Error(`Job ${job.name} failed; see the server log`);
  };
}

/** The worker by itself unlocks the jobs of a killed process only after 4 hours. */
async function unlockAbandonedJobs(db: Database): Promise<void> {
  await runQuery(
    db,
    sql`select from graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${LEASE_SECONDS})))`,
  );
}

/**
 * The worker does not await the query that saves a job's result, so a database outage at that moment
 * is an unhandled rejection, which would end the process. The job runs again after its lease.
 */
export function handleWorkerRejections(logger: Logger): void {
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.warn({ event: 'job.result_lost', error }, 'Job result was not saved');
  });
}

/** Starts the worker and returns a function that stops it. */
export async function startJobWorker(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const { config, db, logger } = context;
  const pgPool = createPool({ connectionString: config.DATABASE_URL, max: CONCURRENCY }, logger);
  const cronItems = jobs.flatMap(({ name, cronPattern }) =>
    cronPattern ? [{ task: name, match: cronPattern, options: { jobKey: name } }] : [],
  );
  for (const job of jobs) if (job.cronPattern) await enqueueJob(db, job);

  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // The worker's own messages quote errors; tasks and the pool log their failures instead.
    logger: new WorkerLogger(() => () => undefined),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(cronItems),
  });
  runner.promise.catch((error: unknown) =>
    logger.error({ event: 'worker.stopped', error }, 'Job worker stopped'),
  );
  const sweepTimer = setInterval(() => {
    unlockAbandonedJobs(db).catch((error: unknown) =>
      logger.warn({ event: 'job.unlock_failed', error }, 'Abandoned jobs were not unlocked'),
    );
  }, LEASE_SWEEP_INTERVAL_MS);
  return async () => {
    clearInterval(sweepTimer);
    await runner.stop();
    await pgPool.end();
  };
}
