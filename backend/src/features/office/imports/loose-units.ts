// Vyapar counts goods in boxes, and sells a part of one by a secondary unit. Pedhi counts such goods loose, in packs.
import { fitsUnit, type Unit } from '@pedhi/core/rules/quantity';
import { unitNamed } from './cells.ts';
import type { Column } from './columns.ts';
import { said } from './list-remarks.ts';
import type { ProductFields } from './product-columns.ts';
import type { ProductEntry } from './product-rows.ts';
import type { Reading } from './reading.ts';

export interface LooseFields {
  looseUnit?: Unit;
  /** How many loose units make one of the row's own. */
  looseInOne?: number;
  /** The stock in loose units, where it is no whole number of the row's own. */
  looseStock?: number;
}

export const LOOSE_COLUMNS: Column<LooseFields, unknown>[] = [
  { field: 'looseUnit', heading: 'Secondary unit', read: (text) => ({ looseUnit: unitNamed(text) }) },
  {
    field: 'looseInOne',
    heading: 'Conversion rate',
    aliases: [/^conversionraten(xny)?$/],
    read: (text) => (/^\d+(\.0+)?$/.test(text) && Number(text) > 1 ? { looseInOne: Number(text) } : {}),
  },
];

/** How far from whole pieces a count in boxes may be: 0.33 of a box of 12 is 3.96, and counts as 4. */
const ROUNDING = 0.1;

/** The loose units that make up a stock such as 2.41667 boxes. Undefined for any other stock. */
export function looseStockIn(
  text: string,
  { unit, looseUnit, looseInOne }: Partial<ProductFields>,
): number | undefined {
  const stock = Number(text);
  if (!unit || !looseUnit || !looseInOne || Number.isInteger(stock) || fitsUnit(0.5, unit)) return undefined;
  const loose = stock * looseInOne;
  if (fitsUnit(0.5, looseUnit)) return Number.isFinite(loose) ? Number(loose.toFixed(3)) : undefined;
  return Math.abs(loose - Math.round(loose)) < ROUNDING ? Math.round(loose) : undefined;
}

const AMOUNTS = [
  ['price', 'Price'],
  ['mrp', 'MRP'],
  ['cost', 'Cost'],
] as const;

/** Restates a row in its secondary unit, if its stock needs that or the product is already counted so. */
export function countLoose(reading: Reading<ProductFields>, entry: ProductEntry, savedUnit?: Unit): void {
  const { given } = entry;
  const { looseUnit, looseInOne, looseStock } = given;
  if (!looseUnit || !looseInOne || looseUnit === given.unit) return;
  if (looseStock === undefined && savedUnit !== looseUnit) return;
  const ofOne = (paise: number): number => Math.round(paise / looseInOne);
  // The preview shows the loose unit's amounts, so that is what a person types there.
  const mended = reading.upload.choices?.cells?.[entry.row] ?? {};
  for (const [amount, heading] of AMOUNTS)
    if (given[amount] && !(heading in mended)) given[amount] = ofOne(given[amount]);
  for (const listed of given.inLists ?? []) listed.price = ofOne(listed.price);
  if (given.lowStockAt) given.lowStockAt *= looseInOne;
  if (given.openingStock !== undefined) given.openingStock = looseStock ?? given.openingStock * looseInOne;
  Object.assign(given, { unit: looseUnit, packSize: looseInOne });
  if (!savedUnit) reading.remark(entry, said.countedLoose(looseInOne));
}
