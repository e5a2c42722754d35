import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { LOCAL_SETTINGS } from '../../dev/serverProcess';
import { parseConfig } from '../../src/config/env';
import { startPostgresCluster } from '../support/postgresCluster';
import { createEnvironment, expectOneLineFailure, runCommand, startCommand } from './support';

const START_COMMAND = ['npm', 'start', '--silent'];
/** Only parsed; no test connects to these addresses. */
const VALID_SETTINGS = {
  ...LOCAL_SETTINGS,
  DATABASE_URL: 'postgresql://turnwell@database.invalid/turnwell',
  SMTP_URL: 'smtp://mail.invalid',
};

const runServer = (settings) => runCommand(START_COMMAND, { ...LOCAL_SETTINGS, ...settings });

test.for([
  ['DATABASE_URL', ' '],
  ['DATABASE_URL', 'mysql://localhost/turnwell'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['SMTP_URL', 'smtps://user:pass/word@mail.example.org'],
  ['MAIL_FROM', 'Turnwell'],
  ['PUBLIC_URL', 'queue.example.org'],
  ['PUBLIC_URL', 'https://queue example.org'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'yes'],
  ['ALLOWED_ORIGINS', '*'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('%s=%j is refused by name', ([name, value]) => {
  expect(() => parseConfig({ ...VALID_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^Invalid settings: ${name} (must|is required)[^;]*$`),
  );
});

test.for([
  ['PUBLIC_URL', ' http://192.168.1.20:3000/ ', 'http://192.168.1.20:3000'],
  ['SMTP_URL', 'smtps://a%40b.example:p%2Fw@mail:465', 'smtps://a%40b.example:p%2Fw@mail:465'],
  [
    'ALLOWED_ORIGINS',
    'https://A.example/, http://localhost:8081,',
    ['https://a.example', 'http://localhost:8081'],
  ],
  ['TRUST_PROXY', 'true', 1],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ['PORT', '', 3000],
])('%s=%j reads as %j', ([name, value, expectedValue]) => {
  expect(parseConfig({ ...VALID_SETTINGS, [name]: value })[name]).toEqual(expectedValue);
});

test('npm start names every bad setting in one line', async () => {
  await expectOneLineFailure(
    runServer({ DATABASE_URL: '', SMTP_URL: '', PORT: 'eighty' }),
    /^Invalid settings: DATABASE_URL is required; SMTP_URL is required; PORT must be an integer/,
  );
});

test('npm start names DATABASE_URL, but not its password, when the database is unusable', async () => {
  const cluster = await startPostgresCluster();
  const { settings, query } = await createEnvironment(cluster.url);
  await query('create role unprivileged login');
  await query(`create database ascii_text template template0 encoding 'SQL_ASCII'`);

  async function expectDatabaseFailure(urlParts, cause) {
    const url = Object.assign(new URL(settings.DATABASE_URL), { password: 'secret', ...urlParts });
    const result = runServer({ ...settings, DATABASE_URL: url.href });
    await expectOneLineFailure(result, new RegExp(`DATABASE_URL.*${cause}`));
    expect(JSON.stringify(await result)).not.toContain('secret');
  }

  await expectDatabaseFailure({ pathname: 'missing' }, 'database "missing" does not exist');
  await expectDatabaseFailure({ username: 'unprivileged' }, 'permission denied');
  await expectDatabaseFailure({ pathname: 'ascii_text' }, 'SQL_ASCII');
  await cluster.stop('fast');
  await expectDatabaseFailure({}, 'ENOENT').finally(cluster.start);
});

test('npm start names PORT when it is in use', async () => {
  const { settings, mailCatcher } = await createEnvironment();
  await expectOneLineFailure(
    runServer({ ...settings, PORT: mailCatcher.port }),
    new RegExp(`PORT ${mailCatcher.port} .*EADDRINUSE`),
  );
});

test('SIGTERM sent to npm start stops the server', async () => {
  const { settings } = await createEnvironment();
  const { child, output } = startCommand(START_COMMAND, { ...LOCAL_SETTINGS, ...settings });
  await expect.poll(() => output.stdout, { timeout: 40_000 }).toContain('"server.started"');
  const { pid, port } = JSON.parse(output.stdout.split('\n')[0]);
  onTestFinished(() => void (child.exitCode === 0 || process.kill(pid)));
  expect((await fetch(`http://127.0.0.1:${port}/api/health`)).status).toBe(200);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});
