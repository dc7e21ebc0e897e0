import { isIPv6 } from 'node:net';

/** One subscriber is given every IPv6 address that starts with the same four groups. */
function prefixOf(address) {
  const [head, tail = []] = address.split('::').map((groups) => groups.split(':').filter(Boolean));
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * The network that a request came from. `request.ip` will not do: it is the first entry of X-Forwarded-For,
 * which the caller writes. Google's front end adds the address that it saw as the last.
 */
export function networkOf({ headers, socket }) {
  const address = headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress ?? null;
  return isIPv6(address) && !address.includes('.') ? prefixOf(address) : address;
}
