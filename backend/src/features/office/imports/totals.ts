// Tells a list's rows of totals from its records, by their words and by their figures.
import { sumBy } from '@pedhi/core/rules/exact';
import { parseScaled } from '@pedhi/core/rules/typed-number';
import { eachInBatches } from '../../../batches.ts';
import { unitNamed } from './cells.ts';

const ONLY_TOTAL =
  /^((grand|sub|net)[ -]?)?totals?( (outstanding|dues?|balance|amount|receivables?|stock))*\s?:?$|^कुल$/i;
const NAMES_A_TOTAL = /total|\bsum\b|outstanding|balance|\bdues?\b|कुल|योग|जोड़/i;
const FIGURE = /^(?:₹|rs\.?)?[-\d\s,.()%]+(?:dr|cr|([a-z]{1,12}))?$/i;
/** Two shops that owe 500 and a third that owes 1,000 are too likely to be questioned. */
const FEWEST_IN_A_SUM = 3;

function isFigure(text: string): boolean {
  const [figure, unit] = FIGURE.exec(text) ?? [];
  return !!figure && (!unit || !!unitNamed(unit));
}

/** In thousandths, with "300 Cr" and "(300)" below zero. NaN for text. */
function figureIn(text: string): number {
  if (!isFigure(text)) return NaN;
  const size = parseScaled(text.replace(/^(₹|rs\.?)|[^\d.]/gi, ''), 3);
  return /[-(]|cr$/i.test(text) ? -size : size;
}

/**
 * Give it each row's cells in turn. A `total` says that it is one, as in "Total Outstanding, 1000". A `sum` has the
 * figures of a total under another name.
 */
export function totalFinder(): (cells: string[]) => 'total' | 'sum' | 'record' {
  const columns: { sum: number; count: number }[] = [];
  return (cells) => {
    const labels = cells.filter((text) => text && !isFigure(text));
    if (labels.length > 0 && labels.every((label) => ONLY_TOTAL.test(label))) return 'total';

    const figures = cells.flatMap((text, index) => {
      const figure = figureIn(text);
      return figure ? { figure, above: (columns[index] ??= { sum: 0, count: 0 }) } : [];
    });
    const addsUp = (fewest: number): boolean =>
      labels.length <= 1 &&
      figures.length > 0 &&
      figures.every(({ figure, above }) => figure === above.sum && above.count >= fewest);
    const isUnnamed = labels.length === 0 && !cells[0];
    if ((isUnnamed || NAMES_A_TOTAL.test(labels[0] ?? '')) && addsUp(2)) return 'total';
    const kind = addsUp(FEWEST_IN_A_SUM) ? 'sum' : 'record';
    for (const { figure, above } of figures) {
      above.sum += figure;
      above.count += 1;
    }
    return kind;
  };
}

const MOST_IN_A_GROUP = 2000;

/** How many of the last figures in `below` add up to `figures`. Zero if none do. */
function membersOf(figures: number[], below: number[][]): number {
  const left = [...figures];
  for (let count = 1; count <= Math.min(below.length, MOST_IN_A_GROUP); count += 1) {
    const member = below[below.length - count] ?? [];
    for (let at = 0; at < left.length; at += 1) left[at] = (left[at] ?? 0) - (member[at] ?? 0);
    if (left.every((figure) => figure === 0)) return count;
  }
  return 0;
}

/**
 * Tally's summaries put each group's name and sum above its members, and only the type face tells them apart. These are
 * the rows that are the sum of the next few, provided that the rest then come to the grand total, which all rows do not.
 */
export async function groupRowsIn<Row>(
  rows: Row[],
  total: Row,
  cellsOf: (row: Row) => string[],
): Promise<Row[]> {
  const totalled = cellsOf(total).flatMap((text, index) => (figureIn(text) ? index : []));
  const figuresOf = (row: Row): number[] => {
    const cells = cellsOf(row);
    return totalled.map((index) => figureIn(cells[index] ?? '') || 0);
  };
  const figures = new Map<Row, number[]>();
  await eachInBatches(rows, (row) => void figures.set(row, figuresOf(row)));
  const comeToTotal = (all: number[][]): boolean =>
    figuresOf(total).every((wanted, at) => sumBy(all, (each) => each[at] ?? 0) === wanted);
  if (comeToTotal([...figures.values()])) return [];

  // Two neighbours that are merely equal look like a group of one.
  for (const fewest of [1, 2]) {
    const groups: Row[] = [];
    const below: number[][] = [];
    await eachInBatches([...figures].reverse(), ([row, own]) => {
      const members = own.some(Boolean) ? membersOf(own, below) : 0;
      if (members >= fewest) {
        groups.push(row);
        below.length -= members;
      }
      below.push(own);
    });
    if (comeToTotal(below)) return groups;
  }
  return [];
}
