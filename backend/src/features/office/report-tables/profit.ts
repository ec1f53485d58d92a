// The steps from sales to profit, each of which opens the records that it adds up.
import type { Profit } from '@pedhi/core/api/office/profit';
import type { ReportLink } from '@pedhi/core/api/office/report-tables';
import { formatRupees } from '@pedhi/core/rules/money';
import type { Scope } from '../../../db/scope.ts';
import { present } from '../documents/parts.tsx';
import { profitOf } from '../profit/profit.ts';
import { recost } from '../profit/recost.ts';
import { type Asked, type ReportReader, type Row, toReport } from './report.ts';
import { rowsAsGiven } from './rows-in-hand.ts';
import { COLUMNS, say, type Word } from './words.ts';

const NOTES = {
  uncosted: (count: number) => ({
    en: `${count === 1 ? '1 product' : `${count} products`} went out with no cost, so this profit is too high.`,
    hi: `${count} प्रोडक्ट बिना लागत के गए हैं, इसलिए यह मुनाफ़ा ज़्यादा दिख रहा है।`,
  }),
  unstocked: (amount: string) => ({
    en: `${amount} of these sales took nothing from stock, and so has no cost.`,
    hi: `इसमें से ${amount} की बिक्री स्टॉक से नहीं हुई, इसलिए उसकी कोई लागत नहीं है।`,
  }),
};

function stepsOf(scope: Scope, days: Asked, { sales, costOfGoods, profit, parts }: Profit): Row[] {
  const step = (key: Word, amount: number, opens?: ReportLink): Row => ({
    key,
    cells: { name: say(scope, key), amount },
    opens,
    subtotal: !opens,
  });
  const ifAny = (key: Word, amount: number, opens: ReportLink): Row | false =>
    amount !== 0 && step(key, amount, opens);
  const only = (kind: NonNullable<Asked['only']>): Record<string, string> => ({ only: kind });
  return present([
    {
      key: 'sales',
      cells: { name: COLUMNS.sales[scope.language], amount: parts.invoiced },
      opens: toReport('sales-register', days, only('invoices')),
    },
    ifAny('only.credit_notes', -parts.credited, toReport('sales-register', days, only('credit_notes'))),
    step('costOfSales', 0 - parts.costOfSales, toReport('sales', days, { by: 'product' })),
    ifAny('lossOnReturns', -parts.lossOnReturns, toReport('purchase-register', days, only('returns'))),
    ifAny(
      'supplierCredits',
      parts.supplierCredits,
      toReport('purchase-register', days, only('credit_notes')),
    ),
    step('grossProfit', sales - costOfGoods),
    ifAny(
      parts.writeOffs < 0 ? 'foundOver' : 'only.losses',
      -parts.writeOffs,
      toReport('stock-register', days, only('losses')),
    ),
    parts.spent.length === 0 && step('expenses', 0, toReport('expense-register', days)),
    ...parts.spent.map(({ category, amount }) =>
      step(`category.${category}`, 0 - amount, toReport('expense-register', days, { category })),
    ),
    ifAny(
      'only.bounce_charges',
      parts.bounceCharges,
      toReport('receipt-register', days, only('bounce_charges')),
    ),
    step(profit < 0 ? 'netLoss' : 'netProfit', profit),
  ]);
}

export const profitReport: ReportReader = async (scope, asked) => {
  await recost(scope);
  const figures = await profitOf(scope, asked);
  const { sales, costOfGoods, expenses, uncostedProducts, unstockedSales } = figures;
  const happened = [figures.parts.invoiced, sales, costOfGoods, expenses, uncostedProducts].some(Boolean);
  return {
    columns: ['name', 'amount'],
    main: 'amount',
    notes: present([
      uncostedProducts > 0 && { text: NOTES.uncosted(uncostedProducts)[scope.language], lacksCost: true },
      unstockedSales > 0 && { text: NOTES.unstocked(formatRupees(unstockedSales))[scope.language] },
    ]),
    rows: rowsAsGiven(happened ? stepsOf(scope, asked, figures) : [], []),
  };
};
