import type { LookupAddress } from 'node:dns';
import type { Resolver } from 'node:dns/promises';
import { isIP } from 'node:net';
import { PageFetchError } from './page-fetcher.ts';

/**
 * Unlike `dns.lookup`, a `Resolver` uses no thread of the pool. Links to a slow name server would
 * otherwise delay the lookups of the database and the model server.
 */
export async function resolveHost(resolver: Resolver, hostname: string): Promise<LookupAddress[]> {
  const results = await Promise.allSettled([
    resolver.resolve4(hostname),
    resolver.resolve6(hostname),
  ]);
  const addresses = results.flatMap((result) =>
    result.status === 'fulfilled' ? result.value : [],
  );
  if (addresses.length === 0) throw new PageFetchError('unreachable', 'The host has no address');
  return addresses.map((address) => ({ address, family: isIP(address) }));
}
