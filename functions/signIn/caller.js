import ipaddr from 'ipaddr.js';

export const UNKNOWN_CALLER = 'unknown';

/**
 * The network that a call came from. Google's front end appends the address that it saw to
 * X-Forwarded-For. Whatever stands before that is the caller's own claim, as is `rawRequest.ip`.
 */
export function callerOf({ rawRequest }) {
  const lastHop = (rawRequest.headers['x-forwarded-for'] ?? '').split(',').at(-1).trim();
  if (!ipaddr.isValid(lastHop)) return UNKNOWN_CALLER;
  const ip = ipaddr.process(lastHop);
  // One IPv6 subscriber holds a whole /64.
  return String(ip.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : ip);
}
