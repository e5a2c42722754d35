import { expect, test } from 'vitest';
import { createClinic, expectFailure, startTestServer } from '#support';

const server = await startTestServer();

test('a doctor with appointments or a linked member stays; another goes with their empty schedules', async () => {
  const { owner, ...clinic } = await createClinic(server);
  await clinic.addAppointments(await clinic.addSchedule(), 1);
  const [linked, unused] = [await clinic.addDoctor(), await clinic.addDoctor()];
  await clinic.addMember('doctor', linked.id);
  await clinic.addSchedule({ doctorId: unused.id });

  for (const { id } of [clinic.doctor, linked])
    await expectFailure(owner.send('DELETE', `/doctors/${id}`), 409, 'doctor_in_use');
  await owner.delete(`/doctors/${unused.id}`);
  expect((await owner.get('/schedules')).items).toMatchObject([{ doctorId: clinic.doctor.id }]);
});

test('an inactive doctor takes no schedules or bookings, and their history stays readable', async () => {
  const { owner, ...clinic } = await createClinic(server);
  const schedule = await clinic.addSchedule();
  await clinic.addAppointments(schedule, 1);
  await owner.patch(`/doctors/${clinic.doctor.id}`, { active: false });

  await expectFailure(
    owner.send('POST', '/schedules', { ...schedule, startTime: '15:00', endTime: '16:00' }),
    409,
    'doctor_inactive',
  );
  await expectFailure(
    owner.send('POST', `/schedules/${schedule.id}/appointments`, { rows: [{ name: 'Ann' }] }),
    409,
    'doctor_inactive',
  );
  expect((await owner.get(`/schedules/${schedule.id}`)).appointments).toHaveLength(1);
});
