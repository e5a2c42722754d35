import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects a real socket that records every event, until the test ends. */
export async function connectSocket(server, sessionToken?) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { sessionToken },
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve) => socket.once('connect', resolve));
  return {
    socket,
    events,
    joinRoom: (room, displayKey?) => socket.emitWithAck('room:join', { room, displayKey }),
    listPayloads: (name) =>
      events.filter((event) => event.name === name).map(({ payload }) => payload),
  };
}
