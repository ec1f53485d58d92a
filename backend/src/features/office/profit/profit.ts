// The profit of a range of days: sales, less what their goods cost, less expenses.
import type { Days, Profit } from '@pedhi/core/api/office/profit';
import type { CostKind } from '@pedhi/core/rules/costing';
import { sumBy } from '@pedhi/core/rules/exact';
import {
  and,
  between,
  countDistinct,
  desc,
  eq,
  inArray,
  isNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { costEntries } from '../../../db/schema/costs.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { bounceCharges } from '../../../db/schema/payments.ts';
import { supplierNotes } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';

export const sumOf = (column: SQLWrapper): SQL<number> => sql`coalesce(sum(${column}), 0)`;

/** The caller has run `recost`. */
export async function profitOf({ db }: Scope, { from, to }: Days): Promise<Profit> {
  const inRange = between(costEntries.day, from, to);
  const [kinds, uncosted, spent, notes, charged, waived] = await Promise.all([
    db
      .select({
        kind: costEntries.kind,
        value: sumOf(costEntries.value),
        amount: sumOf(costEntries.amount),
        credited: sumOf(sql`greatest(-${costEntries.amount}, 0)`),
      })
      .from(costEntries)
      .where(inRange)
      .groupBy(costEntries.kind),
    db
      .select({ products: countDistinct(costEntries.productId) })
      .from(costEntries)
      .where(and(inRange, sql`uncosted <> 0`, inArray(costEntries.kind, ['sale', 'write_off', 'sent_back']))),
    db
      .select({ category: expenses.category, amount: sumOf(expenses.cost) })
      .from(expenses)
      .where(and(between(expenses.date, from, to), isNull(expenses.cancelledAt)))
      .groupBy(expenses.category)
      .orderBy(({ amount }) => desc(amount)),
    db
      .select({ cost: sumOf(supplierNotes.cost) })
      .from(supplierNotes)
      .where(
        and(
          between(supplierNotes.date, from, to),
          eq(supplierNotes.kind, 'credit_note'),
          isNull(supplierNotes.cancelledAt),
        ),
      ),
    db
      .select({ amount: sumOf(bounceCharges.amount) })
      .from(bounceCharges)
      .where(between(bounceCharges.date, from, to)),
    db
      .select({ amount: sumOf(bounceCharges.amount) })
      .from(bounceCharges)
      .where(between(sql`(${bounceCharges.waivedAt} at time zone 'Asia/Kolkata')::date`, from, to)),
  ]);
  const total = (figure: 'value' | 'amount' | 'credited', ...wanted: CostKind[]): number =>
    sumBy(kinds, (row) => (wanted.includes(row.kind) ? row[figure] : 0));

  const sales = total('amount', 'sale', 'adjustment', 'unstocked');
  const credited = total('credited', 'adjustment', 'unstocked');
  const returns = total('amount', 'sent_back');
  const parts = {
    invoiced: sales + credited,
    credited,
    costOfSales: 0 - total('value', 'sale', 'came_back'),
    lossOnReturns: 0 - total('value', 'sent_back') - returns,
    supplierCredits: found(notes).cost,
    spent,
    writeOffs: 0 - total('value', 'write_off', 'found'),
    bounceCharges: found(charged).amount - found(waived).amount,
    openingStock: total('value', 'opening'),
    purchases: total('value', 'purchase'),
    returns,
  };
  const costOfGoods = parts.costOfSales + parts.lossOnReturns - parts.supplierCredits;
  const allExpenses = sumBy(spent, ({ amount }) => amount) + parts.writeOffs - parts.bounceCharges;
  return {
    sales,
    costOfGoods,
    expenses: allExpenses,
    profit: sales - costOfGoods - allExpenses,
    parts,
    uncostedProducts: found(uncosted).products,
    unstockedSales: total('amount', 'unstocked'),
  };
}
