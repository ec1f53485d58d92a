// How much each of a customer's open card links may ask for.
export interface OpenLink {
  amount: number;
  /** The invoice or order that it is for, with what is due on that. Null for a link on account. */
  bill: { id: string; due: number } | null;
}

/**
 * The links, given newest first, that ask for more than their `limit`. A bill has one link, the newest, and so has the
 * account, whose link may ask only for what the bills' links leave of `accountDue`.
 */
export function excessLinks<Link extends OpenLink>(
  links: readonly Link[],
  accountDue: number,
): (Link & { limit: number })[] {
  const billsFirst = [...links.filter(({ bill }) => bill), ...links.filter(({ bill }) => !bill)];
  const seen = new Set<string | undefined>();
  const excess: (Link & { limit: number })[] = [];
  let unasked = accountDue;
  for (const link of billsFirst) {
    const limit = seen.has(link.bill?.id) ? 0 : Math.max(0, link.bill?.due ?? unasked);
    seen.add(link.bill?.id);
    if (link.amount > limit) excess.push({ ...link, limit });
    else unasked -= link.amount;
  }
  return excess;
}
