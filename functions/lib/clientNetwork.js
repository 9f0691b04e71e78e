import ipaddr from "ipaddr.js";

/**
 * The caller's IPv4 address or IPv6 /64 prefix, since one device can use any address in its /64.
 * Google's front end appends the address that it saw to X-Forwarded-For; a client can forge
 * the earlier entries. Returns undefined for a request that did not pass through it.
 */
export function getClientNetwork({ headers }) {
  const lastHop = headers["x-forwarded-for"]?.split(",").at(-1).trim();
  if (!lastHop || !ipaddr.isValid(lastHop)) return undefined;
  const address = ipaddr.process(lastHop);
  if (address.kind() === "ipv4") return address.toString();
  return `${address.toNormalizedString().split(":", 4).join(":")}::/64`;
}
