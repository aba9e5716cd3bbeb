/** Who a request comes from. Behind a proxy, only the proxy's `X-Forwarded-For` can tell. */
import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../context.ts';

const LOCAL_RANGES = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];

/** Some proxies write the visitor's port after the address. */
function parse(text = ''): ipaddr.IPv4 | ipaddr.IPv6 | null {
  const address = text.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address) : null;
}

export function isLocal(address: string): boolean {
  return LOCAL_RANGES.includes(parse(address)?.range() ?? '');
}

/**
 * Unless proxies are listed, there is one, on this machine or in a private network. It writes the
 * header's last address. A visitor may have written those before it, even from a private network.
 */
export function proxyTrust({ trustedProxies }: Settings): FastifyServerOptions['trustProxy'] {
  if (trustedProxies.length > 0) return trustedProxies;
  return (address, hop) => hop === 0 && isLocal(address);
}

/** The visitor's IPv4 address, or the /64 within which an IPv6 visitor picks addresses freely. */
export function networkOf({ ip }: FastifyRequest): string {
  return parse(ip)?.toByteArray().slice(0, 8).join('.') ?? 'unknown';
}
