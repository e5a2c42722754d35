import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

interface MailCatcher {
  url: string;
  port: number;
  stop: () => Promise<void>;
}

/** An SMTP server on the loopback interface that hands each message to `onMail`. */
export async function startMailCatcher(
  onMail: (mail: CaughtMail) => void,
  requestedPort = 0,
): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        onMail({
          recipients: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
