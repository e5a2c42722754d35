import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createClinic, signIn, startTestServer } from '#support';
import { LOCAL_SETTINGS } from '../../dev/serverProcess';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config/env';

const ORIGIN = 'https://desk.clinic.example';
const INDEX_HTML = '<!doctype html><title>Turnwell</title>';

const server = await startTestServer();
const clinic = await createClinic(server);
const clinicPath = `/api/clinics/${clinic.id}`;
const webAppDirectory = await mkdtemp(path.join(tmpdir(), 'turnwell-web-'));
await writeFile(path.join(webAppDirectory, 'index.html'), INDEX_HTML);
afterAll(() => rm(webAppDirectory, { recursive: true }));

function createClient(settings?) {
  const config = parseConfig({ ...LOCAL_SETTINGS, ...server.settings, ...settings });
  return supertest(createApp({ ...server.context, config }, webAppDirectory));
}

const getAuthorization = ({ sessionToken }) => ({ Authorization: `Bearer ${sessionToken}` });

function expectFailureEnvelope(response, status, code) {
  expect(response.status).toBe(status);
  expect(response.body).toEqual({ success: false, code, message: expect.any(String) });
}

test.each(['/', '/sign-in', `/clinics/${clinic.id}`, `/board/${clinic.id}/${clinic.doctor.id}`])(
  'the page %s has a strict Content-Security-Policy that allows plain HTTP',
  async (pagePath) => {
    const { status, text, headers } = await createClient().get(pagePath);
    expect([status, text]).toEqual([200, INDEX_HTML]);
    const directives = headers['content-security-policy'].split(';');
    expect(directives).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(directives).not.toContain('upgrade-insecure-requests');
    // Addresses hold ticket codes, display keys and reset codes.
    expect(headers['referrer-policy']).toBe('no-referrer');
    expect(headers['x-content-type-options']).toBe('nosniff');
  },
);

test.each(['/%', '/%00', '/..%2f..%2fpackage.json', '/assets/missing.png'])(
  'the address %s serves no other file and causes no server error',
  async (pagePath) => {
    const { status, text } = await createClient().get(pagePath);
    expect([400, 404, INDEX_HTML]).toContain(status === 200 ? text : status);
  },
);

test.each([undefined, 'https://other.example', `${ORIGIN}.other.example`])(
  'ALLOWED_ORIGINS=%s gives an unlisted origin no CORS access',
  async (ALLOWED_ORIGINS) => {
    const response = await createClient({ ALLOWED_ORIGINS })
      .get('/api/health')
      .set('Origin', ORIGIN);
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  },
);

test.each([ORIGIN, `https://other.example, ${ORIGIN}`])(
  'ALLOWED_ORIGINS=%s lets that origin send and read the API headers',
  async (ALLOWED_ORIGINS) => {
    const client = createClient({ ALLOWED_ORIGINS });
    const preflight = await client.options(clinicPath).set({
      Origin: ORIGIN,
      'Access-Control-Request-Method': 'PATCH',
      'Access-Control-Request-Headers': 'authorization,idempotency-key',
    });
    expect(preflight.headers).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-methods': expect.stringContaining('PATCH'),
      'access-control-allow-headers': 'authorization,idempotency-key',
    });
    const { status, headers } = await client.get(clinicPath).set('Origin', ORIGIN);
    expect([status, headers['access-control-allow-origin']]).toEqual([401, ORIGIN]);
    expect(headers['access-control-expose-headers']).toMatch(/X-Clinic-Role.*Retry-After/);
  },
);

test('a body may have 256 KiB, and its refusal carries the member headers', async () => {
  const sendBody = (text) =>
    createClient().patch(clinicPath).set(getAuthorization(clinic.owner)).type('json').send(text);
  expect((await sendBody('{}'.padEnd(256 * 1024))).status).toBe(200);

  const [oversized, malformed] = [await sendBody('{}'.padEnd(256 * 1024 + 1)), await sendBody('{')];
  expectFailureEnvelope(oversized, 413, 'payload_too_large');
  expectFailureEnvelope(malformed, 400, 'malformed_request');
  for (const { headers } of [oversized, malformed])
    expect(headers).toMatchObject({ 'x-clinic-role': 'owner', 'cache-control': 'no-store' });
});

test('a request without a body needs no Content-Type', async () => {
  const request = createClient().post(`${clinicPath}/display-key`);
  expect((await request.set(getAuthorization(clinic.owner))).status).toBe(200);
});

test('an unknown path or method, and a broken percent-encoding, get the failure envelope', async () => {
  const client = createClient();
  expectFailureEnvelope(await client.get('/api/unknown'), 404, 'not_found');
  expectFailureEnvelope(await client.delete('/api/health'), 404, 'not_found');
  expectFailureEnvelope(await client.get('/api/public/clinics/%zz'), 400, 'malformed_request');
});

test('RATE_LIMIT_PER_MINUTE counts per user, else per address, and resets after a minute', async () => {
  const { owner } = clinic;
  const secondSession = await signIn(server, owner.email);
  const receptionist = await clinic.addMember('receptionist');
  const [firstVisitor, secondVisitor] = [{ sessionToken: 'invalid' }, { sessionToken: 'other' }];
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  const client = createClient({ RATE_LIMIT_PER_MINUTE: '2' });
  const sendRequest = (caller) => client.get('/api/public/clinics').set(getAuthorization(caller));

  for (const caller of [owner, secondSession, firstVisitor, secondVisitor, receptionist])
    expect((await sendRequest(caller)).status).toBe(200);
  for (const caller of [owner, firstVisitor]) {
    const response = await sendRequest(caller);
    expectFailureEnvelope(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toBe('60');
  }
  expect((await client.get('/')).status).toBe(200);

  vi.setSystemTime(Date.now() + 60_000);
  expect((await sendRequest(owner)).status).toBe(200);
});

test('the default limit is 3000 requests per minute', async () => {
  const { headers } = await createClient({ RATE_LIMIT_PER_MINUTE: undefined }).get('/api/health');
  expect(headers['x-ratelimit-limit']).toBe('3000');
});
