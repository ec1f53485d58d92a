// A valid request for each endpoint that makes a file for a portal or for Tally.
import { jsonFile, portalResults } from '../../../dev/demo/e-invoice-portal.ts';

const foreign = {
  DocDtls: { Typ: 'INV', No: 'A/1', Dt: '10/08/2026' },
  SellerDtls: { Gstin: '29ABCDE1234F1Z5' },
  BuyerDtls: { Gstin: '29AABCR1718E1ZL' },
  ValDtls: { TotInvVal: 118 },
  ItemList: [{ HsnCd: '340111' }],
};

export function ofFiles({ invoice: { id } }) {
  const period = { from: '2026-08-01', to: '2026-08-12' };
  const page = { ...period, q: '', limit: 100, cursor: '' };
  const vehicle = 'KA 01 AB 1234';
  return {
    listNeedingIrn: page,
    getEInvoiceFile: { from: '2026-07-01', to: '2026-07-31', nextUpload: true },
    uploadEInvoiceResult: { file: jsonFile(portalResults(JSON.stringify([foreign]))) },
    getTallyMasters: { ...period, withOpening: true },
    getTallyVouchers: period,
    listTallyLedgers: { q: '', limit: 100, cursor: '' },
    nameTallyLedger: { account: 'round_off', name: 'Rounding' },
    getPortalStanding: { id },
    listNeedingEWayBill: page,
    makeEWayBillFile: { invoiceIds: [id], vehicle },
    recordEWayBill: { id, number: '1812 3456 7890', vehicle },
  };
}
