// What schemes have given on an order, product by product: to quote it, to compare it, and to keep a promise.
import { spread } from './exact.ts';
import type { EarnedBy } from './free-goods.ts';
import { lineAmount } from './pricing.ts';
import { applySchemes, type Benefit, earns, type SchemeBook, type SchemeLine } from './schemes.ts';

export type Grant = Omit<Benefit, 'names'> & { productId: string; names?: string[] };

export function grantsOf(lines: readonly { productId: string }[], benefits: readonly Benefit[]): Grant[] {
  const grants = new Map<string, Grant>();
  for (const [index, { productId }] of lines.entries()) {
    const benefit = benefits[index];
    if (!benefit?.discount && !benefit?.free) continue;
    const { discount = 0, free = benefit.free, names = benefit.names } = grants.get(productId) ?? {};
    grants.set(productId, { productId, discount: discount + benefit.discount, free, names });
  }
  return [...grants.values()];
}

function applyGrants(lines: readonly SchemeLine[], grants: readonly Grant[]): Benefit[] {
  const benefits = lines.map((): Benefit => ({ discount: 0, free: null, names: [] }));
  for (const { productId, discount, free, names = [] } of grants) {
    const own = [...lines.entries()].filter(([, line]) => line.productId === productId && earns(line));
    const shares = spread(
      discount,
      own.map(([, { qty, unitPrice }]) => lineAmount({ qty, unitPrice })),
    );
    for (const [nth, [index]] of own.entries())
      benefits[index] = { discount: shares[nth] ?? 0, free: nth === 0 ? free : null, names };
  }
  return benefits;
}

/** The products for which two sets of grants differ. */
export function changedGrants(before: readonly Grant[], now: readonly Grant[]): { was: Grant; now: Grant }[] {
  const of = (grants: readonly Grant[], id: string): Grant =>
    grants.find(({ productId }) => productId === id) ?? { productId: id, discount: 0, free: null };
  const worded = ({ discount, free }: Grant): string => `${discount} ${free?.qty} ${free?.productId}`;
  return [...new Set([...before, ...now].map(({ productId }) => productId))]
    .map((id) => ({ was: of(before, id), now: of(now, id) }))
    .filter((change) => worded(change.was) !== worded(change.now));
}

type Goods = Pick<SchemeLine, 'productId' | 'qty' | 'noScheme'> & { unitPrice?: number };

/** The free goods and discounts that an order was given. They hold while its lines stay the same. */
export interface Promised {
  lines: readonly Goods[];
  grants: readonly Grant[];
}

export function promisedOn(order: {
  lines: readonly (Goods & { schemeDiscount: number; schemeNames: string[] })[];
  freeLines: readonly { productId: string; qty: number; earnedBy: EarnedBy | null }[];
}): Promised {
  const benefits = order.lines.map((line): Benefit => {
    const given = order.freeLines.find(({ earnedBy }) => earnedBy?.productId === line.productId);
    const free = given?.earnedBy
      ? { productId: given.productId, qty: given.qty, forQty: given.earnedBy.qty }
      : null;
    return { discount: line.schemeDiscount, free, names: line.schemeNames };
  });
  return { lines: order.lines, grants: grantsOf(order.lines, benefits) };
}

const goodsKey = (lines: readonly Goods[]): string =>
  lines
    .map(({ productId, qty, unitPrice, noScheme }) => [productId, qty, unitPrice, !!noScheme].join())
    .join();

/** An order keeps its promise while its goods and prices stay the same, whatever has become of the schemes. */
export function benefitsOf(lines: readonly SchemeLine[], book: SchemeBook, promised?: Promised): Benefit[] {
  return promised && goodsKey(promised.lines) === goodsKey(lines)
    ? applyGrants(lines, promised.grants)
    : applySchemes(lines, book);
}
