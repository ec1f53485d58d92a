// How often one network may send a store's forms.
import type { Request } from 'express';
import { type RateLimit, refundTry, spendTry } from '../db/rate-limits.ts';
import { networkOf } from '../http/network.ts';
import type { Shop } from './shop.ts';

// Roomy, because a mobile carrier puts many honest shoppers behind one address.
const FORMS: RateLimit = { name: 'store-forms', tries: 120, seconds: 600 };

export function countForm({ services, business }: Shop, request: Request): Promise<void> {
  return spendTry(services.db, FORMS, `${business.id} ${networkOf(request)}`);
}

const COUPON_GUESSES: RateLimit = { name: 'coupon-guesses', tries: 20, seconds: 600 };

/** The try is spent first, so that guesses sent at once all count, and given back if `guess` was right. */
export async function countGuess<Found>(
  { services, business }: Shop,
  request: Request,
  guess: () => Promise<Found>,
): Promise<Found> {
  const who = `${business.id} ${networkOf(request)}`;
  await spendTry(services.db, COUPON_GUESSES, who);
  const found = await guess();
  await refundTry(services.db, COUPON_GUESSES, who);
  return found;
}
