import { findNext, findNowServing, getZonedDate } from '@turnwell/domain';

export const TIMEZONE = 'Asia/Colombo';
export const CLINIC = {
  id: 'clinic-1',
  name: 'Lakeside Clinic',
  area: 'Kandy',
  timezone: TIMEZONE,
  isPublic: true,
  language: 'en',
};
export const DOCTOR = {
  id: 'doctor-1',
  clinicId: CLINIC.id,
  displayName: 'Dr Anika Rao',
  specialty: 'General practice',
  room: null,
  userId: null,
  active: true,
};

export function createAccount(role = 'owner') {
  return {
    user: {
      id: 'user-1',
      email: 'user@clinic.example',
      displayName: 'Olivia Owner',
      canCreateClinic: role === 'owner',
    },
    memberships: [
      {
        clinicId: CLINIC.id,
        clinicName: CLINIC.name,
        timezone: TIMEZONE,
        role,
        doctorId: role === 'doctor' ? DOCTOR.id : null,
      },
    ],
  };
}

export function createSchedule(fields = {}) {
  return {
    id: 'schedule-1',
    clinicId: CLINIC.id,
    doctorId: DOCTOR.id,
    doctorName: DOCTOR.displayName,
    seriesId: null,
    date: getZonedDate(Date.now(), TIMEZONE),
    startTime: '09:00',
    endTime: '13:00',
    capacity: 20,
    bookedCount: 2,
    waitingCount: 0,
    status: 'scheduled',
    statusNote: null,
    delayMinutes: null,
    expectedResumeAt: null,
    nowServingAppointmentId: null,
    nowServingToken: null,
    lastCalledAt: null,
    version: 1,
    ...fields,
  };
}

export function createAppointment(token, fields = {}) {
  const patient = {
    id: `patient-${token}`,
    clinicId: CLINIC.id,
    name: `Patient ${token}`,
    phone: null,
    age: null,
    ageRecordedYear: null,
    sex: 'unspecified',
  };
  return {
    id: `appointment-${token}`,
    scheduleId: 'schedule-1',
    patientId: patient.id,
    patient,
    token,
    queuePosition: token,
    status: 'booked',
    priority: 'normal',
    priorityReason: null,
    note: null,
    ticketCode: String(token).padStart(32, '0'),
    arrivedAt: null,
    startedAt: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

export function createScheduleDetail(appointments, scheduleFields = {}) {
  return {
    schedule: createSchedule(scheduleFields),
    appointments,
    nowServingAppointment: findNowServing(appointments),
    nextAppointment: findNext(appointments),
  };
}

export function createPage(items) {
  return { items, nextCursor: null };
}

export function createNotification(sequence, fields = {}) {
  return {
    id: `notification-${sequence}`,
    userId: 'user-1',
    clinicId: CLINIC.id,
    title: `Notification ${sequence}`,
    body: 'Dr Anika Rao, Fri 8 Jan, 09:00–13:00',
    kind: 'schedule_change',
    refType: 'schedule',
    refId: 'schedule-1',
    read: false,
    createdAt: new Date(Date.UTC(2027, 0, 8, 4, sequence)).toISOString(),
    ...fields,
  };
}
