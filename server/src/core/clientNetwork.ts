import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** The subject of per-client limits: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4"
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
