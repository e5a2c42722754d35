import { randomUUID } from 'node:crypto';
import { getZonedDate } from '@turnwell/domain';
import bcrypt from 'bcrypt';
import { createApiClient } from './api';

// `server` is `{ url, query }`: an in-process test server or a production process.

export const PASSWORD = 'correct horse battery';
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);

/** A zone whose local time is now 10:00–10:59, so that no test meets midnight or a window's end. */
function getMorningTimezone() {
  const utcHour = new Date().getUTCHours();
  const hoursBehindUtc = utcHour === 23 ? -11 : utcHour - 10;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export const TIMEZONE = getMorningTimezone();
export const TODAY = getZonedDate(Date.now(), TIMEZONE);

export function generateEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@clinic.example`;
}

export async function signIn(server, email, password = PASSWORD) {
  const baseUrl = `${server.url}/api`;
  const { user, sessionToken } = await createApiClient(baseUrl).post('/auth/sign-in', {
    email,
    password,
  });
  return { email, userId: user.id, sessionToken, api: createApiClient(baseUrl, sessionToken) };
}

async function insertUser(server, displayName, canCreateClinic) {
  const [user] = await server.query(
    `insert into users (email, display_name, password_hash, can_create_clinic)
     values ($1, $2, $3, $4) returning id, email`,
    [generateEmail(), displayName, PASSWORD_HASH, canCreateClinic],
  );
  return user;
}

/** A signed-in account that may create clinics and has none. */
export async function createAccount(server, displayName = 'Olivia Owner') {
  return signIn(server, (await insertUser(server, displayName, true)).email);
}

/** `account` with verb methods relative to the clinic's path; its `api` stays relative to `/api`. */
export function bindToClinic(server, account, clinicId) {
  return {
    ...account,
    ...createApiClient(`${server.url}/api/clinics/${clinicId}`, account.sessionToken),
  };
}

/** A public clinic with an owner and one doctor, and functions that add to it. */
export async function createClinic(server, fields = {}) {
  const account = await createAccount(server);
  const clinic = await account.api.post('/clinics', {
    name: 'Lakeside Clinic',
    area: 'Kandy',
    timezone: TIMEZONE,
    isPublic: true,
    ...fields,
  });
  const owner = bindToClinic(server, account, clinic.id);
  const addDoctor = (doctorFields = {}) =>
    owner.post('/doctors', {
      displayName: 'Dr Ben Silva',
      specialty: 'Paediatrics',
      ...doctorFields,
    });
  const doctor = await addDoctor({ displayName: 'Dr Anika Rao', specialty: 'General practice' });

  return {
    ...clinic,
    owner,
    doctor,
    addDoctor,
    addSchedule: (scheduleFields = {}) =>
      owner.post('/schedules', {
        doctorId: doctor.id,
        date: TODAY,
        startTime: '09:00',
        endTime: '13:00',
        capacity: 20,
        ...scheduleFields,
      }),
    /** `rows` is a list of booking rows, or a number of generated ones that share `rowFields`. */
    addAppointments: async (schedule, rows, rowFields = {}) => {
      const generateRow = (_, index) => ({ name: `Patient ${index + 1}`, ...rowFields });
      const body = { rows: Array.isArray(rows) ? rows : Array.from({ length: rows }, generateRow) };
      return (await owner.post(`/schedules/${schedule.id}/appointments`, body)).created;
    },
    addMember: async (role, doctorId = null) => {
      const user = await insertUser(server, `Test ${role}`, false);
      const [{ id: staffId }] = await server.query(
        `insert into staff_members (clinic_id, user_id, email, role, doctor_id, status)
         values ($1, $2, $3, $4, $5, 'active') returning id`,
        [clinic.id, user.id, user.email, role, doctorId],
      );
      return { ...bindToClinic(server, await signIn(server, user.email), clinic.id), staffId };
    },
  };
}
