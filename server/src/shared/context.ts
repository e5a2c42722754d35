import type { Membership } from '@turnwell/domain';
import type { QueueChange } from '@turnwell/domain/queue';
import type { Config } from '../config/env';
import type { Database, PooledDatabase } from './database/connection';
import type { Logger } from './logger';
import type { BusEvent } from './realtime/eventBus';

/** Who performs a write. `userId` is null for the system. */
export interface Actor extends Pick<Membership, 'clinicId' | 'role' | 'doctorId'> {
  userId: string | null;
}

export interface Member extends Actor {
  userId: string;
  timezone: string;
}

export interface Session {
  id: string;
  userId: string;
  /** False for an account with no active membership and no right to create a clinic. */
  hasAccess: boolean;
  /** The active membership in the clinic that the request names. */
  member: Member | null;
}

export interface ServerContext {
  config: Config;
  db: PooledDatabase;
  logger: Logger;
  /** Call only after the commit. */
  publishEvents: (events: BusEvent[]) => void;
  /** Runs inside the transaction that saves `changes`. */
  writeQueueNotifications: (
    db: Database,
    actor: Actor,
    changes: QueueChange[],
  ) => Promise<BusEvent[]>;
}

export interface VisitorScope extends ServerContext {
  session: Session | null;
}

export interface UserScope extends ServerContext {
  session: Session;
}

export interface ActorScope extends ServerContext {
  member: Actor;
}

export interface ClinicScope extends ServerContext {
  member: Member;
}
