import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailSender } from './smtp-mail-sender.ts';

const MAIL = { to: 'member@example.com', subject: 'Your code', text: '123456' };

async function startSmtpServer(options = {}) {
  const deliveries = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    logger: false,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, isSecure: session.secure, message: await text(stream) });
      callback();
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());

  // The test server's certificate is self-signed.
  const url = `smtp://127.0.0.1:${listener.address().port}?tls.rejectUnauthorized=false`;
  return { deliveries, mailSender: createSmtpMailSender({ url, from: 'app@example.com' }) };
}

describe('the SMTP mail sender', () => {
  it('delivers the mail over TLS', async () => {
    const { mailSender, deliveries } = await startSmtpServer();

    await mailSender.sendMail(MAIL);

    expect(deliveries).toEqual([
      {
        recipients: ['member@example.com'],
        isSecure: true,
        message: expect.stringContaining('123456'),
      },
    ]);
  });

  it('refuses a server without STARTTLS', async () => {
    const { mailSender } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

    await expect(mailSender.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
