import { networkInterfaces } from 'node:os';
import { parseConfig } from '../src/config/env';
import { startServer } from '../src/server';
import { createLogger } from '../src/shared/logger';
import { runEntryPoint } from '../src/shared/startup';
import { seedDemoClinic } from './demo/seedDemoClinic';
import { runExpoDevServer } from './expoProcess';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { LOCAL_SETTINGS } from './serverProcess';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const API_PORT = 3000;
const EXPO_PORT = 8081;

function printMail({ recipients, subject, text }: CaughtMail): void {
  console.info(`\nMail to ${recipients.join(', ')}: ${subject}\n\n${text}`);
}

function listLanAddresses(): string[] {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

// `.env` is not read: it names the production database, which must not get the demo logins.
await runEntryPoint(async () => {
  const appUrls = [...listLanAddresses(), 'localhost'].map((host) => `http://${host}:${EXPO_PORT}`);
  const mailCatcher = await startMailCatcher(printMail);
  const config = parseConfig({
    ...LOCAL_SETTINGS,
    DATABASE_URL: getLocalDatabaseUrl(),
    SMTP_URL: mailCatcher.url,
    // A phone on the same network must reach the API and the links in mails and tickets.
    HOST: '0.0.0.0',
    PORT: String(API_PORT),
    PUBLIC_URL: appUrls[0],
    ALLOWED_ORIGINS: [...appUrls, `http://127.0.0.1:${EXPO_PORT}`].join(),
  });

  await createDatabaseIfMissing(config.DATABASE_URL);
  const server = await startServer(config, createLogger());
  await seedDemoClinic(server.context);

  const logins = Object.entries(TEST_LOGINS).map(([role, { email }]) => `${email} (${role})`);
  console.info(`
App       ${appUrls.toReversed().join('  ')}
API       http://localhost:${API_PORT}/api
Mail      printed here as it arrives
Sign in   ${logins.join(', ')}
Password  ${TEST_PASSWORD}
`);

  const exitCode = await runExpoDevServer(EXPO_PORT, process.argv.slice(2));
  await server.stop();
  process.exit(exitCode);
});
