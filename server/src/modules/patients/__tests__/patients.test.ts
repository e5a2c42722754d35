import { describe, expect, test } from 'vitest';
import { createClinic, expectFailure, startTestServer, TODAY } from '#support';

const server = await startTestServer();

async function searchNames(member, search) {
  return (await member.get(`/patients?${new URLSearchParams({ search })}`)).items.map(
    ({ name }) => name,
  );
}

describe('search', async () => {
  const clinic = await createClinic(server);
  await clinic.addAppointments(await clinic.addSchedule(), [
    { name: 'José Álvarez', phone: '+94 77 123 4567' },
    { name: 'Ann Perera', phone: '071-555.0012' },
    { name: 'Aaron Mann', phone: '071-555.0012' },
    { name: 'Иван Петров', phone: '٠٧٠٩٩٩٨٨٧٧' },
    { name: '王小明' },
    { name: '100% Li_n\\' },
  ]);

  test.each([
    ['ALVAREZ, jose', ['José Álvarez']],
    ['Jose\u0301', ['José Álvarez']],
    ['j al', ['José Álvarez']],
    ['4567', ['José Álvarez']],
    ['0771234567', ['José Álvarez']],
    ['0094771234567', ['José Álvarez']],
    ['+94 (71) 555 0012', ['Aaron Mann', 'Ann Perera']],
    ['0012', ['Aaron Mann', 'Ann Perera']],
    ['perera 0012', ['Ann Perera']],
    ['ann', ['Ann Perera', 'Aaron Mann']],
    ['ПЕТРОВ', ['Иван Петров']],
    ['8877', ['Иван Петров']],
    ['小明', ['王小明']],
    ['%', ['100% Li_n\\']],
    ['＿', ['100% Li_n\\']],
    ['\\', ['100% Li_n\\']],
    ['nobody', []],
  ])('for %s returns %j', async (search, expected) => {
    expect(await searchNames(clinic.owner, search)).toEqual(expected);
  });

  test('pages through every patient once', async () => {
    const firstPage = await clinic.owner.get('/patients?limit=4');
    const lastPage = await clinic.owner.get(`/patients?limit=4&cursor=${firstPage.nextCursor}`);
    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(6);
    expect(lastPage.nextCursor).toBeNull();
  });
});

test('a doctor finds, reads and books only their own patients and visits', async () => {
  const clinic = await createClinic(server);
  const doctor = await clinic.addMember('doctor', clinic.doctor.id);
  const ownSchedule = await clinic.addSchedule();
  const otherSchedule = await clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id });
  const [shared, foreign] = await clinic.addAppointments(otherSchedule, [
    { name: 'Shared', hasArrived: true },
    { name: 'Foreign' },
  ]);
  for (const status of ['in_consultation', 'finished'])
    await clinic.owner.post(`/appointments/${shared.id}/status`, { status });
  await clinic.addAppointments(ownSchedule, [{ patientId: shared.patientId }]);

  expect((await doctor.get('/patients')).items).toMatchObject([
    { name: 'Shared', lastVisitDate: null },
  ]);
  expect((await clinic.owner.get('/patients?search=shared')).items).toMatchObject([
    { lastVisitDate: TODAY },
  ]);
  expect((await doctor.get(`/patients/${shared.patientId}`)).visits).toMatchObject([
    { scheduleId: ownSchedule.id },
  ]);
  await expectFailure(doctor.send('GET', `/patients/${foreign.patientId}`), 404, 'not_found');
  await expectFailure(
    doctor.send('POST', `/schedules/${ownSchedule.id}/appointments`, {
      rows: [{ patientId: foreign.patientId }],
    }),
    404,
    'not_found',
  );
});

test('erasure removes patient text from every table, keeps timings, and is recorded', async () => {
  const { owner, ...clinic } = await createClinic(server);
  const schedule = await clinic.addSchedule();
  const rows = [
    { name: 'Zmarker Name', phone: '5550199887', age: 77, note: 'Zmarker note', hasArrived: true },
  ];
  const [{ id, patientId, arrivedAt }] = (
    await owner.post(
      `/schedules/${schedule.id}/appointments`,
      { rows },
      { 'Idempotency-Key': 'key' },
    )
  ).created;
  await owner.post(`/appointments/${id}/priority`, {
    priority: 'urgent',
    priorityReason: 'Zmarker reason',
  });
  await expectFailure(owner.send('DELETE', `/patients/${patientId}`), 409, 'patient_in_use');
  const { actionId, note } = await owner.post(`/appointments/${id}/status`, { status: 'no_show' });
  expect(note).toBe('Zmarker note');

  await owner.delete(`/patients/${patientId}`);
  const [{ dump }] = await server.query(
    `select schema_to_xml('public', true, false, '')::text as dump`,
  );
  expect(dump).toContain(patientId);
  expect(dump).not.toMatch(/zmarker|5550199887/i);
  expect(await owner.get(`/appointments/${id}`)).toMatchObject({
    arrivedAt,
    patient: { name: 'Erased patient', age: null },
  });
  expect(await searchNames(owner, '')).toEqual([]);
  expect((await owner.get('/activity')).items).toMatchObject([
    { action: 'patient_erased', byDisplayName: 'Olivia Owner' },
  ]);
  await expectFailure(
    owner.send('POST', `/schedules/${schedule.id}/undo`, { actionId }),
    409,
    'undo_unavailable',
  );
  await expectFailure(
    owner.send('POST', `/schedules/${schedule.id}/appointments`, { rows: [{ patientId }] }),
    404,
    'not_found',
  );
});
