// Which documents make up each figure of GSTR-1 and GSTR-3B.
import { type BothWays, kindOf, netted, type Supply, supplyTables } from './gst-returns.ts';
import { GSTR3B_ROWS } from './gstr3b.ts';
import type { Wording } from './language.ts';
import { negated } from './tax-sums.ts';

export const RETURN_PART_NAMES = {
  'table.b2b': { en: 'To registered buyers (B2B)', hi: 'रजिस्टर्ड खरीदारों को (B2B)' },
  'table.b2cl': { en: 'Large, to other states (B2CL)', hi: 'दूसरे राज्यों में बड़ी बिक्री (B2CL)' },
  'table.b2cs': { en: 'To consumers (B2CS)', hi: 'उपभोक्ताओं को (B2CS)' },
  'table.cdnr': { en: 'Notes, registered (CDNR)', hi: 'नोट, रजिस्टर्ड (CDNR)' },
  'table.cdnur': { en: 'Notes, unregistered (CDNUR)', hi: 'नोट, अनरजिस्टर्ड (CDNUR)' },
  'table.nil': { en: 'Nil-rated, exempt and non-GST', hi: 'शून्य दर, छूट वाली और गैर-GST' },
  'table.hsn_b2b': { en: 'HSN summary, B2B', hi: 'HSN सारांश, B2B' },
  'table.hsn_b2c': { en: 'HSN summary, B2C', hi: 'HSN सारांश, B2C' },
  'table.taxed': { en: '(a) Taxable supplies', hi: '(a) टैक्स वाली सप्लाई' },
  'table.nilOrExempt': { en: '(c) Nil-rated and exempt', hi: '(c) शून्य दर और छूट वाली' },
  'table.nonGst': { en: '(e) Non-GST', hi: '(e) गैर-GST' },
  'table.toUnregistered': {
    en: '3.2 To unregistered buyers in other states',
    hi: '3.2 दूसरे राज्यों के अनरजिस्टर्ड खरीदारों को',
  },
} satisfies Record<`table.${ReturnPart}`, Wording>;

/** The parts in which credit notes come off the invoices. */
const NETTED = {
  b2cs: (supply: Supply) => kindOf(supply) === 'b2cs',
  nil: (supply: Supply) => kindOf(supply) === 'nil',
  hsn_b2b: ({ buyerGstin }: Supply) => !!buyerGstin,
  hsn_b2c: ({ buyerGstin }: Supply) => !buyerGstin,
  ...GSTR3B_ROWS,
};
const LISTED = ['b2b', 'b2cl', 'cdnr', 'cdnur'] as const;

export type ReturnPart = keyof typeof NETTED | (typeof LISTED)[number];
export const RETURN_PARTS = [...LISTED, ...Object.keys(NETTED)] as [ReturnPart, ...ReturnPart[]];

/** They add up to the part's figure. The notes' tables show what they credit, so debit notes count against those. */
export function suppliesBehind(part: ReturnPart, supplies: BothWays<Supply>): Supply[] {
  if (part === 'b2b' || part === 'b2cl') return supplyTables(supplies)[part];
  if (part === 'cdnr' || part === 'cdnur')
    return supplyTables(supplies)[part].map((note) => (note.debit ? negated(note) : note));
  return netted(supplies).filter(NETTED[part]);
}
