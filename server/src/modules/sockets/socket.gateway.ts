import type { Server as HttpServer } from 'node:http';
import { getClinicRoom, getScheduleRoom } from '@turnwell/domain';
import { Server } from 'socket.io';
import type { ServerContext } from '../../shared/context';
import type { BusEvent, BusSubscriber } from '../../shared/realtime/eventBus';
import { listPushDeliveries } from '../notifications/notification.service';
import { createBoardBroadcaster } from './board.broadcaster';
import { SocketAccess } from './socket.access';
import { createConnectionHandler, MAX_MESSAGE_BYTES } from './socket.controller';
import {
  getDoctorChannel,
  getSessionChannel,
  getTicketChannel,
  getUserChannel,
} from './socket.channels';
import type { ClientSocket, SocketServer } from './socket.types';

interface SocketGateway extends BusSubscriber {
  close: () => void;
}

const SESSION_SWEEP_INTERVAL_MS = 5000;
/** A board that loses its network without a close frame notices within their sum. */
const HEARTBEAT_OPTIONS = { pingInterval: 15_000, pingTimeout: 10_000 };

/** Serves Socket.IO on `httpServer`, and turns bus events into events for this process's sockets. */
export function createSocketGateway(
  { db, logger }: ServerContext,
  httpServer: HttpServer,
): SocketGateway {
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    ...HEARTBEAT_OPTIONS,
  });
  const access = new SocketAccess(db, io);
  const broadcastBoard = createBoardBroadcaster(db, io);
  io.on('connection', createConnectionHandler(access, logger));

  const logFailure = (error: unknown): void =>
    logger.warn({ event: 'socket.delivery_failed', error }, 'Socket delivery failed');

  // Deliveries wait for earlier reviews, so a socket gets nothing that follows its loss of access.
  let pendingReview = Promise.resolve();
  const enqueueReview = (isAffected: (socket: ClientSocket) => boolean): void => {
    pendingReview = pendingReview.then(() => access.reviewSockets(isAffected));
  };
  const enqueueDelivery = (deliver: () => Promise<void>): void =>
    void pendingReview.then(deliver).catch(logFailure);

  async function reviewOutdatedSockets(): Promise<void> {
    const sockets = await access.findOutdatedSockets();
    if (sockets.size > 0) enqueueReview((socket) => sockets.has(socket));
  }
  const sweepTimer = setInterval(
    () => void reviewOutdatedSockets().catch(logFailure),
    SESSION_SWEEP_INTERVAL_MS,
  );

  async function deliverScheduleUpdate({
    clinicId,
    doctorId,
    scheduleId,
    version,
  }: BusEvent & { type: 'schedule' }): Promise<void> {
    const update = { scheduleId, version };
    const rooms = [getScheduleRoom(scheduleId), getClinicRoom(clinicId)];
    const doctorChannels = rooms.map((room) => getDoctorChannel(doctorId, room));
    io.to([...rooms, ...doctorChannels]).emit('schedule:update', update);
    io.to(getTicketChannel(clinicId)).emit('ticket:update', update);
    await broadcastBoard(clinicId, doctorId);
  }

  async function deliverNotification(id: string, userId: string): Promise<void> {
    const channel = getUserChannel(userId);
    if (!io.sockets.adapter.rooms.has(channel)) return;
    io.to(channel).emit('notification:created', { id });
    for (const { sessionId, notification } of await listPushDeliveries(db, id)) {
      io.to(getSessionChannel(sessionId)).emit('push:message', notification);
    }
  }

  async function broadcastAllBoards(): Promise<void> {
    for (const room of [...io.sockets.adapter.rooms.keys()]) {
      const [kind, clinicId, doctorId] = room.split(':');
      if (kind === 'board' && clinicId && doctorId) await broadcastBoard(clinicId, doctorId);
    }
  }

  return {
    onEvent: (event) => {
      switch (event.type) {
        case 'schedule':
          return enqueueDelivery(() => deliverScheduleUpdate(event));
        case 'notification':
          return enqueueDelivery(() => deliverNotification(event.id, event.userId));
        case 'user':
          return enqueueReview(({ data }) => data.session?.userId === event.userId);
        case 'clinic':
          return enqueueReview(({ data }) =>
            [...data.subscriptions.values()].some(({ clinicId }) => clinicId === event.clinicId),
          );
      }
    },
    onEventLoss: () => {
      enqueueReview(() => true);
      enqueueDelivery(broadcastAllBoards);
    },
    close: () => {
      clearInterval(sweepTimer);
      // Closing the transports, unlike a namespace disconnect, makes clients reconnect by themselves.
      io.engine.close();
    },
  };
}
