import { expect, onTestFinished, test, vi } from 'vitest';
import { connectSocket, createClinic, startTestServer } from '#support';
import { assertForValues, getInvalidValues, getUnusualValues } from './values';

/** The deepest nesting that fits in one message. */
const NESTING_DEPTH = 600;

const server = await startTestServer();
const clinic = await createClinic(server);
const room = `lobby:${clinic.id}`;

/** Each message has its own socket, so that none reaches the rate limit. */
async function sendMessage(eventName, ...payload) {
  const { socket } = await connectSocket(server);
  return socket.emitWithAck(eventName, ...payload).finally(() => socket.close());
}

test.each(
  ['room:join', 'room:leave'].flatMap((eventName) => [
    [eventName, 'room', room],
    [eventName, 'displayKey', 'key'],
    [eventName, 'body', { room }],
  ]),
)('%s names an invalid %s', (eventName, field, validValue) =>
  assertForValues(eventName + field, getInvalidValues(validValue, NESTING_DEPTH), async (json) => {
    const value = JSON.parse(json);
    expect(
      await sendMessage(eventName, field === 'body' ? value : { room, [field]: value }),
    ).toMatchObject({ success: false, code: 'validation_failed', errors: [{ field }] });
  }),
);

test.each(['board', 'lobby', 'ticket', 'clinic', 'schedule'])(
  'a %s room with a malformed id is refused',
  (kind) =>
    assertForValues(kind, getUnusualValues('id'), async (json) => {
      const { code } = await sendMessage('room:join', { room: `${kind}:${JSON.parse(json)}` });
      expect(['not_found', 'validation_failed']).toContain(code);
    }),
);

test("a socket with an invalid sessionToken is a visitor's", () =>
  assertForValues('sessionToken', getInvalidValues('token', NESTING_DEPTH), async (json) => {
    const { socket, joinRoom } = await connectSocket(server, JSON.parse(json));
    expect(await joinRoom(room)).toEqual({ success: true, data: { room } });
    expect((await joinRoom(`clinic:${clinic.id}`)).code).toBe('unauthenticated');
    socket.close();
  }));

test.each(['queue:update', 'error', '__proto__', 7])('the event %j is not found', async (name) => {
  expect((await sendMessage(name, { room })).code).toBe('not_found');
});

test('a message without a payload or an acknowledgement leaves the socket usable', async () => {
  const { socket, joinRoom } = await connectSocket(server);
  for (const eventName of ['room:join', 'room:leave', 'error']) socket.emit(eventName);
  expect((await socket.emitWithAck('room:join')).code).toBe('validation_failed');
  expect((await joinRoom(room)).success).toBe(true);
});

test.each([
  ['of over 4,096 bytes', `2["room:join",{"room":"${'x'.repeat(4096)}"}]`],
  ['with truncated JSON', '2["room:join",{'],
  ['with an object as its event name', '2[{"toString":0}]'],
  ['with a reserved event name', '2["disconnect"]'],
  ['of an unknown type', '9'],
  ['of unannounced binary data', Buffer.alloc(8)],
])('a packet %s closes only its own socket', async (_description, packet) => {
  const [{ socket }, otherSocket] = [await connectSocket(server), await connectSocket(server)];
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));
  socket.io.engine.send(packet);
  expect(await disconnection).toMatch(/^transport/);
  expect((await otherSocket.joinRoom(room)).success).toBe(true);
});

test('a socket may send 100 messages in 10 seconds', async () => {
  const [socket, otherSocket] = [await connectSocket(server), await connectSocket(server)];
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  const results = await Promise.all(Array.from({ length: 110 }, () => socket.joinRoom(room)));
  expect(results.map(({ code }) => code ?? 'allowed')).toEqual([
    ...Array(100).fill('allowed'),
    ...Array(10).fill('rate_limited'),
  ]);
  expect((await otherSocket.joinRoom(room)).success).toBe(true);

  vi.setSystemTime(Date.now() + 10_001);
  expect((await socket.joinRoom(room)).success).toBe(true);
});

test('a socket may be in 32 rooms, and leaving one frees its slot', async () => {
  const appointments = await clinic.addAppointments(await clinic.addSchedule({ capacity: 33 }), 33);
  const rooms = appointments.map(({ ticketCode }) => `ticket:${ticketCode}`);
  const { socket, joinRoom } = await connectSocket(server);
  const results = await Promise.all(rooms.map((ticketRoom) => joinRoom(ticketRoom)));
  expect(results.filter(({ success }) => success)).toHaveLength(32);
  expect(results[32]).toMatchObject({ code: 'validation_failed', errors: [{ field: 'room' }] });

  expect((await joinRoom(rooms[0])).success).toBe(true);
  await socket.emitWithAck('room:leave', { room: rooms[0] });
  expect((await joinRoom(rooms[32])).success).toBe(true);
});
