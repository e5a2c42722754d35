import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bindToClinic, signIn } from '#support';
import { LOCAL_SETTINGS } from '../../dev/serverProcess';
import journal from '../../migrations/meta/_journal.json';
import { MIGRATIONS_DIRECTORY } from '../../src/config/paths';
import { migrateDatabase } from '../../src/shared/database/migrate';
import { startDeployment } from '../support/deployment';
import { createEnvironment, expectOneLineFailure, readTables, runCommand } from './support';

/** One file per migration, with rows as that version's server wrote them. Never edit a released one. */
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

/** Applies the first `version` migrations, each followed by its fixture. */
async function loadSchemaVersion({ settings, query }, version) {
  const directory = await mkdtemp(path.join(tmpdir(), 'turnwell-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  for (const { idx, tag } of journal.entries.slice(0, version)) {
    const entries = journal.entries.slice(0, idx + 1);
    await writeFile(
      path.join(directory, 'meta/_journal.json'),
      JSON.stringify({ ...journal, entries }),
    );
    await migrateDatabase(settings.DATABASE_URL, directory);
    await query(await readFile(path.join(FIXTURE_DIRECTORY, `${tag}.sql`), 'utf8'));
  }
}

async function expectFixtureQueue(server) {
  const account = await signIn(server, 'olivia@clinic.example');
  const { memberships } = await account.api.get('/me');
  const owner = bindToClinic(server, account, memberships[0].clinicId);
  const schedulePath = '/schedules/00000000-0000-4000-8000-000000000004';

  const { schedule, appointments } = await owner.get(schedulePath);
  expect(schedule).toMatchObject({
    doctorName: 'Dr Anika Rao',
    status: 'running',
    bookedCount: 3,
    nowServingToken: 1,
  });
  expect(appointments).toMatchObject([
    {
      token: 1,
      status: 'in_consultation',
      patient: { name: 'José Müller', phone: '+94 77 123 4567', sex: 'male' },
    },
    { token: 3, status: 'arrived', priority: 'urgent', priorityReason: 'chest pain' },
    { token: 2, status: 'booked', note: 'Follow-up', patient: { name: 'නිමල් පෙරේරා' } },
  ]);
  expect((await owner.get(`/appointments/${appointments[0].id}`)).events).toMatchObject(
    ['booked', 'arrived', 'in_consultation'].map((toStatus) => ({
      toStatus,
      byDisplayName: 'Olivia Perera',
    })),
  );
  expect(await owner.get('/patients?search=muller')).toMatchObject({
    items: [{ name: 'José Müller' }],
  });
  expect(await account.api.get('/notifications')).toMatchObject({ unreadCount: 1 });
  expect(await account.api.get(`/public/tickets/${appointments[1].ticketCode}`)).toMatchObject({
    token: 3,
    estimate: { expectedAt: expect.any(String) },
  });

  expect(
    await owner.post(`${schedulePath}/call-next`, { expectedNowServingId: appointments[0].id }),
  ).toMatchObject({ nowServingAppointment: { token: 3 } });
  expect(
    await owner.post(`${schedulePath}/appointments`, { rows: [{ name: 'Mei Chen' }] }),
  ).toMatchObject({ created: [{ token: 4 }] });
}

test('every migration has a fixture', async () => {
  expect((await readdir(FIXTURE_DIRECTORY)).sort()).toEqual(
    journal.entries.map(({ tag }) => `${tag}.sql`),
  );
});

test.for(journal.entries)('data written under $tag reads whole', async ({ idx }) => {
  const deployment = await startDeployment({ serverCount: 0 });
  await loadSchemaVersion(deployment, idx + 1);
  const tablesBefore = await readTables(deployment);

  const server = await deployment.startServer(0);

  const tablesAfter = await readTables(deployment);
  for (const [name, rows] of Object.entries(tablesBefore)) {
    expect(rows, `fixture rows of ${name}`).not.toHaveLength(0);
    expect(tablesAfter[name], name).toMatchObject(rows);
  }
  await expectFixtureQueue(server);
});

test('a server refuses a database that is newer than itself', async () => {
  const { settings, query } = await createEnvironment();
  await migrateDatabase(settings.DATABASE_URL);
  await query(`insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'later release', max(created_at) + 1 from drizzle.__drizzle_migrations`);

  const version = journal.entries.length;
  await expectOneLineFailure(
    runCommand(['npm', 'start', '--silent'], { ...LOCAL_SETTINGS, ...settings }),
    `DATABASE_URL has schema version ${version + 1}, newer than this server's ${version}`,
  );
});
