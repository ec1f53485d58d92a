// Pays a period's GST from input credit in the order that the law sets (CGST Act, section 49, and Rule 88A).
export const HEADS = ['igst', 'cgst', 'sgst'] as const;
export type Head = (typeof HEADS)[number];
export type ByHead = Record<Head, number>;

export function byHead(amountOf: (head: Head) => number): ByHead {
  return { igst: amountOf('igst'), cgst: amountOf('cgst'), sgst: amountOf('sgst') };
}

export const NO_TAX = byHead(() => 0);

export const addedUp = (rows: readonly ByHead[]): ByHead =>
  byHead((head) => rows.reduce((sum, row) => sum + row[head], 0));

export const less = (from: ByHead, taken: ByHead): ByHead => byHead((head) => from[head] - taken[head]);

export const atLeastNil = (amounts: ByHead): ByHead => byHead((head) => Math.max(amounts[head], 0));

export const allHeads = ({ igst, cgst, sgst }: ByHead): number => igst + cgst + sgst;

export interface SetOff {
  /** `used.igst.cgst` is IGST credit that paid CGST. */
  used: Record<Head, ByHead>;
  cashToPay: ByHead;
  creditLeft: ByHead;
}

/** Neither figure is negative. Of the orders that the law allows, this takes one that needs the least cash. */
export function setOff(due: ByHead, credit: ByHead): SetOff {
  const cashToPay = byHead((head) => due[head]);
  const creditLeft = byHead((head) => credit[head]);
  const used = { igst: { ...NO_TAX }, cgst: { ...NO_TAX }, sgst: { ...NO_TAX } };
  function pay(from: Head, tax: Head, most = Infinity): void {
    const amount = Math.max(Math.min(creditLeft[from], cashToPay[tax], most), 0);
    creditLeft[from] -= amount;
    cashToPay[tax] -= amount;
    used[from][tax] += amount;
  }
  const shortOf = (half: Head): number => cashToPay[half] - creditLeft[half];
  /** Spends IGST credit on the two halves, leaving their needs as level as it can. */
  function level(needOf: (half: Head) => number): void {
    const toCgst = Math.ceil((creditLeft.igst + needOf('cgst') - needOf('sgst')) / 2);
    pay('igst', 'cgst', Math.min(toCgst, needOf('cgst')));
    pay('igst', 'sgst', needOf('sgst'));
    pay('igst', 'cgst', needOf('cgst'));
  }

  // IGST credit must be used up before any other: on IGST, on what the halves' own credit cannot meet, then on the rest.
  pay('igst', 'igst');
  level((half) => Math.max(shortOf(half), 0));
  level((half) => cashToPay[half]);
  pay('cgst', 'cgst');
  pay('sgst', 'sgst');
  pay('cgst', 'igst');
  pay('sgst', 'igst');
  return { used, cashToPay, creditLeft };
}
