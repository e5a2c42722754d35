import type { ScheduleStatus } from './enums';
import type { Rejection } from './envelope';

export interface PublicSchedule {
  id: string;
  date: string;
  startTime: string;
  endTime: string;
  status: ScheduleStatus;
  delayMinutes: number | null;
  expectedResumeAt: string | null;
}

export interface Schedule extends PublicSchedule {
  clinicId: string;
  doctorId: string;
  doctorName: string;
  /** Shared by the schedules that one weekly series created. */
  seriesId: string | null;
  /** `date` and `startTime` as an instant. */
  startsAt: string;
  endsAt: string;
  capacity: number;
  statusNote: string | null;
  nowServingAppointmentId: string | null;
  nowServingToken: number | null;
  nextToken: number;
  bookedCount: number;
  waitingCount: number;
  /** Null until a patient has been called. */
  lastCalledAt: string | null;
  version: number;
  updatedAt: string;
}

export interface SeriesCreateResult {
  created: Schedule[];
  rejected: (Rejection & { date: string })[];
}

export interface ScheduleRejection extends Rejection {
  scheduleId: string;
  date: string;
}

export interface SeriesUpdateResult {
  updated: Schedule[];
  rejected: ScheduleRejection[];
}

export interface SeriesDeleteResult {
  deletedIds: string[];
  rejected: ScheduleRejection[];
}
