// Money handed over at one time in several ways. Each part becomes a payment of its own.
import { matchUp, totalOf } from './allocation.ts';
import type { DOOR_METHODS } from './delivery-states.ts';
import type { DirectMethod } from './payment-states.ts';

export const MAX_PARTS = 6;

interface Part {
  amount: number;
  method: DirectMethod;
  cheque?: boolean;
}

/** How a delivery was paid for, in a word. */
export const DOOR_WAYS = ['cash', 'upi', 'bank', 'cheque', 'split'] as const;
export type DoorWay = (typeof DOOR_WAYS)[number];

interface DoorMoney<Each extends Part = Part> {
  collected: number;
  method: (typeof DOOR_METHODS)[number];
  parts?: Each[];
}

export function doorParts<Each extends Part>({ collected, method, parts }: DoorMoney<Each>): (Each | Part)[] {
  if (parts?.length) return parts;
  return collected > 0 ? [{ amount: collected, method }] : [];
}

/** Null when nothing was collected. */
export function doorWay(money: DoorMoney): DoorWay | null {
  const [first, second] = doorParts(money);
  if (!first) return null;
  return second ? 'split' : first.cheque ? 'cheque' : first.method;
}

/** What lowers the dues at once. A cheque does so only when it clears. */
export function creditedAtOnce(parts: readonly Part[]): number {
  return totalOf(parts.filter(({ cheque }) => !cheque));
}

/** The parts that make up `amount` of a larger sum. Cheques are kept first, since they cannot be divided. */
export function partsWorth<Each extends Part>(parts: readonly Each[], amount: number): Each[] {
  const chequesFirst = [...parts.filter(({ cheque }) => cheque), ...parts.filter(({ cheque }) => !cheque)];
  return matchUp(chequesFirst, [{ amount }]);
}
