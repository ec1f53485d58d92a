// What goods cost, at a moving weighted average: one product's events are replayed in date order, in whole paise.
import { type Day, dayOf, type Moment } from './calendar.ts';
import { scale } from './exact.ts';
import { addQuantities, toThousandths } from './quantity.ts';

/** An `adjustment` is a credit or debit note's money, and `unstocked` a sale that took nothing from stock. Neither moves goods. */
export const COST_KINDS = [
  'opening',
  'purchase',
  'found',
  'sent_back',
  'write_off',
  'sale',
  'came_back',
  'adjustment',
  'unstocked',
] as const;
export type CostKind = (typeof COST_KINDS)[number];

/** Goods and what they cost. `uncosted` is the part of `qty` that has no cost yet, and adds nothing to `value`. */
export interface Goods {
  qty: number;
  value: number;
  uncosted: number;
}

export interface CostEvent {
  kind: CostKind;
  day: Day;
  /** When it was entered. */
  at: Moment;
  /** Names the event. Goods that came back have the key of their sale. */
  key: string;
  qty: number;
  /** The cost of the whole `qty`, if a document or the Owner gave one. */
  cost?: number | null;
  /** For goods that came back: their sale's change, if that sale was replayed earlier. */
  sold?: Goods | null;
}

/** `change` is negative for goods going out. `after` is the stock once the event has happened. */
export interface Costed<Event> {
  event: Event;
  kind: CostKind;
  change: Goods;
  after: Goods;
}

export const NO_GOODS: Goods = { qty: 0, value: 0, uncosted: 0 };

const costedQty = ({ qty, uncosted }: Goods): number => addQuantities(qty, -uncosted);

/** The last unit takes all the value that is left. */
export function shareOf(value: number, qty: number, whole: number): number {
  return whole > 0 ? scale(value, toThousandths(qty), toThousandths(whole)) : 0;
}

function plus(a: Goods, b: Goods): Goods {
  return {
    qty: addQuantities(a.qty, b.qty),
    value: a.value + b.value,
    uncosted: addQuantities(a.uncosted, b.uncosted),
  };
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Within a day, in the order of entry. Goods that were entered on a later day came at the start of theirs. */
function inDateOrder<Event extends CostEvent>(events: readonly Event[]): Event[] {
  const isLate = ({ kind, at, day }: Event): boolean => kind === 'purchase' && dayOf(at) > day;
  return events
    .map((event) => {
      const rank = COST_KINDS.indexOf(event.kind);
      return { event, place: `${event.day} ${isLate(event) ? '' : event.at} ${rank} ${event.key}` };
    })
    .sort((a, b) => compare(a.place, b.place))
    .map(({ event }) => event);
}

function comingIn({ kind, qty, cost }: CostEvent, stock: Goods, sold: Goods | null | undefined): Goods {
  if (kind === 'came_back' && sold) {
    const uncosted = Math.min(qty, 0 - sold.uncosted);
    return { qty, uncosted, value: shareOf(-sold.value, addQuantities(qty, -uncosted), -costedQty(sold)) };
  }
  if (kind === 'found' && costedQty(stock) > 0)
    return { qty, uncosted: 0, value: shareOf(stock.value, qty, costedQty(stock)) };
  return typeof cost === 'number' ? { qty, uncosted: 0, value: cost } : { qty, uncosted: qty, value: 0 };
}

/** Goods with a cost go first. Those sent back go at what they were bought for, as far as the stock's value allows. */
function goingOut({ kind, qty, cost }: Pick<CostEvent, 'kind' | 'qty' | 'cost'>, stock: Goods): Goods {
  const held = costedQty(stock);
  const taken = Math.min(qty, held);
  const value =
    kind === 'sent_back' && taken < held
      ? Math.min(cost ?? 0, stock.value)
      : shareOf(stock.value, taken, held);
  return { qty: 0 - qty, value: 0 - value, uncosted: addQuantities(taken, -qty) };
}

/** Goods that were billed before they came, and wait for the next arrival to give them their cost. */
interface Shortfall {
  change: Goods;
  qty: number;
}

/** Gives what is left of the arrival. */
function makeGood(shortfalls: Shortfall[], arrival: Goods): Goods {
  let left = arrival;
  for (let first = shortfalls[0]; first && left.qty > 0; first = shortfalls[0]) {
    const qty = Math.min(first.qty, left.qty);
    const given = goingOut({ kind: 'sale', qty }, left);
    first.change.value += given.value;
    first.change.uncosted = addQuantities(first.change.uncosted, -costedQty(given));
    first.qty = addQuantities(first.qty, -qty);
    if (first.qty === 0) shortfalls.shift();
    left = plus(left, given);
  }
  return left;
}

/** `before` is the stock that earlier events left, which must not be below zero. Leave it out if there were none. */
export function replayCosts<Event extends CostEvent>(
  events: readonly Event[],
  before?: Goods,
): Costed<Event>[] {
  let stock = before ?? NO_GOODS;
  const sales = new Map<string, Goods>();
  const shortfalls: Shortfall[] = [];

  function changeBy(event: Event): Goods {
    const { kind, key, qty } = event;
    if (kind === 'adjustment' || kind === 'unstocked') return NO_GOODS;
    if (kind === 'sale' || kind === 'write_off' || kind === 'sent_back') {
      const there = Math.min(qty, stock.qty);
      const change = goingOut(event, stock);
      stock = plus(stock, { ...change, qty: -there, uncosted: addQuantities(change.uncosted, qty, -there) });
      if (there < qty) shortfalls.push({ change, qty: addQuantities(qty, -there) });
      if (kind === 'sale') sales.set(key, change);
      return change;
    }
    const change = comingIn(event, stock, sales.get(key) ?? event.sold);
    stock = plus(stock, makeGood(shortfalls, change));
    return change;
  }

  const changes = inDateOrder(events).map((event) => ({ event, change: changeBy(event) }));
  let after = before ?? NO_GOODS;
  return changes.map(({ event, change }, index) => {
    after = plus(after, change);
    // A product's first count finds its opening stock, which is no gain.
    const opens = event.kind === 'found' && index === 0 && !before;
    return { event, kind: opens ? 'opening' : event.kind, change, after };
  });
}

interface Dated {
  day: Day;
  at: Moment;
  qty: number;
}

/**
 * A credit note takes back a sale's cost only as far as its goods are back too, on the day by which both have happened.
 * `taken` are the changes in what the sale has had from stock: positive as goods are held or go, negative as they return.
 */
export function goodsCameBack(billed: number, credits: readonly Dated[], taken: readonly Dated[]): Dated[] {
  const steps = [...credits, ...taken].sort((a, b) => compare(a.day + a.at, b.day + b.at));
  const by = (changes: readonly Dated[], step: Dated): number =>
    addQuantities(...changes.filter(({ day, at }) => day + at <= step.day + step.at).map(({ qty }) => qty));
  let back = 0;
  return steps.flatMap((step) => {
    const qty = addQuantities(Math.min(by(credits, step), addQuantities(billed, -by(taken, step))), -back);
    if (qty <= 0) return [];
    back = addQuantities(back, qty);
    return { day: step.day, at: step.at, qty };
  });
}
