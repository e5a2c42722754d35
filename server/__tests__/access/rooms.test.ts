import { afterEach, describe, expect, test } from 'vitest';
import { connectSocket, startTestServer } from '#support';
import { createAccessFixture } from './accessFixture';
import { collectOutcomes, getExpectedOutcomes } from './audiences';
import { listRoomCases } from './routeTable';

const server = await startTestServer();
const fixture = await createAccessFixture(server);
const { callers, clinicId, ids } = fixture;
const roomCases = listRoomCases(fixture);

afterEach(fixture.restoreDatabase);

async function joinRoom({ sessionToken }, room, displayKey?) {
  return (await connectSocket(server, sessionToken)).joinRoom(room, displayKey);
}

describe.each([
  ['a public clinic', true, undefined, true],
  ['a private clinic', false, undefined, false],
  ['a private clinic and its display key', false, fixture.displayKey, true],
  ["a private clinic and another clinic's display key", false, fixture.otherDisplayKey, false],
])('given %s', (_description, isPublic, displayKey, isBoardVisible) => {
  test.each(roomCases)('the $kind room admits only its audience', async ({ room, audience }) => {
    await callers.owner.patch('', { isPublic });
    expect(await collectOutcomes(callers, (caller) => joinRoom(caller, room, displayKey))).toEqual(
      getExpectedOutcomes(callers, audience, isBoardVisible),
    );
  });
});

test("internal channels, other spellings and another clinic's doctor are not found", async () => {
  const [session] = await server.query('select id from sessions');
  for (const room of [
    `user:${callers.owner.userId}`,
    `session:${session.id}`,
    `doctor:${ids.doctorId}:clinic:${clinicId}`,
    `tickets:${clinicId}`,
    `schedule:${ids.scheduleId}:${ids.doctorId}`,
    `clinic:${clinicId.toUpperCase()}`,
    `board:${clinicId}`,
    `board:${clinicId}:${fixture.otherClinicIds.doctorId}`,
  ])
    expect((await joinRoom(callers.owner, room)).code, room).toBe('not_found');
});
