import nodemailer from 'nodemailer';
import type { Config } from '../../config/env';
import {
  renderCodeMailHtml,
  renderCodeMailText,
  type CodeMailContent,
} from '../templates/codeMail';

export interface CodeMail extends Omit<CodeMailContent, 'link'> {
  email: string;
  /** The screen that accepts the code. */
  screenPath: string;
}

/** Short enough that a server which never answers gets its first retry within 15 s. */
const SMTP_TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 6000, socketTimeout: 30_000 };

export async function sendCodeMail(
  config: Config,
  { email, screenPath, ...mail }: CodeMail,
): Promise<void> {
  const link = `${config.PUBLIC_URL}${screenPath}?${new URLSearchParams({ email, code: mail.code })}`;
  const content = { ...mail, link };
  await nodemailer.createTransport({ url: config.SMTP_URL, ...SMTP_TIMEOUTS }).sendMail({
    from: config.MAIL_FROM,
    to: { name: '', address: email },
    subject: mail.subject,
    text: renderCodeMailText(content),
    html: renderCodeMailHtml(content),
  });
}
