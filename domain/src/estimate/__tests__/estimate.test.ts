import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../time';
import { DEFAULT_MODEL, estimateCallTime, mapQuantiles, trainModel } from '../index';
import { runSteps } from '../model';
import { fitQuantile } from '../regression';

/** Consecutive consultations of `durations` minutes from minute 0; null is one still open. */
function createCalls(durations) {
  let time = 0;
  return durations.map((duration) => {
    const startedAt = time;
    time += duration * MINUTE_MS;
    return {
      arrivedAt: 0,
      startedAt,
      finishedAt: duration === null ? null : time,
      isFirstVisit: false,
    };
  });
}

function createHistory(dayCount, calls) {
  return Array(dayCount).fill({ endsAt: 240 * MINUTE_MS, calls });
}

/** The estimate in minutes since the schedule's start, for the patient behind `aheadCount` others. */
function estimateMinutes(aheadCount, nowMinutes, fields = {}, model = DEFAULT_MODEL) {
  const waiting = Array(aheadCount + 1).fill({ isFirstVisit: false });
  const queue = {
    startsAt: 0,
    endsAt: 240 * MINUTE_MS,
    resumesAt: null,
    calls: [],
    waiting,
    ...fields,
  };
  const times = estimateCallTime(model, queue, aheadCount, nowMinutes * MINUTE_MS);
  return mapQuantiles((key) => times[key] / MINUTE_MS);
}

test('a new doctor takes 10 minutes per patient', () => {
  expect(trainModel([])).toEqual(DEFAULT_MODEL);
  expect(estimateMinutes(3, 5).expected).toBe(35);
  expect(estimateMinutes(3, 2, { calls: createCalls([null]) }).expected).toBe(40);
});

test.each([3, 50])("a new doctor's pace of %i minutes applies after five calls", (minutes) => {
  const calls = createCalls([...Array(5).fill(minutes), null]);
  expect(estimateMinutes(9, 5 * minutes, { calls }).expected).toBe(15 * minutes);
});

test('a future start counts, unless the doctor has started early', () => {
  expect(estimateMinutes(0, -60)).toEqual({ earliest: 0, expected: 0, latest: 10 });
  expect(estimateMinutes(2, -60).expected).toBe(20);
  expect(
    estimateMinutes(2, 10, { startsAt: 60 * MINUTE_MS, calls: createCalls([10]) }).expected,
  ).toBe(30);
});

test.each([[[]], [[10]], [[10, null]]])(
  'a delay counts after the consultations %j',
  (durations) => {
    const fields = { resumesAt: 45 * MINUTE_MS, calls: createCalls(durations) };
    expect(estimateMinutes(0, 12, fields)).toEqual({ earliest: 45, expected: 45, latest: 55 });
    expect(estimateMinutes(2, 12, fields).expected).toBe(65);
  },
);

test('an expired delay counts from now', () => {
  expect(estimateMinutes(2, 70, { resumesAt: 45 * MINUTE_MS }).expected).toBe(90);
});

test('an overrunning consultation does not shorten those behind it', () => {
  const calls = createCalls([null]);
  const next = estimateMinutes(0, 45, { calls });
  expect(next.earliest).toBeGreaterThan(45);
  expect(next.expected).toBeLessThan(55);
  expect(estimateMinutes(3, 45, { calls }).expected).toBeCloseTo(next.expected + 30);
});

test('a pause and calls recorded after the fact do not change the pace', () => {
  const calls = createCalls([4, 4, 4, 64, 0, 0, 0, 4, 4]);
  expect(estimateMinutes(5, 84, { calls }).expected).toBe(104);
  expect(trainModel(createHistory(5, createCalls([0.1, 0.1, 0.1, 200])))).toEqual(DEFAULT_MODEL);
});

test('a gap between consultations counts only while a patient is waiting', () => {
  const calls = createCalls(Array(5).fill(12)).map((call) => ({
    ...call,
    finishedAt: call.startedAt + 4 * MINUTE_MS,
  }));
  const idleCalls = calls.map((call) => ({ ...call, arrivedAt: call.startedAt }));
  expect(estimateMinutes(5, 60, { calls: idleCalls }).expected).toBe(60 + 5 * 4);
  expect(estimateMinutes(5, 60, { calls }).expected).toBe(60 + 4 * 12 + 4);
});

test('longer first visits are learned', () => {
  const durations = [5, 15, 15, 5, 5, 5, 15, 5, 15, 15, 15, 5];
  const calls = createCalls(durations).map((call, index) => ({
    ...call,
    isFirstVisit: durations[index] === 15,
  }));
  const model = trainModel(createHistory(50, calls));
  const estimateBehind = (isFirstVisit) =>
    estimateMinutes(4, 0, { waiting: Array(12).fill({ isFirstVisit }) }, model).expected;
  expect(estimateBehind(true)).toBeGreaterThan(2 * estimateBehind(false));
});

test('fitQuantile finds the quantiles of a uniform sample', () => {
  const samples = Array.from({ length: 1001 }, (_, index) => ({
    features: [1],
    target: index / 1000,
    weight: 100,
  }));
  for (const quantile of [0.1, 0.5, 0.9])
    expect(runSteps(fitQuantile(samples, quantile, [0]))[0]).toBeCloseTo(quantile, 1);
});

test(
  'every estimate is a valid, ordered range after now and the delay',
  { timeout: 60_000 },
  () => {
    const durations = fc.array(fc.oneof(fc.nat(15), fc.nat(2000)), { maxLength: 25 });
    const scenario = fc.record({
      history: fc.array(durations, { maxLength: 5 }),
      today: durations,
      isConsulting: fc.boolean(),
      elapsedMinutes: fc.nat(600),
      delayMinutes: fc.option(fc.integer({ min: -60, max: 240 })),
      aheadCount: fc.nat(199),
    });
    fc.assert(
      fc.property(
        scenario,
        ({ history, today, isConsulting, elapsedMinutes, delayMinutes, aheadCount }) => {
          const model = trainModel(history.flatMap((day) => createHistory(1, createCalls(day))));
          const now = today.reduce((sum, duration) => sum + duration, elapsedMinutes);
          const calls = createCalls(isConsulting ? [...today, null] : today);
          const resumesAt = delayMinutes === null ? null : (now + delayMinutes) * MINUTE_MS;
          const { earliest, expected, latest } = estimateMinutes(
            aheadCount,
            now,
            { calls, resumesAt },
            model,
          );
          expect(earliest).toBeGreaterThanOrEqual(now + Math.max(0, delayMinutes));
          expect(expected).toBeGreaterThanOrEqual(earliest);
          expect(latest).toBeGreaterThanOrEqual(expected);
          expect(new Date(latest * MINUTE_MS).getTime()).not.toBeNaN();
        },
      ),
      { numRuns: 500 },
    );
  },
);
