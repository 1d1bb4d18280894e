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
  // A client that refuses the certificate or aborts resets the connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());

  // The test server's certificate is self-signed.
  const url = `smtp://127.0.0.1:${listener.address().port}?tls.rejectUnauthorized=false`;
  return { url, deliveries };
}

function sendMail(options) {
  return createSmtpMailSender({ from: 'app@example.com', ...options }).sendMail(MAIL);
}

describe('the SMTP mail sender', () => {
  it('delivers the mail over TLS', async () => {
    const { url, deliveries } = await startSmtpServer();

    await sendMail({ url });

    expect(deliveries).toEqual([
      {
        recipients: ['member@example.com'],
        isSecure: true,
        message: expect.stringContaining('123456'),
      },
    ]);
  });

  it.each(['', '&requireTLS=false', '&ignoreTLS=true'])(
    'refuses a server without STARTTLS if the URL ends in %j',
    async (urlSuffix) => {
      const { url } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

      await expect(sendMail({ url: url + urlSuffix })).rejects.toMatchObject({ code: 'ETLS' });
    },
  );

  it('refuses a certificate that is not trusted', async () => {
    const { url } = await startSmtpServer();

    await expect(sendMail({ url: url.split('?')[0] })).rejects.toThrow(/certificate/);
  });

  it('aborts a send that exceeds its timeout', async () => {
    const { url } = await startSmtpServer({ onRcptTo: () => undefined });

    await expect(sendMail({ url, timeoutMs: 50 })).rejects.toMatchObject({ code: 'EABORT' });
  });
});
