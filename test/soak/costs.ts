// What must hold of a business's costs, whatever was bought, sold and reported at the same time.
import { profitApi } from '@pedhi/core/api/office/profit';
import { addDays } from '@pedhi/core/rules/calendar';
import { expect } from 'vitest';
import { runSql } from '../../dev/server/database.ts';
import { today } from '../support/deliveries.ts';

export async function expectCostsToAddUp(owner, businessId, databaseUrl) {
  const days = { from: addDays(today(), -365), to: today() };
  const read = async () => ({
    opening: (await owner.call(profitApi.getStockValue, { on: addDays(days.from, -1) })).total,
    closing: (await owner.call(profitApi.getStockValue, {})).total,
    ...(await owner.call(profitApi.getProfit, days)),
  });
  const figures = await read();
  const { opening, closing, sales, parts } = figures;
  const costOfGoods = parts.costOfSales + parts.lossOnReturns;
  expect(costOfGoods).toBeGreaterThan(0);
  expect(opening + parts.openingStock + parts.purchases - parts.returns - costOfGoods - parts.writeOffs).toBe(
    closing,
  );

  const [books] = await runSql(
    databaseUrl,
    `select (select sum(subtotal) from invoices where business_id = $1 and status <> 'cancelled')
        - (select coalesce(sum(subtotal), 0) from credit_notes where business_id = $1) as sales,
      (select coalesce(sum(amount - case when input_credit = 'eligible' then igst + cgst + sgst else 0 end), 0)
        from expenses where business_id = $1 and cancelled_at is null) as spent,
      (select count(*) from cost_entries where business_id = $1 and qty_after = 0 and value_after <> 0) as valued_nothing`,
    [businessId],
  );
  expect([Number(books.sales), Number(books.valued_nothing)]).toEqual([sales, 0]);
  expect(figures.expenses).toBe(Number(books.spent) + parts.writeOffs);

  await runSql(
    databaseUrl,
    `insert into stale_costs (business_id, product_id, since)
      select business_id, id, '2000-01-01' from products where business_id = $1`,
    [businessId],
  );
  expect(await read(), 'a replay from the start').toEqual(figures);
}
