import { expect, test } from 'vitest';
import { createClinic, expectFailure, expectFieldError, startTestServer } from '#support';

const server = await startTestServer();
const clinic = await createClinic(server);
const sendClinic = ({ api }, fields?) =>
  api.send('POST', '/clinics', {
    name: 'Second',
    area: 'Galle',
    timezone: 'Asia/Colombo',
    isPublic: false,
    ...fields,
  });

test('an active owner may create another clinic, and a receptionist may not', async () => {
  const owner = await clinic.addMember('owner');
  expect(await sendClinic(owner)).toMatchObject({
    status: 201,
    data: { name: 'Second', language: 'en' },
  });
  expect((await owner.api.get('/me')).memberships).toMatchObject([
    { role: 'owner' },
    { clinicName: 'Second', role: 'owner' },
  ]);
  await expectFailure(sendClinic(await clinic.addMember('receptionist')), 403, 'forbidden');
});

test.each([
  ['name', 'A'],
  ['timezone', 'Mars/Olympus'],
  ['timezone', '+05:30'],
  ['timezone', 'IST'],
  ['isPublic', undefined],
])('%s %j is refused', async (field, value) => {
  await expectFieldError(sendClinic(clinic.owner, { [field]: value }), field);
});

test('an update changes only the given fields', async () => {
  expect(await clinic.owner.patch('', { language: 'ar' })).toMatchObject({
    name: clinic.name,
    isPublic: true,
    language: 'ar',
  });
  expect(await clinic.owner.patch('', {})).toMatchObject({ language: 'ar' });
});
