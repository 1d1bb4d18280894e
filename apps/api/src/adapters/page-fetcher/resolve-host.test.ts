import { createSocket } from 'node:dgram';
import { Resolver } from 'node:dns/promises';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { resolveHost } from './resolve-host.ts';

const A_RECORD = { type: 1, data: [127, 0, 0, 1] };
const AAAA_RECORD = { type: 28, data: [...Array(15).fill(0), 1] };
const HEADER_BYTES = 12;

/** Encodes a DNS response with those of `records` that have the type of the query's question. */
function encodeResponse(query, records) {
  const typeOffset = query.indexOf(0, HEADER_BYTES) + 1;
  const answers = records.filter(({ type }) => type === query.readUInt16BE(typeOffset));
  const header = [query[0], query[1], 0x81, 0x80, 0, 1, 0, answers.length, 0, 0, 0, 0];
  // An answer repeats the question's name, type and class before its TTL and data.
  const question = [...query.subarray(HEADER_BYTES, typeOffset + 4)];
  const encodeAnswer = ({ data }) => [...question, 0, 0, 0, 0, 0, data.length, ...data];
  return Buffer.from([...header, ...question, ...answers.flatMap(encodeAnswer)]);
}

/** Returns a resolver whose only name server is a loopback mock with `records` for every name. */
async function createResolver(records) {
  const socket = createSocket('udp4', (query, { port, address }) =>
    socket.send(encodeResponse(query, records), port, address),
  );
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void socket.close());

  const resolver = new Resolver();
  resolver.setServers([`127.0.0.1:${socket.address().port}`]);
  return resolver;
}

describe('resolveHost', () => {
  it('returns the addresses of both families', async () => {
    const resolver = await createResolver([A_RECORD, AAAA_RECORD]);

    expect(await resolveHost(resolver, 'recipes.example')).toEqual([
      { address: '127.0.0.1', family: 4 },
      { address: '::1', family: 6 },
    ]);
  });

  it('resolves a host without an IPv6 address', async () => {
    const resolver = await createResolver([A_RECORD]);

    expect(await resolveHost(resolver, 'recipes.example')).toEqual([
      { address: '127.0.0.1', family: 4 },
    ]);
  });

  it('rejects a host without any address', async () => {
    const resolver = await createResolver([]);

    await expect(resolveHost(resolver, 'recipes.example')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});
