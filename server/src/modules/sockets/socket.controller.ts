import { createFieldError, DomainError, type Envelope, type RoomRequest } from '@turnwell/domain';
import { createTextSchema, parseInput } from '@turnwell/domain/inputs';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Logger } from '../../shared/logger';
import { toFailureEnvelope } from '../../shared/middlewares/errorHandler';
import { displayAccessSchema } from '../board/board.validation';
import type { SocketAccess } from './socket.access';
import type { ClientSocket } from './socket.types';

export const MAX_MESSAGE_BYTES = 4096;
const MAX_ROOMS_PER_SOCKET = 32;
const MAX_MESSAGES_PER_WINDOW = 100;
const MESSAGE_WINDOW_SECONDS = 10;

const roomRequestSchema = displayAccessSchema.extend({
  room: createTextSchema('Room', 1, 100),
});

async function handleMessage(
  access: SocketAccess,
  socket: ClientSocket,
  eventName: unknown,
  payload: unknown,
): Promise<RoomRequest> {
  if (eventName !== 'room:join' && eventName !== 'room:leave') {
    throw new DomainError('not_found', 'Event name must be room:join or room:leave');
  }
  const request = parseInput(roomRequestSchema, payload);
  const { subscriptions } = socket.data;
  if (eventName === 'room:leave') {
    access.leaveRoom(socket, request.room);
  } else if (subscriptions.size >= MAX_ROOMS_PER_SOCKET && !subscriptions.has(request.room)) {
    throw createFieldError('room', `A socket can join at most ${MAX_ROOMS_PER_SOCKET} rooms`);
  } else {
    await access.joinRoom(socket, request);
  }
  return { room: request.room };
}

/** Returns the `connection` listener. One socket's messages are handled in order, after its session is read. */
export function createConnectionHandler(
  access: SocketAccess,
  logger: Logger,
): (socket: ClientSocket) => void {
  const rateLimiter = new RateLimiterMemory({
    points: MAX_MESSAGES_PER_WINDOW,
    duration: MESSAGE_WINDOW_SECONDS,
  });

  return (socket) => {
    const { sessionToken } = socket.handshake.auth;
    socket.data = {
      sessionToken: typeof sessionToken === 'string' ? sessionToken : null,
      session: null,
      subscriptions: new Map(),
    };
    let previousTask: Promise<unknown> = access
      .authenticateSocket(socket)
      .catch(() => socket.conn.close());

    const answerMessage = async (
      eventName: unknown,
      payload: unknown,
    ): Promise<Envelope<RoomRequest>> => {
      try {
        await rateLimiter.consume(socket.id).catch(() => {
          throw new DomainError(
            'rate_limited',
            `More than ${MAX_MESSAGES_PER_WINDOW} messages in ${MESSAGE_WINDOW_SECONDS} seconds`,
          );
        });
        const task = previousTask.then(() => handleMessage(access, socket, eventName, payload));
        previousTask = task.catch(() => undefined);
        return { success: true, data: await task };
      } catch (error) {
        if (!(error instanceof DomainError))
          logger.error({ event: 'socket.failed', error }, 'Socket message failed');
        return toFailureEnvelope(error);
      }
    };

    socket.onAny((eventName: unknown, ...payload: unknown[]) => {
      const acknowledge = payload.at(-1);
      void answerMessage(eventName, payload[0]).then((envelope) => {
        if (typeof acknowledge === 'function') acknowledge(envelope);
      });
    });
  };
}
