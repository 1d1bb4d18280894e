import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent } from 'undici';
import { PageFetchError } from './page-fetcher.ts';

const DEFAULT_PORTS: Record<string, number> = { 'http:': 80, 'https:': 443 };

// A site's cookies and content security policy can exceed Node's default of 16 kB.
const MAX_HEADER_BYTES = 65_536;

// ipaddr.js calls every unlisted range unicast, also "::7f00:1", which embeds 127.0.0.1.
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export interface AddressPolicy {
  resolveHost: (hostname: string) => Promise<LookupAddress[]>;
  isAllowedTarget: (address: string, port: number) => boolean;
}

export function isPublicWebTarget(address: string, port: number): boolean {
  const parsedAddress = ipaddr.parse(address);
  return (
    Object.values(DEFAULT_PORTS).includes(port) &&
    parsedAddress.range() === 'unicast' &&
    (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE))
  );
}

/** Returns an agent for one request to `url`, which connects only to what `policy` allows. */
export function createGuardedAgent(url: URL, policy: AddressPolicy): Agent {
  const defaultPort = DEFAULT_PORTS[url.protocol];
  if (!defaultPort || url.username || url.password) {
    throw new PageFetchError('forbiddenTarget', 'url must be HTTP or HTTPS, without credentials');
  }
  const port = url.port === '' ? defaultPort : Number(url.port);

  function assertAllowed(address: string): void {
    if (policy.isAllowedTarget(address, port)) return;
    throw new PageFetchError('forbiddenTarget', 'The address or port is not allowed');
  }

  async function resolveAllowedAddresses(hostname: string): Promise<LookupAddress[]> {
    const addresses = await policy.resolveHost(hostname);
    for (const { address } of addresses) assertAllowed(address);
    return addresses;
  }

  // The socket uses the very addresses that were checked, so DNS rebinding cannot replace them.
  const lookup: LookupFunction = (hostname, _options, callback) => {
    resolveAllowedAddresses(hostname).then(
      (addresses) => callback(null, addresses),
      (error: unknown) => callback(error as Error, []),
    );
  };

  // A socket skips the lookup for an IP literal.
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (isIP(host)) assertAllowed(host);

  return new Agent({
    connect: { lookup, autoSelectFamily: true },
    maxHeaderSize: MAX_HEADER_BYTES,
  });
}
