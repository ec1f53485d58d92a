// Holds an order whose schemes are no longer those that its outlet was quoted.
import type { OrderNotice, QuotedGrant, QuotedLine } from '@pedhi/core/api/selling/orders';
import { changedGrants, type Grant, grantsOf } from '@pedhi/core/rules/scheme-grants';
import { applySchemes, type SchemeBook } from '@pedhi/core/rules/schemes';
import { found } from '../../../db/prepared.ts';
import type { Catalogue } from './price-order.ts';

/** Schemes are tried on the quoted prices, so that a changed price is not reported as a changed scheme too. */
export function schemeNotice(
  lines: readonly QuotedLine[],
  quoted: readonly QuotedGrant[],
  { catalogue, schemes }: { catalogue: Catalogue; schemes: SchemeBook },
  usualPrice: (productId: string) => number,
): OrderNotice | undefined {
  const goods = lines.flatMap(({ productId, qty, quotedPrice, quotedParts }) => {
    const { company, unit } = found([catalogue.get(productId)]);
    const parts = quotedParts?.length
      ? quotedParts
      : [{ qty, unitPrice: quotedPrice ?? usualPrice(productId) }];
    return parts.map((part) => ({ productId, company, unit, ...part }));
  });
  const nameOf = (id: string): string => found([catalogue.get(id)]).name;
  const named = (grant: Grant): Grant & { gift: string | null } => ({
    ...grant,
    gift: grant.free && grant.free.productId !== grant.productId ? nameOf(grant.free.productId) : null,
  });
  const changes = changedGrants(quoted, grantsOf(goods, applySchemes(goods, schemes)));
  if (changes.length === 0) return undefined;
  return {
    kind: 'scheme_changed',
    lines: changes.map(({ was, now }) => ({
      name: nameOf(now.productId),
      quoted: named(was),
      current: named(now),
    })),
  };
}
