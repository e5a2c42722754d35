import { randomInt } from 'node:crypto';
import {
  addDays,
  findOverlappingWindows,
  getZonedDate,
  getZonedTime,
  HOUR_MS,
  type Schedule,
} from '@turnwell/domain';
import type { ScheduleInput } from '@turnwell/domain/inputs';
import { and, inArray, sql } from 'drizzle-orm';
import { appointments } from '../../src/models/appointment.model';
import { schedules } from '../../src/models/schedule.model';
import { createDoctor } from '../../src/modules/doctors/doctor.service';
import { runScheduleTransaction } from '../../src/modules/queue/queue.transaction';
import { createSchedule, listNearbyWindows } from '../../src/modules/schedules/schedule.service';
import { createSeries } from '../../src/modules/schedules/series.service';
import type { ClinicScope } from '../../src/shared/context';
import { TEST_LOGINS } from '../testLogins';
import { simulateQueue } from './simulateQueue';

const HISTORY_DAYS = 60;
const FUTURE_DAYS = 45;
const BOOKED_FUTURE_HOURS = 72;
const WINDOW_HOURS = 4;

/** `startOffsetHours` counts from the current hour, so that queues are under way at any time of day. */
export const DEMO_DOCTORS = [
  {
    displayName: TEST_LOGINS.doctor.displayName,
    specialty: 'General practice',
    room: 'Room 1',
    startOffsetHours: -1,
    consultationMinutes: 8,
  },
  {
    displayName: 'Dr Ben Silva',
    specialty: 'Paediatrics',
    room: 'Room 2',
    startOffsetHours: -1,
    consultationMinutes: 12,
  },
  {
    displayName: 'Dr Layla Haddad',
    specialty: 'Dermatology',
    room: 'Room 3',
    startOffsetHours: 2,
    consultationMinutes: 15,
  },
];

type DemoDoctor = (typeof DEMO_DOCTORS)[number];

async function seedQueue(
  scope: ClinicScope,
  { id, capacity }: Schedule,
  patientIds: string[],
  consultationMinutes: number,
): Promise<void> {
  const bookingCount = capacity - randomInt(1, 6);
  const bookedIds = Array.from(
    { length: bookingCount },
    () => patientIds[randomInt(patientIds.length)] ?? [],
  ).flat();
  await runScheduleTransaction(scope, { scheduleIds: [id] }, (transaction) =>
    transaction.saveChanges(
      simulateQueue(transaction.getQueue(id), bookedIds, consultationMinutes),
    ),
  );
}

function getCurrentWindow(
  { startOffsetHours, consultationMinutes }: DemoDoctor,
  timezone: string,
): Omit<ScheduleInput, 'doctorId'> {
  const startsAt = Date.now() + startOffsetHours * HOUR_MS;
  const getFullHour = (time: number): string => getZonedTime(time, timezone).replace(/\d\d$/, '00');
  return {
    date: getZonedDate(startsAt, timezone),
    startTime: getFullHour(startsAt),
    endTime: getFullHour(startsAt + WINDOW_HOURS * HOUR_MS),
    capacity: (WINDOW_HOURS * 60) / consultationMinutes,
  };
}

/** Creates the doctor with a daily schedule, its history and its bookings. Returns the doctor's id. */
export async function seedDoctor(
  scope: ClinicScope,
  patientIds: string[],
  doctor: DemoDoctor,
): Promise<string> {
  const { displayName, specialty, room, consultationMinutes } = doctor;
  const { id: doctorId } = await createDoctor(scope, { displayName, specialty, room });
  const { date, ...template } = getCurrentWindow(doctor, scope.member.timezone);
  const { created } = await createSeries(scope, {
    ...template,
    doctorId,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    fromDate: addDays(date, -HISTORY_DAYS),
    toDate: addDays(date, FUTURE_DAYS),
  });
  const bookedSchedules = created.filter(
    ({ startsAt }) => Date.parse(startsAt) < Date.now() + BOOKED_FUTURE_HOURS * HOUR_MS,
  );
  for (const schedule of bookedSchedules)
    await seedQueue(scope, schedule, patientIds, consultationMinutes);
  return doctorId;
}

/** Seeds the doctor's current window, in place of overlapping schedules that nobody has changed. */
export async function replaceCurrentSchedule(
  scope: ClinicScope,
  patientIds: string[],
  doctor: DemoDoctor & { id: string },
): Promise<void> {
  const { db, member } = scope;
  const window = getCurrentWindow(doctor, member.timezone);
  const nearbyWindows = await listNearbyWindows(db, doctor.id, [window.date]);
  const overlappingIds = findOverlappingWindows(nearbyWindows, [window]).map(({ id }) => id);
  // The doctor's login is the last row of the first seed.
  const isChanged = sql`${schedules.updatedAt} > (
    select created_at from users where email = ${TEST_LOGINS.doctor.email})`;
  if (await db.$count(schedules, and(inArray(schedules.id, overlappingIds), isChanged))) return;

  await db.delete(appointments).where(inArray(appointments.scheduleId, overlappingIds));
  await db.delete(schedules).where(inArray(schedules.id, overlappingIds));
  const schedule = await createSchedule(scope, { ...window, doctorId: doctor.id });
  await seedQueue(scope, schedule, patientIds, doctor.consultationMinutes);
}
