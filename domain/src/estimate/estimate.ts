import { listIntervals, updatePace, type Call } from './intervals';
import {
  mapQuantiles,
  predictDuration,
  QUANTILE_LEVELS,
  type DoctorModel,
  type Quantiles,
  type ScheduleHistory,
} from './model';

export interface QueueSnapshot extends ScheduleHistory {
  startsAt: number;
  /** The end of the current delay, if any. */
  resumesAt: number | null;
  /** The patients not yet called, in call order. */
  waiting: Pick<Call, 'isFirstVisit'>[];
}

/** A quantile of an overrunning consultation's remaining time, from an exponential tail through `duration`. */
function estimateOverrun(duration: Quantiles, key: keyof Quantiles): number {
  const hazards = mapQuantiles((level) => -Math.log(1 - QUANTILE_LEVELS[level]));
  return (
    (hazards[key] * (duration.latest - duration.expected)) / (hazards.latest - hazards.expected)
  );
}

/**
 * When the doctor will be free after the current consultation and the first `aheadCount` of
 * `queue.waiting`: the next patient's call or, after all of them, the finish. Never before `now`.
 */
export function estimateCallTime(
  model: DoctorModel,
  { startsAt, endsAt, resumesAt, calls, waiting }: QueueSnapshot,
  aheadCount: number,
  now: number,
): Quantiles {
  const { interval } = updatePace(model.pace, listIntervals(calls));
  const predictFrom = (time: number, patients: typeof waiting, count: number): Quantiles =>
    predictDuration(model, { interval, remainingTime: endsAt - time, patients }, count);

  const lastCall = calls.at(-1);
  const readyAt = Math.max(now, resumesAt ?? (lastCall ? now : startsAt));
  const aheadDuration = aheadCount > 0 ? predictFrom(readyAt, waiting, aheadCount) : null;
  const idleWait = aheadDuration ?? { earliest: 0, expected: 0, latest: interval };
  if (lastCall?.finishedAt !== null) return mapQuantiles((key) => readyAt + idleWait[key]);

  const { startedAt } = lastCall;
  const patients = [lastCall, ...waiting];
  const currentDuration = predictFrom(startedAt, patients, 1);
  const totalDuration = predictFrom(startedAt, patients, aheadCount + 1);
  return mapQuantiles((key) => {
    const overrunWait = aheadDuration
      ? estimateOverrun(currentDuration, 'expected') + aheadDuration[key]
      : estimateOverrun(currentDuration, key);
    const afterDelay = readyAt > now ? readyAt + idleWait[key] : now;
    return Math.max(startedAt + totalDuration[key], now + overrunWait, afterDelay);
  });
}
