import type { FastifyServerOptions } from "fastify";
import ipaddr from "ipaddr.js";
import type { Settings } from "./settings";

const PRIVATE_RANGES = ["loopback", "private", "uniqueLocal"];

function isPrivateAddress(address: string): boolean {
  return ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());
}

/** Fastify's own `true` would trust every hop, including the entries that a client forges. */
export function buildProxyTrust(
  setting: Settings["TRUST_PROXY"],
): FastifyServerOptions["trustProxy"] {
  if (setting === false || Array.isArray(setting)) return setting;
  return (address, hopIndex) => hopIndex === 0 && (setting === true || isPrivateAddress(address));
}
