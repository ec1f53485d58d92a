// The figures of GSTR-3B.
import {
  type BothWays,
  byPlaceAndRate,
  hasAmounts,
  netted,
  type Supply,
  untaxedValue,
} from './gst-returns.ts';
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

export function gstr3b(supplies: BothWays<Supply>): Gstr3b {
  const net = netted(supplies);
  const taxed = net.filter(({ untaxedKind }) => !untaxedKind);
  const toUnregistered = taxed.filter(({ taxMode, buyerGstin }) => taxMode === 'inter' && !buyerGstin);
  return {
    taxed: sumAmounts(taxed),
    nilOrExempt: untaxedValue(net, 'nil_rated') + untaxedValue(net, 'exempt'),
    nonGst: untaxedValue(net, 'non_gst'),
    toUnregistered: summedBy(toUnregistered, (supply) => supply.placeOfSupply)
      .filter(hasAmounts)
      .sort(byPlaceAndRate),
  };
}
