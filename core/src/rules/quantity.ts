// Quantities. A quantity travels as a plain number and is added up in whole thousandths.
import { sumBy } from './exact.ts';
import { groupDigits } from './money.ts';
import { parseScaled } from './typed-number.ts';
import { type Unit, UNIT_FACTS } from './units.ts';

export { type Unit, UNITS } from './units.ts';

export const MAX_QUANTITY = 1_000_000_000;

export function toThousandths(qty: number): number {
  return Math.round(qty * 1000);
}

/** Exact where floats are not: 0.1 and 0.2 give 0.3. Subtract by passing a negative. */
export function addQuantities(...quantities: number[]): number {
  return sumBy(quantities, toThousandths) / 1000;
}

export function isMeasured(unit: Unit): boolean {
  return UNIT_FACTS[unit].measured === true;
}

/** Only weights, volumes and lengths come in fractions. */
export function fitsUnit(qty: number, unit: Unit): boolean {
  return isMeasured(unit) || Number.isInteger(qty);
}

export function floorToUnit(qty: number, unit: Unit): number {
  return isMeasured(unit) ? qty : Math.floor(qty);
}

/** One product on several lines counts together. */
export function quantityByProduct(lines: readonly { productId: string; qty: number }[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { productId, qty } of lines)
    totals.set(productId, addQuantities(totals.get(productId) ?? 0, qty));
  return totals;
}

export function parseQuantity(text: string): number {
  return parseScaled(text, 3) / 1000;
}

export function formatQuantity(qty: number): string {
  const [whole, fraction] = String(Math.abs(qty)).split('.');
  return `${qty < 0 ? '−' : ''}${groupDigits(Number(whole))}${fraction ? `.${fraction}` : ''}`;
}
