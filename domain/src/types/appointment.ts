import type { AppointmentStatus, EventAction, Priority } from './enums';
import type { Rejection } from './envelope';
import type { Patient } from './patient';
import type { Schedule } from './schedule';

export interface Appointment {
  id: string;
  scheduleId: string;
  patientId: string;
  patient: Patient;
  token: number;
  /** Arrival order within the schedule; 0 before the first arrival. */
  queuePosition: number;
  status: AppointmentStatus;
  priority: Priority;
  priorityReason: string | null;
  /** Sorts as normal, whatever `priority` is, until the priority is set again. */
  isSkipped: boolean;
  /** Was called and absent. The next arrival keeps `queuePosition` and `arrivedAt`. */
  isSteppedOut: boolean;
  note: string | null;
  ticketCode: string;
  arrivedAt: string | null;
  startedAt: string | null;
  finishedAt: string | null;
  createdBy: string;
  updatedAt: string;
}

export interface AppointmentEvent {
  id: string;
  appointmentId: string;
  action: EventAction;
  fromStatus: AppointmentStatus | null;
  toStatus: AppointmentStatus;
  /** The new level of a `priority_change`. */
  priority: Priority | null;
  reason: string | null;
  at: string;
  /** Null when the system acted. */
  byUserId: string | null;
  byDisplayName: string;
}

export interface AppointmentDetail extends Appointment {
  events: AppointmentEvent[];
  /** Whether an edit of the patient also affects other appointments. */
  hasOtherVisits: boolean;
}

/** A result of searching one day's bookings. */
export interface AppointmentMatch extends Appointment {
  schedule: Pick<Schedule, 'doctorName' | 'date' | 'startTime' | 'endTime' | 'status'>;
}

export interface QueueState {
  schedule: Schedule;
  nowServingAppointment: Appointment | null;
  nextAppointment: Appointment | null;
}

export interface ScheduleDetail extends QueueState {
  /** Every appointment, in list order. */
  appointments: Appointment[];
}

/** `actionId` is the argument of the undo endpoint. */
export type Undoable<Result> = Result & { actionId: string };

export interface BookingResult {
  created: Appointment[];
  rejected: (Rejection & { rowIndex: number })[];
}

export interface TransferResult {
  transferred: Appointment[];
  rejected: (Rejection & { appointmentId: string })[];
}

/** A doctor's open schedules in a date range, each with its open appointments. */
export interface Absence {
  schedules: { schedule: Schedule; appointments: Appointment[] }[];
}
