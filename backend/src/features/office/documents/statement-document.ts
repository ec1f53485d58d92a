// A customer's statement: every entry of a period with a running balance, and the containers they hold.
import type { Download } from '@pedhi/core/api/fields';
import type { LedgerKind, StatementLine, StatementPeriod } from '@pedhi/core/api/billing/ledger';
import { dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { formatAmount } from '@pedhi/core/rules/money';
import type { PaymentMethod } from '@pedhi/core/rules/payment-states';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { requireHeavyTurn, type Scope } from '../../../db/scope.ts';
import { holdingsOf } from '../../field/containers/holdings.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { invoiceSettingsOf } from '../../billing/invoices/settings.ts';
import { statementOf } from '../../billing/ledger/statement.ts';
import { withUnbilled } from '../../catalogue/balances/unbilled.ts';
import { MANY_LINES } from './long-documents.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, label, present, stack } from './parts.tsx';
import { partyBox } from './party-parts.ts';
import { METHOD_NAMES } from './receipt-document.ts';
import { amountColumn, rupees, totalPart } from './sale-parts.ts';
import { table } from './table.tsx';
import { waysToPay } from './ways-to-pay.tsx';

const KIND_NAMES: Record<LedgerKind, string> = {
  opening: 'Brought forward',
  invoice: 'Invoice',
  invoice_cancelled: 'Invoice cancelled',
  debit_note: 'Debit note',
  debit_note_cancelled: 'Debit note cancelled',
  credit_note: 'Credit note',
  payment: 'Payment',
  payment_reversed: 'Payment reversed',
  refund: 'Refund',
  cheque_presented: 'Cheque',
  cheque_bounced: 'Cheque bounced',
  bounce_charge: 'Bounce charge',
  bounce_charge_waived: 'Bounce charge waived',
};

function particularsOf({ kind, reference, cheque }: StatementLine): string {
  return present([
    KIND_NAMES[kind],
    cheque ? 'Cheque' : (METHOD_NAMES[reference as PaymentMethod] ?? reference),
  ]).join(' · ');
}

function balanceText(balance: number): string {
  return present([formatAmount(Math.abs(balance)), balance > 0 && 'Dr', balance < 0 && 'Cr']).join(' ');
}

export async function statementDocument(
  scope: Scope,
  customerId: string,
  period: StatementPeriod,
): Promise<Download> {
  const { customer, from, to, opening, debits, credits, closing, lines } = await statementOf(
    scope,
    customerId,
    period,
  );
  if (lines.length > MANY_LINES) requireHeavyTurn(scope);
  const holdings = (await holdingsOf(scope, [customerId])).get(customerId) ?? [];
  // It is today's figure, so an old period's statement leaves it out.
  const unbilled = to >= scope.today ? (await withUnbilled(scope, customer)).deliveredUnbilled : 0;
  const seller = sellerOf(scope.business);
  const closingName = closing < 0 ? 'In your favour' : 'Balance due';
  const rows = [
    { day: from, particulars: 'Opening balance', amount: 0, balance: opening },
    ...lines.map((line) => ({ ...line, day: dayOf(line.at), particulars: particularsOf(line) })),
  ];
  const summary = stack(
    label(`${formatDay(from)} to ${formatDay(to)}`),
    fact('Opening balance', balanceText(opening)),
    fact('Debits', formatAmount(debits)),
    fact('Credits', formatAmount(credits)),
    fact(closingName, rupees(Math.abs(closing)), 'strong'),
    fact('Delivered, not yet billed', unbilled > 0 && formatAmount(unbilled)),
    fact('Balance once billed', unbilled > 0 && balanceText(closing + unbilled)),
  );
  // A QR code for an old period's balance would ask for the wrong amount.
  const due = closing === customer.balance ? closing : 0;

  return printDocument({
    title: 'Statement of Account',
    name: `Statement ${to} ${customer.name}`,
    day: scope.today,
    seller,
    content: [
      beside(partyBox('Account of', customer), boxed(summary)),
      table(rows, [
        { head: 'Date', cell: ({ day }) => formatDay(day) },
        { head: 'Particulars', kind: 'wide', cell: ({ particulars }) => particulars },
        amountColumn('Debit', ({ amount }) => (amount > 0 ? amount : null)),
        amountColumn('Credit', ({ amount }) => (amount < 0 ? -amount : null)),
        { head: 'Balance (₹)', kind: 'figures', cell: ({ balance }) => balanceText(balance) },
      ]),
      totalPart(closingName, Math.abs(closing)),
      table(
        holdings,
        [
          { head: 'Container', kind: 'wide', cell: ({ name }) => name },
          { head: 'Held', kind: 'figures', cell: ({ held }) => formatQuantity(held) },
          amountColumn('Deposit with us', ({ deposit }) => deposit),
        ],
        `Containers with you on ${formatDay(scope.today)}`,
      ),
      waysToPay(seller, await invoiceSettingsOf(scope), { due, note: `Dues to ${formatDay(to)}` }),
    ],
  });
}
