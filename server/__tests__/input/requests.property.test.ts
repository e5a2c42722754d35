import { afterEach, describe, expect, test } from 'vitest';
import { expectFailure, expectFieldError, startTestServer } from '#support';
import { createAccessFixture } from '../access/accessFixture';
import { listFields, replaceField, sendRouteCase } from '../access/routeRequest';
import { listRouteCases } from '../access/routeTable';
import {
  assertForValues,
  getInvalidValues,
  getUnusualUrlValues,
  getUnusualValues,
  INVALID_URL_VALUES,
} from './values';

const PLACEHOLDER = 'PLACEHOLDER';

const server = await startTestServer();
const fixture = await createAccessFixture(server);
const routeCases = listRouteCases(fixture);

const sendAsOwner = (routeCase) => sendRouteCase(server, routeCase, fixture.callers.owner);

/** One `[label, routeCase, field]` for each field of `part` in the route table. */
function listFieldCases(part) {
  return routeCases.flatMap((routeCase) =>
    listFields(routeCase[part]).map((field) => [
      `${field.name} of ${routeCase.route}`,
      routeCase,
      field,
    ]),
  );
}

afterEach(async () => {
  const changedTables = await fixture.listChangedTables();
  await fixture.restoreDatabase();
  expect(changedTables).toEqual([]);
});

async function expectSuccessOrRefusal(responsePromise) {
  const { status, errors } = await responsePromise;
  expect([200, 201, 401, 404, 409, 422]).toContain(status);
  expect(errors?.length > 0).toBe(status === 422);
  if (status >= 400) expect(await fixture.listChangedTables()).toEqual([]);
  if (status < 400) await fixture.restoreDatabase();
  else await server.query('delete from failed_attempts');
}

describe.each(listFieldCases('body'))('body field %s', (label, routeCase, field) => {
  const template = JSON.stringify(replaceField(routeCase.body, field.keys, PLACEHOLDER));
  const sendValue = (json) =>
    sendAsOwner({ ...routeCase, rawBody: template.replace(`"${PLACEHOLDER}"`, () => json) });

  test('is named when its value is invalid', () =>
    assertForValues(label, getInvalidValues(field.value), (json) =>
      expectFieldError(sendValue(json), field.name),
    ));

  test('accepts an unusual value, or refuses it without a write', () =>
    assertForValues(label, getUnusualValues(field.value), (json) =>
      expectSuccessOrRefusal(sendValue(json)),
    ));
});

describe.each(listFieldCases('query'))('query parameter %s', (label, routeCase, field) => {
  const template = String(new URLSearchParams({ ...routeCase.query, [field.name]: PLACEHOLDER }));
  const sendValue = (text) =>
    sendAsOwner({ ...routeCase, rawQuery: template.replace(PLACEHOLDER, () => text) });

  test('is named when its value is invalid or repeated', () => {
    const fixed = [...INVALID_URL_VALUES.fixed, `${field.value}&${field.name}=${field.value}`];
    return assertForValues(label, { ...INVALID_URL_VALUES, fixed }, (text) =>
      expectFieldError(sendValue(text), field.name),
    );
  });

  test('accepts an unusual value, or refuses it without a write', () =>
    assertForValues(label, getUnusualUrlValues(field.value), (text) =>
      expectSuccessOrRefusal(sendValue(text)),
    ));
});

test.each(listFieldCases('params'))(
  'path parameter %s is not found when malformed',
  (label, routeCase, { name }) =>
    assertForValues(label, INVALID_URL_VALUES, (text) =>
      expectFailure(sendAsOwner(replaceField(routeCase, ['params', name], text)), 404, 'not_found'),
    ),
);

for (const routeCase of routeCases.filter(({ body }) => body)) {
  test(`${routeCase.route} refuses a body that is not a JSON object`, async () => {
    const json = JSON.stringify(routeCase.body);
    for (const overrides of [
      { rawBody: json.slice(0, -1) },
      { rawBody: 'null' },
      { rawBody: Buffer.from('{"name": "José"}', 'latin1') },
      { headers: { 'Content-Type': 'application/x-www-form-urlencoded' } },
      { headers: { 'Content-Type': 'application/json; charset=unknown' } },
      { headers: { 'Content-Encoding': 'gzip' } },
    ])
      await expectFailure(sendAsOwner({ ...routeCase, ...overrides }), 400, 'malformed_request');
    await expectFieldError(sendAsOwner({ ...routeCase, rawBody: `[${json}]` }), 'body');
  });
}
