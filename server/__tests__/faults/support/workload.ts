import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { bindToClinic, createClinic } from '#support';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPTS = 600;

/** A clinic with `doctorCount` doctors, each with one empty schedule. */
export async function createWorkloadClinic(deployment, doctorCount = 4) {
  const clinic = await createClinic(deployment);
  const schedules = await Promise.all(
    Array.from({ length: doctorCount }, async () =>
      clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id, capacity: 200 }),
    ),
  );
  return { ...clinic, schedules };
}

/**
 * Runs one booking client and one calling client per schedule. Each attempt goes to a random one of
 * `servers`, and a request that got no response or a 503 is repeated unchanged, as Retry does.
 * `ledgers` hold what the servers acknowledged, and `failures` the attempts that were repeated.
 */
export function startWorkload(servers, clinic, { intervalMs = 0, batchSize = 2 } = {}) {
  const ledgers = clinic.schedules.map(({ id }) => ({ scheduleId: id, bookings: [], calls: [] }));
  const failures = [];
  let recoveredCallCount = 0;
  let isRunning = true;

  async function sendWithRetry(...request) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const client = bindToClinic(servers[randomInt(servers.length)], clinic.owner, clinic.id);
      const startTime = performance.now();
      const response = await client.send(...request).catch(() => null);
      if (response && response.status !== 503) return { ...response, isRetry: attempt > 0 };
      failures.push({ response, durationMs: performance.now() - startTime });
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(`${request[1]} failed ${MAX_ATTEMPTS} times`);
  }

  async function bookBatch({ scheduleId, bookings }) {
    const rows = Array.from({ length: batchSize }, () => ({
      name: randomUUID(),
      hasArrived: true,
    }));
    const response = await sendWithRetry(
      'POST',
      `/schedules/${scheduleId}/appointments`,
      { rows },
      { 'Idempotency-Key': randomUUID() },
    );
    expect(response).toMatchObject({ status: 201 });
    bookings.push(...response.data.created);
  }

  /** `calls` holds the id in consultation after each call, or null for an empty queue. */
  async function callNext({ scheduleId, calls }) {
    let response = await sendWithRetry('POST', `/schedules/${scheduleId}/call-next`, {
      expectedNowServingId: calls.at(-1) ?? null,
    });
    if (response.isRetry && response.code === 'queue_conflict') {
      recoveredCallCount++;
      response = await sendWithRetry('GET', `/schedules/${scheduleId}`);
    }
    expect(response).toMatchObject({ status: 200 });
    calls.push(response.data.nowServingAppointment?.id ?? null);
  }

  async function runClient(sendWrite, ledger) {
    await delay(Math.random() * intervalMs);
    while (isRunning) {
      await sendWrite(ledger);
      await delay(intervalMs);
    }
  }

  const clientResults = Promise.allSettled(
    ledgers.flatMap((ledger) => [runClient(bookBatch, ledger), runClient(callNext, ledger)]),
  );
  onTestFinished(() => void (isRunning = false));

  return {
    ledgers,
    failures,
    waitForFirstCalls: () =>
      expect
        .poll(() => ledgers.every(({ calls }) => calls.some(Boolean)), { interval: 10 })
        .toBe(true),
    /** Starts no further write, and resolves once every started one has its answer. */
    stop: async () => {
      isRunning = false;
      for (const { reason } of await clientResults) if (reason) throw reason;
    },
    getCounts: () => ({
      bookingCount: ledgers.flatMap(({ bookings }) => bookings).length,
      callCount: ledgers.flatMap(({ calls }) => calls.filter(Boolean)).length,
      retryCount: failures.length,
      recoveredCallCount,
    }),
  };
}

export function sumWorkloadCounts(workloads) {
  const totals = {};
  for (const [name, count] of workloads.flatMap(({ getCounts }) => Object.entries(getCounts())))
    totals[name] = (totals[name] ?? 0) + count;
  return totals;
}
