import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender.ts';

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpOptions {
  url: string;
  from: string;
}

export function createSmtpMailSender({ url, from }: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    // Without it, nodemailer sends in plaintext to a server that offers no STARTTLS.
    requireTLS: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      // An address object is never split into several recipients, as a string would be.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
