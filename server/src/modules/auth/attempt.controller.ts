import { DomainError, SECOND_MS } from '@turnwell/domain';
import { parseInput } from '@turnwell/domain/inputs';
import { ipKeyGenerator } from 'express-rate-limit';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { z } from 'zod';
import type { ServerContext } from '../../shared/context';
import type { Controller } from '../../shared/http/route';
import { hashSecret } from '../../shared/secrets';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

function createCounterStore({ db }: ServerContext): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'failed_attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    points: MAX_FAILURES_PER_ADDRESS,
  });
}

/**
 * A controller that limits failures of `attempt`. Each attempt is counted before it runs and
 * refunded unless it fails, so concurrent requests cannot exceed a limit.
 */
export function createAttemptController<Input, Scope extends ServerContext>(
  schema: z.ZodType<Input>,
  getAccountKey: (input: Input, scope: Scope) => string,
  attempt: (scope: Scope, input: Input) => Promise<unknown>,
): Controller<Scope> {
  return async (scope, request, response) => {
    const input = parseInput(schema, request.body);
    const address = ipKeyGenerator(request.ip ?? '');
    const counters = [
      {
        key: hashSecret(`${address} ${getAccountKey(input, scope)}`),
        limit: MAX_FAILURES_PER_ACCOUNT,
      },
      { key: hashSecret(address), limit: MAX_FAILURES_PER_ADDRESS },
    ];
    const store = createCounterStore(scope);
    const countedKeys: string[] = [];
    const refundAttempt = (): Promise<unknown> =>
      Promise.all(countedKeys.map((key) => store.reward(key)));

    for (const { key, limit } of counters) {
      const { consumedPoints, msBeforeNext } = await store.penalty(key);
      countedKeys.push(key);
      if (consumedPoints <= limit) continue;
      await refundAttempt();
      response.setHeader('Retry-After', Math.ceil(msBeforeNext / SECOND_MS));
      throw new DomainError(
        'rate_limited',
        `${limit} failed attempts within ${WINDOW_SECONDS} seconds`,
      );
    }
    const result = await attempt(scope, input);
    await refundAttempt();
    return result;
  };
}

export function getEmail({ email }: { email: string }): string {
  return email;
}
