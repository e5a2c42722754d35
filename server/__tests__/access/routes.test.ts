import { ERROR_STATUSES } from '@turnwell/domain';
import { afterEach, expect, test } from 'vitest';
import { startTestServer, TODAY } from '#support';
import { routes } from '../../src/routes';
import { createAccessFixture } from './accessFixture';
import { collectOutcomes, getExpectedOutcomes, PRIVATE_CLINIC_REFUSALS } from './audiences';
import { listFields, replaceField, sendRouteCase } from './routeRequest';
import { listRouteCases } from './routeTable';

const ROLES_BY_CALLER = {
  owner: 'owner',
  receptionist: 'receptionist',
  doctor: 'doctor',
  otherDoctor: 'doctor',
};

const server = await startTestServer();
const fixture = await createAccessFixture(server);
const { callers, ids, otherClinicIds, otherDoctorIds } = fixture;
const routeCases = listRouteCases(fixture);
const isClinicRoute = ({ route }) => route.includes(' /clinics/:clinicId');

afterEach(fixture.restoreDatabase);

function expectResponseHeaders(routeCase, callerName, { headers }) {
  expect(headers['cache-control']).toBe('no-store');
  if (!isClinicRoute(routeCase)) return;
  const role = ROLES_BY_CALLER[callerName];
  expect(headers['x-clinic-role']).toBe(role);
  expect(headers['x-clinic-id']).toBe(role && fixture.clinicId);
}

async function sendAndVerify(routeCase, caller, callerName) {
  const response = await sendRouteCase(server, routeCase, caller);
  expect(response.status).toBe(ERROR_STATUSES[response.code] ?? routeCase.status);
  expectResponseHeaders(routeCase, callerName, response);
  if (response.code) expect(await fixture.listChangedTables()).toEqual([]);
  else await fixture.restoreDatabase();
  return response;
}

/** Copies of `routeCase` with its ids replaced from `foreignIds`: each alone, then all together. */
function listForeignIdCases(routeCase, foreignIds) {
  const replacements = listFields(routeCase).flatMap(({ keys, name, value }) => {
    const foreignId = foreignIds[Object.keys(ids).find((idName) => ids[idName] === value)];
    return foreignId ? [{ keys, name, foreignId }] : [];
  });
  const groups = replacements.map((replacement) => [replacement]);
  if (replacements.length > 1) groups.push(replacements);
  return groups.map((group) => ({
    ...group.reduce((copy, { keys, foreignId }) => replaceField(copy, keys, foreignId), routeCase),
    fieldNames: group.map(({ name }) => name).join(', '),
    conflictCode: group.every(({ keys }) => keys[0] === 'body') && routeCase.unknownBodyIdCode,
  }));
}

async function expectDisjointLists(path, ...members) {
  const [firstIds, secondIds] = await Promise.all(
    members.map(async (member) => (await member.get(path)).items.map(({ id }) => id)),
  );
  expect(Math.min(firstIds.length, secondIds.length)).toBeGreaterThan(0);
  expect(firstIds.filter((id) => secondIds.includes(id))).toEqual([]);
}

test('the route table has one row for every route', () => {
  expect(routeCases.map(({ route }) => route).sort()).toEqual(
    routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`).sort(),
  );
});

for (const routeCase of routeCases) {
  const { route, audience } = routeCase;
  const expectedOutcomes = getExpectedOutcomes(callers, audience);

  test(`${route} admits only the audience ${audience}`, async () => {
    const sendRequest = (caller, callerName) => sendAndVerify(routeCase, caller, callerName);
    expect(await collectOutcomes(callers, sendRequest)).toEqual(expectedOutcomes);
  });

  if (audience in PRIVATE_CLINIC_REFUSALS) {
    test(`${route} hides a private clinic`, async () => {
      await callers.owner.patch('', { isPublic: false });
      const sendRequest = (caller) => sendRouteCase(server, routeCase, caller);
      expect(await collectOutcomes(callers, sendRequest)).toEqual(
        getExpectedOutcomes(callers, audience, false),
      );
    });
  }

  for (const foreignCase of listForeignIdCases(routeCase, otherClinicIds)) {
    test(`${route} refuses another clinic's ${foreignCase.fieldNames}`, async () => {
      const { code } = await sendRouteCase(server, foreignCase, callers.owner);
      expect(code).toBe(foreignCase.conflictCode || 'not_found');
      expect(await fixture.listChangedTables()).toEqual([]);
    });
  }

  if (!isClinicRoute(routeCase) || expectedOutcomes.doctor !== 'allowed') continue;
  for (const foreignCase of listForeignIdCases(routeCase, otherDoctorIds)) {
    test(`${route} refuses another doctor's ${foreignCase.fieldNames}`, async () => {
      const { code } = await sendRouteCase(server, foreignCase, callers.doctor);
      expect(code).toMatch(foreignCase.conflictCode || /^(forbidden|not_found)$/);
      expect(await fixture.listChangedTables()).toEqual([]);
    });
  }
}

test.each(['/doctors', '/staff', '/schedules', '/appointments', '/patients', '/activity'])(
  'the unfiltered list %s shares no row with another clinic',
  async (path) => {
    await expectDisjointLists(path, callers.owner, callers.otherOwner);
  },
);

test.each(['/schedules', '/appointments', '/patients'])(
  'the unfiltered list %s shares no row with another doctor',
  async (path) => {
    await expectDisjointLists(path, callers.doctor, callers.otherDoctor);
  },
);

test("a doctor's unfiltered report covers only that doctor", async () => {
  const report = await callers.doctor.get(`/reports/summary?fromDate=${TODAY}&toDate=${TODAY}`);
  expect(report).toMatchObject({
    totals: { scheduleCount: 1 },
    doctors: [{ doctorId: ids.doctorId }],
  });
});
