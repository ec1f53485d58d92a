// Gives a cost to every demo product's opening stock, and to any other goods that came with no bill.
import { profitApi } from '@pedhi/core/api/office/profit';
import type { Person } from '../server/client.ts';

export async function giveDemoCosts(owner: Person): Promise<void> {
  const { items } = await owner.call(profitApi.listCosts, { limit: 100 });
  const lines = items.map(({ productId, price, lastBought }, index) => ({
    productId,
    // Margins run from 8% to 14%.
    cost: lastBought ?? Math.round((price * (92 - (index % 7))) / 100),
  }));
  if (lines.length > 0) await owner.call(profitApi.giveCosts, { lines });
}
