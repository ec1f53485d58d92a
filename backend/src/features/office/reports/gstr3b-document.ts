// GSTR-3B as a page to print, or to hand to whoever files it.
import type { Download } from '@pedhi/core/api/fields';
import { formatDay } from '@pedhi/core/rules/calendar';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import type { ByHead } from '@pedhi/core/rules/set-off';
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
  const {
    period,
    taxed,
    nilOrExempt,
    nonGst,
    toUnregistered,
    credit,
    used,
    untaxedPurchases: bought,
  } = figures;
  const stateTax = stateTaxName(business.stateCode);
  const byHeadTable = (title: string, rows: [string, ByHead][]): ReturnType<typeof table> =>
    table(
      rows,
      [
        { head: 'Details', kind: 'wide', cell: ([details]) => details },
        amountColumn('IGST', ([, { igst }]) => igst),
        amountColumn('CGST', ([, { cgst }]) => cgst),
        amountColumn(stateTax, ([, { sgst }]) => sgst),
      ],
      title,
    );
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
          amountColumn(stateTax, ({ sgst }) => sgst ?? null),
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
      byHeadTable('4 Eligible input tax credit', [
        ['A (5) All other credit', credit.available],
        ['B (1) Reversed under rules 38, 42 and 43 and section 17(5)', credit.reversedForGood],
        ['B (2) Other reversals', credit.reversedForNow],
        ['C Net credit available', credit.net],
        ['D (1) Reclaimed after an earlier reversal', credit.reclaimed],
      ]),
      table(
        [
          {
            nature: 'Composition, exempt and nil-rated',
            inter: bought.exemptInter,
            intra: bought.exemptIntra,
          },
          { nature: 'Non-GST', inter: bought.nonGstInter, intra: bought.nonGstIntra },
        ],
        [
          { head: 'Nature of supplies', kind: 'wide', cell: ({ nature }) => nature },
          amountColumn('Inter-state', ({ inter }) => inter),
          amountColumn('Intra-state', ({ intra }) => intra),
        ],
        '5 Inward supplies with no GST',
      ),
      byHeadTable('6.1 Payment of tax', [
        ['Credit brought forward', figures.broughtForward],
        ['Tax payable', figures.due],
        ['Paid from IGST credit', used.igst],
        ['Paid from CGST credit', used.cgst],
        [`Paid from ${stateTax} credit`, used.sgst],
        ['To pay in cash', figures.cashToPay],
        ['Credit carried forward', figures.creditLeft],
      ]),
      words(
        'Sales are net of credit notes, and credit is as in the books. This is a working paper, not a filed return.',
        'faint',
      ),
    ],
  });
}
