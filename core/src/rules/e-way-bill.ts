// Which goods need an e-way bill, and an invoice as the portal's bulk file has it.
import { withTax } from './billing.ts';
import { type Day, daysBetween } from './calendar.ts';
import { scale, sumBy } from './exact.ts';
import {
  addressLines,
  commonProblems,
  inRupees,
  isService,
  type PortalDocument,
  type PortalProblem,
  portalDay,
  portalText,
  portalUnit,
  problemIn,
} from './portal-documents.ts';
import type { TaxAmounts } from './pricing.ts';

export const E_WAY_BILL_ABOVE = 50_000_00;

/** Rule 138 counts goods with their tax, and leaves out those that bear none. */
export function needsEWayBill(lines: readonly (TaxAmounts & { gstRate: number; hsn?: string })[]): boolean {
  const taxedGoods = lines.filter(({ gstRate, hsn = '' }) => gstRate > 0 && !isService({ hsn }));
  return sumBy(taxedGoods, withTax) > E_WAY_BILL_ABOVE;
}

/** Goods that go out unsold count too, with the tax that their sale would bear. */
export function challanNeedsEWayBill(
  lines: readonly { value: number; gstRate: number; hsn: string }[],
): boolean {
  return needsEWayBill(
    lines.map(({ value, gstRate, hsn }) => {
      const igst = scale(value, Math.round(gstRate * 100), 100_00);
      return { taxable: value, cgst: 0, sgst: 0, igst, gstRate, hsn };
    }),
  );
}

export function eWayBillProblems(document: PortalDocument, today: Day): PortalProblem[] {
  const problems = commonProblems(document, { mostLines: 250, hsnDigits: 4 });
  if (daysBetween(document.issuedOn, today) <= 180) return problems;
  return [...problems, problemIn('document', 'It is over 180 days old.', 'यह 180 दिन से पुराना है।')];
}

function eWayBillOf(document: PortalDocument, vehicle: string): object {
  const { seller, buyer, shipTo, lines } = document;
  const destination = shipTo ?? buyer;
  const [fromAddr1, fromAddr2] = addressLines(seller.address);
  const [toAddr1, toAddr2] = addressLines(destination.address);
  const interState = document.placeOfSupply !== seller.stateCode;
  const [dearest] = lines.filter((line) => !isService(line)).sort((a, b) => b.taxable - a.taxable);
  return {
    userGstin: seller.gstin,
    supplyType: 'O',
    subSupplyType: 1,
    subSupplyDesc: '',
    docType: 'INV',
    docNo: document.number,
    docDate: portalDay(document.issuedOn),
    transType: shipTo ? 2 : 1,
    fromGstin: seller.gstin,
    fromTrdName: portalText(seller.name),
    fromAddr1,
    fromAddr2,
    fromPlace: portalText(seller.town ?? '', 50),
    fromPincode: Number(seller.pincode),
    fromStateCode: Number(seller.stateCode),
    actualFromStateCode: Number(seller.stateCode),
    toGstin: buyer.gstin ?? 'URP',
    toTrdName: portalText(buyer.name),
    toAddr1,
    toAddr2,
    toPlace: portalText(destination.town ?? '', 50),
    toPincode: Number(destination.pincode),
    toStateCode: Number(document.placeOfSupply),
    actualToStateCode: Number(destination.stateCode),
    totalValue: inRupees(sumBy(lines, (line) => line.taxable)),
    cgstValue: inRupees(document.cgst),
    sgstValue: inRupees(document.sgst),
    igstValue: inRupees(document.igst),
    cessValue: 0,
    TotNonAdvolVal: 0,
    OthValue: inRupees(document.roundOff),
    totInvValue: inRupees(document.total),
    transMode: 1,
    // Given 0, the portal works the distance out from the PIN codes. Within one PIN code it cannot.
    transDistance: seller.pincode === destination.pincode ? 1 : 0,
    transporterId: '',
    transporterName: '',
    transDocNo: '',
    transDocDate: '',
    vehicleNo: vehicle,
    vehicleType: 'R',
    mainHsnCode: dearest?.hsn,
    itemList: lines.map((line, index) => ({
      itemNo: index + 1,
      productName: portalText(line.description),
      productDesc: portalText(line.description),
      hsnCode: line.hsn,
      quantity: line.qty,
      qtyUnit: portalUnit(line.unit),
      taxableAmount: inRupees(line.taxable),
      cgstRate: interState ? 0 : line.gstRate / 2,
      sgstRate: interState ? 0 : line.gstRate / 2,
      igstRate: interState ? line.gstRate : 0,
      cessRate: 0,
      cessNonAdvol: 0,
    })),
  };
}

export function eWayBillFile(documents: PortalDocument[], vehicle: string): object {
  return { version: '1.0.0621', billLists: documents.map((document) => eWayBillOf(document, vehicle)) };
}
