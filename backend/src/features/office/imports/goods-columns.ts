// The columns of a list of products that say whose the goods are, what they cost and where they lie.
import type { Day } from '@pedhi/core/rules/calendar';
import { readAmount, readCode, ungrouped, wordOf } from './cells.ts';
import { type Column, headingWord, textColumn } from './columns.ts';
import { readExpiry } from './day-cells.ts';
import { said, withheld } from './list-remarks.ts';

/** Where one row's stock lies, and in which batch. */
export interface LotFields {
  batch?: string;
  expiresOn?: Day;
  godown?: string;
  batchMrp?: number;
  batchPrice?: number;
}

export interface CostFields {
  cost?: number;
  costIncludesTax?: boolean;
  /** A cost under the heading Rate, as a stock report has it. Such a file has no selling price. */
  stockRate?: number;
}

type Label = { company: string | null; mrp: number | null; barcode: string | null };

export const inRupees = (paise: number | null | undefined): number | null =>
  typeof paise === 'number' ? paise / 100 : null;

/** Other programs write 0 for an amount that was never entered. */
function amountColumn<Field extends string>(
  field: Field,
  heading: string,
  aliases?: RegExp[],
): Column<Record<Field, number>, Partial<Record<Field, number | null>>> {
  return {
    field,
    heading,
    aliases,
    money: true,
    read: (text) => (readAmount(text) === 0 ? {} : { [field]: readAmount(text) }) as Record<Field, number>,
    write: (record) => inRupees(record[field]),
  };
}

export const LABEL: Column<Partial<Label>, Label>[] = [
  textColumn('company', 'Company', [
    /^(company|brand|manufacturer|mfr|mfg|make)(s|name)?$|^(कंपनी|ब्रांड)$/,
    /^(vendor|marketedby|principal)$/,
  ]),
  amountColumn('mrp', 'MRP', [
    /^(item|product|default)?(mrp|max(imum)?retailprice)(rate|price)?$|^एमआरपी$/,
    /^(variant)?compareatprice$/,
  ]),
  {
    field: 'barcode',
    heading: 'Barcode',
    aliases: [
      /^(item|product|variant)?barcodes?(no|number)?$|^बारकोड$/,
      /^(ean|upc|gtin)(13|code|upceanorisbn)?$/,
    ],
    unique: true,
    read: (text) => (text === '0' ? {} : { barcode: readCode(ungrouped(text)).replace(/^(\d+)\.0+$/, '$1') }),
    write: ({ barcode }) => barcode,
  },
];

/** An average cost often has more decimals than a paisa. */
function readCost(text: string): number {
  const [, whole, next] = /^(.*\d\.\d\d)(\d)\d*(\s*\/\s*\p{L}+)?$/u.exec(text) ?? [];
  return readAmount(whole ?? text.replace(/\s*\/\s*\p{L}+$/u, '')) + (Number(next) >= 5 ? 1 : 0);
}

const WITH_OR_WITHOUT = '((incl|including|inclusive|excl|excluding|exclusive|with|without|before)(gst|tax))?';

type CostColumn = Column<CostFields, { cost?: number | null }>;

const COST: CostColumn = {
  field: 'cost',
  heading: 'Cost',
  aliases: [
    new RegExp(
      `^(unit|item|landed|landing|average|avg)?cost(price|rate)?(per(item|unit))?${WITH_OR_WITHOUT}$|^लागत$`,
    ),
    new RegExp(`^(purchase|purc?|buying|p)(price|rate|cost)${WITH_OR_WITHOUT}$|^costgoods$`),
  ],
  money: true,
  read(text, _earlier, heading) {
    const cost = readCost(text);
    return cost === 0 ? {} : { cost, costIncludesTax: /incl|with(?!out)/i.test(heading) };
  },
  write: ({ cost }) => inRupees(cost),
};

export function costColumn(mayGiveCosts: boolean): CostColumn {
  const column = mayGiveCosts ? COST : withheld(COST, said.costsWithheld);
  return {
    ...column,
    read: (text, earlier, heading, remark) => ({
      ...column.read(text, earlier, heading, remark),
      ...(headingWord(heading) === 'rate' && { stockRate: readCost(text) }),
    }),
  };
}

export const BATCH: Column<LotFields, LotFields>[] = [
  {
    field: 'batch',
    heading: 'Batch',
    aliases: [/^(batch|lot|b)(no|number|code|name|reference)$|^(lot|बैच)$/],
    // Tally puts goods that have no batch in one of this name.
    read: (text) => (wordOf(text) === 'primarybatch' ? {} : { batch: readCode(text) }),
    write: ({ batch }) => batch,
  },
  {
    field: 'expiresOn',
    heading: 'Expiry',
    aliases: [/^(exp|expiry|expires|expiration)(date|dt|on)?$|^(bestbefore|useby|एक्सपायरी)$/],
    takesDates: true,
    read: (text) => (wordOf(text) === '' ? {} : { expiresOn: readExpiry(text) }),
    write: ({ expiresOn }) => expiresOn,
  },
  { ...amountColumn('batchMrp', 'Batch MRP'), notInTemplate: true },
  { ...amountColumn('batchPrice', 'Batch price'), notInTemplate: true },
];

export const GODOWN: Column<LotFields, LotFields> = {
  field: 'godown',
  heading: 'Godown',
  aliases: [/^(godown|warehouse|depot)(name)?$|^(locationname|गोदाम)$/],
  read: (godown) => ({ godown }),
  write: ({ godown }) => godown,
};
