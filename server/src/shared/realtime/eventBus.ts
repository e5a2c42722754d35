import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Schedule, ScheduleUpdate } from '@turnwell/domain';
import pg from 'pg';
import { CONNECTION_TIMEOUTS } from '../database/connection';
import type { Logger } from '../logger';

/** What server processes tell each other. Events hold ids only. */
export type BusEvent =
  | ({ type: 'schedule'; clinicId: string; doctorId: string } & ScheduleUpdate)
  | { type: 'notification'; id: string; userId: string }
  /** The clinic's settings, doctors or display key changed. */
  | { type: 'clinic'; clinicId: string }
  /** The user's sessions or memberships changed. */
  | { type: 'user'; userId: string };

export interface BusSubscriber {
  onEvent: (event: BusEvent) => void;
  /** Events may have been lost: this connection was down, or another process's ended. */
  onEventLoss: () => void;
}

const CHANNEL = 'turnwell_events';
/** The pause after a NOTIFY statement. Under load, the events of one pause share the next. */
const FLUSH_INTERVAL_MS = 10;
const RECONNECT_DELAY_MS = 500;
/**
 * Their sum is below the pool's query timeout, so a stall that leaves a commit's outcome unknown
 * also resets this connection, which makes sockets refetch.
 */
const HEARTBEAT_INTERVAL_MS = 500;
const QUERY_TIMEOUT_MS = 3000;

export function createScheduleEvent({
  id,
  clinicId,
  doctorId,
  version,
}: Pick<Schedule, 'id' | 'clinicId' | 'doctorId' | 'version'>): BusEvent {
  return { type: 'schedule', clinicId, doctorId, scheduleId: id, version };
}

/** Delivers each published event to every process, this one included, over LISTEN and NOTIFY. */
export class EventBus {
  private client: pg.Client | null = null;
  private readonly pendingEvents: BusEvent[] = [];
  private activeFlush: Promise<void> | null = null;
  /** The PostgreSQL backend of each server process's LISTEN connection. */
  private peerProcessIds = new Set<number>();
  private heartbeatTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly connectionString: string,
    private readonly logger: Logger,
  ) {}

  async start(subscriber: BusSubscriber): Promise<void> {
    await this.connect(subscriber);
    this.heartbeatTimer = setInterval(
      () => void this.checkPeers(subscriber),
      HEARTBEAT_INTERVAL_MS,
    );
    void this.maintainConnection(subscriber);
  }

  publish(events: BusEvent[]): void {
    this.pendingEvents.push(...events);
    if (this.client) this.activeFlush ??= this.flushEvents(this.client);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.heartbeatTimer);
    await this.activeFlush;
    await this.client?.end();
  }

  private async connect(subscriber: BusSubscriber): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      ...CONNECTION_TIMEOUTS,
      query_timeout: QUERY_TIMEOUT_MS,
      pipeline: true,
    });
    client.on('error', (error) => this.closeBrokenClient(client, error));
    client.on('notification', ({ processId, payload = '' }) => {
      this.peerProcessIds.add(processId);
      subscriber.onEvent(JSON.parse(payload));
    });
    try {
      await client.connect();
      await client.query(`set application_name = ${CHANNEL}; listen ${CHANNEL}`);
    } catch (error) {
      this.closeBrokenClient(client, error);
      throw error;
    }
    if (this.isStopped) await client.end();
    else this.client = client;
  }

  private async maintainConnection(subscriber: BusSubscriber): Promise<void> {
    while (!this.isStopped) {
      if (this.client) await once(this.client, 'end').catch(() => undefined);
      this.client = null;
      if (this.isStopped) return;
      try {
        await this.connect(subscriber);
        this.publish([]);
        subscriber.onEventLoss();
      } catch {
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  /**
   * A process that dies between a commit and its NOTIFY never publishes that event, so a missing
   * peer counts as event loss. The query also detects a connection that died without closing.
   */
  private async checkPeers(subscriber: BusSubscriber): Promise<void> {
    const { client } = this;
    if (!client) return;
    const previousIds = [...this.peerProcessIds];
    try {
      const { rows } = await client.query<{ pid: number }>({
        name: 'select_peers',
        text: `select pid from pg_stat_activity
          where datname = current_database() and application_name = '${CHANNEL}'`,
      });
      this.peerProcessIds = new Set(rows.map(({ pid }) => pid));
      if (previousIds.some((id) => !this.peerProcessIds.has(id))) subscriber.onEventLoss();
    } catch (error) {
      this.closeBrokenClient(client, error);
    }
  }

  /** After a failure, the events stay pending. */
  private async flushEvents(client: pg.Client): Promise<void> {
    try {
      do {
        const payloads = this.pendingEvents.map((event) => JSON.stringify(event));
        await client.query({
          name: 'publish_events',
          text: `select count(pg_notify('${CHANNEL}', payload)) from unnest($1::text[]) payload`,
          values: [payloads],
        });
        this.pendingEvents.splice(0, payloads.length);
        await delay(FLUSH_INTERVAL_MS);
      } while (this.pendingEvents.length > 0);
    } catch (error) {
      this.closeBrokenClient(client, error);
    } finally {
      this.activeFlush = null;
    }
  }

  private closeBrokenClient(client: pg.Client, error: unknown): void {
    if (client === this.client)
      this.logger.warn({ event: 'bus.disconnected', error }, 'LISTEN connection lost');
    client.connection.stream.destroy();
  }
}
