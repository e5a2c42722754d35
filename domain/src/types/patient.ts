import type { AppointmentStatus, Sex } from './enums';

export interface Patient {
  id: string;
  clinicId: string;
  name: string;
  phone: string | null;
  age: number | null;
  /** Year, in the clinic's timezone, in which `age` was entered. */
  ageRecordedYear: number | null;
  sex: Sex;
}

export interface PatientMatch extends Patient {
  /** Date of the latest finished visit that the caller may see. */
  lastVisitDate: string | null;
}

export interface Visit {
  appointmentId: string;
  scheduleId: string;
  doctorId: string;
  doctorName: string;
  date: string;
  startTime: string;
  token: number;
  status: AppointmentStatus;
  note: string | null;
}

export interface PatientDetail extends Patient {
  /** Newest first. */
  visits: Visit[];
}
