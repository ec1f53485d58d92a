// GSTR-3B as a page to print, or to hand to whoever files it.
import type { Download } from '@pedhi/core/api/fields';
import { formatDay } from '@pedhi/core/rules/calendar';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { stateTaxName } from '@pedhi/core/rules/states';
import type { Scope } from '../../../db/scope.ts';
import { printDocument } from '../documents/pages.tsx';
import { words } from '../documents/parts.tsx';
import { stateWithCode } from '../documents/party-parts.ts';
import { amountColumn } from '../documents/sale-parts.ts';
import { table } from '../documents/table.tsx';
import { sellerOf } from '../../billing/invoices/parties.ts';
import type { Gstr3bReturn } from './gstr3b-figures.ts';

export function gstr3bDocument({ business, today }: Scope, figures: Gstr3bReturn): Download {
  const { period, taxed, nilOrExempt, nonGst, toUnregistered } = figures;
  const outward: ({ nature: string; taxable: number } & Partial<TaxAmounts>)[] = [
    { nature: '(a) Taxable supplies', ...taxed },
    { nature: '(c) Nil-rated and exempt', taxable: nilOrExempt },
    { nature: '(e) Non-GST', taxable: nonGst },
  ];
  return printDocument({
    title: 'GSTR-3B',
    name: `GSTR3B ${period.label}`,
    day: today,
    seller: sellerOf(business),
    content: [
      words(`${formatDay(period.first, 'long')} to ${formatDay(period.last, 'long')}`, 'large'),
      table(
        outward,
        [
          { head: 'Nature of supplies', kind: 'wide', cell: ({ nature }) => nature },
          amountColumn('Taxable value', ({ taxable }) => taxable),
          amountColumn('IGST', ({ igst }) => igst ?? null),
          amountColumn('CGST', ({ cgst }) => cgst ?? null),
          amountColumn(stateTaxName(business.stateCode), ({ sgst }) => sgst ?? null),
        ],
        '3.1 Outward supplies',
      ),
      table(
        toUnregistered,
        [
          {
            head: 'Place of supply',
            kind: 'wide',
            cell: ({ placeOfSupply }) => stateWithCode(placeOfSupply),
          },
          amountColumn('Taxable value', ({ taxable }) => taxable),
          amountColumn('IGST', ({ igst }) => igst),
        ],
        '3.2 Of these, to unregistered buyers in other states',
      ),
      words('Sales only, net of credit notes. This is a working paper, not a filed return.', 'faint'),
    ],
  });
}
