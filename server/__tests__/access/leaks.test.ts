import { afterEach, expect, test, vi } from 'vitest';
import { connectSocket, PASSWORD, signIn, startTestServer } from '#support';
import { createAccessFixture, MARKED_PATIENT, PATIENT_MARKER } from './accessFixture';
import { sendRouteCase } from './routeRequest';
import { listRoomCases, listRouteCases, NEW_PASSWORD } from './routeTable';

const server = await startTestServer();
const fixture = await createAccessFixture(server);
const { callers, ids } = fixture;
const { owner } = callers;
const routeCases = listRouteCases(fixture);
const consoleSpies = ['log', 'info', 'warn', 'error'].map((name) => vi.spyOn(console, name));

const SECRETS = [
  PASSWORD,
  NEW_PASSWORD,
  fixture.resetCode,
  fixture.invitationCode,
  ...Object.values(callers).flatMap(({ sessionToken }) => sessionToken ?? []),
  '$2b$',
];
const STAFF_VALUES = [...SECRETS, fixture.ticketCode, fixture.displayKey, '@clinic.example'];
const QUEUE_VALUES = [ids.servingId, ids.nextId, ids.bookedId, ids.patientId, 'urgent', 'female'];

// The most revealing error that PostgreSQL can raise: its message and detail quote the whole row.
await server.query(
  `create function raise_row_error() returns trigger language plpgsql as $$
   begin raise exception '% %', old, new using detail = concat(old, new); end $$`,
);

function expectNoLeak(content, privateValues = STAFF_VALUES) {
  const text = JSON.stringify(content);
  expect(text).not.toMatch(PATIENT_MARKER);
  expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
}

async function expectOpaqueError({ text, headers }) {
  expect(JSON.parse(text)).toEqual({
    success: false,
    code: 'internal_error',
    message: 'Internal server error',
  });
  await expect.poll(() => server.logLines.join()).toContain(headers['x-request-id']);
}

async function sendWithFault(routeCase, faultStatement, repairStatement) {
  await server.query(faultStatement);
  return sendRouteCase(server, routeCase, owner).finally(() => server.query(repairStatement));
}

afterEach(async () => {
  await fixture.restoreDatabase();
  expectNoLeak([server.logLines.splice(0), consoleSpies.map(({ mock }) => mock.calls)]);
});

for (const routeCase of routeCases) {
  const { route } = routeCase;

  test(`${route} leaks nothing when it succeeds or is refused`, async () => {
    const { status, text } = await sendRouteCase(server, routeCase, owner);
    expect(status).toBe(routeCase.status);
    expect(SECRETS.filter((secret) => text.includes(secret))).toEqual([]);
    if (route.includes('/public/')) expectNoLeak(text, [...STAFF_VALUES, ...QUEUE_VALUES]);
    for (const table of ['notifications', 'activity_entries', 'idempotency_keys'])
      expectNoLeak(await server.query(`select * from ${table}`), SECRETS);

    const refusal = await sendRouteCase(server, routeCase, callers.otherDoctor);
    if (refusal.code) expectNoLeak(refusal);
    if (!routeCase.body) return;
    // The JSON parser's own message quotes the text around the syntax error.
    const rawBody = `{"name": ${MARKED_PATIENT.name}}`;
    expectNoLeak(await sendRouteCase(server, { ...routeCase, rawBody }, owner));
  });

  if (route.startsWith('GET')) continue;
  test(`${route} leaks and writes nothing when any one table fails`, async () => {
    await sendRouteCase(server, routeCase, owner);
    // Mail jobs write access_codes, after the response.
    const tables = (await fixture.listChangedTables()).filter((name) => name !== 'access_codes');
    expect(tables).not.toEqual([]);
    await fixture.restoreDatabase();

    for (const table of tables) {
      await expectOpaqueError(
        await sendWithFault(
          routeCase,
          `create trigger fault before insert or update or delete on ${table}
           for each row execute function raise_row_error()`,
          `drop trigger fault on ${table}`,
        ),
      );
      expect(await fixture.listChangedTables(), `failure in ${table}`).toEqual([]);
    }
  });
}

test.each(routeCases.filter(({ query }) => query?.search))(
  '$route leaks no search text when the database quotes it in an error',
  async (routeCase) => {
    await expectOpaqueError(
      await sendWithFault(
        { ...routeCase, query: { search: MARKED_PATIENT.name } },
        `alter function fold_text rename to saved_fold_text;
         create function fold_text(text) returns text language sql as 'select $1::int::text'`,
        'drop function fold_text; alter function saved_fold_text rename to fold_text',
      ),
    );
  },
);

test('no socket event holds patient data', async () => {
  const device = await signIn(server, callers.doctor.email);
  await device.api.put('/me/device', { pushToken: 'push-2', platform: 'ios', enabled: true });
  const staffSocket = await connectSocket(server, device.sessionToken);
  const visitorSocket = await connectSocket(server);
  for (const { room } of listRoomCases(fixture))
    for (const socket of [staffSocket, visitorSocket]) await socket.joinRoom(room);

  const actions = ['appointments', 'priority', 'skip', 'transfer', 'call-next', 'pause', 'status'];
  for (const action of actions) {
    const routeCase = routeCases.find(({ route }) => route.endsWith(`/:id/${action}`));
    expect((await sendRouteCase(server, routeCase, owner)).success, action).toBe(true);
  }
  await expect
    .poll(() => staffSocket.listPayloads('push:message').map(({ title }) => title))
    .toContain('Schedule cancelled');
  await expect
    .poll(() => visitorSocket.listPayloads('queue:update').at(-1)?.status)
    .toBe('cancelled');

  expectNoLeak(staffSocket.events);
  expectNoLeak(visitorSocket.events, [...STAFF_VALUES, ...QUEUE_VALUES]);
  for (const name of ['schedule:update', 'notification:created', 'push:message']) {
    expect(staffSocket.listPayloads(name)).not.toEqual([]);
    expect(visitorSocket.listPayloads(name)).toEqual([]);
  }
});
