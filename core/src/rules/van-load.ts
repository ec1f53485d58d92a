// What a van takes out, and what it should bring back.
import type { DeliveryStatus } from './delivery-states.ts';
import { type Count, withRefused } from './doorstep.ts';
import { sumBy } from './exact.ts';
import { addQuantities } from './quantity.ts';
import type { SoldGoods } from './free-goods.ts';

interface Goods {
  productId: string;
  name: string;
  qty: number;
}

interface FinishedStop<Line> {
  orderId: string;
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

/** A stop as a late report tells it. Its goods and empties are on the van, whatever the manager decides. */
export function asReported<Line extends Goods & SoldGoods & { position: number }>(
  { orderId, lines }: { orderId: string; lines: readonly Line[] },
  { refused = [], swaps = [] }: { refused?: { position: number; qty: number }[]; swaps?: Count[] },
): FinishedStop<Line & { refusedQty: number }> {
  return { orderId, status: 'delivered', lines: withRefused(lines, refused), swaps };
}

export function broughtBack<Line extends Goods & { refusedQty: number }>(
  stops: readonly FinishedStop<Line>[],
  kinds: readonly { containerId: string; name: string }[],
): BroughtBack<Line> {
  const delivered = stops.filter(({ status }) => status === 'delivered' || status === 'approved');
  // An order's goods come back once however often it failed, and not at all if another try delivered them.
  const failed = new Map(
    stops.flatMap(({ orderId, status, lines }) => (status === 'failed' ? [[orderId, lines]] : [])),
  );
  for (const { orderId } of delivered) failed.delete(orderId);
  const swaps = stops.flatMap((stop) => stop.swaps);
  const names = new Map(kinds.map(({ containerId, name }) => [containerId, name]));
  const empties = [...names].map(([containerId, name]) => ({
    containerId,
    name,
    count: sumBy(swaps, (swap) => (swap.containerId === containerId ? swap.empties : 0)),
  }));
  const refused = delivered.flatMap(({ lines }) => lines).map((line) => ({ ...line, qty: line.refusedQty }));
  return {
    notAccepted: sumByProduct(refused.filter(({ qty }) => qty > 0)),
    undelivered: sumByProduct([...failed.values()].flat()),
    empties: empties.filter(({ count }) => count > 0).sort(byName),
  };
}
