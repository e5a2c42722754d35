import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from '../../dev/localDatabase';
import { startMailCatcher } from '../../dev/mailCatcher';

const MAIL_TIMEOUT_MS = 20_000;

/** A temporary database and an SMTP catcher, with the `settings` that point a server at them. */
export async function createTestEnvironment(postgresUrl?) {
  const databaseUrl = await createTemporaryDatabase(postgresUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  // Dropping or restarting the database ends idle connections.
  pool.on('error', () => undefined);
  const mails = [];
  const mailCatcher = await startMailCatcher((mail) => mails.push(mail));

  return {
    settings: { DATABASE_URL: databaseUrl, SMTP_URL: mailCatcher.url },
    mails,
    mailCatcher,
    query: async (text, values?) => (await pool.query(text, values)).rows,
    /** Removes and returns the oldest mail to `email`, with its `code` and `link`. */
    waitForMail: async (email) => {
      for (const deadline = Date.now() + MAIL_TIMEOUT_MS; Date.now() < deadline; await delay(25)) {
        const index = mails.findIndex(({ recipients }) => recipients.includes(email));
        if (index < 0) continue;
        const [mail] = mails.splice(index, 1);
        return {
          ...mail,
          code: /Your code: (\S+)/.exec(mail.text)[1],
          link: /^http\S+/m.exec(mail.text)[0],
        };
      }
      throw new Error(`No mail to ${email} within ${MAIL_TIMEOUT_MS} ms`);
    },
    dispose: async () => {
      await Promise.all([pool.end(), mailCatcher.stop()]);
      await dropDatabase(databaseUrl);
    },
  };
}
