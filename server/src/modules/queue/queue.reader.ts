import {
  assertDoctorAccess,
  compareAppointments,
  findNext,
  findNowServing,
  requireFound,
  type Appointment,
  type QueueState,
  type ScheduleDetail,
} from '@turnwell/domain';
import { summarizeQueue, type Queue, type StoredSchedule } from '@turnwell/domain/queue';
import { sql } from 'drizzle-orm';
import { APPOINTMENT_COLUMNS } from '../../models/appointment.sql';
import { aggregateRows } from '../../models/expressions';
import { SCHEDULE_TABLES, STORED_SCHEDULE_COLUMNS, toSchedule } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { prepareSelection } from '../../shared/database/statement';

const selectAppointments = prepareSelection<{ appointmentIds: string[] }, Appointment>(
  'select_appointments',
  sql`select ${APPOINTMENT_COLUMNS} from appointments a
    where a.id = any(${sql.placeholder('appointmentIds')})`,
);

// One statement, so that `version` and the appointments come from the same snapshot.
const selectScheduleDetail = prepareSelection<
  { clinicId: string; scheduleId: string },
  StoredSchedule & { appointments: Appointment[] }
>(
  'select_schedule_detail',
  sql`select ${STORED_SCHEDULE_COLUMNS},
      ${aggregateRows(sql`select ${APPOINTMENT_COLUMNS} from appointments a
        where a.schedule_id = s.id`)} as appointments
    from ${SCHEDULE_TABLES}
    where s.id = ${sql.placeholder('scheduleId')} and s.clinic_id = ${sql.placeholder('clinicId')}`,
);

/** Reads appointments in the order of `appointmentIds`. The caller has authorized them. */
export async function readAppointments(
  db: Database,
  appointmentIds: string[],
): Promise<Appointment[]> {
  if (appointmentIds.length === 0) return [];
  const rows = await selectAppointments(db, { appointmentIds });
  const appointmentsById = new Map(rows.map((appointment) => [appointment.id, appointment]));
  return appointmentIds.flatMap((id) => appointmentsById.get(id) ?? []);
}

export async function readQueueState(
  db: Database,
  { schedule, entries }: Queue,
): Promise<QueueState> {
  const shownIds = [findNowServing(entries), findNext(entries)].flatMap((entry) => entry?.id ?? []);
  const appointments = await readAppointments(db, shownIds);
  return {
    schedule: toSchedule(schedule, summarizeQueue(entries)),
    nowServingAppointment: findNowServing(appointments),
    nextAppointment: findNext(appointments),
  };
}

export async function getScheduleDetail(
  { db, member }: ClinicScope,
  scheduleId: string,
): Promise<ScheduleDetail> {
  const [row] = await selectScheduleDetail(db, { clinicId: member.clinicId, scheduleId });
  const { appointments, ...schedule } = requireFound(row, 'Schedule');
  assertDoctorAccess(member, schedule.doctorId);
  return {
    schedule: toSchedule(schedule, summarizeQueue(appointments)),
    nowServingAppointment: findNowServing(appointments),
    nextAppointment: findNext(appointments),
    appointments: appointments.sort(compareAppointments),
  };
}
