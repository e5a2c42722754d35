import { MINUTE_MS } from '../../time';
import { estimateCallTime } from '../index';

/** A seeded Park–Miller generator of uniform values in (0, 1). */
function createRandom(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

/** Days that start at instant 0, with log-normal consultations whose mean is `meanMinutes`. */
export function generateDays(
  dayCount,
  { meanMinutes, patientCount, windowMinutes = 240, arrivalSpanMinutes = 0, pauseMinutes = 0 },
  seed = 20250310,
) {
  const getRandom = createRandom(seed);
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  return Array.from({ length: dayCount }, () => {
    const length = Math.round(patientCount * (0.7 + 0.6 * getRandom()));
    const arrivalTimes = Array.from(
      { length },
      () => getRandom() * arrivalSpanMinutes * MINUTE_MS,
    ).sort((left, right) => left - right);
    const pauseIndex = Math.floor(getRandom() * (length - 1));
    let finishedAt = 0;
    let pause;
    const calls = arrivalTimes.map((arrivedAt, index) => {
      const startedAt = Math.max(finishedAt, arrivedAt);
      finishedAt = startedAt + meanMinutes * MINUTE_MS * Math.exp(0.5 * getNormal() - 0.125);
      // Pause leaves the consultation open, so the recorded consultation includes the pause.
      if (index === pauseIndex) {
        pause = { startsAt: finishedAt, endsAt: finishedAt + pauseMinutes * MINUTE_MS };
        finishedAt = pause.endsAt;
      }
      return { arrivedAt, startedAt, finishedAt, isFirstVisit: getRandom() < 0.3 };
    });
    return { endsAt: windowMinutes * MINUTE_MS, calls, pause, meanMinutes };
  });
}

function listResults(model, { endsAt, calls, pause, meanMinutes }, now) {
  const waiting = calls.filter(({ arrivedAt, startedAt }) => arrivedAt <= now && now < startedAt);
  const resumesAt = pause.startsAt <= now && now < pause.endsAt ? pause.endsAt : null;
  const pastCalls = calls
    .filter(({ startedAt }) => startedAt <= now)
    .map((call) => (call.finishedAt <= now ? call : { ...call, finishedAt: null }));
  const queue = { startsAt: 0, endsAt, resumesAt, calls: pastCalls, waiting };
  const mean = meanMinutes * MINUTE_MS;
  return waiting.map(({ startedAt }, aheadCount) => {
    const { earliest, expected, latest } = estimateCallTime(model, queue, aheadCount, now);
    return {
      error: Math.abs(expected - startedAt),
      oracleError: Math.abs((resumesAt ?? now + mean / 2) + aheadCount * mean - startedAt),
      isCovered: earliest <= startedAt && startedAt <= latest,
    };
  });
}

/**
 * Estimates every waiting patient's call each 7 minutes from `fromMinutes`. `errorRatio` compares the
 * absolute error with that of an oracle that knows the doctor's true mean.
 */
export function evaluateModel(model, days, fromMinutes = 0) {
  const results = [];
  for (const day of days) {
    for (let now = fromMinutes * MINUTE_MS; now < day.calls.at(-1).startedAt; now += 7 * MINUTE_MS)
      results.push(...listResults(model, day, now));
  }
  const sumField = (field) => results.reduce((sum, result) => sum + result[field], 0);
  return {
    errorRatio: sumField('error') / sumField('oracleError'),
    coverage: sumField('isCovered') / results.length,
  };
}
