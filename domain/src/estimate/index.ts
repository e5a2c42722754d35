export { estimateCallTime, type QueueSnapshot } from './estimate';
export type { Call } from './intervals';
export {
  DEFAULT_MODEL,
  HISTORY_SCHEDULE_COUNT,
  iterateTrainingSteps,
  mapQuantiles,
  trainModel,
  type DoctorModel,
  type Quantiles,
  type ScheduleHistory,
} from './model';
