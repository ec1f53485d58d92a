// How a list's columns are declared, and how a file's headings are matched to them.
import type { Wording } from '@pedhi/core/rules/language';
import type { Cell } from '../../../spreadsheets/csv.ts';
import { readYesNo, wordOf } from './cells.ts';

/** One declaration serves the template, the import and the export. */
export interface Column<Fields, Saved> {
  /** The form's field that it fills. */
  field: string;
  heading: string;
  /** Its other usual headings, as `headingWord` spells them, likeliest first. */
  aliases?: RegExp[];
  /** A heading that is taken before even its own, as today's stock is before the year's opening stock. */
  preferred?: RegExp;
  /** A heading that often means something else, and is taken last and only if most of its values fit. */
  perhaps?: { heading: RegExp; fits(text: string): boolean };
  /** Takes every column that fits, in turn, such as the lines of an address. */
  repeats?: true;
  /** "NA" or "-" is a value here, where elsewhere it stands for an empty cell. */
  verbatim?: true;
  /** Elsewhere, a cell that a spreadsheet has made a date is a flaw. */
  takesDates?: true;
  /** Every saved record has it, so one value given for the whole file goes to new records alone. */
  needed?: true;
  /** No two records share it, so one value cannot be given for the whole file. */
  unique?: true;
  /** The column is an amount in rupees. */
  money?: true;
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
  /** For a further column of a field: how an unsaved row shows its cell, after what the earlier ones show. */
  showAfter?(earlier: string, text: string): string;
  notInTemplate?: boolean;
}

const NOISE = /\b(in )?(rs|inr|rupees)\b|\bin ₹|\b(of|the|optional|required|mandatory)\b|['’]s\b|\([xy]\)/gi;

/** "Price (in Rs.)" becomes "price", and "GST %" becomes "gstpercent". */
export function headingWord(heading: string): string {
  return wordOf(
    heading
      .replace(/_/g, ' ')
      .replace(NOISE, '')
      .replace(/%|percentage/gi, 'percent'),
  );
}

/** The indexes of the headings whose `headingWord` fits. */
export function indexesOf(headings: string[], word: RegExp): number[] {
  return headings.flatMap((heading, index) => (word.test(headingWord(heading)) ? index : []));
}

export type Headed = Pick<Column<unknown, never>, 'heading' | 'aliases' | 'preferred'>;

/** Likeliest first. */
export function testsOf({ heading, aliases = [], preferred }: Headed): RegExp[] {
  return [...(preferred ? [preferred] : []), new RegExp(`^${headingWord(heading)}$`), ...aliases];
}

/** Tells whether a cell is a heading of any of the columns. */
export function headingTest(columns: Headed[]): (cell: string) => boolean {
  const tests = columns.flatMap(testsOf);
  return (cell) => {
    const word = cell && headingWord(cell);
    return !!word && tests.some((test) => test.test(word));
  };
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
    options: ['Yes', 'No'],
    read: (text) => ({ [field]: readYesNo(text) }) as Record<Field, boolean>,
    write: (record) => (record[field] ? 'Yes' : 'No'),
  };
}
