import { randomInt } from 'node:crypto';
import {
  addDays,
  getZonedDate,
  getZonedTime,
  HOUR_MS,
  requireFound,
  type Schedule,
} from '@turnwell/domain';
import { generateId } from '../../src/shared/ids';
import { users } from '../../src/models/account.model';
import { staffMembers } from '../../src/models/staff.model';
import { findCredentials } from '../../src/modules/auth/account.service';
import { hashPassword } from '../../src/modules/auth/passwordHash';
import { createClinic } from '../../src/modules/clinics/clinic.service';
import { createDoctor } from '../../src/modules/doctors/doctor.service';
import { estimateTrainingJob } from '../../src/modules/estimates/training.job';
import { insertPatients } from '../../src/modules/patients/patient.store';
import { runScheduleTransaction } from '../../src/modules/queue/queue.transaction';
import { dayCloseJob } from '../../src/modules/schedules/dayClose.job';
import { createSeries } from '../../src/modules/schedules/series.service';
import type { ClinicScope, ServerContext } from '../../src/shared/context';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { listDemoPatients } from './demoPatients';
import { simulateQueue } from './simulateQueue';

const HISTORY_DAYS = 60;
const FUTURE_DAYS = 45;
const BOOKED_FUTURE_HOURS = 72;
const WINDOW_HOURS = 4;

/** `startOffsetHours` counts from the current hour, so that queues are under way at any time of day. */
const DEMO_DOCTORS = [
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
    startOffsetHours: -2,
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

async function insertUser({ db }: ServerContext, role: keyof typeof TEST_LOGINS): Promise<string> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const [user] = await db
    .insert(users)
    .values({ ...TEST_LOGINS[role], passwordHash, canCreateClinic: role === 'owner' })
    .returning();
  return requireFound(user, 'User').id;
}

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

async function seedDoctor(
  scope: ClinicScope,
  patientIds: string[],
  { startOffsetHours, consultationMinutes, ...fields }: (typeof DEMO_DOCTORS)[number],
): Promise<string> {
  const { timezone } = scope.member;
  const { id: doctorId } = await createDoctor(scope, fields);
  const today = getZonedDate(Date.now(), timezone);
  const getFullHour = (offsetHours: number): string =>
    getZonedTime(Date.now() + offsetHours * HOUR_MS, timezone).replace(/\d\d$/, '00');
  const { created } = await createSeries(scope, {
    doctorId,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    fromDate: addDays(today, -HISTORY_DAYS),
    toDate: addDays(today, FUTURE_DAYS),
    startTime: getFullHour(startOffsetHours),
    endTime: getFullHour(startOffsetHours + WINDOW_HOURS),
    capacity: (WINDOW_HOURS * 60) / consultationMinutes,
  });
  const bookedSchedules = created.filter(
    ({ startsAt }) => Date.parse(startsAt) < Date.now() + BOOKED_FUTURE_HOURS * HOUR_MS,
  );
  for (const schedule of bookedSchedules)
    await seedQueue(scope, schedule, patientIds, consultationMinutes);
  return doctorId;
}

/** Creates the demo clinic, unless an earlier run did. */
export async function seedDemoClinic(context: ServerContext): Promise<void> {
  const { db } = context;
  if (await findCredentials(db, TEST_LOGINS.owner.email)) return;

  const userId = await insertUser(context, 'owner');
  const { id: clinicId, timezone } = await createClinic(
    { ...context, session: { id: generateId(), userId, hasAccess: true, member: null } },
    {
      name: 'Lakeside Family Clinic',
      area: 'Lake Road, Old Town',
      isPublic: true,
      timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  );
  const scope: ClinicScope = {
    ...context,
    member: { userId, clinicId, timezone, role: 'owner', doctorId: null },
  };
  const patients = listDemoPatients().map((patient) => ({ ...patient, id: generateId() }));
  await insertPatients(db, scope.member, patients);
  const patientIds = patients.map(({ id }) => id);
  const [firstDoctorId] = await Promise.all(
    DEMO_DOCTORS.map((doctor) => seedDoctor(scope, patientIds, doctor)),
  );
  await dayCloseJob.run(context);
  await estimateTrainingJob.run(context);

  // Members join last, so that the history sends them no notifications.
  for (const role of ['receptionist', 'doctor'] as const) {
    await db.insert(staffMembers).values({
      clinicId,
      role,
      userId: await insertUser(context, role),
      email: TEST_LOGINS[role].email,
      doctorId: role === 'doctor' ? firstDoctorId : null,
      status: 'active',
    });
  }
}
