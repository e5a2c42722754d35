import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createAccount, createApiClient } from '#support';
import { measureDuration } from '../../dev/measureDuration';
import { startListening } from '../../src/shared/http/listener';
import { checkDeadline, expectServersRunning, IS_FULL_RUN, startDeployment } from './support';

/** Starts a server and a reset mail whose SMTP connection waits until it is forwarded or closed. */
async function startPendingMail(deployment) {
  const relay = createServer();
  const port = await startListening(relay, '127.0.0.1', 0);
  onTestFinished(() => void relay.close());
  const forwardConnection = (socket) =>
    pipeline(socket, connect(deployment.mailCatcher.port, '127.0.0.1'), socket, () =>
      socket.destroy(),
    );

  const server = await deployment.startServer(0, { SMTP_URL: `smtp://127.0.0.1:${port}` });
  const { email, api } = await createAccount(deployment);
  const [[socket]] = await Promise.all([
    once(relay, 'connection'),
    api.post('/auth/password-reset', { email }),
  ]);
  relay.on('connection', forwardConnection);

  return {
    server,
    acceptMail: async () => {
      forwardConnection(socket);
      await expect.poll(() => deployment.mails).toHaveLength(1);
    },
    refuseMail: async () => {
      socket.end('421 Service not available\r\n');
      await expect.poll(() => server.logLines.join()).toContain('"job.failed"');
    },
    expectUsableMail: async () => {
      const { code } = await deployment.waitForMail(email);
      const body = { email, code, password: 'a replacement password' };
      expect(
        await createApiClient(deployment.url).send(
          'POST',
          '/api/auth/password-reset/confirm',
          body,
        ),
      ).toMatchObject({ status: 200 });
    },
  };
}

/** The full run waits for the job's lease to expire; the short form backdates it. */
async function waitForMailJob({ query }) {
  if (!IS_FULL_RUN)
    await query(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
    );
  const durationMs = await measureDuration(() =>
    expect
      .poll(
        () => query(`select from graphile_worker.jobs where task_identifier = 'send_reset_mail'`),
        { timeout: IS_FULL_RUN ? 120_000 : 30_000 },
      )
      .toEqual([]),
  );
  checkDeadline('Abandoned mail job finished', [durationMs], 90_000);
}

test.for([
  { smtpOutcome: 'refuseMail', expectedMailCount: 1 },
  // The job's completion cannot be saved, so the job runs again.
  { smtpOutcome: 'acceptMail', expectedMailCount: 2 },
])(
  'a mail job that ends in $smtpOutcome while PostgreSQL is down delivers a usable code',
  async ({ smtpOutcome, expectedMailCount }) => {
    const deployment = await startDeployment({ serverCount: 0 });
    const pendingMail = await startPendingMail(deployment);

    await deployment.cluster.stop('immediate');
    await pendingMail[smtpOutcome]();
    await expect.poll(() => pendingMail.server.logLines.join()).toContain('"job.result_lost"');
    await deployment.cluster.start();

    await waitForMailJob(deployment);
    expectServersRunning(deployment);
    expect(deployment.mails).toHaveLength(expectedMailCount);
    await pendingMail.expectUsableMail();
  },
);

test('another server sends the mail of a killed worker', async () => {
  const deployment = await startDeployment({ serverCount: 0 });
  const { server, expectUsableMail } = await startPendingMail(deployment);

  await server.stop('SIGKILL');
  await deployment.startServer(0);

  await waitForMailJob(deployment);
  expect(deployment.mails).toHaveLength(1);
  await expectUsableMail();
});
