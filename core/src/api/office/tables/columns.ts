// The headings and columns that several tables share.
import type { Wording } from '../../../rules/language.ts';
import { formatPhone } from '../../../rules/phone.ts';
import type { ListColumn } from '../../list-tables.ts';

export const HEADINGS = {
  number: { en: 'Number', hi: 'नंबर' },
  order: { en: 'Order', hi: 'ऑर्डर' },
  date: { en: 'Date', hi: 'तारीख' },
  name: { en: 'Name', hi: 'नाम' },
  customer: { en: 'Customer', hi: 'ग्राहक' },
  supplier: { en: 'Supplier', hi: 'सप्लायर' },
  status: { en: 'Status', hi: 'स्थिति' },
  method: { en: 'Method', hi: 'तरीका' },
  reference: { en: 'Reference', hi: 'रेफ़रेंस' },
  note: { en: 'Note', hi: 'नोट' },
  amount: { en: 'Amount', hi: 'रकम' },
  due: { en: 'Due', hi: 'बकाया' },
  dueOn: { en: 'Due on', hi: 'देय तारीख' },
  balance: { en: 'Balance', hi: 'बैलेंस' },
  unbilled: { en: 'Not invoiced', hi: 'इनवॉइस बाकी' },
  phone: { en: 'Phone', hi: 'फ़ोन' },
  gstin: { en: 'GSTIN', hi: 'GSTIN' },
  state: { en: 'State', hi: 'राज्य' },
  address: { en: 'Address', hi: 'पता' },
  taxable: { en: 'Taxable value', hi: 'टैक्स से पहले की रकम' },
  tax: { en: 'GST', hi: 'GST' },
  cgst: { en: 'CGST', hi: 'CGST' },
  sgst: { en: 'SGST', hi: 'SGST' },
  igst: { en: 'IGST', hi: 'IGST' },
} satisfies Record<string, Wording>;

export const CANCELLED: Wording = { en: 'Cancelled', hi: 'रद्द' };

export const CANCELLED_ROWS = {
  name: CANCELLED,
  holds: (row: { status?: string; cancelledAt?: string | null }): boolean =>
    row.status === 'cancelled' || !!row.cancelledAt,
};

type Options<Row> = Pick<ListColumn<Row>, 'tone' | 'width' | 'workbookOnly' | 'needs'>;

/** A column is named by a key of `HEADINGS`, or by a key and a heading of its own. */
const columnOf =
  (kind: ListColumn<never>['kind']) =>
  <Row>(
    name: keyof typeof HEADINGS | [key: string, heading: Wording],
    cell: ListColumn<Row>['cell'],
    options?: Options<Row>,
  ): ListColumn<Row> => {
    const [key, heading] = typeof name === 'string' ? [name, HEADINGS[name]] : name;
    return { key, heading, kind, cell, ...options };
  };

export const text = columnOf('text');
export const money = columnOf('money');
export const day = columnOf('day');
export const figure = columnOf('number');

export const IN_WORKBOOK = { workbookOnly: true } as const;

export const TAXES = (['cgst', 'sgst', 'igst'] as const).map((tax) =>
  money<Record<typeof tax, number>>(tax, (row) => row[tax], IN_WORKBOOK),
);

export const PHONE = text<{ phone: string | null }>('phone', ({ phone }) => phone && formatPhone(phone), {
  width: 120,
});
