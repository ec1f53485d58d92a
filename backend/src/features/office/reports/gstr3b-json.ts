// GSTR-3B in the GST portal's JSON. Money is in rupees.
import type { Download } from '@pedhi/core/api/fields';
import { type ByHead, NO_TAX } from '@pedhi/core/rules/set-off';
import { portalPeriod } from '@pedhi/core/rules/tax-periods';
import { rupees } from './gstr1-json.ts';
import type { Gstr3bReturn } from './gstr3b-figures.ts';
import { jsonDownload } from './json-download.ts';

const heads = ({ igst, cgst, sgst }: ByHead): object => ({
  iamt: rupees(igst),
  camt: rupees(cgst),
  samt: rupees(sgst),
  csamt: 0,
});

const rowsOf = (byType: Record<string, ByHead>): object[] =>
  Object.entries(byType).map(([ty, tax]) => ({ ty, ...heads(tax) }));

export function gstr3bFile({
  gstin,
  period,
  taxed,
  nilOrExempt,
  nonGst,
  toUnregistered,
  credit,
  untaxedPurchases: bought,
}: Gstr3bReturn): Download {
  return jsonDownload(`GSTR3B-${period.label}`, {
    gstin,
    ret_period: portalPeriod(period),
    sup_details: {
      osup_det: { txval: rupees(taxed.taxable), ...heads(taxed) },
      osup_zero: { txval: 0, iamt: 0, csamt: 0 },
      osup_nil_exmp: { txval: rupees(nilOrExempt) },
      isup_rev: { txval: 0, iamt: 0, camt: 0, samt: 0, csamt: 0 },
      osup_nongst: { txval: rupees(nonGst) },
    },
    inter_sup: {
      // The portal fills table 3.2 from GSTR-1, and counts a state that nets below zero as nothing.
      unreg_details: toUnregistered
        .filter(({ taxable }) => taxable > 0)
        .map(({ placeOfSupply, taxable, igst }) => ({
          pos: placeOfSupply,
          txval: rupees(taxable),
          iamt: rupees(igst),
        })),
      comp_details: [],
      uin_details: [],
    },
    itc_elg: {
      itc_avl: rowsOf({ IMPG: NO_TAX, IMPS: NO_TAX, ISRC: NO_TAX, ISD: NO_TAX, OTH: credit.available }),
      itc_rev: rowsOf({ RUL: credit.reversedForGood, OTH: credit.reversedForNow }),
      itc_net: heads(credit.net),
      itc_inelg: rowsOf({ RUL: credit.reclaimed, OTH: NO_TAX }),
    },
    inward_sup: {
      isup_details: [
        { ty: 'GST', inter: rupees(bought.exemptInter), intra: rupees(bought.exemptIntra) },
        { ty: 'NONGST', inter: rupees(bought.nonGstInter), intra: rupees(bought.nonGstIntra) },
      ],
    },
  });
}
