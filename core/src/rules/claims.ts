// What a company owes for its schemes and for goods that expired or were damaged, and how far a claim is settled.
import type { Day } from './calendar.ts';
import { addQuantities } from './quantity.ts';
import { draw } from './stock-lots.ts';

export const CLAIM_KINDS = ['free_goods', 'scheme_discount', 'expired', 'damaged'] as const;
export type ClaimKind = (typeof CLAIM_KINDS)[number];

export const CLAIM_STATUSES = ['open', 'partly_settled', 'settled', 'closed', 'cancelled'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** What can be claimed for one product on one day: units, or paise of discount. */
export interface Arisen {
  day: Day;
  qty: number;
}

export interface ClaimPeriod {
  from: Day;
  to: Day;
}

/**
 * A change in a product's damaged or expired goods. `spoilt` adds to them and `discarded` writes them off, which keeps
 * them claimable. `sent_back` were credited by a purchase return, and `restored` were not spoilt after all.
 */
export interface SpoiltChange extends Arisen {
  kind: 'spoilt' | 'discarded' | 'sent_back' | 'restored';
}

/** The goods that can be claimed, by the day they were spoilt. The oldest leave first, but a correction undoes the latest. */
export function claimableGoods(changes: readonly SpoiltChange[]): Arisen[] {
  let onHand: Arisen[] = [];
  const discarded: Arisen[] = [];
  for (const { kind, day, qty } of changes) {
    if (kind === 'spoilt') {
      onHand.push({ day, qty });
      continue;
    }
    const { drawn } = draw(kind === 'restored' ? [...onHand].reverse() : onHand, qty);
    if (kind === 'discarded') discarded.push(...drawn);
    onHand = onHand.filter((goods) => goods.qty > 0);
  }
  return [...discarded, ...onHand];
}

const sum = (rows: readonly { qty: number }[]): number =>
  rows.reduce((total, { qty }) => addQuantities(total, qty), 0);

/**
 * What arose in the period and is on no earlier claim. Anything that was claimed and later undone, as by a cancelled
 * invoice or a return, comes off it.
 */
export function leftToClaim(
  arisen: readonly Arisen[],
  period: ClaimPeriod,
  claimed: readonly (ClaimPeriod & { qty: number })[],
): number {
  const within = (periods: readonly ClaimPeriod[]): number =>
    sum(arisen.filter(({ day }) => periods.some(({ from, to }) => from <= day && day <= to)));
  const unclaimed = addQuantities(within([period, ...claimed]), -sum(claimed));
  return Math.max(Math.min(within([period]), unclaimed), 0);
}

/** `accepted` is what had been settled when the rest was given up, so cancelling a credit note opens the claim again. */
export function claimStatus(claim: {
  total: number;
  settled: number;
  accepted: number | null;
  cancelledAt: string | null;
}): ClaimStatus {
  const { total, settled, accepted } = claim;
  if (claim.cancelledAt) return 'cancelled';
  if (settled >= total) return 'settled';
  if (accepted !== null && settled >= accepted) return 'closed';
  return settled > 0 ? 'partly_settled' : 'open';
}

export const isAwaited = (status: ClaimStatus): boolean => status === 'open' || status === 'partly_settled';
