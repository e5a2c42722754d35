import { requireFound } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { generateId } from '../../src/shared/ids';
import { users } from '../../src/models/account.model';
import { ENDS_AT, SCHEDULE_TABLES } from '../../src/models/schedule.sql';
import { staffMembers } from '../../src/models/staff.model';
import { findCredentials } from '../../src/modules/auth/account.service';
import { hashPassword } from '../../src/modules/auth/passwordHash';
import { createClinic } from '../../src/modules/clinics/clinic.service';
import { estimateTrainingJob } from '../../src/modules/estimates/training.job';
import { insertPatients } from '../../src/modules/patients/patient.store';
import { dayCloseJob } from '../../src/modules/schedules/dayClose.job';
import type { ClinicScope, ServerContext } from '../../src/shared/context';
import { runQuery } from '../../src/shared/database/statement';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { listDemoPatients } from './demoPatients';
import { DEMO_DOCTORS, replaceCurrentSchedule, seedDoctor } from './demoSchedules';

interface IdleDoctor {
  id: string;
  displayName: string;
  clinicId: string;
  timezone: string;
  patientIds: string[];
}

async function insertUser({ db }: ServerContext, role: keyof typeof TEST_LOGINS): Promise<string> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const [user] = await db
    .insert(users)
    .values({ ...TEST_LOGINS[role], passwordHash, canCreateClinic: role === 'owner' })
    .returning();
  return requireFound(user, 'User').id;
}

async function createDemoClinic(context: ServerContext): Promise<void> {
  const { db } = context;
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

/** The active doctors of the owner's first clinic, or none while one of its queues is under way. */
function listIdleDoctors({ db }: ServerContext, userId: string): Promise<IdleDoctor[]> {
  return runQuery<IdleDoctor>(
    db,
    sql`with demo as (
        select c.id, c.timezone from clinics c join staff_members m on m.clinic_id = c.id
        where m.user_id = ${userId} order by c.created_at limit 1)
      select doctors.id, display_name as "displayName", demo.id as "clinicId", demo.timezone,
        array(select p.id from patients p
          where p.clinic_id = demo.id and p.erased_at is null) as "patientIds"
      from doctors join demo on demo.id = doctors.clinic_id
      where active and not exists (select from ${SCHEDULE_TABLES}
        where c.id = demo.id and s.status in ('running', 'delayed') and ${ENDS_AT} > now())`,
  );
}

/** Creates the demo clinic. On later runs it starts new queues, unless one is still under way. */
export async function seedDemoClinic(context: ServerContext): Promise<void> {
  const owner = await findCredentials(context.db, TEST_LOGINS.owner.email);
  if (!owner) return createDemoClinic(context);

  const idleDoctors = await listIdleDoctors(context, owner.id);
  for (const { id, displayName, clinicId, timezone, patientIds } of idleDoctors) {
    const doctor = DEMO_DOCTORS.find((candidate) => candidate.displayName === displayName);
    const member = { userId: owner.id, clinicId, timezone, role: 'owner', doctorId: null } as const;
    if (doctor) await replaceCurrentSchedule({ ...context, member }, patientIds, { ...doctor, id });
  }
  await dayCloseJob.run(context);
}
