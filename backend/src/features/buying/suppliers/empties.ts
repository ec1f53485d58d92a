// A supplier's cylinders and crates: they come full with the goods, and go back empty.
import type { SupplierEmpties } from '@pedhi/core/api/buying/suppliers';
import { fullsOf, type PackedGoods } from '@pedhi/core/rules/containers';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { eq, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { containers } from '../../../db/schema/containers.ts';
import { goodsReceiptLines, goodsReceipts } from '../../../db/schema/goods-receipts.ts';
import { products } from '../../../db/schema/products.ts';
import {
  purchaseBillLines,
  purchaseBills,
  purchaseReturnLines,
  supplierNotes,
} from '../../../db/schema/purchase-bills.ts';
import { supplierEmpties } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { lockSupplier } from './suppliers.ts';

type Carried = Pick<PackedGoods, keyof PackedGoods> & { id: string; sign: 1 | -1 };

export async function emptiesOf({ db }: Scope, supplierId: string): Promise<SupplierEmpties> {
  const theirs = sql`supplier_id = ${supplierId} and cancelled_at is null`;
  const { rows } = await db.execute<Carried>(sql`
    select carried.id, sign, qty, container_id as "containerId", unit, pack_size as "packSize" from (
      select id, 1 as sign, product_id, qty + free_qty as qty
      from ${purchaseBills} join ${purchaseBillLines} on bill_id = id where ${theirs}
      union all
      select id, 1, product_id, qty from ${goodsReceipts} join ${goodsReceiptLines} on receipt_id = id
      where ${theirs} and bill_id is null
      union all
      select id, -1, product_id, qty from ${supplierNotes} join ${purchaseReturnLines} on note_id = id where ${theirs}
    ) carried join ${products} on products.id = product_id where container_id is not null`);
  const held = new Map<string, number>();
  const add = (containerId: string, count: number): unknown =>
    held.set(containerId, (held.get(containerId) ?? 0) + count);
  for (const load of groupsOf(rows, ({ id }) => id))
    for (const [containerId, fulls] of fullsOf(load)) add(containerId, load[0].sign * fulls);
  for (const { containerId, empties } of await db
    .select()
    .from(supplierEmpties)
    .where(eq(supplierEmpties.supplierId, supplierId)))
    add(containerId, -empties);
  const kinds = await db.select().from(containers).orderBy(containers.name);
  return { items: kinds.map(({ id, name }) => ({ containerId: id, name, held: held.get(id) ?? 0 })) };
}

export async function recordEmpties(
  scope: Scope,
  supplierId: string,
  { containerId, kind, count }: { containerId: string; kind: 'sent' | 'count'; count: number },
): Promise<SupplierEmpties> {
  await lockSupplier(scope, supplierId);
  const { items } = await emptiesOf(scope, supplierId);
  const holding = found(items.filter((item) => item.containerId === containerId));
  const empties = kind === 'sent' ? count : holding.held - count;
  await scope.db
    .insert(supplierEmpties)
    .values({ supplierId, containerId, kind, empties, createdBy: scope.actor?.userId, at: scope.now });
  holding.held -= empties;
  return { items };
}
