import { DomainError, type RoomRequest } from '@turnwell/domain';
import pLimit from 'p-limit';
import type { Database } from '../../shared/database/connection';
import { listSessionStates } from '../auth/session.service';
import { authorizeRoom } from './room.authorization';
import { getSessionChannel, getUserChannel } from './socket.channels';
import type { ClientSocket, RoomGrant, SocketServer } from './socket.types';

/** Leaves most of the connection pool to requests while every socket is checked. */
const REVIEW_CONCURRENCY = 4;

/** Makes the socket's Socket.IO rooms match its session and subscriptions. */
function syncChannels(socket: ClientSocket): void {
  if (!socket.connected) return;
  const { session, subscriptions } = socket.data;
  const channels = [socket.id, ...[...subscriptions.values()].map(({ channel }) => channel)];
  if (session) channels.push(getUserChannel(session.userId), getSessionChannel(session.id));
  for (const channel of socket.rooms) if (!channels.includes(channel)) void socket.leave(channel);
  void socket.join(channels);
}

/** Grants rooms to this process's sockets, and withdraws them when access changes. */
export class SocketAccess {
  private reviewCount = 0;

  constructor(
    private readonly db: Database,
    private readonly io: SocketServer,
  ) {}

  async authenticateSocket(socket: ClientSocket): Promise<void> {
    await this.applyLatest(
      socket,
      () => listSessionStates(this.db, [socket.data.sessionToken]),
      ([session = null]) => {
        if (socket.data.session && !session) socket.emit('session:ended');
        socket.data.session = session;
      },
    );
  }

  async joinRoom(socket: ClientSocket, request: RoomRequest): Promise<void> {
    await this.applyLatest(
      socket,
      () => authorizeRoom(this.db, socket.data.sessionToken, request),
      (grant) => socket.data.subscriptions.set(request.room, { ...request, ...grant }),
    );
  }

  leaveRoom(socket: ClientSocket, room: string): void {
    socket.data.subscriptions.delete(room);
    syncChannels(socket);
  }

  /** Authorizes the affected sockets again, then tells them to refetch. */
  async reviewSockets(isAffected: (socket: ClientSocket) => boolean): Promise<void> {
    this.reviewCount++;
    const grants = new Map<string, Promise<RoomGrant>>();
    await pLimit(REVIEW_CONCURRENCY).map(this.listSockets().filter(isAffected), (socket) =>
      // A socket that cannot be checked is closed; its client reconnects and asks again.
      this.reviewSocket(socket, grants).catch(() => socket.conn.close()),
    );
  }

  /** Sockets whose session expired, or whose memberships changed without an event. */
  async findOutdatedSockets(): Promise<Set<ClientSocket>> {
    const sockets = this.listSockets().filter(({ data }) => data.session);
    const sessionTokens = sockets.map(({ data }) => data.sessionToken);
    const sessions = await listSessionStates(this.db, sessionTokens);
    const keysBySessionId = new Map(sessions.map(({ id, membershipKey }) => [id, membershipKey]));
    return new Set(
      sockets.filter(
        ({ data: { session } }) =>
          session && session.membershipKey !== keysBySessionId.get(session.id),
      ),
    );
  }

  private listSockets(): ClientSocket[] {
    return [...this.io.sockets.sockets.values()];
  }

  /** Repeats `read` if a review started meanwhile: that review could not see this socket's new access. */
  private async applyLatest<Result>(
    socket: ClientSocket,
    read: () => Promise<Result>,
    apply: (result: Result) => void,
  ): Promise<void> {
    const { reviewCount } = this;
    const result = await read();
    if (reviewCount !== this.reviewCount) return this.applyLatest(socket, read, apply);
    apply(result);
    syncChannels(socket);
  }

  /** `grants` shares one check between sockets with the same credentials and room. */
  private async reviewSocket(
    socket: ClientSocket,
    grants: Map<string, Promise<RoomGrant>>,
  ): Promise<void> {
    await this.authenticateSocket(socket);
    const { sessionToken, subscriptions } = socket.data;
    for (const subscription of [...subscriptions.values()]) {
      const { room, displayKey } = subscription;
      const key = JSON.stringify([sessionToken, room, displayKey]);
      if (!grants.has(key)) grants.set(key, authorizeRoom(this.db, sessionToken, subscription));
      try {
        Object.assign(subscription, await grants.get(key));
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        // The client may have left the room, or joined it with a new key, during the check.
        if (subscriptions.get(room) !== subscription) continue;
        subscriptions.delete(room);
        socket.emit('room:revoked', { room, code: error.code });
      }
    }
    syncChannels(socket);
    socket.emit('data:stale');
  }
}
