import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bindToClinic, createClinic } from '#support';
import { startDeployment } from '../support/deployment';
import { findPostgresProgram } from '../support/postgresPrograms';
import { readTables, runCommand } from './support';

/** An empty database on a new cluster, owned by a role with no other privilege. */
async function createHost(roleName) {
  const deployment = await startDeployment({ serverCount: 0 });
  const url = Object.assign(new URL(deployment.settings.DATABASE_URL), { username: roleName });
  await deployment.query(`create role ${roleName} login`);
  await deployment.query(`alter database ${url.pathname.slice(1)} owner to ${roleName}`);
  return {
    query: deployment.query,
    startServer: () => deployment.startServer(0, { DATABASE_URL: url.href }),
    runProgram: async (name, ...programArguments) => {
      const command = [findPostgresProgram(name), `--dbname=${url.href}`, ...programArguments];
      expect(await runCommand(command)).toMatchObject({ exitCode: 0, stderr: '' });
    },
  };
}

test('a dump restored on another cluster holds the same queue, which accepts further calls', async () => {
  const [source, target] = await Promise.all([
    createHost('source_owner'),
    createHost('target_owner'),
  ]);
  const clinic = await createClinic({ ...source, ...(await source.startServer()) });
  const schedule = await clinic.addSchedule();
  const schedulePath = `/schedules/${schedule.id}`;
  const [first, , third] = await clinic.addAppointments(schedule, [
    { name: 'José Müller', phone: '+94 77 123 4567', age: 0, hasArrived: true },
    { name: 'නිමල් පෙරේරා', note: "O'Brien \\N\nsecond line", hasArrived: true },
    { name: 'Οδυσσέας', hasArrived: true },
    { name: '李明' },
  ]);
  await clinic.owner.post(`${schedulePath}/call-next`, { expectedNowServingId: null });
  await clinic.owner.post(`/appointments/${third.id}/priority`, {
    priority: 'urgent',
    priorityReason: 'chest pain',
  });

  const directory = await mkdtemp(path.join(tmpdir(), 'turnwell-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'turnwell.dump');
  await source.runProgram('pg_dump', '--format=custom', `--file=${dumpPath}`);
  await target.runProgram('pg_restore', '--no-owner', '--single-transaction', dumpPath);
  expect(await readTables(target)).toEqual(await readTables(source));

  // The session token of the source works on the restored database.
  const owner = bindToClinic(await target.startServer(), clinic.owner, clinic.id);
  for (const resourcePath of [schedulePath, `/appointments/${third.id}`])
    expect(await owner.get(resourcePath)).toEqual(await clinic.owner.get(resourcePath));

  expect(
    await owner.post(`${schedulePath}/appointments`, { rows: [{ name: 'Zoë MÜLLER' }] }),
  ).toMatchObject({ created: [{ token: 5 }] });
  expect(await owner.get('/patients?search=muller')).toMatchObject({
    items: [{ name: 'José Müller' }, { name: 'Zoë MÜLLER' }],
  });
  expect(
    await owner.post(`${schedulePath}/call-next`, { expectedNowServingId: first.id }),
  ).toMatchObject({
    nowServingAppointment: { token: 3 },
    nextAppointment: { token: 2 },
  });
});
