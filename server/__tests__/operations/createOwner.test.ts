import { expect, test } from 'vitest';
import { PASSWORD, signIn } from '#support';
import { startDeployment } from '../support/deployment';
import { createEnvironment, expectOneLineFailure, runCommand, startCommand } from './support';

const EMAIL = 'olivia@clinic.example';
const COMMAND = ['npm', 'run', '--silent', 'owner:create', '--'];
const ACCOUNT_ARGUMENTS = ['--email', EMAIL, '--name', 'Olivia'];
const STDIN_ARGUMENTS = [...ACCOUNT_ARGUMENTS, '--password-stdin'];

async function readAccount(deployment) {
  const { api } = await signIn(await deployment.startServer(0), EMAIL);
  return api.get('/me');
}

test.for(['', '\n', '\r\n'])(
  'creates an owner in an empty database from stdin ending in %j',
  async (lineEnding) => {
    const deployment = await startDeployment({ serverCount: 0 });
    const result = await runCommand(
      [
        ...COMMAND,
        '--email',
        ' Olivia@Clinic.example',
        '--name',
        'Olivia Perera',
        '--password-stdin',
      ],
      deployment.settings,
      PASSWORD + lineEnding,
    );

    expect(result).toEqual({
      exitCode: 0,
      stdout: `Created ${EMAIL}. Sign in to create a clinic.\n`,
      stderr: '',
    });
    expect(await readAccount(deployment)).toMatchObject({
      user: { email: EMAIL, displayName: 'Olivia Perera', canCreateClinic: true },
      memberships: [],
    });
  },
);

// util-linux's `script` provides the pseudo-terminal.
test.runIf(process.platform === 'linux')(
  'prompts on a terminal without echoing the password',
  async () => {
    const deployment = await startDeployment({ serverCount: 0 });
    const { child, output, result } = startCommand(
      [
        'script',
        '--quiet',
        '--return',
        '--command',
        [...COMMAND, ...ACCOUNT_ARGUMENTS].join(' '),
        '/dev/null',
      ],
      { ...deployment.settings, SHELL: '/bin/sh' },
    );
    await expect.poll(() => output.stdout, { timeout: 40_000 }).toContain('Password');
    child.stdin.write(PASSWORD);
    await expect.poll(() => output.stdout).toContain('*'.repeat(PASSWORD.length));
    child.stdin.write('\r');

    expect(await result).toMatchObject({
      exitCode: 0,
      stdout: expect.not.stringContaining(PASSWORD),
    });
    expect(await readAccount(deployment)).toMatchObject({ user: { canCreateClinic: true } });
  },
);

test('an existing account gains the right to create clinics and keeps its password', async () => {
  const deployment = await startDeployment({ serverCount: 0 });
  const createOwner = (password) =>
    runCommand([...COMMAND, ...STDIN_ARGUMENTS], deployment.settings, password);
  await createOwner(PASSWORD);
  await deployment.query('update users set can_create_clinic = false');

  expect((await createOwner('a different password')).stdout).toContain('password is unchanged');
  expect(await readAccount(deployment)).toMatchObject({ user: { canCreateClinic: true } });
});

test.for([
  [['--email', EMAIL], /^Usage: /],
  [[...ACCOUNT_ARGUMENTS, '--password', PASSWORD], /^Usage: /],
  [ACCOUNT_ARGUMENTS, /not a terminal; pass --password-stdin/],
  [STDIN_ARGUMENTS, /^Password needs at least 10 characters$/, 'short'],
  [[...STDIN_ARGUMENTS, '--email', 'olivia'], /valid e-mail address/, PASSWORD],
])('refuses %j in one line', async ([commandArguments, pattern, input]) => {
  const { settings } = await createEnvironment();
  await expectOneLineFailure(
    runCommand([...COMMAND, ...commandArguments], settings, input),
    pattern,
  );
});

test('names a missing DATABASE_URL', async () => {
  await expectOneLineFailure(
    runCommand([...COMMAND, ...STDIN_ARGUMENTS], { DATABASE_URL: '' }),
    /^Invalid settings: DATABASE_URL is required$/,
  );
});
