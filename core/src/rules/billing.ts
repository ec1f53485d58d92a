// Puts lines that are already priced onto one document.
import type { TaxAmounts } from './pricing.ts';

/** Splits each line's tax again, giving an odd paisa to the half that is behind on this document. */
export function levelHalves<Line extends TaxAmounts>(lines: readonly Line[], cgstAhead = false): Line[] {
  let ahead = cgstAhead;
  return lines.map((line) => {
    const tax = line.cgst + line.sgst;
    const sgst = ahead ? Math.ceil(tax / 2) : Math.floor(tax / 2);
    if (tax % 2 === 1) ahead = !ahead;
    return { ...line, cgst: tax - sgst, sgst };
  });
}
