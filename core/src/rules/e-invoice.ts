// A document as the e-invoice portal's schema 1.1 has it, and the rules of its IRN.
import { withTax } from './billing.ts';
import { addMinutes, type Day, daysBetween, financialYearOf, type Moment } from './calendar.ts';
import { scale, sumBy } from './exact.ts';
import { hasRightCheckCharacter } from './gstin.ts';
import {
  addressLines,
  commonProblems,
  inRupees,
  isService,
  type PortalDocument,
  type PortalKind,
  type PortalLine,
  type PortalParty,
  type PortalProblem,
  portalDay,
  portalText,
  portalUnit,
  problemIn,
} from './portal-documents.ts';
import { toThousandths } from './quantity.ts';

export const MOST_E_INVOICE_LINES = 1000;
export const DOCUMENT_TYPES: Record<PortalKind, string> = {
  invoice: 'INV',
  debit_note: 'DBN',
  credit_note: 'CRN',
};

/** The portal cancels an IRN only for 24 hours. */
export const irnCancellableUntil = (givenAt: Moment): Moment => addMinutes(givenAt, 24 * 60);

/** The IRN is the SHA-256 of this. The portal's year runs from April, whatever the business's own does. */
export function irnSource(gstin: string, issuedOn: Day, type: string, number: string): string {
  return `${gstin}20${financialYearOf(issuedOn, 4)}${type}${number.toUpperCase()}`;
}

export function eInvoiceProblems(document: PortalDocument, today: Day): PortalProblem[] {
  const { seller, buyer, lines, issuedOn } = document;
  const doubt = (en: string, hi: string): PortalProblem => ({
    ...problemIn('document', en, hi),
    holdsBack: false,
  });
  return [
    ...commonProblems(document, { mostLines: MOST_E_INVOICE_LINES, hsnDigits: 6 }),
    seller.gstin === buyer.gstin &&
      problemIn('document', "The buyer's GSTIN is your own.", 'खरीदार का GSTIN आपका अपना है।'),
    ...[seller, buyer].map(
      ({ gstin }) =>
        !!gstin &&
        !hasRightCheckCharacter(gstin) &&
        doubt(`GSTIN ${gstin} looks mistyped.`, `GSTIN ${gstin} गलत लिखा लगता है।`),
    ),
    lines.some(({ cgst, sgst }) => cgst !== sgst) &&
      doubt(
        'CGST and SGST differ by a paisa on a line, which the portal may refuse.',
        'एक लाइन में CGST और SGST में एक पैसे का फ़र्क है। पोर्टल इसे लौटा सकता है।',
      ),
    daysBetween(issuedOn, today) > 30 &&
      doubt(
        'It is over 30 days old, which the portal refuses from ₹10 crore of turnover.',
        'यह 30 दिन से पुराना है। ₹10 करोड़ या अधिक टर्नओवर पर पोर्टल इसे नहीं लेता।',
      ),
  ].filter((each) => each !== false);
}

function partyDetails({ gstin, name, address, town, pincode, stateCode }: PortalParty): object {
  const [Addr1, Addr2] = addressLines(address);
  return {
    ...(gstin && { Gstin: gstin }),
    LglNm: portalText(name),
    Addr1,
    ...(Addr2 && { Addr2 }),
    Loc: portalText(town ?? '', 50),
    Pin: Number(pincode),
    Stcd: stateCode,
  };
}

/** An untaxed line's value goes as other charges, so that the portal does not report it as a taxed sale. */
const assessed = ({ gstRate, taxable }: PortalLine): number => (gstRate > 0 ? taxable : 0);

function item(line: PortalLine, index: number): object {
  const { qty, gstRate, taxable } = line;
  const listed = gstRate > 0 && !line.priceIncludesTax ? scale(line.unitPrice, toThousandths(qty), 1000) : 0;
  // A share of the shipping charge can take a line above its listed price.
  const gross = Math.max(listed, assessed(line));
  return {
    SlNo: String(index + 1),
    PrdDesc: portalText(line.description, 300).padEnd(3, '.'),
    IsServc: isService(line) ? 'Y' : 'N',
    HsnCd: line.hsn,
    Qty: qty,
    Unit: portalUnit(line.unit),
    UnitPrice: Math.round((gross * 10) / (qty || 1)) / 1000,
    TotAmt: inRupees(gross),
    Discount: inRupees(gross - assessed(line)),
    AssAmt: inRupees(assessed(line)),
    GstRt: gstRate,
    IgstAmt: inRupees(line.igst),
    CgstAmt: inRupees(line.cgst),
    SgstAmt: inRupees(line.sgst),
    OthChrg: inRupees(taxable - assessed(line)),
    TotItemVal: inRupees(withTax(line)),
  };
}

export function eInvoiceOf(document: PortalDocument): object {
  const { shipTo, against, lines } = document;
  return {
    Version: '1.1',
    TranDtls: { TaxSch: 'GST', SupTyp: 'B2B', RegRev: 'N' },
    DocDtls: { Typ: DOCUMENT_TYPES[document.kind], No: document.number, Dt: portalDay(document.issuedOn) },
    SellerDtls: partyDetails(document.seller),
    BuyerDtls: { ...partyDetails(document.buyer), Pos: document.placeOfSupply },
    ...(shipTo && { ShipDtls: partyDetails(shipTo) }),
    ItemList: lines.map(item),
    ValDtls: {
      AssVal: inRupees(sumBy(lines, assessed)),
      CgstVal: inRupees(document.cgst),
      SgstVal: inRupees(document.sgst),
      IgstVal: inRupees(document.igst),
      CesVal: 0,
      Discount: 0,
      OthChrg: 0,
      RndOffAmt: inRupees(document.roundOff),
      TotInvVal: inRupees(document.total),
    },
    ...(against && {
      RefDtls: { PrecDocDtls: [{ InvNo: against.number, InvDt: portalDay(against.issuedOn) }] },
    }),
  };
}
