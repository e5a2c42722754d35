import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import promptPassword from '@inquirer/password';
import { ownerAccountSchema, type OwnerAccountInput } from '@turnwell/domain/inputs';
import { parseDatabaseUrl, readEnvironment } from './config/env';
import { createOwnerAccount } from './modules/auth/account.service';
import { openDatabase } from './shared/database/connection';
import { migrateDatabase } from './shared/database/migrate';
import { createLogger } from './shared/logger';
import { runEntryPoint, StartupError } from './shared/startup';

const USAGE = 'Usage: npm run owner:create -- --email E --name N [--password-stdin]';

async function readAccountInput(): Promise<OwnerAccountInput> {
  const { values, positionals } = parseArgs({
    strict: false,
    options: {
      email: { type: 'string' },
      name: { type: 'string' },
      'password-stdin': { type: 'boolean' },
    },
  });
  const { email, name, 'password-stdin': isPasswordOnStdin, ...unknownOptions } = values;
  if (!email || !name || positionals.length + Object.keys(unknownOptions).length > 0)
    throw new StartupError(USAGE);
  if (!isPasswordOnStdin && !process.stdin.isTTY) {
    throw new StartupError('Standard input is not a terminal; pass --password-stdin');
  }

  const password = isPasswordOnStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : await promptPassword({ message: 'Password', mask: true });
  const result = ownerAccountSchema.safeParse({ email, name, password });
  if (!result.success)
    throw new StartupError(result.error.issues.map(({ message }) => message).join('; '));
  return result.data;
}

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(readEnvironment());
  const input = await readAccountInput();
  await migrateDatabase(databaseUrl);
  const db = openDatabase(databaseUrl, createLogger());
  const { isNew } = await createOwnerAccount(db, input);
  await db.$client.end();
  console.info(
    isNew
      ? `Created ${input.email}. Sign in to create a clinic.`
      : `${input.email} already exists and may now create clinics. Its password is unchanged.`,
  );
});
