// Finds the headings near the top of a sheet, also where a report stacks them over several rows.
import { textOf } from './cell-text.ts';
import { type Headed, headingTest } from './columns.ts';
import type { RawCell } from './read-xlsx.ts';

export interface Headings {
  /** The last row that they take up, or zero for a list that has none. */
  headingRow: number;
  headings: string[];
  /** How many of them are known. */
  count: number;
}

const TOP_ROWS = 50;
const NARROW_LIST = 3;
const MOST_HEADINGS = 500;
const LONGEST_HEADING = 100;
const STACKED_ROWS = 3;

export function topOf(data: RawCell[][]): string[][] {
  return data
    .slice(0, TOP_ROWS)
    .map((cells) =>
      cells
        .slice(0, MOST_HEADINGS)
        .map((cell) => textOf(cell).slice(0, LONGEST_HEADING).replace(/\p{C}/gu, ' ')),
    );
}

const OTHER_THAN_CLOSING = /^(opening|transactions?|inwards?|outwards?)\b/i;
const FIGURE_HEADING = /^(quantity|rate|value|debit|credit|balance)$/i;

/** Tally has the same figures under Opening Balance, Transactions and Closing Balance. The closing ones are meant. */
function toldApart(own: string[], above: string[]): string[] {
  if (!above.some((cell) => /^closing/i.test(cell))) return own;
  return own.map((heading, index) => {
    const group = above.slice(0, index + 1).findLast(Boolean);
    if (!heading || !group || /^closing/i.test(group)) return heading;
    const isRepeated = own.indexOf(heading) !== own.lastIndexOf(heading);
    const isOfAnother = OTHER_THAN_CLOSING.test(group) && FIGURE_HEADING.test(heading);
    return isRepeated || isOfAnother ? `${heading} (${group})` : heading;
  });
}

/** An empty heading takes a known one from just above it, as Particulars stands two rows above Quantity. */
function headingsAt(top: string[][], index: number, isKnown: (cell: string) => boolean): Headings {
  const own = top[index] ?? [];
  const above = top.slice(Math.max(0, index - STACKED_ROWS), index).reverse();
  const stacked = toldApart(own, above[0] ?? []).map(
    (heading, at) => heading || (above.map((cells) => cells[at] ?? '').find(isKnown) ?? ''),
  );
  const inherited = stacked.filter((heading, at) => heading && !own[at]).length;
  const known = own.filter(isKnown).length;
  const isStack = inherited <= known;
  return {
    headingRow: index + 1,
    headings: isStack ? stacked : own,
    count: isStack ? known + inherited : known,
  };
}

/**
 * The row with the most known headings. One is enough only above a list of very few columns. With none, the first of the
 * widest rows is offered.
 */
export function findHeadings(columns: Headed[], data: RawCell[][], chosenRow?: number): Headings {
  const top = topOf(data);
  const isKnown = headingTest(columns);
  const widths = top.map((cells) => cells.filter(Boolean).length);
  const widest = Math.max(0, ...widths);
  if (chosenRow === 0) {
    const length = Math.max(0, ...top.map((cells) => cells.length));
    return { headingRow: 0, headings: Array.from({ length }, () => ''), count: 0 };
  }
  if (chosenRow) return headingsAt(top, chosenRow - 1, isKnown);
  const [best] = top
    .map((_cells, index) => headingsAt(top, index, isKnown))
    .filter(
      ({ count }, index) => count > 1 || (count > 0 && widths[index] === widest && widest <= NARROW_LIST),
    )
    .sort((a, b) => b.count - a.count);
  return best ?? { ...headingsAt(top, Math.max(0, widths.indexOf(widest)), isKnown), count: 0 };
}
