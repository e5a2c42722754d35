import { addDays } from '@turnwell/domain';
import { PASSWORD, TIMEZONE, TODAY } from '#support';
import { MARKED_PATIENT, MARKED_REASON } from './accessFixture';

// Every route has one row: [route, audience, request]. The request succeeds for the owner and holds
// every field that the route reads. The access, leak and bad-input tests derive their cases from it.

export const NEW_PASSWORD = 'a different long password';

const PAGE = { limit: 10, cursor: 0 };
const SEARCH = { search: MARKED_PATIENT.name, ...PAGE };
const FEED_PAGE = { limit: 10, cursor: 1_000_000 };
const RANGE = { fromDate: TODAY, toDate: addDays(TODAY, 7) };
const WINDOW = { startTime: '18:00', endTime: '20:00', capacity: 30 };
const DELAY = { delayMinutes: 30, statusNote: MARKED_REASON };
const CLINIC = { name: 'Hill', area: 'Galle', timezone: TIMEZONE, isPublic: true, language: 'fr' };
const DOCTOR = { displayName: 'Dr Lee', specialty: 'Cardiology', room: '2', active: true };

function listAccountRows({ ids, callers, invitedEmail, resetCode, invitationCode }) {
  const { email } = callers.owner;
  const reset = { email, code: resetCode, password: NEW_PASSWORD };
  const acceptance = { ...reset, email: invitedEmail, code: invitationCode, displayName: 'Rita' };
  const passwordChange = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  return [
    ['POST /auth/sign-in', 'anyone', { body: { email, password: PASSWORD } }],
    ['POST /auth/sign-out', 'signedIn'],
    ['POST /auth/password-reset', 'anyone', { body: { email: callers.doctor.email } }],
    ['POST /auth/password-reset/confirm', 'anyone', { body: reset }],
    ['POST /auth/invitations/accept', 'anyone', { body: acceptance }],
    ['GET /me', 'users'],
    ['PATCH /me', 'users', { body: { displayName: 'Rita' } }],
    ['POST /me/password', 'users', { body: passwordChange }],
    ['PUT /me/device', 'users', { body: { pushToken: 'push-1', platform: 'web', enabled: true } }],
    ['GET /notifications', 'users', { query: FEED_PAGE }],
    ['POST /notifications/read-all', 'users'],
    ['GET /notifications/:id', 'recipient', { id: ids.notificationId }],
    ['POST /notifications/:id/read', 'recipient', { id: ids.notificationId }],
    ['POST /clinics', 'clinicCreators', { body: CLINIC, status: 201 }],
  ];
}

function listPublicRows({ otherDisplayKey }) {
  const query = { displayKey: otherDisplayKey };
  return [
    ['GET /health', 'anyone'],
    ['GET /public/settings', 'anyone'],
    ['GET /public/clinics', 'anyone', { query: { ...SEARCH, search: 'Lakeside' } }],
    ['GET /public/clinics/:clinicId', 'directory'],
    ['GET /public/clinics/:clinicId/doctors/:doctorId/schedules', 'directory', { query: PAGE }],
    ['GET /public/clinics/:clinicId/doctors/:doctorId/board', 'board', { query }],
    ['GET /public/clinics/:clinicId/lobby', 'board', { query }],
    ['GET /public/tickets/:ticketCode', 'anyone'],
  ];
}

function listManagementRows({ doctorId, unusedDoctorId, staffId, invitationId }) {
  const role = { role: 'doctor', doctorId: unusedDoctorId };
  const absence = { ...RANGE, reason: MARKED_REASON };
  return [
    ['GET ', 'members'],
    ['PATCH ', 'owner', { body: CLINIC }],
    ['GET /display-key', 'owner'],
    ['POST /display-key', 'owner'],
    ['GET /activity', 'owner', { query: FEED_PAGE }],
    ['GET /reports/summary', 'reportReaders', { query: { ...RANGE, doctorId } }],
    ['GET /reports/appointments.csv', 'owner', { query: { ...RANGE, doctorId } }],
    ['GET /doctors', 'members', { query: PAGE }],
    ['POST /doctors', 'owner', { body: DOCTOR, status: 201 }],
    ['PATCH /doctors/:id', 'owner', { id: doctorId, body: DOCTOR }],
    ['DELETE /doctors/:id', 'owner', { id: unusedDoctorId }],
    ['GET /doctors/:id/absence', 'owner', { id: doctorId, query: RANGE }],
    ['POST /doctors/:id/absence', 'owner', { id: doctorId, body: absence }],
    ['GET /doctors/:id/cancellations', 'owner', { id: doctorId, query: RANGE }],
    ['GET /staff', 'owner', { query: PAGE }],
    ['POST /staff', 'owner', { body: { email: 'new@clinic.example', ...role }, status: 201 }],
    ['PATCH /staff/:id', 'owner', { id: staffId, body: role }],
    ['DELETE /staff/:id', 'owner', { id: staffId }],
    ['POST /staff/:id/resend-invitation', 'owner', { id: invitationId }],
  ];
}

