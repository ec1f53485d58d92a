// The figures of GSTR-3B.
import { type BothWays, byPlaceAndRate, hasAmounts, netted, type Supply } from './gst-returns.ts';
import type { TaxAmounts } from './pricing.ts';
import { sumAmounts, summedBy } from './tax-sums.ts';

export interface Gstr3b {
  /** Table 3.1 (a), (c) and (e). */
  taxed: TaxAmounts;
  nilOrExempt: number;
  nonGst: number;
  /** Table 3.2: the part of `taxed` that went to unregistered buyers in other states. */
  toUnregistered: { placeOfSupply: string; taxable: number; igst: number }[];
}

/** Which supplies each figure is made of. */
export const GSTR3B_ROWS = {
  taxed: ({ untaxedKind }) => !untaxedKind,
  nilOrExempt: ({ untaxedKind }) => untaxedKind === 'nil_rated' || untaxedKind === 'exempt',
  nonGst: ({ untaxedKind }) => untaxedKind === 'non_gst',
  toUnregistered: ({ untaxedKind, taxMode, buyerGstin }) =>
    !untaxedKind && taxMode === 'inter' && !buyerGstin,
} satisfies Record<keyof Gstr3b, (supply: Supply) => boolean>;

export function gstr3b(supplies: BothWays<Supply>): Gstr3b {
  const net = netted(supplies);
  const inRow = (row: keyof Gstr3b): Supply[] => net.filter(GSTR3B_ROWS[row]);
  return {
    taxed: sumAmounts(inRow('taxed')),
    nilOrExempt: sumAmounts(inRow('nilOrExempt')).taxable,
    nonGst: sumAmounts(inRow('nonGst')).taxable,
    toUnregistered: summedBy(inRow('toUnregistered'), (supply) => supply.placeOfSupply)
      .filter(hasAmounts)
      .sort(byPlaceAndRate),
  };
}
