// The statements behind book.ts, which alone may call them. Every sale runs them, so they are planned once.
import type { Level } from '@pedhi/core/rules/stock-lots';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { isAnyOf, prepared } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { products } from '../../../db/schema/products.ts';
import { batches, places, stockLevels, stockMovements } from '../../../db/schema/stock.ts';

const { productId, placeId, batchId, condition, onHand, reserved } = stockLevels;

export const selectLevels = prepared<{ productIds: string[] }>()((db, { productIds }) => {
  // The limits keep these look-ups for each level, whatever the tables held when the plan was made.
  const place = db
    .select({ kind: places.kind })
    .from(places)
    .where(eq(places.id, placeId))
    .limit(1)
    .as('place');
  const batch = db.select().from(batches).where(eq(batches.id, batchId)).limit(1).as('batch');
  return db
    .select({
      level: { productId, placeId, batchId, condition, onHand, reserved },
      placeKind: place.kind,
      batch: {
        id: batch.id,
        businessId: batch.businessId,
        seq: batch.seq,
        productId: batch.productId,
        number: batch.number,
        mrp: batch.mrp,
        expiresOn: batch.expiresOn,
        price: batch.price,
      },
    })
    .from(stockLevels)
    .crossJoinLateral(place)
    .leftJoinLateral(batch, sql`true`)
    .where(isAnyOf(productId, productIds));
});

export function writeLevels(db: Db, levels: Level[]): Promise<unknown> {
  return db.$client.query({
    name: 'write_stock_levels',
    text: `insert into stock_levels (product_id, place_id, batch_id, condition, on_hand, reserved)
      select * from json_to_recordset($1) as given
        ("productId" uuid, "placeId" uuid, "batchId" uuid, condition text, "onHand" numeric, reserved numeric)
      on conflict on constraint stock_levels_pk do update set on_hand = excluded.on_hand, reserved = excluded.reserved`,
    values: [JSON.stringify(levels)],
  });
}

export function dropEmptyLevels(db: Db, productIds: string[]): Promise<unknown> {
  return db
    .delete(stockLevels)
    .where(and(sql`${productId} = any(${sql.param(productIds)})`, eq(onHand, 0)))
    .execute();
}

export const writeStock = prepared<{ ids: string[]; byId: Record<string, number> }>()((db, { ids, byId }) =>
  db
    .update(products)
    .set({ stock: sql`(${byId}::jsonb ->> ${products.id}::text)::numeric` })
    .where(isAnyOf(products.id, ids)),
);

export const insertMovements = insertRows(stockMovements);
