import { MINUTE_MS } from '../time';
import {
  computeMedian,
  computeSum,
  listIntervals,
  MIN_INTERVAL_MS,
  updatePace,
  type Call,
  type Pace,
} from './intervals';
import { computeDotProduct, fitQuantile, type Sample } from './regression';

export type Quantiles<Value = number> = Record<'earliest' | 'expected' | 'latest', Value>;

/** What is learned about one doctor. It is stored as JSON. */
export interface DoctorModel {
  pace: Pace;
  /** In the order of `listFeatures`. They predict log(duration / (patientCount × interval)). */
  coefficients: Quantiles<number[]>;
}

export interface ScheduleHistory {
  endsAt: number;
  /** In call order. */
  calls: Call[];
}

/** A queue at the instant when its first patient is called. */
interface QueueOutlook {
  /** The doctor's mean interval, updated with the schedule's calls so far. */
  interval: number;
  remainingTime: number;
  patients: Pick<Call, 'isFirstVisit'>[];
}

/** A model is trained on at most this many of the doctor's latest schedules. */
export const HISTORY_SCHEDULE_COUNT = 100;
export const QUANTILE_LEVELS: Quantiles = { earliest: 0.1, expected: 0.5, latest: 0.9 };
/** History counts as at most this many of today's intervals, so that today can outweigh it. */
const MAX_HISTORY_WEIGHT = 10;
const SAMPLED_PATIENT_COUNTS = [1, 2, 4, 8, 16, 32, 64, 128];
/** Bounds the training time of a doctor with long lists. */
const MAX_SAMPLED_CALL_COUNT = 2000;

/** 10 minutes per patient. The range is about ×/÷ 2.2 for one patient and ×/÷ 1.5 for ten. */
export const DEFAULT_MODEL: DoctorModel = {
  pace: { interval: 10 * MINUTE_MS, weight: 0 },
  coefficients: {
    earliest: [-0.2, -0.6, 0, 0, 0, 0],
    expected: [0, 0, 0, 0, 0, 0],
    latest: [0.2, 0.6, 0, 0, 0, 0],
  },
};

export function mapQuantiles<Value>(getValue: (key: keyof Quantiles) => Value): Quantiles<Value> {
  return {
    earliest: getValue('earliest'),
    expected: getValue('expected'),
    latest: getValue('latest'),
  };
}

/** Clamped to ×/÷ 2, so that the linear model never extrapolates far. */
function computeLogRatio(value: number, reference: number): number {
  return Math.log(Math.min(2, Math.max(0.5, value / reference)));
}

function listFeatures(pace: Pace, outlook: QueueOutlook, patientCount: number): number[] {
  const { interval, remainingTime, patients } = outlook;
  const firstVisits = patients.slice(0, patientCount).filter(({ isFirstVisit }) => isFirstVisit);
  return [
    1,
    1 / Math.sqrt(patientCount),
    computeLogRatio(interval, pace.interval),
    computeLogRatio(remainingTime / patients.length, interval),
    firstVisits.length / patientCount,
    patientCount / patients.length,
  ];
}

/** The time that the first `patientCount` (at least 1) of `outlook.patients` will take. */
export function predictDuration(
  { pace, coefficients }: DoctorModel,
  outlook: QueueOutlook,
  patientCount: number,
): Quantiles {
  const features = listFeatures(pace, outlook, patientCount);
  const { earliest, expected, latest } = mapQuantiles(
    (key) =>
      patientCount * outlook.interval * Math.exp(computeDotProduct(features, coefficients[key])),
  );
  // Separately fitted quantiles can cross.
  return { earliest: Math.min(earliest, expected), expected, latest: Math.max(latest, expected) };
}

/** Replays every `stride`-th call of a schedule, with only what was known at that call. */
function listSamples(
  pace: Pace,
  { endsAt, calls, intervals }: ScheduleHistory & { intervals: number[] },
  stride: number,
): Sample[] {
  return calls.flatMap(({ startedAt }, index) => {
    if (index % stride !== 0) return [];
    const outlook = {
      interval: updatePace(pace, intervals.slice(0, index)).interval,
      remainingTime: endsAt - startedAt,
      patients: calls.slice(index).filter(({ arrivedAt }) => arrivedAt <= startedAt),
    };
    const maxCount = Math.min(outlook.patients.length, intervals.length - index);
    return SAMPLED_PATIENT_COUNTS.filter((count) => count <= maxCount).map((count) => {
      const duration = Math.max(MIN_INTERVAL_MS, computeSum(intervals.slice(index, index + count)));
      return {
        features: listFeatures(pace, outlook, count),
        target: Math.log(duration / (count * outlook.interval)),
        // The relative error of a sum of `count` intervals falls with the square root of `count`.
        weight: Math.sqrt(count),
      };
    });
  });
}

/** `trainModel` in short steps, between which a caller can run other work. */
export function* iterateTrainingSteps(history: ScheduleHistory[]): Generator<void, DoctorModel> {
  const schedules = history
    .slice(-HISTORY_SCHEDULE_COUNT)
    .map((schedule) => ({ ...schedule, intervals: listIntervals(schedule.calls) }))
    .filter(({ intervals }) => computeMedian(intervals) >= MIN_INTERVAL_MS);
  const allIntervals = schedules.flatMap(({ intervals }) => intervals);
  const { interval, weight } = updatePace(DEFAULT_MODEL.pace, allIntervals);
  const pace = { interval, weight: Math.min(weight, MAX_HISTORY_WEIGHT) };
  const stride = Math.ceil(allIntervals.length / MAX_SAMPLED_CALL_COUNT);
  const samples: Sample[] = [];
  for (const schedule of schedules) {
    yield;
    samples.push(...listSamples(pace, schedule, stride));
  }

  const coefficients = { ...DEFAULT_MODEL.coefficients };
  for (const key of Object.keys(coefficients) as (keyof Quantiles)[]) {
    const prior = coefficients[key];
    const fitted = yield* fitQuantile(samples, QUANTILE_LEVELS[key], prior);
    // Samples of one schedule are correlated, so shrinkage depends on the number of schedules.
    const fitWeight = schedules.length / (schedules.length + prior.length);
    coefficients[key] = prior.map(
      (value, index) => value + fitWeight * ((fitted[index] ?? value) - value),
    );
  }
  return { pace, coefficients };
}

export function runSteps<Result>(steps: Generator<void, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `history` holds one doctor's completed schedules, oldest first. */
export function trainModel(history: ScheduleHistory[]): DoctorModel {
  return runSteps(iterateTrainingSteps(history));
}
