// Tax on sales rate by rate, and the documents behind each figure of GSTR-1 and GSTR-3B.
import { monthOf } from '@pedhi/core/rules/calendar';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { suppliesBehind } from '@pedhi/core/rules/return-parts';
import { allHeads } from '@pedhi/core/rules/set-off';
import { periodOfDays, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { gstReport } from '../reports/gst-report.ts';
import { suppliesOf } from '../reports/return-figures.ts';
import { namesOfFilters } from './filter-names.ts';
import { type ReportReader, type Row, toReport } from './report.ts';
import { rowsAsGiven, rowsInHand } from './rows-in-hand.ts';
import { HEADS } from './sales-register.ts';
import { type ColumnKey, say } from './words.ts';

export const gstByRate: ReportReader = async (scope, asked) => {
  const { rows, invoiced, credited } = await gstReport(scope, periodOfDays(asked));
  const rates = rows.map(({ gstRate, ...net }): Row => {
    const valueIn = (side: typeof rows): number => side.find((row) => row.gstRate === gstRate)?.taxable ?? 0;
    const apart = { invoiced: valueIn(invoiced), credited: 0 - valueIn(credited) };
    return {
      key: String(gstRate),
      cells: { name: `GST ${gstRate}%`, ...apart, ...net, tax: allHeads(net) },
      opens: toReport('sales-register', asked, { gstRate: String(gstRate) }),
    };
  });
  const apart: ColumnKey[] = credited.length > 0 ? ['invoiced', 'credited'] : [];
  const columns: ColumnKey[] = ['name', ...apart, 'taxable', ...HEADS, 'tax'];
  return {
    columns,
    named: 'rate',
    main: 'tax',
    notes: chargesGst(scope.business) ? [] : [{ text: say(scope, 'chargesNoGst') }],
    rows: rowsAsGiven(rates, columns),
  };
};

/** It goes by a tax period, as the returns do. A document has a row for each of its rates. */
export const gstDocuments: ReportReader = async (scope, asked) => {
  const { part = 'taxed', placeOfSupply, quarter, month = monthOf(asked.to) } = asked;
  const period = taxPeriod({ month, quarter });
  const supplies = await suppliesOf(scope, period);
  const notes = new Set(supplies.credited.map(({ id }) => id));
  const rows = suppliesBehind(part, supplies)
    .filter((supply) => !placeOfSupply || supply.placeOfSupply === placeOfSupply)
    .map((supply): Row => {
      const {
        id,
        issuedOn: date,
        buyerName: name,
        buyerGstin: gstin,
        number,
        gstRate,
        taxable,
        cgst,
        sgst,
        igst,
      } = supply;
      const kind = notes.has(id) ? 'credit_note' : 'invoice';
      const type = supply.debit ? 'debit_note' : kind;
      return {
        key: `${number} ${gstRate} ${supply.untaxedKind}`,
        cells: {
          date,
          type,
          number,
          name,
          gstin,
          placeOfSupply: supply.placeOfSupply,
          gstRate,
          taxable,
          cgst,
          sgst,
          igst,
        },
        opens: { kind, id },
      };
    });
  const columns: ColumnKey[] = [
    'date',
    'type',
    'number',
    'name',
    'gstin',
    'placeOfSupply',
    'gstRate',
    'taxable',
    ...HEADS,
  ];
  return {
    columns,
    inFileOnly: ['gstin', 'placeOfSupply'],
    named: 'outlet',
    main: 'taxable',
    days: { from: period.first, to: period.last },
    about: await namesOfFilters(scope, { part, placeOfSupply }),
    rows: rowsInHand(rows, columns, asked, 'taxable'),
  };
};
