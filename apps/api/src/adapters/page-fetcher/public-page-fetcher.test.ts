import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { createLoopbackFetcher } from '../../../test/loopback-page-fetcher.ts';
import { startLoopbackServer } from '../../../test/loopback-server.ts';
import { isPublicWebTarget } from './address-guard.ts';

// Every fetched URL names a server of this file, so even a broken guard reaches nothing else.
async function startServer(respond = (response) => response.end('page')) {
  const paths = [];
  const origin = await startLoopbackServer((request, response) => {
    paths.push(request.url);
    respond(response, paths.length);
  });
  return { origin, paths, port: Number(new URL(origin).port) };
}

function startRedirectServer(location) {
  return startServer((response) => response.writeHead(302, { location }).end());
}

describe('isPublicWebTarget', () => {
  it.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.0.1',
    '198.18.0.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    '::7f00:1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2001::1',
    '2002:a00:1::',
    'fd00::1',
    'fe80::1',
    'fec0::1',
    'ff02::1',
  ])('refuses %s', (address) => {
    expect(isPublicWebTarget(address, 443)).toBe(false);
  });

  it.each([
    ['172.32.0.1', 80, true],
    ['2a00::1', 443, true],
    ['172.32.0.1', 5432, false],
  ])('classifies the public address %s with port %i as %s', (address, port, expected) => {
    expect(isPublicWebTarget(address, port)).toBe(expected);
  });
});

describe('the address guard', () => {
  it.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'localhost'])(
    'sends no request to loopback written as %s',
    async (host) => {
      const { port, paths } = await startServer();
      const fetcher = createLoopbackFetcher({
        isAllowedTarget: (address) => isPublicWebTarget(address, 80),
      });

      const page = fetcher.fetchPage(`http://${host}:${port}/`);

      await expect(page).rejects.toMatchObject({ code: 'forbiddenTarget' });
      expect(paths).toEqual([]);
    },
  );

  it.each(['127.0.0.1', 'localhost'])('checks a redirect to %s again', async (host) => {
    const internalServer = await startServer();
    const publicServer = await startRedirectServer(`http://${host}:${internalServer.port}/`);
    const fetcher = createLoopbackFetcher({
      isAllowedTarget: (_, port) => port === publicServer.port,
    });

    const page = fetcher.fetchPage(publicServer.origin);

    await expect(page).rejects.toMatchObject({ code: 'forbiddenTarget' });
    expect([publicServer.paths, internalServer.paths]).toEqual([['/'], []]);
  });

  it('refuses a host if any of its addresses is forbidden', async () => {
    const { port } = await startServer();
    const resolveHost = async () => [
      { address: '127.0.0.1', family: 4 },
      { address: '::ffff:127.0.0.1', family: 6 },
    ];

    const page = createLoopbackFetcher({ resolveHost }).fetchPage(`http://localhost:${port}/`);

    await expect(page).rejects.toMatchObject({ code: 'forbiddenTarget' });
  });

  it('connects to the address that it checked, without a second lookup', async () => {
    const { port } = await startServer();
    const resolveHost = vi.fn(async () => [{ address: '127.0.0.1', family: 4 }]);

    const page = await createLoopbackFetcher({ resolveHost }).fetchPage(`http://localhost:${port}`);

    expect(page.text).toBe('page');
    expect(resolveHost.mock.calls).toEqual([['localhost']]);
  });

  it.each(['ftp://', 'http://user:secret@'])('refuses a URL that starts with %s', async (start) => {
    const { port } = await startServer();

    const page = createLoopbackFetcher().fetchPage(`${start}127.0.0.1:${port}/`);

    await expect(page).rejects.toMatchObject({ code: 'forbiddenTarget' });
  });
});

describe('fetchPage', () => {
  it('follows at most five redirects', async () => {
    const { origin, paths } = await startRedirectServer('/next');

    const page = createLoopbackFetcher().fetchPage(origin);

    await expect(page).rejects.toMatchObject({ code: 'tooManyRedirects' });
    expect(paths).toHaveLength(6);
  });

  it('does not load a redirect target that is the destination', async () => {
    const { origin, paths } = await startRedirectServer('/video');

    const page = await createLoopbackFetcher().fetchPage(origin, { isDestination: () => true });

    expect(page.url).toBe(`${origin}/video`);
    expect(paths).toEqual(['/']);
  });

  it('follows a redirect whose location has unescaped UTF-8', async () => {
    const targetServer = await startServer();
    const location = Buffer.from(`${targetServer.origin}/spätzle`).toString('latin1');
    const { origin } = await startRedirectServer(location);

    await createLoopbackFetcher().fetchPage(origin);

    expect(targetServer.paths).toEqual(['/sp%C3%A4tzle']);
  });

  it('reads a page with 30 kB of headers', async () => {
    const { origin } = await startServer((response) =>
      response.writeHead(200, { 'content-security-policy': 'a'.repeat(30_000) }).end('page'),
    );

    expect((await createLoopbackFetcher().fetchPage(origin)).text).toBe('page');
  });

  it('does not wait for the body of an error page', async () => {
    const { origin } = await startServer((response) => response.writeHead(404).write('start'));

    const page = createLoopbackFetcher().fetchPage(origin);

    await expect(page).rejects.toMatchObject({ code: 'errorStatus' });
  });

  it('limits the decompressed size', async () => {
    const { origin } = await startServer((response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(100_000))),
    );

    const page = createLoopbackFetcher({ maxBytes: 1000 }).fetchPage(origin);

    await expect(page).rejects.toMatchObject({ code: 'tooLarge' });
  });

  it.each([
    ['headers', () => undefined],
    ['the end of the body', (response) => response.write('start')],
  ])('times out while it waits for %s', async (_, respond) => {
    const { origin } = await startServer(respond);

    const page = createLoopbackFetcher({ timeoutMs: 100 }).fetchPage(origin);

    await expect(page).rejects.toMatchObject({ code: 'timeout' });
  });

  it('retries a rate-limited request twice', async () => {
    const { origin } = await startServer((response, requestCount) =>
      response.writeHead(requestCount < 3 ? 429 : 200).end(`response ${requestCount}`),
    );

    const page = await createLoopbackFetcher().fetchPage(origin);

    expect(page.text).toBe('response 3');
  });

  it.each([
    ['Erdnüsse', 'Erdn\xfcsse'],
    ['50–60 g', '50\x9660 g'],
  ])('decodes "%s" in a Latin-1 page', async (expectedText, bytes) => {
    const { origin } = await startServer((response) =>
      response
        .writeHead(200, { 'content-type': 'text/html; charset=ISO-8859-1' })
        .end(Buffer.from(bytes, 'latin1')),
    );

    const page = await createLoopbackFetcher().fetchPage(origin);

    expect(page.text).toBe(expectedText);
  });
});
