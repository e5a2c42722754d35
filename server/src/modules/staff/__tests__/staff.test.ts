import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  connectSocket,
  countConcurrentStatuses,
  createAccount,
  createClinic,
  expectFailure,
  expectFieldError,
  generateEmail,
  PASSWORD,
  startTestServer,
} from '#support';
import { startMailCatcher } from '../../../../dev/mailCatcher';

const server = await startTestServer();
let clinic, owner, email;

const sendInvitation = (fields?) =>
  owner.send('POST', '/staff', { email, role: 'receptionist', ...fields });
const sendAcceptance = (code, fields?) =>
  server.visitor.send('POST', '/auth/invitations/accept', {
    email,
    code,
    password: PASSWORD,
    ...fields,
  });
const sendSignIn = () =>
  server.visitor.send('POST', '/auth/sign-in', { email, password: PASSWORD });

beforeEach(async () => {
  clinic = await createClinic(server, { name: '<b>Hill & Dale</b>' });
  owner = clinic.owner;
  email = generateEmail();
});

test('an invitation grants nothing until its code is used, once', async () => {
  expect(await sendInvitation()).toMatchObject({
    status: 201,
    data: { status: 'invited', userId: null },
  });
  await expectFailure(sendInvitation(), 409, 'already_member');
  await expectFailure(sendSignIn(), 401, 'unknown_account');
  const { code, text, html } = await server.waitForMail(email);
  expect(text).toContain('<b>Hill & Dale</b>');
  expect(html).toContain('&lt;b&gt;Hill &amp; Dale');
  await expectFieldError(
    server.visitor.send('POST', '/auth/password-reset/confirm', {
      email,
      code,
      password: PASSWORD,
    }),
    'code',
  );

  expect(
    (await countConcurrentStatuses(3, () => sendAcceptance(code, { displayName: 'Rita' })))[200],
  ).toBe(1);
  expect((await sendSignIn()).data).toMatchObject({
    user: { displayName: 'Rita', canCreateClinic: false },
    memberships: [{ clinicId: clinic.id, role: 'receptionist' }],
  });
  await expectFieldError(sendAcceptance(code), 'code');
});

test('an existing user accepts with their current password, which is checked after the code', async () => {
  ({ email } = await createAccount(server));
  await sendInvitation();
  const { code } = await server.waitForMail(email);
  await expectFieldError(sendAcceptance('AAAAAAAAAA', { password: 'not the password' }), 'code');
  await expectFailure(
    sendAcceptance(code, { password: 'not the password' }),
    401,
    'invalid_credentials',
  );
  expect((await sendAcceptance(code)).data.memberships).toHaveLength(1);
});

test('resending and removal revoke the code', async () => {
  const { id } = (await sendInvitation()).data;
  const firstMail = await server.waitForMail(email);
  await owner.post(`/staff/${id}/resend-invitation`);
  await expectFieldError(sendAcceptance(firstMail.code), 'code');
  const secondMail = await server.waitForMail(email);
  await owner.delete(`/staff/${id}`);
  await expectFieldError(sendAcceptance(secondMail.code), 'code');
});

test('a removed member loses access and rooms at once, and can be invited again', async () => {
  const member = await clinic.addMember('receptionist');
  email = member.email;
  const socket = await connectSocket(server, member.sessionToken);
  await socket.joinRoom(`clinic:${clinic.id}`);

  await owner.delete(`/staff/${member.staffId}`);
  await clinic.addSchedule();
  await expectFailure(member.send('GET', '/schedules'), 403, 'not_a_member');
  await expectFailure(member.api.send('GET', '/me'), 403, 'not_a_member');
  await expectFailure(sendSignIn(), 401, 'unknown_account');
  await member.api.post('/auth/sign-out');
  await expect.poll(() => socket.listPayloads('session:ended')).toHaveLength(1);
  expect(socket.listPayloads('room:revoked')).toMatchObject([{ room: `clinic:${clinic.id}` }]);
  expect(socket.listPayloads('schedule:update')).toEqual([]);

  await sendInvitation({ role: 'owner' });
  expect(
    (await sendAcceptance((await server.waitForMail(email)).code)).data.memberships,
  ).toMatchObject([{ role: 'owner' }]);
});

test('a role change shows in the next response and notifies the member', async () => {
  const member = await clinic.addMember('doctor', clinic.doctor.id);
  expect(await owner.patch(`/staff/${member.staffId}`, { role: 'receptionist' })).toMatchObject({
    doctorId: null,
  });
  const { headers } = await member.send('GET', '/staff');
  expect([headers.get('X-Clinic-Id'), headers.get('X-Clinic-Role')]).toEqual([
    clinic.id,
    'receptionist',
  ]);
  expect((await member.api.get('/notifications')).items).toMatchObject([
    { kind: 'assignment', body: 'Your role is now receptionist.' },
  ]);
});

test('the doctor role needs a doctor that no other member holds', async () => {
  const [self] = (await owner.get('/staff')).items;
  await owner.patch(`/staff/${self.id}`, { doctorId: clinic.doctor.id });
  expect((await owner.get('/doctors')).items).toMatchObject([{ userId: owner.userId }]);
  await expectFieldError(sendInvitation({ role: 'doctor' }), 'doctorId');
  await expectFieldError(
    sendInvitation({ role: 'doctor', doctorId: clinic.doctor.id }),
    'doctorId',
  );
});

test('a clinic keeps one active owner, also when two are demoted concurrently', async () => {
  const [self] = (await owner.get('/staff')).items;
  await expectFailure(owner.send('DELETE', `/staff/${self.id}`), 409, 'last_owner');
  const owners = [{ ...owner, staffId: self.id }, await clinic.addMember('owner')];
  const counts = await countConcurrentStatuses(2, (index) =>
    owners[index].send('PATCH', `/staff/${owners[index].staffId}`, { role: 'receptionist' }),
  );
  expect(counts).toEqual({ 200: 1, 409: 1 });
});

test('a mail outage fails no request and loses no mail', async () => {
  await server.mailCatcher.stop();
  expect((await sendInvitation()).status).toBe(201);
  await expect.poll(() => server.logLines.join()).toContain('job.failed');

  const restarted = await startMailCatcher(
    (mail) => server.mails.push(mail),
    server.mailCatcher.port,
  );
  onTestFinished(restarted.stop);
  expect((await sendAcceptance((await server.waitForMail(email)).code)).status).toBe(200);
});
