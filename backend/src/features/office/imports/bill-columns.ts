// The columns of a list of unpaid bills, a customer's or a supplier's.
import type { Day } from '@pedhi/core/rules/calendar';
import { readAmount, readCode, required, wordOf } from './cells.ts';
import type { Column } from './columns.ts';
import { CONTACT, NAME } from './customer-columns.ts';
import { readDay } from './day-cells.ts';
import { type PartyKind, readBalance, sideColumn } from './dues-columns.ts';
import { type Meant, meaningColumn } from './since-opening.ts';
import { SUPPLIER_NAME } from './supplier-columns.ts';

export interface ListedBill {
  name: string;
  number?: string;
  date?: Day;
  dueOn?: Day | null;
  /** Below zero for money paid on account, or a credit note. */
  amount: number;
}

export interface BillFields extends ListedBill, Meant {
  phone?: string | null;
  gstin?: string | null;
  /** The amount is the bill's whole value, from which what was paid must come off. */
  isWhole?: boolean;
  isClosed?: boolean;
  /** The row is an order, an estimate, or a supplier's bill in a list of customers' (or the reverse). */
  isOther?: boolean;
  /** What it means that a party's bills come to more than the opening dues that they already have. */
  excess?: keyof typeof EXCESS;
}

type BillColumn = Column<BillFields, ListedBill>;

export const EXCESS_HEADING = 'Bills above the dues';
const EXCESS = { paid: 'Paid on account', owed: 'Owed too' };

const UNPAID = /balance|bal\b|pending|outstanding|due|unpaid|बकाया|बाकी/i;

/** Vyapar and Zoho list returns and payments among the bills, with nothing but the type to tell them by. */
const TYPES = {
  customer: {
    other: /^(purchase|expense|paymentout)|(order|estimate|quotation|challan)$|proforma|cancel/,
    reduces: /(credit|cr)note|returns?$|^((customer)?payment(in|received)?|receipt)$/,
  },
  supplier: {
    other: /^(sale|receipt|paymentin)|(order|estimate|quotation|challan)$|proforma|cancel/,
    reduces: /(debit|credit|dr|cr)note|vendorcredit|returns?$|^(vendor)?payment(out|made)?$/,
  },
};

function dayColumn(field: 'date' | 'dueOn', heading: string, aliases: RegExp[]): BillColumn {
  return {
    field,
    heading,
    aliases,
    takesDates: true,
    read: (text) => ({ [field]: readDay(text) }),
    write: (bill) => bill[field],
  };
}

export function billColumns(party: PartyKind): BillColumn[] {
  // These only tell namesakes apart, so they are read under their own headings and never saved.
  const telling = CONTACT.filter(({ field }) => field === 'phone' || field === 'gstin');
  return [
    { ...(party === 'customer' ? NAME : SUPPLIER_NAME), write: ({ name }) => name },
    {
      field: 'number',
      heading: 'Bill number',
      aliases: [
        /^(bill|invoice|inv)(no|num|number)?$|^बिल(नंबर|संख्या)$/,
        /^(bill)?ref(erence)?(no|number)?$/,
        /^(voucher|vch|doc|document|transaction|txn)(no|number)$|^transaction$/,
      ],
      unique: true,
      read: (text) => ({ number: readCode(text) }),
      write: ({ number }) => number,
    },
    dayColumn('date', 'Bill date', [
      /^(invoice|inv|bill)(date|dt)$/,
      /^(voucher|vch|doc|document|ref)?date$|^(dated|तारीख|दिनांक)$/,
    ]),
    {
      field: 'amount',
      heading: 'Unpaid amount',
      aliases: [
        /^(pending|outstanding|balance|bal|unpaid)(due|amount|amt)?$|^(due(amount|amt)|amountdue|(final|closing)balance|बकाया|बाकी)$/,
        /^(bill|invoice|net|total)?(amount|amt|value)$|^(total|रकम)$/,
      ],
      money: true,
      read: (text, _earlier, heading) => ({
        amount: readBalance(party, text),
        isWhole: !UNPAID.test(heading),
      }),
      write: ({ amount }) => amount / 100,
    },
    sideColumn(party, 'amount'),
    {
      field: 'paid',
      heading: 'Paid',
      aliases: [/^(amount)?(paid|received|recd|receivedpaid|adjusted)(amount|amt)?$/],
      read: (text, { amount, isWhole }) => (isWhole && amount ? { amount: amount - readAmount(text) } : {}),
    },
    {
      field: 'isOther',
      heading: 'Transaction type',
      aliases: [/^(txn|voucher|vch|document)?type$/],
      read(text, { amount }) {
        if (TYPES[party].other.test(wordOf(text))) return { isOther: true };
        return amount && TYPES[party].reduces.test(wordOf(text)) ? { amount: -Math.abs(amount) } : {};
      },
    },
    dayColumn('dueOn', 'Due date', [/^(payment)?due(on|date|dt)$/]),
    {
      field: 'isClosed',
      heading: 'Status',
      aliases: [/^(invoice|bill|payment)status$/],
      read: (text) => ({ isClosed: /^(draft|void|cancell?ed|paid|closed)$/.test(wordOf(text)) }),
    },
    {
      field: 'excess',
      heading: EXCESS_HEADING,
      options: Object.values(EXCESS),
      read(text) {
        const excess = (['paid', 'owed'] as const).find((each) => wordOf(text).startsWith(each));
        return { excess: required(excess, Object.values(EXCESS).join(', ')) };
      },
    },
    meaningColumn('opening', 'ignored'),
    ...telling.map((column) => ({ ...column, write: undefined })),
  ];
}
