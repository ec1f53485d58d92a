// What the e-invoice and e-way bill portals both ask of a document, and the problems that they would refuse it for.
import type { Addressed } from './address.ts';
import type { Day } from './calendar.ts';
import type { Wording } from './language.ts';
import type { TaxAmounts } from './pricing.ts';
import { type Unit, UNIT_FACTS } from './units.ts';

export const PORTAL_KINDS = ['invoice', 'debit_note', 'credit_note'] as const;
export type PortalKind = (typeof PORTAL_KINDS)[number];

export interface PortalParty extends Addressed {
  name: string;
  gstin: string | null;
  stateCode: string;
}

export interface PortalLine extends TaxAmounts {
  description: string;
  hsn: string;
  unit: Unit;
  qty: number;
  unitPrice: number;
  priceIncludesTax: boolean;
  gstRate: number;
}

export interface PortalDocument extends Omit<TaxAmounts, 'taxable'> {
  id: string;
  kind: PortalKind;
  customerId: string;
  number: string;
  issuedOn: Day;
  seller: PortalParty;
  buyer: PortalParty;
  /** Only where the goods go somewhere other than the buyer's address. */
  shipTo: PortalParty | null;
  placeOfSupply: string;
  /** The invoice that a note corrects. */
  against: { number: string; issuedOn: Day } | null;
  roundOff: number;
  total: number;
  lines: PortalLine[];
}

export interface PortalProblem extends Wording {
  /** Where it can be put right. */
  mendIn: 'business' | 'customer' | 'document';
  /** False for a doubt, with which the document still goes in the file. */
  holdsBack: boolean;
}

export const problemIn = (mendIn: PortalProblem['mendIn'], en: string, hi: string): PortalProblem => ({
  mendIn,
  holdsBack: true,
  en,
  hi,
});

/** The portals take no double quote, backslash or line break. */
export function portalText(text: string, most = 100): string {
  const plain = text.replace(/[,\s]*\n\s*/g, ', ').replace(/\s+/g, ' ');
  const allowed = plain.replaceAll('"', "'").replaceAll('\\', '/');
  return (allowed.length > most ? [...allowed].slice(0, most).join('') : allowed).trim();
}

/** An address in two lines of 100 characters. The second is empty, or long enough for the portal. */
export function addressLines(address: string): [string, string] {
  const letters = [...portalText(address, 200)];
  const rest = letters.slice(100).join('').trim();
  return [letters.slice(0, 100).join('').trim(), rest.length < 3 ? '' : rest];
}

export const portalDay = (day: Day): string => day.split('-').reverse().join('/');
export const portalUnit = (unit: Unit): string => UNIT_FACTS[unit].gstCode.slice(0, 3);
export const inRupees = (paise: number): number => paise / 100;
export const isService = ({ hsn }: { hsn: string }): boolean => hsn.startsWith('99');

function partyProblems(party: PortalParty, mendIn: PortalProblem['mendIn']): PortalProblem[] {
  const tooShort = (text?: string | null): boolean => portalText(text ?? '').length < 3;
  const missing = [
    tooShort(party.name) && { en: 'a name of 3 letters or more', hi: 'कम से कम 3 अक्षर का नाम' },
    tooShort(party.address) && { en: 'an address', hi: 'पता' },
    tooShort(party.town) && { en: 'a town', hi: 'शहर' },
    !party.pincode && { en: 'a PIN code', hi: 'पिन कोड' },
  ].filter((each) => each !== false);
  if (missing.length === 0) return [];
  const [en, hi] = [missing.map((each) => each.en), missing.map((each) => each.hi)];
  return [
    problemIn(
      mendIn,
      `${party.name} needs ${en.join(' and ')}.`,
      `${party.name} के लिए चाहिए: ${hi.join(' और ')}।`,
    ),
  ];
}

export function commonProblems(
  { seller, buyer, shipTo, lines }: PortalDocument,
  { mostLines, hsnDigits }: { mostLines: number; hsnDigits: number },
): PortalProblem[] {
  const shortCodes = [
    ...new Set(lines.filter(({ hsn }) => hsn.length < hsnDigits).map((line) => line.description)),
  ];
  const named = shortCodes.slice(0, 5).join(', ') + (shortCodes.length > 5 ? '…' : '');
  return [
    ...partyProblems(seller, 'business'),
    ...partyProblems(buyer, 'customer'),
    ...(shipTo ? partyProblems(shipTo, 'document') : []),
    shortCodes.length > 0 &&
      problemIn(
        'document',
        `The HSN code needs ${hsnDigits} digits or more for ${named}. Correct it in Reports, GSTR-1.`,
        `${named} का HSN कोड कम से कम ${hsnDigits} अंकों का चाहिए। इसे रिपोर्ट, GSTR-1 में ठीक करें।`,
      ),
    lines.length > mostLines &&
      problemIn(
        'document',
        `It has ${lines.length} lines and the portal takes ${mostLines}. Cancel it and bill the goods in parts.`,
        `इसमें ${lines.length} लाइनें हैं और पोर्टल ${mostLines} लेता है। इसे रद्द करके हिस्सों में बिल बनाएँ।`,
      ),
  ].filter((each) => each !== false);
}
