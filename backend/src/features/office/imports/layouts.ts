// In some programs' lists a heading or a value means something else than it does alone. The headings beside it tell.
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import { eachInBatches } from '../../../batches.ts';
import { textOf } from './cell-text.ts';
import { type Headed, headingWord, indexesOf } from './columns.ts';
import type { RawCell } from './read-xlsx.ts';

type Meanings = NonNullable<ImportChoices['columns']>;

/** What such columns are, as a person would say it in the preview. What the person does say comes first. */
export function withKnownMeanings(columns: Headed[], headings: string[], chosen: Meanings = {}): Meanings {
  const words = headings.map(headingWord);
  const has = (word: RegExp): boolean => words.some((each) => word.test(each));
  const isLedger = [/^debit/, /^credit(amount)?$/, /^(closing|current)?bal(ance)?$/].every(has);

  function meaningOf(word: string, index: number): string | null | undefined {
    // In Tally's Stock Summary it is what the stock is valued at.
    if (word === 'rate' && words[index - 1] === 'quantity' && words[index + 1] === 'value') return 'Cost';
    if (word === 'saleprice' && has(/^regularprice$/)) return 'Offer price';
    // Shopify's inventory has a row for each location.
    if (word === 'location' && has(/^handle$/)) return 'Godown';
    // Beside a balance, these are the period's bills and payments.
    return isLedger && /^(debit|credit)(amount)?$/.test(word) ? null : undefined;
  }

  const isOpen = (meaning: string): boolean =>
    columns.some(({ heading }) => heading === meaning) &&
    !Object.values(chosen).includes(meaning) &&
    !words.includes(headingWord(meaning));
  const known: Meanings = {};
  for (const [index, word] of words.entries()) {
    const meaning = meaningOf(word, index);
    if (meaning === null || (meaning && isOpen(meaning))) known[index] = meaning;
  }
  return { ...known, ...chosen };
}

/** Rewrites, in place, the values that Zoho and Vyapar mean differently from how they read. */
export async function tidyCells(headings: string[], rows: { cells: RawCell[] }[]): Promise<void> {
  const where = (word: RegExp): number[] => indexesOf(headings, word);
  const isZoho = where(/^(gsttreatment|currencycode|taxabilitytype|intrastatetaxrate)$/).length > 0;
  if (!isZoho && where(/^receivablebalance$/).length === 0) return;
  const [limits, terms] = [where(/^creditlimit$/), where(/^paymentterms$/)];
  const amounts = isZoho ? where(/balance$|^(total|creditlimit|(purchase)?rate)$/) : [];
  const [rates, taxability] = [where(/^int(er|ra)statetaxrate$/), where(/^taxab(le|ilitytype)$/)];

  await eachInBatches(rows, ({ cells }) => {
    const textAt = (index: number): string => textOf(cells[index]);
    // Elsewhere 680.000 may have a separator of thousands.
    for (const at of amounts) if (/\d\.\d\d0$/.test(textAt(at))) cells[at] = textAt(at).slice(0, -1);
    // A limit of 0 is no limit, where in Pedhi it is no credit.
    for (const at of limits) if (Number(textAt(at)) === 0) cells[at] = null;
    // "Due end of the month" and the like are codes below zero.
    for (const at of terms) if (Number(textAt(at)) < 0) cells[at] = null;
    const taxed = taxability.map(textAt).join();
    const untaxed = /non.?gst|out.?of.?scope/i.test(taxed) ? 'Non-GST' : /^false/i.test(taxed) && 'Exempt';
    for (const at of rates) if (untaxed && !textAt(at)) cells[at] = untaxed;
  });
}
