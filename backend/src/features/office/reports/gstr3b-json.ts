// The sales side of GSTR-3B in the GST portal's JSON. Money is in rupees.
import type { Download } from '@pedhi/core/api/fields';
import { portalPeriod } from '@pedhi/core/rules/tax-periods';
import { rupees } from './gstr1-json.ts';
import type { Gstr3bReturn } from './gstr3b-figures.ts';
import { jsonDownload } from './json-download.ts';

export function gstr3bFile({
  gstin,
  period,
  taxed,
  nilOrExempt,
  nonGst,
  toUnregistered,
}: Gstr3bReturn): Download {
  return jsonDownload(`GSTR3B-${period.label}`, {
    gstin,
    ret_period: portalPeriod(period),
    sup_details: {
      osup_det: {
        txval: rupees(taxed.taxable),
        iamt: rupees(taxed.igst),
        camt: rupees(taxed.cgst),
        samt: rupees(taxed.sgst),
        csamt: 0,
      },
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
  });
}