function listScheduleRows({ doctorId, emptyScheduleId: id }) {
  const schedule = { doctorId, date: TODAY, ...WINDOW };
  const series = { doctorId, weekdays: [1], ...RANGE, ...WINDOW };
  return [
    ['GET /schedules', 'scheduleStaff', { query: { doctorId, date: TODAY, ...RANGE, ...PAGE } }],
    ['POST /schedules', 'owner', { body: schedule, status: 201 }],
    ['PATCH /schedules/:id', 'owner', { id, body: schedule }],
    ['DELETE /schedules/:id', 'owner', { id }],
    ['POST /schedule-series', 'owner', { body: series, status: 201 }],
    ['PATCH /schedules/:id/following', 'owner', { id, body: WINDOW }],
    ['DELETE /schedules/:id/following', 'owner', { id }],
  ];
}

function listQueueRows({ scheduleId: id, servingId, nextId, patientId, actionId, ...ids }) {
  const createActionRow = (action, body, options?) => [
    `POST /schedules/:id/${action}`,
    'scheduleStaff',
    { id, body, ...options },
  ];
  const conflict = { unknownBodyIdCode: 'queue_conflict' };
  const undo = { id, body: { actionId }, unknownBodyIdCode: 'undo_unavailable' };
  const rows = [{ ...MARKED_PATIENT, hasArrived: true }, { patientId }];
  const transfer = { appointmentIds: [nextId], targetScheduleId: ids.emptyScheduleId };
  return [
    ['GET /schedules/:id', 'scheduleStaff', { id }],
    ['GET /schedules/:id/summary', 'scheduleStaff', { id }],
    ['GET /schedules/:id/estimate', 'scheduleStaff', { id }],
    ['POST /schedules/:id/undo', 'actor', undo],
    createActionRow('appointments', { rows }, { headers: { 'Idempotency-Key': '1' }, status: 201 }),
    createActionRow('call-next', { expectedNowServingId: servingId }, conflict),
    createActionRow('skip', { appointmentId: nextId }, conflict),
    createActionRow('defer-call', { appointmentId: servingId }, conflict),
    createActionRow('repeat-call', { appointmentId: servingId }, conflict),
    createActionRow('pause', DELAY),
    createActionRow('status', { status: 'cancelled', ...DELAY }),
    createActionRow('capacity', { capacity: 30 }),
    createActionRow('transfer', { ...transfer, hasArrived: true }),
  ];
}

function listAppointmentRows({ bookedId: id, patientId }) {
  const edit = { ...MARKED_PATIENT, name: 'Marker Correction', isDifferentPerson: false };
  const priority = { priority: 'urgent', priorityReason: MARKED_REASON };
  return [
    ['GET /appointments', 'members', { query: { date: TODAY, ...SEARCH } }],
    ['GET /appointments/:id', 'scheduleStaff', { id }],
    ['PATCH /appointments/:id', 'scheduleStaff', { id, body: edit }],
    ['DELETE /appointments/:id', 'scheduleStaff', { id }],
    ['POST /appointments/:id/status', 'scheduleStaff', { id, body: { status: 'arrived' } }],
    ['POST /appointments/:id/priority', 'scheduleStaff', { id, body: priority }],
    ['GET /patients', 'members', { query: SEARCH }],
    ['GET /patients/:id', 'patientStaff', { id: patientId }],
    ['DELETE /patients/:id', 'owner', { id: patientId }],
  ];
}

export function listRouteCases(fixture) {
  const { ids, clinicId, ticketCode } = fixture;
  const clinicRows = [listManagementRows, listScheduleRows, listQueueRows, listAppointmentRows]
    .flatMap((listRows) => listRows(ids))
    .map(([route, ...columns]) => [route.replace(' ', ' /clinics/:clinicId'), ...columns]);

  return [...listAccountRows(fixture), ...listPublicRows(fixture), ...clinicRows].map(
    ([route, audience, { id, ...request } = {}]) => {
      const params = Object.entries({ id, clinicId, doctorId: ids.doctorId, ticketCode }).filter(
        ([name]) => route.includes(`:${name}`),
      );
      return { route, audience, status: 200, params: Object.fromEntries(params), ...request };
    },
  );
}

export function listRoomCases({ ids, clinicId, ticketCode }) {
  return [
    { kind: 'board', audience: 'board', room: `board:${clinicId}:${ids.doctorId}` },
    { kind: 'lobby', audience: 'board', room: `lobby:${clinicId}` },
    { kind: 'ticket', audience: 'anyone', room: `ticket:${ticketCode}` },
    { kind: 'clinic', audience: 'members', room: `clinic:${clinicId}` },
    { kind: 'schedule', audience: 'scheduleStaff', room: `schedule:${ids.scheduleId}` },
  ];
}
