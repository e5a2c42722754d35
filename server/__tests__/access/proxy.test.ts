import { once } from 'node:events';
import { request as createRequest } from 'node:https';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createClinic, generateEmail, PASSWORD, startTestServer } from '#support';
import { startTlsProxy } from '../support/tlsProxy';

const PUBLIC_URL = 'https://queue.clinic.example';
const server = await startTestServer({ TRUST_PROXY: '1', PUBLIC_URL });
const directServer = await startTestServer();
const { url, agent, stop } = await startTlsProxy(server);
afterAll(stop);

async function postThroughProxy(path, body, headers?) {
  const request = createRequest(`${url}/api${path}`, {
    agent,
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  const [response] = await once(request.end(JSON.stringify(body)), 'response');
  return json(response);
}

/** Fails 10 sign-ins with one X-Forwarded-For value, and returns the code of an 11th with another. */
async function getCodeAfterLockout(postJson, lockedAddress, nextAddress) {
  const body = { email: generateEmail(), password: PASSWORD };
  const sendSignIn = (address) => postJson('/auth/sign-in', body, { 'X-Forwarded-For': address });
  for (let index = 0; index < 10; index++) await sendSignIn(lockedAddress);
  return (await sendSignIn(nextAddress)).code;
}

test('sign-in, a write and its socket event pass through a TLS proxy', async () => {
  const clinic = await createClinic(server);
  const { id: scheduleId } = await clinic.addSchedule();
  const credentials = { email: clinic.owner.email, password: PASSWORD };
  const { sessionToken } = (await postThroughProxy('/auth/sign-in', credentials)).data;

  const socket = io(url, { agent, transports: ['websocket'], auth: { sessionToken } });
  onTestFinished(() => void socket.close());
  const updates = [];
  socket.on('schedule:update', (update) => updates.push(update));
  await socket.emitWithAck('room:join', { room: `schedule:${scheduleId}` });

  const headers = { Authorization: `Bearer ${sessionToken}` };
  await postThroughProxy(`/clinics/${clinic.id}/schedules/${scheduleId}/pause`, {}, headers);
  await expect.poll(() => updates).toContainEqual({ scheduleId, version: 2 });
});

test('a mail link comes from PUBLIC_URL, whatever host the request names', async () => {
  const { email } = (await createClinic(server)).owner;
  const headers = { Host: 'other.example', 'X-Forwarded-Host': 'other.example' };
  await postThroughProxy('/auth/password-reset', { email }, headers);
  expect(new URL((await server.waitForMail(email)).link).origin).toBe(PUBLIC_URL);
});

test("a client's own X-Forwarded-For does not escape a limit behind the proxy", async () => {
  expect(await getCodeAfterLockout(postThroughProxy, '192.0.2.1', '192.0.2.2')).toBe(
    'rate_limited',
  );
});

test.each([
  ['192.0.2.1', '192.0.2.2', 'unknown_account'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 'unknown_account'],
  ['2001:db8::1', '2001:db8::2', 'rate_limited'],
  ['not an address', 'fe80::1%eth0', 'unknown_account'],
])('with TRUST_PROXY, a lockout of %s gives %s the code %s', async (locked, next, expectedCode) => {
  const postJson = server.visitor.send.bind(null, 'POST');
  expect(await getCodeAfterLockout(postJson, locked, next)).toBe(expectedCode);
});

test('without TRUST_PROXY, X-Forwarded-For is ignored', async () => {
  const postJson = directServer.visitor.send.bind(null, 'POST');
  expect(await getCodeAfterLockout(postJson, '192.0.2.1', '192.0.2.2')).toBe('rate_limited');
});
