/** Figures of a set of schedules. Minutes have one decimal, and are null when nothing was measured. */
export interface ReportFigures {
  scheduleCount: number;
  /** Finished consultations. */
  seenCount: number;
  /** "Came but not seen": checked in, then closed without a finished consultation. */
  unseenCount: number;
  /** "Did not come": never checked in before the schedule was completed. */
  absentCount: number;
  /** Cancelled by staff before check-in. */
  cancelledCount: number;
  /** Still booked, waiting or in consultation on an open schedule. */
  openCount: number;
  /** From check-in to the call, of patients seen. */
  medianWaitMinutes: number | null;
  p90WaitMinutes: number | null;
  medianConsultationMinutes: number | null;
  /** Median over schedules of first call minus start time; negative when the call was early. */
  firstCallDelayMinutes: number | null;
  /** Seats of the schedules that were not cancelled. */
  capacity: number;
  /** 0 to 100: patients seen or still open, as a share of `capacity`. */
  seatsFilledPercent: number | null;
}

export interface DoctorReport {
  doctorId: string;
  doctorName: string;
  figures: ReportFigures;
}

export interface DayReport {
  date: string;
  /** Null on a date without a schedule. */
  figures: ReportFigures | null;
}

export interface HourlyArrivals {
  /** 0 to 23, in the clinic's timezone. */
  hour: number;
  arrivalCount: number;
}

export interface ReportSummary {
  fromDate: string;
  toDate: string;
  /** Null when the range holds no schedule. */
  totals: ReportFigures | null;
  /** The doctors with a schedule in the range, by name. */
  doctors: DoctorReport[];
  /** Every date of the range, in order. */
  days: DayReport[];
  /** Every hour from the earliest to the latest with an arrival; empty without arrivals. */
  arrivalsByHour: HourlyArrivals[];
}
