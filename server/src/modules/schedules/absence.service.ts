import {
  compareAppointments,
  isScheduleOpen,
  type Absence,
  type Appointment,
  type Schedule,
} from '@turnwell/domain';
import type { AbsenceInput, DateRange } from '@turnwell/domain/inputs';
import { changeScheduleStatus } from '@turnwell/domain/queue';
import { sql } from 'drizzle-orm';
import { APPOINTMENT_COLUMNS, IS_APPOINTMENT_OPEN } from '../../models/appointment.sql';
import { IS_SCHEDULE_OPEN } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import { runQuery } from '../../shared/database/statement';
import { getDoctor } from '../doctors/doctor.service';
import { readAppointments } from '../queue/queue.reader';
import { runScheduleTransaction } from '../queue/queue.transaction';
import { readSchedules, readSchedulesById } from './schedule.reader';

async function listOpenSchedules(
  { db, member }: ClinicScope,
  doctorId: string,
  { fromDate, toDate }: DateRange,
): Promise<Schedule[]> {
  await getDoctor(db, member.clinicId, doctorId);
  return readSchedules(
    db,
    sql`s.doctor_id = ${doctorId} and s.date between ${fromDate} and ${toDate} and ${IS_SCHEDULE_OPEN}`,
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

export async function previewAbsence(
  scope: ClinicScope,
  doctorId: string,
  range: DateRange,
): Promise<Absence> {
  const schedules = await listOpenSchedules(scope, doctorId, range);
  const appointments = await runQuery<Appointment>(
    scope.db,
    sql`select ${APPOINTMENT_COLUMNS} from appointments a
      where a.schedule_id = any(${sql.param(schedules.map(({ id }) => id))}) and ${IS_APPOINTMENT_OPEN}`,
  );
  return toAbsence(schedules, appointments);
}

/** Cancels the doctor's open schedules in the range, and returns them with the appointments it cancelled. */
export async function recordAbsence(
  scope: ClinicScope,
  doctorId: string,
  input: AbsenceInput,
): Promise<Absence> {
  const scheduleIds = (await listOpenSchedules(scope, doctorId, input)).map(({ id }) => id);
  return runScheduleTransaction(scope, { scheduleIds }, async (transaction) => {
    const { db, now, queues } = transaction;
    const changes = queues
      .filter(({ schedule }) => isScheduleOpen(schedule.status) && schedule.doctorId === doctorId)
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
