// Decides what each of a file's columns is: by a person's choice, else by its heading and by whether its values fit.
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import type { Wording } from '@pedhi/core/rules/language';
import { textFor, textOf } from './cell-text.ts';
import { type Column, headingWord, testsOf } from './columns.ts';
import { Flaw, flaws } from './flaws.ts';
import type { RawCell } from './read-xlsx.ts';

export interface PlacedColumn<Fields> {
  column: Column<Fields, never>;
  index: number;
  /** As the file has it. */
  heading: string;
}

export interface Placing<Fields> {
  /** In the order in which the columns are declared. */
  placed: PlacedColumn<Fields>[];
  /** By index, the heading that a column would have been read as, had another not fitted better. */
  passedOver: Map<number, string>;
  /** What only a person can settle. */
  doubts: Wording[];
}

interface Candidate {
  heading: string;
  index: number;
  word: string;
}

type Rows = { cells: RawCell[] }[];

const SAMPLED_ROWS = 200;

/** Spread over the whole list. */
function sampleOf(rows: Rows): Rows {
  const step = Math.ceil(rows.length / SAMPLED_ROWS);
  return rows.filter((_row, index) => index % step === 0);
}

/** What the column reads from each row. A cell that is empty, zero or unreadable gives nothing. */
function valuesRead<Fields>(
  column: Column<Fields, never>,
  { index, heading }: Candidate,
  rows: Rows,
): unknown[] {
  return rows.map(({ cells }) => {
    try {
      const text = textFor(column, cells[index]);
      const fields: Record<string, unknown> = text ? column.read(text, {}, heading, () => {}) : {};
      return fields[column.field] === 0 ? undefined : fields[column.field];
    } catch (fault) {
      if (fault instanceof Flaw) return undefined;
      throw fault;
    }
  });
}

function fitsByValues<Fields>(
  { perhaps }: Column<Fields, never>,
  { word, index }: Candidate,
  rows: Rows,
): boolean {
  if (!perhaps?.heading.test(word)) return false;
  const texts = sampleOf(rows).flatMap(({ cells }) => textOf(cells[index]) || []);
  return texts.filter((text) => perhaps.fits(text)).length * 2 > texts.length;
}

/** Of headings that are equally likely, the one with the most values that fit, and any that fits as well but disagrees. */
function bestOf<Fields>(
  column: Column<Fields, never>,
  rivals: Candidate[],
  rows: Rows,
): [best?: Candidate, equal?: Candidate] {
  if (rivals.length < 2) return [rivals[0]];
  const sample = sampleOf(rows);
  const [best, ...others] = rivals
    .map((candidate) => {
      const values = valuesRead(column, candidate, sample);
      return {
        candidate,
        values: values.join('\n'),
        fit: values.filter((value) => value !== undefined).length,
      };
    })
    .sort((a, b) => b.fit - a.fit);
  const equal = others.find(({ fit, values }) => fit === best?.fit && values !== best.values);
  return [best?.candidate, equal?.candidate];
}

export function placeColumns<Fields>(
  columns: Column<Fields, never>[],
  { headings, rows }: { headings: string[]; rows: Rows },
  chosen: ImportChoices['columns'] = {},
): Placing<Fields> {
  const all = headings.map((heading, index) => ({ heading, index, word: headingWord(heading) }));
  let free = all.filter(({ index }) => chosen[index] === undefined);
  const ownWords = columns.map(({ heading }) => headingWord(heading));
  const passedOver = new Map<number, string>();
  const doubts: Wording[] = [];
  const isFilled = ({ index }: Candidate): boolean => rows.some(({ cells }) => textOf(cells[index]));

  function guess(column: Column<Fields, never>): Candidate[] {
    // "In stock?" holds 1 for yes, which is no quantity.
    const open = free.filter(({ heading }) => !heading.endsWith('?') || column.options?.includes('Yes'));
    const ranks = testsOf(column).map((test) => open.filter(({ word }) => test.test(word)));
    const fitting = [...new Set(ranks.flat())];
    if (fitting.length === 0)
      return open.filter((candidate) => fitsByValues(column, candidate, rows)).slice(0, 1);
    if (column.repeats || fitting.length < 2) return fitting;

    // An empty column gives way to a less likely one, unless that bears another's own heading, as Description does.
    const [likeliest = [], ...lessLikely] = ranks.filter((rank) => rank.length > 0);
    const spare = lessLikely.map((rank) =>
      rank.filter(({ word }) => !ownWords.includes(word.replace(/^(item|product)/, ''))),
    );
    const rivals = [likeliest, ...spare].map((rank) => rank.filter(isFilled)).find((rank) => rank.length > 0);
    const [best, equal] = bestOf(column, rivals ?? likeliest, rows);
    if (best && equal) doubts.push(flaws.twoColumns(best.heading, equal.heading, column.heading));
    for (const { index } of fitting) passedOver.set(index, column.heading);
    return best ? [best] : [];
  }

  const placed = columns.flatMap((column) => {
    const picked = all.filter(({ index }) => chosen[index] === column.heading);
    const [first, second] = picked;
    if (first && second && !column.repeats)
      doubts.push(flaws.twoColumns(first.heading, second.heading, column.heading));
    const taken = column.repeats ? [...guess(column), ...picked] : first ? [first] : guess(column);
    free = free.filter((candidate) => !taken.includes(candidate));
    return taken.map(({ heading, index }) => ({ column, heading, index }));
  });
  for (const { index } of placed) passedOver.delete(index);
  return { placed, passedOver, doubts };
}
