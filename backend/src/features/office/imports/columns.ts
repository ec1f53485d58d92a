// How a list's columns are declared, and how a file's headings are matched to them.
import type { Wording } from '@pedhi/core/rules/language';
import type { Cell } from '../../../spreadsheets/csv.ts';
import { readYesNo, wordOf } from './cells.ts';
import { Flaw, flaws } from './flaws.ts';

/** One declaration serves the template, the import and the export. */
export interface Column<Fields, Saved> {
  /** The form's field that it fills. */
  field: string;
  heading: string;
  /** Its other usual headings, as `headingWord` spells them, likeliest first. */
  aliases?: RegExp[];
  /** A heading that is taken before even its own, as today's stock is before the year's opening stock. */
  preferred?: RegExp;
  /** Takes every column that fits, in turn, such as the lines of an address. */
  repeats?: true;
  /** "NA" or "-" is a value here, where elsewhere it stands for an empty cell. */
  verbatim?: true;
  /** Elsewhere, a cell that a spreadsheet has made a date is a flaw. */
  takesDates?: true;
  /** Every saved record has it, so one value given for the whole file goes to new records alone. */
  needed?: true;
  /** What a new record takes where its cell is empty. */
  whenEmpty?: string;
  /** The values that the preview offers, where they are few. */
  options?: readonly string[];
  /** `earlier` is what the columns before it have read from the row. A `remark` is listed, and stops nothing. */
  read(
    text: string,
    earlier: Partial<Fields>,
    heading: string,
    remark: (wording: Wording) => void,
  ): Partial<Fields>;
  /** Also how the preview shows a value and its change. Without it the column is only ever read, and shown as typed. */
  write?(record: Saved): Cell;
  notInTemplate?: boolean;
}

export interface PlacedColumn<Fields> {
  column: Column<Fields, never>;
  index: number;
  /** As the file has it. */
  heading: string;
}

const NOISE = /\b(in )?(rs|inr|rupees)\b|\bin ₹|\b(of|the|optional|required|mandatory)\b|['’]s\b/gi;

/** "Price (in Rs.)" becomes "price", and "GST %" becomes "gstpercent". */
export function headingWord(heading: string): string {
  return wordOf(
    heading
      .replace(/_/g, ' ')
      .replace(NOISE, '')
      .replace(/%|percentage/gi, 'percent'),
  );
}

type Headed = Pick<Column<unknown, never>, 'heading' | 'aliases' | 'preferred'>;

function testsOf({ heading, aliases = [], preferred }: Headed): RegExp[] {
  return [...(preferred ? [preferred] : []), new RegExp(`^${headingWord(heading)}$`), ...aliases];
}

export function countHeadings(columns: Headed[], cells: string[]): number {
  const tests = columns.flatMap(testsOf);
  return cells.map(headingWord).filter((word) => tests.some((test) => test.test(word))).length;
}

/** In the order in which the columns are declared. Two headings that fit equally well are a flaw. */
export function placeColumns<Fields>(
  columns: Column<Fields, never>[],
  headings: string[],
  row: number,
): PlacedColumn<Fields>[] {
  let free = headings.map((heading, index) => ({ heading, index, word: headingWord(heading) }));
  return columns.flatMap((column) => {
    const ranks = testsOf(column).map((test) => free.filter(({ word }) => test.test(word)));
    const taken = column.repeats ? [...new Set(ranks.flat())] : (ranks.find((rank) => rank.length > 0) ?? []);
    const [first, second] = taken;
    if (first && second && !column.repeats)
      throw new Flaw(flaws.twoColumns(first.heading, second.heading, column.heading), row);
    free = free.filter((candidate) => !taken.includes(candidate));
    return taken.map(({ heading, index }) => ({ column, heading, index }));
  });
}

export function textColumn<Field extends string>(
  field: Field,
  heading: string,
  aliases?: RegExp[],
): Column<Record<Field, string>, Record<Field, string | null>> {
  return {
    field,
    heading,
    aliases,
    read: (text) => ({ [field]: text }) as Record<Field, string>,
    write: (record) => record[field],
  };
}

export function yesNoColumn<Field extends string>(
  field: Field,
  heading: string,
  aliases?: RegExp[],
): Column<Record<Field, boolean>, Record<Field, boolean>> {
  return {
    field,
    heading,
    aliases,
    read: (text) => ({ [field]: readYesNo(text) }) as Record<Field, boolean>,
    write: (record) => (record[field] ? 'Yes' : 'No'),
  };
}
