import {
  compareAppointments,
  isScheduleOpen,
  type Absence,
  type Appointment,
  type Schedule,
} from '@turnwell/domain';
import type { AbsenceInput, DateRange } from '@turnwell/domain/inputs';
import { changeScheduleStatus } from '@turnwell/domain/queue';
import { sql, type SQL } from 'drizzle-orm';
import { APPOINTMENT_COLUMNS, IS_APPOINTMENT_OPEN } from '../../models/appointment.sql';
import { IS_SCHEDULE_OPEN } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import { runQuery } from '../../shared/database/statement';
import { getDoctor } from '../doctors/doctor.service';
import { readAppointments } from '../queue/queue.reader';
import { runScheduleTransaction } from '../queue/queue.transaction';
import { readSchedules, readSchedulesById } from './schedule.reader';

async function listDoctorSchedules(
  { db, member }: ClinicScope,
  doctorId: string,
  { fromDate, toDate }: DateRange,
  statusCondition: SQL,
): Promise<Schedule[]> {
  await getDoctor(db, member.clinicId, doctorId);
  return readSchedules(
    db,
    sql`s.doctor_id = ${doctorId} and s.date between ${fromDate} and ${toDate} and ${statusCondition}`,
  );
}

function toAbsence(schedules: Schedule[], appointments: Appointment[]): Absence {
  const sorted = appointments.toSorted(compareAppointments);
  return {
    schedules: schedules.map((schedule) => ({
      schedule,
      appointments: sorted.filter(({ scheduleId }) => scheduleId === schedule.id),
    })),
  };
}

async function readAbsence(
  { db }: ClinicScope,
  schedules: Schedule[],
  appointmentCondition: SQL,
): Promise<Absence> {
  const appointments = await runQuery<Appointment>(
    db,
    sql`select ${APPOINTMENT_COLUMNS} from appointments a
      where a.schedule_id = any(${sql.param(schedules.map(({ id }) => id))}) and ${appointmentCondition}`,
  );
  return toAbsence(schedules, appointments);
}

export async function previewAbsence(
  scope: ClinicScope,
  doctorId: string,
  range: DateRange,
): Promise<Absence> {
  const schedules = await listDoctorSchedules(scope, doctorId, range, IS_SCHEDULE_OPEN);
  return readAbsence(scope, schedules, IS_APPOINTMENT_OPEN);
}

/** The doctor's cancelled schedules in `range`, each with the appointments that its cancellation closed. */
export async function listCancellations(
  scope: ClinicScope,
  doctorId: string,
  range: DateRange,
): Promise<Absence> {
  const schedules = await listDoctorSchedules(scope, doctorId, range, sql`s.status = 'cancelled'`);
  return readAbsence(
    scope,
    schedules,
    sql`exists (select from appointment_events e
      where e.appointment_id = a.id and e.action = 'schedule_cancel')`,
  );
}

/** Cancels the doctor's open schedules in the range, and returns them with the appointments it cancelled. */
export async function recordAbsence(
  scope: ClinicScope,
  doctorId: string,
  input: AbsenceInput,
): Promise<Absence> {
  const schedules = await listDoctorSchedules(scope, doctorId, input, IS_SCHEDULE_OPEN);
  const scheduleIds = schedules.map(({ id }) => id);
  return runScheduleTransaction(scope, { scheduleIds }, async (transaction) => {
    const { db, now, queues } = transaction;
    // A schedule can be closed, reassigned or moved between its selection and its lock.
    const changes = queues
      .filter(({ schedule }) => isScheduleOpen(schedule.status) && schedule.doctorId === doctorId)
      .filter(({ schedule }) => input.fromDate <= schedule.date && schedule.date <= input.toDate)
      .map((queue) =>
        changeScheduleStatus(queue, { status: 'cancelled', statusNote: input.reason }, now),
      );
    await transaction.saveChanges(changes);
    return toAbsence(
      await readSchedulesById(
        db,
        changes.map(({ after }) => after.schedule.id),
      ),
      await readAppointments(
        db,
        changes.flatMap(({ updatedEntries }) => updatedEntries.map(({ id }) => id)),
      ),
    );
  });
}
