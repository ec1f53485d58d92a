// What a van takes out, and what it should bring back.
import type { DeliveryStatus } from './delivery-states.ts';
import { sumBy } from './exact.ts';
import { addQuantities } from './quantity.ts';

interface Goods {
  productId: string;
  name: string;
  qty: number;
}

interface FinishedStop<Line> {
  status: DeliveryStatus;
  lines: readonly Line[];
  swaps: readonly { containerId: string; empties: number }[];
}

interface BroughtBack<Line> {
  notAccepted: Line[];
  undelivered: Line[];
  empties: { containerId: string; name: string; count: number }[];
}

const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);

export function sumByProduct<Line extends Goods>(lines: readonly Line[]): Line[] {
  const sums = new Map<string, Line>();
  for (const line of lines)
    sums.set(line.productId, { ...line, qty: addQuantities(line.qty, sums.get(line.productId)?.qty ?? 0) });
  return [...sums.values()].sort(byName);
}

export function broughtBack<Line extends Goods & { refusedQty: number }>(
  stops: readonly FinishedStop<Line>[],
  kinds: readonly { containerId: string; name: string }[],
): BroughtBack<Line> {
  const linesAt = (...statuses: DeliveryStatus[]): Line[] =>
    stops.flatMap(({ status, lines }) => (statuses.includes(status) ? lines : []));
  const swaps = stops.flatMap((stop) => stop.swaps);
  const names = new Map(kinds.map(({ containerId, name }) => [containerId, name]));
  const empties = [...names].map(([containerId, name]) => ({
    containerId,
    name,
    count: sumBy(swaps, (swap) => (swap.containerId === containerId ? swap.empties : 0)),
  }));
  const refused = linesAt('delivered', 'approved').map((line) => ({ ...line, qty: line.refusedQty }));
  return {
    notAccepted: sumByProduct(refused.filter(({ qty }) => qty > 0)),
    undelivered: sumByProduct(linesAt('failed')),
    empties: empties.filter(({ count }) => count > 0).sort(byName),
  };
}
