import type { AppointmentStatus, Language, ScheduleStatus } from './enums';
import type { PublicSchedule } from './schedule';

export interface PublicClinicSummary {
  id: string;
  name: string;
  area: string;
  doctorCount: number;
}

export interface PublicDoctor {
  id: string;
  displayName: string;
  specialty: string;
  nextSchedule: PublicSchedule | null;
}

export interface PublicClinic {
  id: string;
  name: string;
  area: string;
  timezone: string;
  doctors: PublicDoctor[];
}

export interface Board {
  clinicId: string;
  clinicName: string;
  timezone: string;
  language: Language;
  doctorId: string;
  doctorName: string;
  room: string | null;
  schedule: PublicSchedule | null;
  status: ScheduleStatus | null;
  delayMinutes: number | null;
  nowServingToken: number | null;
  nextTokens: number[];
  /** Latest call or repeated call of `nowServingToken`; null when there is none to announce. */
  calledAt: string | null;
  version: number;
  /** Server time at which the board was read. */
  updatedAt: string;
}

export interface Lobby extends Pick<
  Board,
  'clinicId' | 'clinicName' | 'timezone' | 'language' | 'updatedAt'
> {
  /** One per active doctor with a schedule today, by doctor name. */
  boards: Board[];
}

/** A median (`expectedAt`) inside an 80% range. */
export interface TimeEstimate {
  earliestAt: string;
  expectedAt: string;
  latestAt: string;
}

export interface Ticket {
  token: number;
  status: AppointmentStatus;
  /** Waiting patients ahead; null unless `status` is arrived. */
  aheadCount: number | null;
  waitingCount: number;
  estimate: TimeEstimate | null;
  board: Board;
}

export interface FinishEstimate {
  estimate: TimeEstimate | null;
}
