// The sheet that a collector carries along a route, and the slip that goes to the bank with cheques.
import type { LedgerPart } from '@pedhi/core/api/billing/ledger';
import type { Download } from '@pedhi/core/api/fields';
import { daysBetween, formatDay } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatPhone } from '@pedhi/core/rules/phone';
import { totalOf } from '@pedhi/core/rules/allocation';
import { BILL_NAMES, type UnpaidBill } from '@pedhi/core/rules/unpaid-bills';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { moneyAccounts } from '../../../db/schema/money-accounts.ts';
import { depositSlips } from '../../../db/schema/payments.ts';
import { requireHeavyTurn, type Scope } from '../../../db/scope.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { invoiceSettingsOf } from '../../billing/invoices/settings.ts';
import { outletsIn } from '../../billing/ledger/by-route.ts';
import { allUnpaidBills } from '../../billing/payments/bills.ts';
import { MANY_LINES } from './long-documents.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, label, present, stack, words } from './parts.tsx';
import { signature } from './party-parts.ts';
import { amountColumn, rupees, serialColumn, totalPart } from './sale-parts.ts';
import { table } from './table.tsx';

/** `outlet` and `about` are given on an outlet's first row alone. */
type SheetRow = UnpaidBill & { outlet?: string; about?: string };

export async function collectionSheetDocument(scope: Scope, part: LedgerPart): Promise<Download> {
  const { today } = scope;
  const { name, salespersonName, customerIds } = found([await outletsIn(scope, part)]);
  const byId = new Map((await allUnpaidBills(scope, customerIds)).map((outlet) => [outlet.id, outlet]));
  const owing = customerIds.flatMap((id) => byId.get(id) ?? []).filter(({ balance }) => balance > 0);
  const rows = owing.flatMap(({ bills, balance, chequesPending, phone, ...outlet }): SheetRow[] => {
    const about = present([
      phone && formatPhone(phone),
      `Owes ${rupees(balance)}`,
      totalOf(bills) > balance && `after ${rupees(totalOf(bills) - balance)} on account`,
      chequesPending > 0 && `Cheques not cleared ${rupees(chequesPending)}`,
    ]).join(' · ');
    return bills.map((bill, place) => (place === 0 ? { ...bill, outlet: outlet.name, about } : bill));
  });
  if (rows.length > MANY_LINES) requireHeavyTurn(scope);
  const owed = sumBy(owing, ({ balance }) => balance);

  return printDocument({
    title: 'Collection Sheet',
    name: `Collection sheet ${today} ${name}`,
    day: today,
    seller: sellerOf(scope.business),
    content: [
      boxed(
        stack(
          fact(part.routeId ? 'Route' : 'Salesperson', name, 'strong'),
          fact('Salesperson', salespersonName),
          fact('Outlets with dues', `${owing.length} of ${customerIds.length}`),
        ),
      ),
      table(rows, [
        {
          head: 'Outlet',
          kind: 'wide',
          cell: ({ outlet = '' }) => outlet,
          remark: ({ about = '' }) => about,
        },
        { head: 'Bill', cell: ({ number, kind }) => number ?? BILL_NAMES[kind].en },
        { head: 'Date', cell: ({ date }) => (date ? formatDay(date) : '') },
        { head: 'Days', kind: 'figures', cell: ({ date }) => (date ? String(daysBetween(date, today)) : '') },
        amountColumn('Due', ({ amount }) => amount),
        amountColumn('Collected', () => null),
        { head: 'Cash, UPI, cheque', cell: () => '' },
      ]),
      totalPart('To collect', owed),
    ],
  });
}

export async function depositSlipDocument(scope: Scope, id: string): Promise<Download> {
  const { slip, otherAccount } = found(
    await scope.db
      .select({ slip: depositSlips, otherAccount: moneyAccounts.name })
      .from(depositSlips)
      .leftJoin(moneyAccounts, eq(moneyAccounts.id, depositSlips.bankAccountId))
      .where(eq(depositSlips.id, id)),
  );
  const seller = sellerOf(scope.business);
  const { bankName, accountName, accountNumber, ifsc } = await invoiceSettingsOf(scope);
  const account = otherAccount
    ? [fact('Account', otherAccount, 'strong')]
    : [fact('Bank', bankName), fact('Account number', accountNumber, 'strong'), fact('IFSC', ifsc)];
  return printDocument({
    title: 'Cheque Deposit Slip',
    number: slip.number,
    day: slip.date,
    seller,
    mark: slip.cancelledAt && 'Cancelled',
    content: [
      boxed(stack(label('To the credit of'), words(accountName ?? seller.name, 'strong'), ...account)),
      table(slip.lines, [
        serialColumn,
        { head: 'Drawn by', kind: 'wide', cell: ({ customerName }) => customerName ?? '' },
        { head: 'Bank', cell: ({ chequeBank }) => chequeBank ?? '' },
        { head: 'Cheque number', cell: ({ reference }) => reference ?? '' },
        { head: 'Date', cell: ({ chequeDate }) => (chequeDate ? formatDay(chequeDate) : '') },
        amountColumn('Amount', ({ amount }) => amount),
      ]),
      totalPart('Total', slip.total),
      beside(stack(label("Bank's stamp")), signature(seller)),
    ],
  });
}
