// Tells a list's rows of totals from its records, by their words and by their figures.
import { parseScaled } from '@pedhi/core/rules/typed-number';

const ONLY_TOTAL =
  /^((grand|sub|net)[ -]?)?totals?( (outstanding|dues?|balance|amount|receivables?|stock))*\s?:?$|^कुल$/i;
const NAMES_A_TOTAL = /total|\bsum\b|outstanding|balance|\bdues?\b|कुल|योग|जोड़/i;
const FIGURE = /^(₹|rs\.?)?[-\d\s,.()%]+(dr|cr|nos|pcs|kgs?)?$/i;
/** Two shops that owe 500 and a third that owes 1,000 are too likely to be questioned. */
const FEWEST_IN_A_SUM = 3;

/** In thousandths, with "300 Cr" and "(300)" below zero. NaN for text. */
function figureIn(text: string): number {
  if (!FIGURE.test(text)) return NaN;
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
    const labels = cells.filter((text) => text && !FIGURE.test(text));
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
