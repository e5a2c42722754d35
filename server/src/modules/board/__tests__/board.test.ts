import { beforeEach, expect, test } from 'vitest';
import { connectSocket, createClinic, expectFailure, startTestServer } from '#support';

const server = await startTestServer();
const { visitor } = server;
let clinic, owner, boardPath, boardRoom;

beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.owner;
  boardPath = `/public/clinics/${clinic.id}/doctors/${clinic.doctor.id}/board`;
  boardRoom = `board:${clinic.id}:${clinic.doctor.id}`;
});

test('board and lobby rooms follow a call with tokens only', async () => {
  expect(await visitor.get(boardPath)).toMatchObject({
    schedule: null,
    nowServingToken: null,
    nextTokens: [],
  });
  await clinic.addDoctor();
  const schedule = await clinic.addSchedule();
  const appointments = await clinic.addAppointments(schedule, 5, { hasArrived: true });
  const [board, lobby] = [
    await connectSocket(server),
    await connectSocket(server, 'invalid token'),
  ];
  expect(await board.joinRoom(boardRoom)).toMatchObject({ success: true });
  await lobby.joinRoom(`lobby:${clinic.id}`);

  await owner.post(`/appointments/${appointments[4].id}/priority`, {
    priority: 'urgent',
    priorityReason: 'chest pain',
  });
  await owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId: null });
  const expected = { status: 'running', nowServingToken: 5, nextTokens: [1, 2, 3], version: 4 };
  for (const socket of [board, lobby]) {
    await expect.poll(() => socket.listPayloads('queue:update').at(-1)).toMatchObject(expected);
    expect(JSON.stringify(socket.events)).not.toMatch(
      new RegExp(`Patient|urgent|chest|${appointments[4].id}`),
    );
  }
  expect((await visitor.get(`/public/clinics/${clinic.id}/lobby`)).boards).toMatchObject([
    expected,
  ]);
});

test('repeat-call moves calledAt forward', async () => {
  const schedule = await clinic.addSchedule();
  const [{ id }] = await clinic.addAppointments(schedule, 1, { hasArrived: true });
  await owner.post(`/appointments/${id}/status`, { status: 'in_consultation' });
  const { calledAt } = await visitor.get(boardPath);
  await owner.post(`/schedules/${schedule.id}/repeat-call`, { appointmentId: id });
  expect(Date.parse((await visitor.get(boardPath)).calledAt)).toBeGreaterThan(Date.parse(calledAt));
});

test('making a clinic private revokes the access of visitors but not of its staff', async () => {
  const [visitorSocket, staffSocket] = [
    await connectSocket(server),
    await connectSocket(server, owner.sessionToken),
  ];
  for (const socket of [visitorSocket, staffSocket]) await socket.joinRoom(boardRoom);
  await owner.patch('', { isPublic: false });
  await clinic.addSchedule();

  await expect.poll(() => staffSocket.listPayloads('queue:update')).toHaveLength(1);
  expect(await visitorSocket.joinRoom(boardRoom)).toMatchObject({
    success: false,
    code: 'not_found',
  });
  expect(visitorSocket.listPayloads('queue:update')).toEqual([]);
  await expectFailure(visitor.send('GET', boardPath), 404, 'not_found');
  expect((await owner.api.get(boardPath)).status).toBe('scheduled');
});

test('replacing the display key revokes the old link and its sockets', async () => {
  await owner.patch('', { isPublic: false });
  const sendLobbyRequest = (displayKey) =>
    visitor.send('GET', `/public/clinics/${clinic.id}/lobby?displayKey=${displayKey}`);
  await expectFailure(sendLobbyRequest(''), 404, 'not_found');
  const { displayKey } = await owner.post('/display-key');
  expect((await sendLobbyRequest(displayKey)).data).toMatchObject({
    clinicName: clinic.name,
    boards: [],
  });
  const socket = await connectSocket(server);
  expect(await socket.joinRoom(boardRoom, displayKey)).toMatchObject({ success: true });

  await owner.post('/display-key');
  await expect
    .poll(() => socket.listPayloads('room:revoked'))
    .toEqual([{ room: boardRoom, code: 'not_found' }]);
  await expectFailure(sendLobbyRequest(displayKey), 404, 'not_found');
});
