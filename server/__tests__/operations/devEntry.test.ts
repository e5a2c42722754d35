import { test } from 'vitest';
import { expectOneLineFailure, runCommand } from './support';

test('npm run dev names DATABASE_URL and fails when the database is unreachable', async () => {
  // The directory holds no PostgreSQL socket.
  const DATABASE_URL = `postgresql://localhost/turnwell?host=${import.meta.dirname}`;
  await expectOneLineFailure(
    runCommand(['npm', 'run', '--silent', 'dev'], { DATABASE_URL }),
    /^Cannot connect to PostgreSQL.*DATABASE_URL/,
  );
});
