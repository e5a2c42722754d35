import { expect, onTestFinished } from 'vitest';
import { connectClient } from '../../src/shared/database/migrate';

/** Runs `statement` in a transaction that stays open, and returns a function that ends it. */
export async function holdLock({ settings }, statement) {
  const client = await connectClient(settings.DATABASE_URL);
  const releaseLock = () => client.end();
  onTestFinished(releaseLock);
  await client.query(`begin; ${statement}`);
  return releaseLock;
}

export async function waitForBlockedQueries({ query }, count) {
  await expect
    .poll(() =>
      query(`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`),
    )
    .toHaveLength(count);
}

/** Blocks each transaction that updates a schedule inside its COMMIT, until the result is called. */
export async function holdCommits(deployment) {
  await deployment.query(`
    create function wait_for_test() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create constraint trigger wait_for_test after update on schedules initially deferred
      for each row execute function wait_for_test()`);
  return holdLock(deployment, 'select pg_advisory_xact_lock(1)');
}
