import { beforeEach, expect, test } from 'vitest';
import {
  countConcurrentStatuses,
  createAccount,
  expectFailure,
  expectFieldError,
  generateEmail,
  PASSWORD,
  signIn,
  startTestServer,
} from '#support';
import { createOwnerAccount } from '../account.service';

const NEW_PASSWORD = 'another long password';
const server = await startTestServer();
const { visitor } = server;
let account, email;

const sendSignIn = (fields?) =>
  visitor.send('POST', '/auth/sign-in', { email, password: PASSWORD, ...fields });
const sendConfirmation = (fields) =>
  visitor.send('POST', '/auth/password-reset/confirm', {
    email,
    password: NEW_PASSWORD,
    ...fields,
  });
const expectSignedOut = ({ api }) => expectFailure(api.send('GET', '/me'), 401, 'unauthenticated');

async function requestResetMail() {
  await server.query('update users set reset_requested_at = null');
  await visitor.post('/auth/password-reset', { email });
  return server.waitForMail(email);
}

beforeEach(async () => {
  await server.query('delete from failed_attempts');
  account = await createAccount(server);
  email = account.email;
});

test('sign-in ignores case and spaces in the e-mail, and stores only a hash of the token', async () => {
  const { data } = await sendSignIn({ email: ` ${email.toUpperCase()} ` });
  expect(data).toMatchObject({ user: { email, canCreateClinic: true }, memberships: [] });
  expect(Buffer.from(data.sessionToken, 'base64url')).toHaveLength(32);
  expect(JSON.stringify(await server.query('select * from sessions'))).not.toContain(
    data.sessionToken,
  );
});

test('sign-in names why it failed', async () => {
  await expectFailure(sendSignIn({ email: generateEmail() }), 401, 'unknown_account');
  await expectFailure(sendSignIn({ password: 'wrong' }), 401, 'invalid_credentials');
  await expectFieldError(sendSignIn({ password: 'é'.repeat(37) }), 'password');
});

test('a session ends on sign-out and after 14 days without use', async () => {
  const other = await signIn(server, email);
  await other.api.post('/auth/sign-out');
  await expectSignedOut(other);

  const ageSession = (age) =>
    server.query('update sessions set last_used_at = last_used_at - $1::interval', [age]);
  for (let round = 0; round < 2; round++) {
    await ageSession('13 days');
    expect((await account.api.send('GET', '/me')).status).toBe(200);
  }
  await ageSession('14 days');
  await expectSignedOut(account);
});

test('10 failures per e-mail and address are allowed, also when concurrent; successes do not count', async () => {
  for (let index = 0; index < 12; index++) await signIn(server, email);
  expect(await countConcurrentStatuses(30, () => sendSignIn({ password: 'wrong' }))).toEqual({
    401: 10,
    429: 20,
  });
  const blocked = await sendSignIn();
  expect(blocked.code).toBe('rate_limited');
  expect(Number(blocked.headers.get('Retry-After'))).toBeGreaterThan(800);
  await expectFailure(sendConfirmation({ code: 'AAAAAAAAAA' }), 429, 'rate_limited');
  await expectFailure(sendSignIn({ email: generateEmail() }), 401, 'unknown_account');
});

test('100 failures per address are allowed', async () => {
  expect(await countConcurrentStatuses(110, () => sendSignIn({ email: generateEmail() }))).toEqual({
    401: 100,
    429: 10,
  });
});

test('a reset code works once, however it is typed, and revokes every session and code', async () => {
  const earlierMail = await requestResetMail();
  const { code, link, html } = await requestResetMail();
  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{10}$/);
  expect(link).toBe(`http://127.0.0.1/reset-password?${new URLSearchParams({ email, code })}`);
  expect(html).toContain(code);
  expect(JSON.stringify(await server.query('select * from access_codes'))).not.toContain(code);
  await expectFieldError(
    sendConfirmation({ code, email: (await createAccount(server)).email }),
    'code',
  );
  await expectFieldError(sendConfirmation({ code, password: 'too short' }), 'password');

  const typedCode = ` ${code.slice(0, 5)} - ${code.slice(5)}`.toLowerCase().replaceAll('0', 'o');
  expect(await countConcurrentStatuses(3, () => sendConfirmation({ code: typedCode }))).toEqual({
    200: 1,
    422: 2,
  });
  await expectFieldError(sendConfirmation({ code: earlierMail.code }), 'code');
  await expectSignedOut(account);
  expect((await sendSignIn({ password: NEW_PASSWORD })).status).toBe(200);
});

test('a reset code expires after 30 minutes', async () => {
  const { code } = await requestResetMail();
  await server.query(`update access_codes set expires_at = expires_at - interval '30 minutes'`);
  await expectFieldError(sendConfirmation({ code }), 'code');
});

test('reset requests get the same answer for any address and send one mail a minute', async () => {
  await requestResetMail();
  for (const address of [email, generateEmail()])
    expect(await visitor.post('/auth/password-reset', { email: address })).toBeNull();
  await expect.poll(() => server.query('select id from graphile_worker.jobs')).toEqual([]);
  expect(server.mails).toEqual([]);
});

test('a password change revokes the other sessions only', async () => {
  const other = await signIn(server, email);
  const sendChange = (currentPassword) =>
    account.api.send('POST', '/me/password', { currentPassword, newPassword: NEW_PASSWORD });
  await expectFieldError(sendChange('wrong'), 'currentPassword');
  await sendChange(PASSWORD);
  await expectSignedOut(other);
  expect((await account.api.patch('/me', { displayName: ' New Name ' })).user.displayName).toBe(
    'New Name',
  );
});

test('creating an owner with an existing e-mail keeps its password', async () => {
  expect(
    await createOwnerAccount(server.context.db, { email, name: 'Other', password: NEW_PASSWORD }),
  ).toEqual({ isNew: false });
  expect((await sendSignIn()).status).toBe(200);
});
