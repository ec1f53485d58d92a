// Where a request came from, for the limits that count by it.
import { isIPv6 } from 'node:net';
import type { Request } from 'express';

/** An IPv4 address, or the /64 that one IPv6 subscriber is given. */
export function networkOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/, '');
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}
