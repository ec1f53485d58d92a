// How many returnable containers a load of goods travels in.
import type { Unit } from './quantity.ts';

export const MAX_CONTAINERS = 1_000_000;

export interface PackedGoods {
  containerId: string | null;
  unit: Unit;
  packSize: number | null;
  qty: number;
}

// Shares such as 1/3 are not exact, and must not tip a full crate over into a second.
const SLACK = 1e-9;

/**
 * The full containers that these goods fill, by container id. One holds a unit, or a case where there is a pack size;
 * part-filled ones are shared.
 */
export function fullsOf(goods: readonly PackedGoods[]): Map<string, number> {
  const filled = new Map<string, number>();
  for (const { containerId, unit, packSize, qty } of goods) {
    if (!containerId || !(qty > 0)) continue;
    const capacity = unit === 'cylinder' || unit === 'crate' ? 1 : (packSize ?? 1);
    filled.set(containerId, (filled.get(containerId) ?? 0) + qty / capacity);
  }
  return new Map([...filled].map(([containerId, share]) => [containerId, Math.ceil(share - SLACK)]));
}
