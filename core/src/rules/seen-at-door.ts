// A manager may edit an order while its driver has no signal. So a driver's report says what their phone showed as
// accepted, and that is set against the order as it now stands.
import { withRefused } from './doorstep.ts';
import type { SoldGoods } from './free-goods.ts';
import { addQuantities, quantityByProduct } from './quantity.ts';

interface Goods {
  productId: string;
  unitPrice: number;
  qty: number;
}

export interface Seen {
  /** The whole order's total, before anything is turned away. */
  total: number;
  accepted: Goods[];
}

type Line = SoldGoods & Goods & { position: number };
type Refused = { position: number; qty: number }[];

function acceptedOf(lines: readonly Line[], refused: Refused): Goods[] {
  return withRefused(lines, refused)
    .map(({ productId, unitPrice, qty, refusedQty }) => ({
      productId,
      unitPrice,
      qty: addQuantities(qty, -refusedQty),
    }))
    .filter(({ qty }) => qty > 0);
}

export function seenAtDoor(total: number, lines: readonly Line[], refused: Refused = []): Seen {
  return { total, accepted: acceptedOf(lines, refused) };
}

const keyOf = (goods: readonly Goods[]): string =>
  goods.map(({ productId, unitPrice, qty }) => `${productId} ${unitPrice} ${qty}`).join();

/**
 * Undefined when the driver saw the order as it stands. Otherwise whatever they did not hand over is `refused`, and
 * `beyond` is what they handed over that the order no longer has.
 */
export function againstEditedOrder(
  { total, lines }: { total: number; lines: readonly Line[] },
  { seen, refused = [] }: { seen: Seen; refused?: Refused },
): { refused: Refused; beyond: { productId: string; qty: number }[] } | undefined {
  if (total === seen.total && keyOf(acceptedOf(lines, refused)) === keyOf(seen.accepted)) return undefined;
  const left = lines.map((line) => ({ ...line }));
  const accepted = seen.accepted.map((goods) => ({ ...goods }));
  // Goods go first to a line at their own price, so that paid and free ones stay apart.
  for (const anyPrice of [false, true])
    for (const goods of accepted)
      for (const line of left) {
        if (line.productId !== goods.productId || !(anyPrice || line.unitPrice === goods.unitPrice)) continue;
        const taken = Math.min(line.qty, goods.qty);
        line.qty = addQuantities(line.qty, -taken);
        goods.qty = addQuantities(goods.qty, -taken);
      }
  const beyond = quantityByProduct(accepted.filter(({ qty }) => qty > 0));
  return {
    refused: left.map(({ position, qty }) => ({ position, qty })),
    beyond: [...beyond].map(([productId, qty]) => ({ productId, qty })),
  };
}
