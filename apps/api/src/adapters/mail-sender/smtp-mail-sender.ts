import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender.ts';

/** Shorter than the app's request timeout, so that the app receives the error code. */
const SEND_TIMEOUT_MS = 12_000;

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailSender({
  url,
  from,
  timeoutMs = SEND_TIMEOUT_MS,
}: SmtpOptions): MailSender {
  // Without requireTLS, nodemailer sends in plaintext to a server that offers no STARTTLS.
  const transport = createTransport({ url, requireTLS: true });

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({
        from,
        // An address object is never split into several recipients, as a string would be.
        to: { name: '', address: to },
        subject,
        text,
        // The transport's timeout options start again with each SMTP command.
        signal: AbortSignal.timeout(timeoutMs),
      });
    },
  };
}
