import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool, type Database } from '../database/connection';
import { runQuery } from '../database/statement';

export interface Job<Payload = void> {
  name: string;
  /** A crontab time pattern. A recurring job also runs at every start, to catch up after downtime. */
  cronPattern?: string;
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

const CONCURRENCY = 4;
const POLL_INTERVAL_MS = 1000;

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
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
