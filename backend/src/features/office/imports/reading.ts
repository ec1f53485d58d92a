// A file read into the form's fields, row by row, with everything that is found wrong on the way.
import type { ImportResult, Upload } from '@pedhi/core/api/office/imports';
import { inLanguage } from '@pedhi/core/api/problems';
import type { Language, Wording } from '@pedhi/core/rules/language';
import type { z } from 'zod';
import { eachInBatches } from '../../../batches.ts';
import type { Column, PlacedColumn } from './columns.ts';
import { Flaw, flaws } from './flaws.ts';
import { NO_RESULT } from './read-xlsx.ts';
import { readTable, type Row, type Table, textOf } from './table.ts';

export interface Entry<Fields> extends Row {
  /** An empty cell gives nothing, so it leaves an existing record's value as it is. */
  given: Partial<Fields>;
  /** The fields that already have an error, so that none is reported twice. */
  flawed: string[];
}

export interface Reading<Fields> {
  entries: Entry<Fields>[];
  hasColumn(field: string): boolean;
  reject(entry: Entry<Fields>, field: string, wording: Wording): void;
  rejectRow(row: Row, wording: Wording): void;
  /** Puts the row, over the values it starts from, through the form's own checks. Undefined if anything is wrong. */
  check<Checked>(
    entry: Entry<Fields>,
    schema: z.ZodType<Checked>,
    start: object | undefined,
  ): Checked | undefined;
  report(): Pick<ImportResult, 'errors' | 'errorCount' | 'columns'>;
}

const MOST_ERRORS = 1000;
const LONGEST_QUOTE = 40;
const LONGEST_CELL = 5000;
const NOTHING = /^([-–—]+|n\.?\/?a\.?|none|null)$/i;
const FORMULA_ERROR = /^#(n\/a|name\?|(ref|value|div\/0|num|null|spill|calc|error)!|#+)$/i;

function readCell<Fields>(
  { cells, given }: Entry<Fields>,
  { column, index, heading }: PlacedColumn<Fields>,
): Partial<Fields> {
  const text = textOf(cells[index]).slice(0, LONGEST_CELL);
  if (text === '' || (NOTHING.test(text) && !column.verbatim)) return {};
  if (cells[index] instanceof Date && !column.takesDates) throw new Flaw(flaws.madeADate);
  if (text === NO_RESULT) throw new Flaw(flaws.formulaWithoutResult);
  if (FORMULA_ERROR.test(text)) throw new Flaw(flaws.formulaError);
  if (/(^|\s)\?{3}/.test(text)) throw new Flaw(flaws.lostLetters);
  return column.read(text, given, heading, () => {});
}

export async function readEntries<Fields>(
  { file }: Pick<Upload, 'file'> & Partial<Upload>,
  columns: Column<Fields, never>[],
  language: Language,
): Promise<Reading<Fields>> {
  const errors: ImportResult['errors'] = [];
  const table = await readTable(file, columns).catch((fault: unknown): Table<Fields> => {
    if (!(fault instanceof Flaw)) throw fault;
    errors.push({ row: fault.row ?? 1, message: fault.wording[language] });
    return { headingRow: 1, headings: [], columns: [], rows: [] };
  });
  const placed = (field: string): PlacedColumn<Fields> | undefined =>
    table.columns.find(({ column }) => column.field === field);
  const ownHeading = (field: string): string =>
    columns.find((column) => column.field === field)?.heading ?? field;
  const missing = new Set<string>();

  function note(entry: Entry<Fields>, field: string, message: string, at = placed(field)): void {
    if (entry.flawed.includes(field)) return;
    entry.flawed.push(field);
    const text = at ? textOf(entry.cells[at.index]) : '';
    const quote =
      text.slice(0, LONGEST_QUOTE).replace(/\p{C}/gu, ' ') + (text.length > LONGEST_QUOTE ? '…' : '');
    errors.push({
      row: entry.row,
      message: `${at?.heading ?? ownHeading(field)}${quote && ` "${quote}"`}: ${message}`,
    });
  }

  function readRow({ row, cells, standsOut }: Row): Entry<Fields> {
    const entry: Entry<Fields> = { row, cells, standsOut, given: {}, flawed: [] };
    for (const at of table.columns) {
      try {
        Object.assign(entry.given, readCell(entry, at));
      } catch (fault) {
        if (!(fault instanceof Flaw)) throw fault;
        note(entry, at.column.field, fault.wording[language], at);
      }
    }
    return entry;
  }

  function rejectRow({ row }: Row, wording: Wording): void {
    errors.push({ row, message: wording[language] });
  }

  const entries: Entry<Fields>[] = [];
  await eachInBatches(table.rows, (row) => {
    if (row.overflows) rejectRow(row, flaws.extraCells);
    else entries.push(readRow(row));
  });

  const wordProblems = inLanguage(language);
  return {
    entries,
    hasColumn: (field) => !!placed(field),
    reject: (entry, field, wording) => note(entry, field, wording[language]),
    rejectRow,

    check(entry, schema, start) {
      const values: Record<string, unknown> = { ...start, ...entry.given };
      const { data, error } = schema.safeParse(values, wordProblems);
      for (const { path, message } of error?.issues ?? []) {
        const field = String(path[0]);
        if (values[field] === undefined && !placed(field)) missing.add(field);
        else note(entry, field, message);
      }
      return entry.flawed.length === 0 ? data : undefined;
    },

    report() {
      const all = [...missing]
        .map((field) => ({
          row: table.headingRow,
          message: flaws.missingColumn(ownHeading(field))[language],
        }))
        .concat(errors)
        .sort((a, b) => a.row - b.row);
      return {
        errors: all.slice(0, MOST_ERRORS),
        errorCount: all.length,
        columns: table.headings
          .map((heading, index) => ({
            heading,
            readAs: table.columns.find((at) => at.index === index)?.column.heading ?? null,
          }))
          .filter(({ heading }) => heading),
      };
    },
  };
}
