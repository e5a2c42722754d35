import { SECOND_MS } from '../time';

/** Instants are epoch milliseconds and durations are milliseconds, throughout this directory. */
export interface Call {
  arrivedAt: number;
  startedAt: number;
  /** Null while in consultation, or when the end is unknown. */
  finishedAt: number | null;
  isFirstVisit: boolean;
}

/** A shorter interval is a call recorded after the fact, not a consultation. */
export const MIN_INTERVAL_MS = 30 * SECOND_MS;
/** An interval above this multiple of the median is assumed to contain a pause. */
const PAUSE_RATIO = 4;
/** A prior of weight 0 loses its influence linearly over this many intervals. */
const PRIOR_DECAY_COUNT = 5;

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The lower median of `values`, or 0 when there are none. */
export function computeMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.ceil(values.length / 2) - 1] ?? 0;
}

/**
 * The time from each of `calls` to the next, less idle time with an empty queue. The last call has an
 * interval only when it has a `finishedAt`.
 */
export function listIntervals(calls: Call[]): number[] {
  return calls.flatMap(({ startedAt, finishedAt }, index) => {
    const nextCall = calls[index + 1];
    if (!nextCall) return finishedAt === null ? [] : finishedAt - startedAt;
    const nextArrivedAt = Math.min(...calls.slice(index + 1).map(({ arrivedAt }) => arrivedAt));
    const idleTime = Math.max(0, nextArrivedAt - (finishedAt ?? nextCall.startedAt));
    return nextCall.startedAt - startedAt - idleTime;
  });
}

/** A mean interval, and the number of observations that it counts as. */
export interface Pace {
  interval: number;
  weight: number;
}

/** The weighted mean of `prior` and those `intervals` that are not outliers. */
export function updatePace(prior: Pace, intervals: number[]): Pace {
  const candidates = intervals.filter((interval) => interval >= MIN_INTERVAL_MS);
  const maxInterval = PAUSE_RATIO * computeMedian([prior.interval, ...candidates]);
  const inliers = candidates.filter((interval) => interval <= maxInterval);
  const priorWeight = Math.max(prior.weight, 1 - inliers.length / PRIOR_DECAY_COUNT);
  return {
    interval: (prior.interval * priorWeight + computeSum(inliers)) / (priorWeight + inliers.length),
    weight: prior.weight + inliers.length,
  };
}
