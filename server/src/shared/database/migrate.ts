import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../../config/paths';
import { StartupError } from '../startup';
import { CONNECTION_TIMEOUTS } from './connection';
import { getRootCause } from './errors';

/** Connects one client with no query timeout. */
export async function connectClient(connectionString: string): Promise<pg.Client> {
  try {
    const { connectionTimeoutMillis } = CONNECTION_TIMEOUTS;
    const client = new pg.Client({ connectionString, connectionTimeoutMillis });
    // A lost connection also rejects the running query, which reports it.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL. Start it, or set DATABASE_URL (${String(getRootCause(error))})`,
    );
  }
}

async function assertSchemaIsKnown(client: pg.Client, migrationsFolder: string): Promise<void> {
  const knownVersion = readMigrationFiles({ migrationsFolder }).length;
  const { rowCount: storedVersion } = await client.query(
    'select from drizzle.__drizzle_migrations',
  );
  if (storedVersion && storedVersion > knownVersion) {
    throw new StartupError(
      `The database at DATABASE_URL has schema version ${storedVersion}, newer than this server's ${knownVersion}. Upgrade the server.`,
    );
  }
}

/** Applies pending migrations. Concurrent callers wait on an advisory lock, so each runs once. */
export async function migrateDatabase(
  connectionString: string,
  migrationsFolder = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = await connectClient(connectionString);
  try {
    await client.query(`select pg_advisory_lock(hashtext('turnwell.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await assertSchemaIsKnown(client, migrationsFolder);
    await runMigrations({ connectionString, logger: new Logger(() => () => undefined) });
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      `Cannot migrate the database at DATABASE_URL (${String(getRootCause(error))})`,
    );
  } finally {
    await client.end();
  }
}
