import { CLINIC, createSchedule, DOCTOR } from '@/__tests__/support/records';

/** A server time, `seconds` after 10:00 in the clinic. It is years away from the device's clock. */
export function getServerTime(seconds) {
  return new Date(Date.parse('2020-01-08T04:30:00Z') + seconds * 1000).toISOString();
}

export function createBoard(fields = {}) {
  const { status = 'running' } = fields;
  return {
    clinicId: CLINIC.id,
    clinicName: CLINIC.name,
    timezone: CLINIC.timezone,
    language: 'en',
    doctorId: DOCTOR.id,
    doctorName: DOCTOR.displayName,
    room: '3',
    schedule: createSchedule({ status }),
    status,
    delayMinutes: null,
    nowServingToken: 11,
    nextTokens: [21, 22],
    calledAt: getServerTime(-5),
    version: 5,
    updatedAt: getServerTime(0),
    ...fields,
  };
}

/** The board just after `token` was called, at the server time `seconds`. */
export function createCall(token, seconds, fields = {}) {
  const calledAt = getServerTime(seconds);
  return createBoard({
    nowServingToken: token,
    calledAt,
    updatedAt: calledAt,
    version: 5 + seconds,
    ...fields,
  });
}
