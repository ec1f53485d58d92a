// What schemes give on an order. The phone quotes by this rule with no signal, and the server charges by it.
// A line gets the best scheme of each kind: free goods, then a slab by quantity, then a discount by bill value.
import type { Day } from './calendar.ts';
import { spread, sumBy } from './exact.ts';
import { companyKey } from './names.ts';
import { lineAmount, percentOf } from './pricing.ts';
import { floorToUnit, quantityByProduct, toThousandths, type Unit } from './quantity.ts';

export const SCHEME_KINDS = ['free_goods', 'quantity_slabs', 'bill_value'] as const;
export type SchemeKind = (typeof SCHEME_KINDS)[number];

/** `from` is a quantity, or paise in a scheme by bill value. Only the latter may give an `amount` of paise. */
export interface Slab {
  from: number;
  percent?: number;
  amount?: number;
}

export interface SchemeTerms {
  id: string;
  name: string;
  kind: SchemeKind;
  /** With neither, it is on the whole bill. Each of a company's products earns free goods and slabs by itself. */
  productId: string | null;
  company: string | null;
  groupId: string | null;
  from: Day;
  to: Day;
  buy: number | null;
  free: number | null;
  /** What is given, when that is not the product bought. */
  gift: { id: string; name: string; unit: Unit; price: number; archived: boolean } | null;
  slabs: Slab[];
}

export interface SchemeLine {
  productId: string;
  company: string | null;
  unit: Unit;
  qty: number;
  unitPrice: number;
  noScheme?: boolean;
}

export interface Benefit {
  /** Paise off the line, in the terms of its price. */
  discount: number;
  /** On the first paid line of a product. `forQty` is as much of the product as it took to earn them. */
  free: { productId: string; qty: number; forQty: number } | null;
  names: string[];
}

/** The schemes that are open to one outlet on one day, by what they are for. */
export type SchemeBook = ReadonlyMap<string, readonly SchemeTerms[]>;

const WHOLE_BILL = '';
const keyOfCompany = (company: string): string => `company ${companyKey(company)}`;

export function schemeBook(schemes: readonly SchemeTerms[], day: Day, groupId?: string | null): SchemeBook {
  const book = new Map<string, SchemeTerms[]>();
  const open = schemes.filter(
    (scheme) =>
      scheme.from <= day &&
      day <= scheme.to &&
      (!scheme.groupId || scheme.groupId === groupId) &&
      !scheme.gift?.archived,
  );
  // By id, so that a tie falls the same way on the phone and on the server.
  for (const scheme of open.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const key = scheme.productId ?? (scheme.company ? keyOfCompany(scheme.company) : WHOLE_BILL);
    if (!book.get(key)?.push(scheme)) book.set(key, [scheme]);
  }
  return book;
}

type Goods = Pick<SchemeLine, 'productId' | 'company'>;

function keysOf({ productId, company }: Goods): string[] {
  return company ? [productId, keyOfCompany(company), WHOLE_BILL] : [productId, WHOLE_BILL];
}

export function schemesOn(book: SchemeBook, goods: Goods): SchemeTerms[] {
  return ([] as SchemeTerms[]).concat(...keysOf(goods).map((key) => book.get(key) ?? []));
}

/** The first of those that are worth most, if any is worth anything. */
function best<Item>(items: readonly Item[], worth: (item: Item) => number): Item | undefined {
  let top: Item | undefined;
  let most = 0;
  for (const item of items) {
    const value = worth(item);
    if (value > most) [top, most] = [item, value];
  }
  return top;
}

const slabsReached = ({ slabs }: SchemeTerms, reached: number): Slab[] =>
  slabs.filter(({ from }) => from <= reached);

function percentAt(scheme: SchemeTerms, qty: number): number {
  if (scheme.kind !== 'quantity_slabs') return 0;
  return Math.max(0, ...slabsReached(scheme, qty).map(({ percent = 0 }) => percent));
}

const givesGoods = (scheme: SchemeTerms): scheme is SchemeTerms & { buy: number; free: number } =>
  !!scheme.buy && !!scheme.free;

function freeGoodsOn(
  schemes: readonly SchemeTerms[],
  line: SchemeLine,
  qty: number,
): { scheme: SchemeTerms; free: NonNullable<Benefit['free']>; worth: number } | undefined {
  const offers = schemes.filter(givesGoods).map((scheme) => {
    const { buy, free, gift } = scheme;
    const lots = Math.floor(toThousandths(qty) / toThousandths(buy));
    const given = floorToUnit((lots * toThousandths(free)) / 1000, (gift ?? line).unit);
    const forQty = (lots * toThousandths(buy)) / 1000;
    // A gift that has no price of its own is still worth having.
    const worth = given * Math.max(gift?.price ?? line.unitPrice, 1);
    return { scheme, free: { productId: gift?.id ?? line.productId, qty: given, forQty }, worth };
  });
  return best(offers, ({ worth }) => worth);
}

const isByValue = ({ kind }: SchemeTerms): boolean => kind === 'bill_value';

interface Earning {
  benefit: Benefit;
  /** What is left to pay after its slab. */
  value: number;
}

