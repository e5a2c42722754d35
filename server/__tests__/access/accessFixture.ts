import { addDays } from '@turnwell/domain';
import { createAccount, createClinic, generateEmail, signIn, TODAY } from '#support';
import { createDatabaseSnapshot } from './databaseSnapshot';

/** Matches every patient value below, and no id, time or hash. */
export const PATIENT_MARKER = /marker|5550 ?1234 ?9876/i;
export const MARKED_PATIENT = {
  name: 'Marker Name',
  phone: '+1 5550 1234 9876',
  age: 97,
  sex: 'female',
  // The second line has the form of a stack frame, which the logger keeps.
  note: 'Marker note\n    at marker (note.js:1:1)',
};
export const MARKED_REASON = 'Marker reason';

/** Gives the doctor a paused queue with an appointment in each state, and an empty schedule. */
async function seedDoctor(clinic, doctorId) {
  const { owner } = clinic;
  const schedule = await clinic.addSchedule({ doctorId });
  const emptySchedule = await clinic.addSchedule({ doctorId, date: addDays(TODAY, 1) });
  const [closed, serving, next, booked] = await clinic.addAppointments(
    schedule,
    [false, true, true, false].map((hasArrived) => ({ ...MARKED_PATIENT, hasArrived })),
  );
  await owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId: null });
  await owner.post(`/appointments/${next.id}/priority`, {
    priority: 'urgent',
    priorityReason: MARKED_REASON,
  });
  await owner.post(`/schedules/${schedule.id}/pause`, { statusNote: MARKED_REASON });
  const { actionId } = await owner.post(`/appointments/${closed.id}/status`, {
    status: 'cancelled',
  });
  return {
    ticketCode: next.ticketCode,
    ids: {
      doctorId,
      scheduleId: schedule.id,
      emptyScheduleId: emptySchedule.id,
      servingId: serving.id,
      nextId: next.id,
      bookedId: booked.id,
      patientId: closed.patientId,
      actionId,
    },
  };
}

async function seedClinic(server) {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const receptionist = await clinic.addMember('receptionist');
  const doctor = await clinic.addMember('doctor', clinic.doctor.id);
  const invitation = await owner.post('/staff', { email: generateEmail(), role: 'receptionist' });
  const { ids, ticketCode } = await seedDoctor(clinic, clinic.doctor.id);
  return {
    clinic,
    members: { owner, receptionist, doctor },
    invitedEmail: invitation.email,
    ticketCode,
    ids: {
      ...ids,
      unusedDoctorId: (await clinic.addDoctor()).id,
      staffId: receptionist.staffId,
      invitationId: invitation.id,
      notificationId: (await owner.api.get('/notifications')).items[0].id,
    },
  };
}

/** Two clinics with the same kinds of rows, one caller of each kind, and a database snapshot. */
export async function createAccessFixture(server) {
  const [{ clinic, members, ...seeded }, otherClinic] = await Promise.all([
    seedClinic(server),
    seedClinic(server),
  ]);
  const { owner } = members;
  const otherDoctorId = (await clinic.addDoctor()).id;
  const callers = {
    ...members,
    otherDoctor: await clinic.addMember('doctor', otherDoctorId),
    otherOwner: otherClinic.members.owner,
    invitedMember: await createAccount(server),
    removedMember: await clinic.addMember('owner'),
    signedOutOwner: await signIn(server, owner.email),
    visitor: {},
  };
  await owner.post('/staff', { email: callers.invitedMember.email, role: 'owner' });
  await owner.delete(`/staff/${callers.removedMember.staffId}`);
  await callers.signedOutOwner.api.post('/auth/sign-out');
  await server.visitor.post('/auth/password-reset', { email: owner.email });

  const fixture = {
    ...seeded,
    callers,
    clinicId: clinic.id,
    otherClinicIds: otherClinic.ids,
    otherDoctorIds: (await seedDoctor(clinic, otherDoctorId)).ids,
    displayKey: (await owner.post('/display-key')).displayKey,
    otherDisplayKey: (await callers.otherOwner.post('/display-key')).displayKey,
    resetCode: (await server.waitForMail(owner.email)).code,
    invitationCode: (await server.waitForMail(seeded.invitedEmail)).code,
  };
  // However long the tests take, no session is renewed and no undo expires.
  await server.query(
    `update sessions set last_used_at = '2999-01-01';
     update undo_snapshots
     set created_at = '2999-01-01', snapshot = snapshot::jsonb || '{"actedAt": "2999-01-01"}'`,
  );
  return { ...fixture, ...(await createDatabaseSnapshot(server)) };
}
