// How often one network may send a store's forms.
import { isIPv6 } from 'node:net';
import type { Request } from 'express';
import { type RateLimit, spendTry } from '../db/rate-limits.ts';
import type { Shop } from './shop.ts';

// Roomy, because a mobile carrier puts many honest shoppers behind one address.
const FORMS: RateLimit = { name: 'store-forms', tries: 120, seconds: 600 };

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

export function countForm({ services, business }: Shop, request: Request): Promise<void> {
  return spendTry(services.db, FORMS, `${business.id} ${networkOf(request)}`);
}
