import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectSocket, createClinic, PASSWORD, signIn, startTestServer } from '#support';
import { NEW_PASSWORD } from './routeTable';

const server = await startTestServer();
const secondServer = await startTestServer(server.settings);
let clinic, owner, member, schedule, rooms;

beforeEach(async () => {
  clinic = await createClinic(server, { isPublic: false });
  owner = clinic.owner;
  member = await clinic.addMember('doctor', clinic.doctor.id);
  await member.api.put('/me/device', { pushToken: member.email, platform: 'ios', enabled: true });
  schedule = await clinic.addSchedule();
  rooms = {
    clinic: `clinic:${clinic.id}`,
    schedule: `schedule:${schedule.id}`,
    board: `board:${clinic.id}:${clinic.doctor.id}`,
    lobby: `lobby:${clinic.id}`,
  };
});

async function resetPassword() {
  const { email } = member;
  await server.visitor.post('/auth/password-reset', { email });
  const { code } = await server.waitForMail(email);
  await server.visitor.post('/auth/password-reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

async function changePassword() {
  const { api } = await signIn(server, member.email);
  await api.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
}

const removeMemberWithoutEvent = () =>
  server.query(`update staff_members set status = 'removed' where id = $1`, [member.staffId]);
const signOut = () => member.api.post('/auth/sign-out');
const expireSession = () =>
  server.query(`update sessions set last_used_at = now() - interval '14 days' where user_id = $1`, [
    member.userId,
  ]);

describe.each([
  ['the same server', server],
  ['a second server', secondServer],
])('a socket on %s', (_name, socketServer) => {
  async function subscribeSocket(sessionToken, roomNames) {
    const socket = await connectSocket(socketServer, sessionToken);
    for (const room of roomNames) expect((await socket.joinRoom(room)).success).toBe(true);
    return socket;
  }

  function expectRevokedRooms(socket, expectedRooms) {
    return expect
      .poll(() => socket.listPayloads('room:revoked').map(({ room }) => room))
      .toEqual(expectedRooms);
  }

  /** Pauses the schedule, and returns the names of the events that `socket` receives for it. */
  async function listPauseEvents(socket) {
    await owner.api.put('/me/device', { pushToken: owner.email, platform: 'ios', enabled: true });
    const ownerSocket = await subscribeSocket(owner.sessionToken, [rooms.lobby]);
    // An acknowledgement follows every event that the server has already sent to the socket.
    const flushEvents = () => socket.joinRoom('unknown');
    await flushEvents();
    socket.events.length = 0;
    await owner.post(`/schedules/${schedule.id}/pause`);
    for (const name of ['queue:update', 'push:message'])
      await expect.poll(() => ownerSocket.listPayloads(name)).not.toEqual([]);
    await flushEvents();
    return socket.events.map(({ name }) => name).filter((name) => name !== 'data:stale');
  }

  test('receives events while its access lasts', async () => {
    const socket = await subscribeSocket(member.sessionToken, Object.values(rooms));
    await (await signIn(server, member.email)).api.post('/auth/sign-out');
    expect(await listPauseEvents(socket)).toEqual(
      expect.arrayContaining(['schedule:update', 'queue:update', 'notification:created']),
    );
  });

  test.each([
    ['sign-out', signOut],
    ['a password reset', resetPassword],
    ['a password change on another device', changePassword],
    ['expiry', expireSession],
  ])('loses its session and rooms on %s', async (_cause, endSession) => {
    const socket = await subscribeSocket(member.sessionToken, Object.values(rooms));
    await endSession();
    await expectRevokedRooms(socket, Object.values(rooms));
    expect(socket.listPayloads('session:ended')).toHaveLength(1);
    expect((await socket.joinRoom(rooms.clinic)).code).toBe('unauthenticated');
    expect(await listPauseEvents(socket)).toEqual([]);
  });

  test.each([
    ['is published', () => owner.delete(`/staff/${member.staffId}`)],
    ['is committed but never published', removeMemberWithoutEvent],
  ])('loses its rooms when a removal %s', async (_description, removeMember) => {
    const socket = await subscribeSocket(member.sessionToken, Object.values(rooms));
    await removeMember();
    await expectRevokedRooms(socket, Object.values(rooms));
    expect(await listPauseEvents(socket)).toEqual([]);
  });

  test('follows a role change in both directions', async () => {
    const socket = await subscribeSocket(member.sessionToken, [rooms.clinic, rooms.schedule]);
    await owner.patch(`/staff/${member.staffId}`, { doctorId: (await clinic.addDoctor()).id });
    await expectRevokedRooms(socket, [rooms.schedule]);
    expect(await listPauseEvents(socket)).toEqual([]);

    await owner.patch(`/staff/${member.staffId}`, { role: 'receptionist' });
    expect(await listPauseEvents(socket)).toContain('schedule:update');
  });

  test('stops receiving a schedule that is given to another doctor', async () => {
    const socket = await subscribeSocket(member.sessionToken, [rooms.schedule]);
    const doctorId = (await clinic.addDoctor()).id;
    await expect.poll(() => socket.listPayloads('data:stale')).not.toEqual([]);
    const { version } = await owner.patch(`/schedules/${schedule.id}`, { doctorId });
    await expect.poll(() => socket.listPayloads('schedule:update').at(-1)?.version).toBe(version);
    await expect
      .poll(() => socket.listPayloads('push:message').at(-1)?.title)
      .toBe('Schedule removed');
    expect(await listPauseEvents(socket)).toEqual([]);
  });

  test("stops receiving an inactive doctor's board as a visitor", async () => {
    await owner.patch('', { isPublic: true });
    const visitorSocket = await subscribeSocket(undefined, [rooms.board, rooms.lobby]);
    const staffSocket = await subscribeSocket(member.sessionToken, [rooms.board]);
    await owner.patch(`/doctors/${clinic.doctor.id}`, { active: false });
    await owner.post(`/schedules/${schedule.id}/pause`);

    const listStatuses = (socket) =>
      socket.listPayloads('queue:update').map(({ status }) => status);
    await expect.poll(() => listStatuses(staffSocket)).toContain('delayed');
    expect((await visitorSocket.joinRoom(rooms.board)).code).toBe('not_found');
    expect(listStatuses(visitorSocket)).not.toContain('delayed');
  });
});

test('a request whose body arrives after the removal of its sender is refused', async () => {
  const { email, sessionToken, staffId } = await clinic.addMember('owner');
  const request = createRequest(`${server.url}/api/clinics/${clinic.id}/staff`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${sessionToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  await owner.delete(`/staff/${staffId}`);
  const [response] = await once(request.end(JSON.stringify({ email, role: 'owner' })), 'response');
  expect(await json(response)).toMatchObject({ code: 'not_a_member' });
});
