import { afterEach, expect, test } from 'vitest';
import { expectFieldError, startTestServer } from '#support';
import { createAccessFixture } from '../access/accessFixture';
import { listFields, replaceField, sendRouteCase } from '../access/routeRequest';
import { listRouteCases } from '../access/routeTable';

const server = await startTestServer();
const fixture = await createAccessFixture(server);
const writeCases = listRouteCases(fixture).filter(({ body }) => body);

afterEach(fixture.restoreDatabase);

/** Distinct four-byte characters, which neither fit one UTF-16 unit nor compress in an index. */
function generateText(length) {
  return String.fromCodePoint(...Array.from({ length }, (_, index) => 0x20000 + index * 79));
}

const getRangeValues = (min, max) => [
  [min, max],
  [min - 1, max + 1],
];
const getLengthValues = (min, max) =>
  getRangeValues(min, max).map((lengths) =>
    lengths.filter((length) => length >= 0).map(generateText),
  );

test.each([
  ['POST /clinics', 'name', ...getLengthValues(2, 80)],
  ['POST /clinics', 'area', ...getLengthValues(1, 120)],
  ['/me', 'displayName', ...getLengthValues(1, 80)],
  ['/me/device', 'pushToken', ...getLengthValues(1, 512)],
  ['/me/device', 'platform', ['ios', 'android', 'web'], ['windows']],
  [
    '/me/password',
    'newPassword',
    ['x'.repeat(10), 'é'.repeat(36)],
    ['😀'.repeat(9), 'x'.repeat(73)],
  ],
  ['/doctors', 'displayName', ...getLengthValues(1, 80)],
  ['/doctors', 'specialty', ...getLengthValues(1, 80)],
  ['/schedules', 'capacity', ...getRangeValues(1, 200)],
  ['/schedules', 'date', ['2028-02-29'], ['2027-02-29', '2028-2-9', '2028-02-09T00:00:00Z']],
  ['/schedules', 'endTime', ['00:00', '23:59'], ['24:00', '9:00', '19:00:00']],
  ['/pause', 'delayMinutes', ...getRangeValues(5, 240)],
  ['/pause', 'statusNote', ...getLengthValues(0, 200)],
  ['/schedules/:id/status', 'statusNote', ...getLengthValues(3, 200)],
  ['/priority', 'priorityReason', ...getLengthValues(3, 200)],
  ['/call-next', 'expectedNowServingId', [fixture.ids.servingId.toUpperCase()], [undefined]],
  ['/appointments', 'rows[0].name', ...getLengthValues(1, 80)],
  ['/appointments', 'rows[0].note', ...getLengthValues(0, 500)],
  ['/appointments', 'rows[0].age', ...getRangeValues(0, 130)],
  ['/appointments', 'rows[0].phone', ['12345', '1 '.repeat(15)], ['1-2-3-4', '1'.repeat(16)]],
])('%s accepts %s up to its limits', async (routeSuffix, name, validValues, invalidValues) => {
  const routeCase = writeCases.find(({ route }) => route.endsWith(routeSuffix));
  const { keys } = listFields(routeCase.body).find((field) => field.name === name);
  const sendValue = (value) =>
    sendRouteCase(server, replaceField(routeCase, ['body', ...keys], value), fixture.callers.owner);

  for (const value of invalidValues) await expectFieldError(sendValue(value), name);
  for (const value of validValues) {
    expect((await sendValue(value)).status).toBe(routeCase.status);
    await fixture.restoreDatabase();
  }
});

test.each(writeCases)('$route ignores fields that it does not declare', async (routeCase) => {
  const foreignId = '00000000-0000-4000-8000-000000000000';
  const names =
    'id clinicId userId scheduleId seriesId createdBy passwordHash displayKey ticketCode';
  const extraFields = Object.fromEntries(names.split(' ').map((name) => [name, foreignId]));
  const body = { ...extraFields, ...routeCase.body };
  const { status } = await sendRouteCase(server, { ...routeCase, body }, fixture.callers.owner);
  expect(status).toBe(routeCase.status);
  for (const table of await fixture.listChangedTables())
    expect(JSON.stringify(await server.query(`select * from ${table}`))).not.toContain(foreignId);
});
