import { addDays } from '@turnwell/domain';
import { expect, test } from 'vitest';
import { createClinic, expectFailure, startTestServer, TODAY } from '#support';

const server = await startTestServer();
const { visitor } = server;
const clinic = await createClinic(server, { name: 'Clínica 100%', area: 'Old Town' });
const privateClinic = await createClinic(server, { name: 'Private Practice', isPublic: false });
await createClinic(server, { name: 'Harbour Health', area: 'Galle' });
const inactiveDoctor = await clinic.addDoctor({ active: false });

test.each([
  ['', ['Clínica 100%', 'Harbour Health']],
  ['CLINICA', ['Clínica 100%']],
  ['%', ['Clínica 100%']],
  [' gal', ['Harbour Health']],
  ['private', []],
])('a search for "%s" lists %j', async (search, names) => {
  const { items } = await visitor.get(`/public/clinics?${new URLSearchParams({ search })}`);
  expect(items).toMatchObject(names.map((name) => ({ name, doctorCount: 1 })));
});

test('a clinic shows active doctors, their next schedule, and schedules from today', async () => {
  const readDoctors = async () => (await visitor.get(`/public/clinics/${clinic.id}`)).doctors;
  expect(await readDoctors()).toEqual([
    {
      id: clinic.doctor.id,
      displayName: 'Dr Anika Rao',
      specialty: 'General practice',
      nextSchedule: null,
    },
  ]);
  await clinic.addSchedule({ date: addDays(TODAY, -1) });
  const ended = await clinic.addSchedule({ startTime: '06:00', endTime: '08:00' });
  const { id, date } = await clinic.addSchedule({ date: addDays(TODAY, 1) });

  const nextSchedule = {
    id,
    date,
    startTime: '09:00',
    endTime: '13:00',
    status: 'scheduled',
    delayMinutes: null,
    expectedResumeAt: null,
  };
  expect((await readDoctors())[0].nextSchedule).toEqual(nextSchedule);
  const { items } = await visitor.get(
    `/public/clinics/${clinic.id}/doctors/${clinic.doctor.id}/schedules`,
  );
  expect(items).toEqual([expect.objectContaining({ id: ended.id }), nextSchedule]);
});

test('a private clinic and an inactive doctor are not found', async () => {
  for (const path of [
    privateClinic.id,
    `${privateClinic.id}/doctors/${privateClinic.doctor.id}/schedules`,
    `${clinic.id}/doctors/${inactiveDoctor.id}/schedules`,
    `${clinic.id}/doctors/${inactiveDoctor.id}/board`,
    'not-an-id',
  ]) {
    await expectFailure(visitor.send('GET', `/public/clinics/${path}`), 404, 'not_found');
  }
});