function offBill(scheme: SchemeTerms, whole: number): number {
  if (!isByValue(scheme)) return 0;
  const offs = slabsReached(scheme, whole).map(
    ({ percent = 0, amount }) => amount ?? percentOf(whole, percent),
  );
  return Math.min(Math.max(0, ...offs), whole);
}

/**
 * `covered` has the book's keys. Of the schemes by bill value on the same goods only the best counts, and a line that is
 * under two keys takes the larger of its two shares.
 */
function addBillDiscounts(book: SchemeBook, covered: ReadonlyMap<string, Earning[]>): void {
  const largest = new Map<Earning, { share: number; name: string }>();
  for (const [key, earnings] of covered) {
    const values = earnings.map(({ value }) => value);
    const whole = sumBy(values, (value) => value);
    const scheme = best(book.get(key) ?? [], (each) => offBill(each, whole));
    if (!scheme) continue;
    const shares = spread(offBill(scheme, whole), values);
    for (const [index, earning] of earnings.entries()) {
      const share = shares[index] ?? 0;
      if (share > (largest.get(earning)?.share ?? 0)) largest.set(earning, { share, name: scheme.name });
    }
  }
  for (const [{ benefit }, { share, name }] of largest) {
    benefit.discount += share;
    benefit.names.push(name);
  }
}

export const earns = ({ qty, unitPrice, noScheme }: SchemeLine): boolean =>
  qty > 0 && unitPrice > 0 && !noScheme;

/** A benefit for each line, in the same order. One product on two lines counts together. */
export function applySchemes(lines: readonly SchemeLine[], book: SchemeBook): Benefit[] {
  const benefits = lines.map((): Benefit => ({ discount: 0, free: null, names: [] }));
  if (book.size === 0) return benefits;
  const bought = quantityByProduct(lines.filter(earns));
  const met = new Set<string>();
  const covered = new Map<string, Earning[]>();
  lines.forEach((line, index) => {
    const benefit = benefits[index];
    if (!benefit || !earns(line)) return;
    const earning = { benefit, value: lineAmount({ qty: line.qty, unitPrice: line.unitPrice }) };
    const byQuantity: SchemeTerms[] = [];
    for (const key of keysOf(line)) {
      const schemes = book.get(key) ?? [];
      for (const scheme of schemes) if (!isByValue(scheme)) byQuantity.push(scheme);
      if (schemes.some(isByValue) && !covered.get(key)?.push(earning)) covered.set(key, [earning]);
    }
    if (byQuantity.length === 0) return;

    const qty = bought.get(line.productId) ?? 0;
    const goods = met.has(line.productId) ? undefined : freeGoodsOn(byQuantity, line, qty);
    const slab = best(byQuantity, (scheme) => percentAt(scheme, qty));
    met.add(line.productId);
    benefit.free = goods?.free ?? null;
    benefit.discount = slab ? percentOf(earning.value, percentAt(slab, qty)) : 0;
    earning.value -= benefit.discount;
    if (goods) benefit.names.push(goods.scheme.name);
    if (slab) benefit.names.push(slab.name);
  });
  addBillDiscounts(book, covered);
  return benefits;
}

/** Buying `more` brings `free` more goods (of `gift`, if that is set), or takes `percent` off. */
export interface NextStep {
  more: number;
  free?: number;
  gift?: string;
  percent?: number;
}

/** The nearest quantity at which the line would do better, as in "2 more for 1 free". */
export function nextStep(book: SchemeBook, line: SchemeLine): NextStep | undefined {
  if (!earns({ ...line, qty: 1 })) return undefined;
  const schemes = schemesOn(book, line);
  const have = toThousandths(line.qty);
  const now = freeGoodsOn(schemes, line, line.qty);
  const percentNow = Math.max(0, ...schemes.map((scheme) => percentAt(scheme, line.qty)));
  const reaching = (thousandths: number): number => -floorToUnit(-thousandths / 1000, line.unit);
  const moreFor = (qty: number): number => (toThousandths(qty) - have) / 1000;

  const steps = schemes.flatMap((scheme): NextStep[] => {
    if (scheme.kind === 'quantity_slabs')
      return scheme.slabs
        .filter(({ percent = 0 }) => percent > percentNow)
        .map(({ from, percent }) => ({ more: moreFor(reaching(toThousandths(from))), percent }));
    if (!scheme.buy) return [];
    const lot = toThousandths(scheme.buy);
    const qty = reaching((Math.floor(have / lot) + 1) * lot);
    const then = freeGoodsOn(schemes, line, qty);
    if (!then || then.worth <= (now?.worth ?? 0)) return [];
    const had = now?.free.productId === then.free.productId ? now.free.qty : 0;
    const free = (toThousandths(then.free.qty) - toThousandths(had)) / 1000;
    return [{ more: moreFor(qty), free, gift: then.scheme.gift?.name }];
  });
  return best(steps, ({ more }) => 1 / more);
}

/** All that comes off a line: the scheme first, then the manager's discount in rupees or as a percentage of the rest. */
export function discountOn(
  line: { qty: number; unitPrice: number; discount?: number; discountPercent?: number | null },
  schemeDiscount: number,
): number {
  const { discount = 0, discountPercent } = line;
  if (!discountPercent) return schemeDiscount + discount;
  return schemeDiscount + percentOf(lineAmount({ ...line, discount: schemeDiscount }), discountPercent);
}
