// The shape of a GSTIN, and its check character.
import { sumBy } from './exact.ts';

export const GSTIN_PATTERN = /^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

export function cleanGstin(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function stateOfGstin(gstin: string): string {
  return gstin.slice(0, 2);
}

/** A wrong check character suggests a typing slip. It warns and never blocks a save. */
export function hasRightCheckCharacter(gstin: string): boolean {
  const products = [...gstin].map((character, index) => parseInt(character, 36) * (1 + (index % 2)));
  return sumBy(products, (product) => Math.floor(product / 36) + (product % 36)) % 36 === 0;
}
