import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { connectClient } from '../src/shared/database/migrate';

const SOCKET_DIRECTORY = '/var/run/postgresql';

/** `DATABASE_URL`, or the dev database on the local server as the OS user. */
export function getLocalDatabaseUrl(): string {
  // Linux packages authenticate the OS user on the socket only; other installations use TCP.
  const query = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIRECTORY}` : '';
  return (
    process.env.DATABASE_URL || `postgresql://${userInfo().username}@localhost/turnwell_dev${query}`
  );
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).toString();
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  work: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  await work(client, new URL(databaseUrl).pathname.slice(1)).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, (client, name) =>
    client.query(`drop database ${pg.escapeIdentifier(name)} with (force)`),
  );
}

/** Creates an empty database on the server of `serverUrl`, and returns its address. */
export async function createTemporaryDatabase(serverUrl = getLocalDatabaseUrl()): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    serverUrl,
    `turnwell_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
