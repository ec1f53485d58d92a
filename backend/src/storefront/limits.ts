// How often one network may send a store's forms.
import type { Request } from 'express';
import { type RateLimit, spendTry } from '../db/rate-limits.ts';
import { networkOf } from '../http/network.ts';
import type { Shop } from './shop.ts';

// Roomy, because a mobile carrier puts many honest shoppers behind one address.
const FORMS: RateLimit = { name: 'store-forms', tries: 120, seconds: 600 };

export function countForm({ services, business }: Shop, request: Request): Promise<void> {
  return spendTry(services.db, FORMS, `${business.id} ${networkOf(request)}`);
}
