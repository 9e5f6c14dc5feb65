import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The address that rate limits count by. An IPv6 subscriber owns a whole /64, so that prefix is one address. */
export function getClientAddress({ ip }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
