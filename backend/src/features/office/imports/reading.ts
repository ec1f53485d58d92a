// A file read into the form's fields, row by row, with a person's choices and everything that is found wrong on the way.
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import type { ImportResult, Upload } from '@pedhi/core/api/office/imports';
import { inLanguage } from '@pedhi/core/api/problems';
import type { Language, Wording } from '@pedhi/core/rules/language';
import type { z } from 'zod';
import { eachInBatches } from '../../../batches.ts';
import { shortened, textFor, textOf } from './cell-text.ts';
import type { Column } from './columns.ts';
import { type Findings, listed, newFindings } from './findings.ts';
import { Flaw, flaws } from './flaws.ts';
import { withKnownMeanings } from './layouts.ts';
import { placeColumns, type PlacedColumn, type Placing } from './place-columns.ts';
import type { RawCell } from './read-xlsx.ts';
import { NO_TABLE, readTable, type Row, type Table } from './table.ts';

export interface Entry<Fields> extends Row {
  /** An empty cell gives nothing, so it leaves an existing record's value as it is. */
  given: Partial<Fields>;
  /** The fields that already have an error, so that none is reported twice. */
  flawed: string[];
  /** The id of the record that a person says it is, or null if they say that it is a new one. */
  sameAs?: string | null;
  /** Saved records that it may mean, for a person to choose from. */
  like?: { id: string }[];
}

type Source = Pick<Upload, 'file'> & Partial<Upload>;

export interface Reading<Fields> extends Placing<Fields> {
  upload: Source;
  language: Language;
  columns: Column<Fields, never>[];
  table: Table;
  findings: Findings;
  /** The rows that hold records, less those that a person has left out. */
  entries: Entry<Fields>[];
  hasColumn(field: string): boolean;
  /** What a row has for a column: as mended, else as in the file, else the value given for the whole file. */
  typed(row: Row, column: Column<Fields, never>): string;
  /** Gives a row that matches no record the values that are for new records alone. */
  fillNew(entry: Entry<Fields>): void;
  reject(entry: Entry<Fields>, field: string, wording: Wording): void;
  rejectRow(row: Row, wording: Wording): void;
  /** Lists something that the person should know of a row, which is still saved. */
  remark(row: Row, wording: Wording): void;
  /** Takes the rows that are none of this list's out of `entries`, each with its reason. A mended row stays. */
  leaveOut(reasonFor: (entry: Entry<Fields>) => Wording | false): void;
  /** Puts the row, over the values it starts from, through the form's own checks. Undefined if anything is wrong. */
  check<Checked>(
    entry: Entry<Fields>,
    schema: z.ZodType<Checked>,
    start: object | undefined,
  ): Checked | undefined;
  report(): Pick<ImportResult, 'errors' | 'errorCount' | 'notes' | 'noteCount' | 'columns'>;
}

const LONGEST_QUOTE = 40;

/** A heading in the choices that is none of the list's would otherwise be passed over in silence. */
function unknownHeadings(
  known: string[],
  { columns = {}, values = {}, cells = {} }: ImportChoices,
): Wording[] {
  const named = [...Object.values(columns), ...[values, ...Object.values(cells)].flatMap(Object.keys)];
  const unknown = named.find((heading) => heading !== null && !known.includes(heading));
  return typeof unknown === 'string' ? [flaws.noSuchColumn(unknown, known.join(', '))] : [];
}

export async function readEntries<Fields>(
  upload: Source,
  columns: Column<Fields, never>[],
  language: Language,
): Promise<Reading<Fields>> {
  const { file, choices = {} } = upload;
  const findings = newFindings();
  const table = await readTable(file, columns, choices).catch((fault: unknown) => {
    if (!(fault instanceof Flaw)) throw fault;
    findings.ofFile.push({ row: fault.row ?? 1, message: fault.wording[language] });
    return NO_TABLE;
  });
  const headingRow = Math.max(table.headingRow, 1);
  const records = table.rows.filter(({ skipped }) => !skipped);
  const meanings = withKnownMeanings(columns, table.headings, choices.columns);
  const placing = placeColumns(columns, { ...table, rows: records }, meanings);
  const ownHeadings = columns.map(({ heading }) => heading);
  for (const doubt of [...table.doubts, ...placing.doubts, ...unknownHeadings(ownHeadings, choices)])
    findings.ofFile.push({ row: headingRow, message: doubt[language] });

  const places = new Map(
    columns.map((column) => [column, placing.placed.filter((at) => at.column === column)]),
  );
  const placeOf = (field: string): PlacedColumn<Fields> | undefined =>
    placing.placed.find(({ column }) => column.field === field);
  const columnOf = (field: string): Column<Fields, never> | undefined =>
    columns.find((column) => column.field === field);
  const valueOf = ({ heading }: Column<Fields, never>): string | undefined => choices.values?.[heading];
  const withValues = columns.filter((column) => valueOf(column) ?? column.whenEmpty);

  function typed({ row, cells }: Row, column: Column<Fields, never>): string {
    const texts = places.get(column)?.map(({ index }) => textOf(cells[index])) ?? [];
    return (
      (choices.cells?.[row]?.[column.heading] ?? texts.filter(Boolean).join(', ')) || (valueOf(column) ?? '')
    );
  }

  function note(
    entry: Entry<Fields>,
    field: string,
    message: string,
    cell?: { heading: string; text: string },
  ): void {
    if (entry.flawed.includes(field)) return;
    entry.flawed.push(field);
    const place = placeOf(field);
    const column = place?.column ?? columnOf(field);
    const heading = cell?.heading || place?.heading || (column?.heading ?? field);
    const text = shortened(cell?.text ?? (column ? typed(entry, column) : ''), LONGEST_QUOTE);
    const quote = text ? `${heading} "${text}"` : heading;
    findings.at(entry.row).problems.push({ heading: columnOf(field)?.heading, quote, message });
  }

  const remark = ({ row }: Row, wording: Wording): void =>
    void findings.at(row).notes.push(wording[language]);
  const rejectRow = ({ row }: Row, wording: Wording): void =>
    void findings.at(row).problems.push({ message: wording[language] });

  function readCell(
    entry: Entry<Fields>,
    column: Column<Fields, never>,
    heading: string,
    cell?: RawCell,
  ): void {
    try {
      const text = textFor(column, cell);
      if (text)
        Object.assign(
          entry.given,
          column.read(text, entry.given, heading, (said) => remark(entry, said)),
        );
    } catch (fault) {
      if (!(fault instanceof Flaw)) throw fault;
      note(entry, column.field, fault.wording[language], { heading, text: textOf(cell) });
    }
  }

  function fill(entry: Entry<Fields>, column: Column<Fields, never>, text: string | undefined): void {
    if (!(column.field in entry.given) && !entry.flawed.includes(column.field))
      readCell(entry, column, column.heading, text);
  }

  /** A mended cell stands for every column of its field, such as both a balance and its Dr/Cr. */
  function readRow(row: Row): Entry<Fields> {
    const mends = choices.cells?.[row.row];
    const mended = mends ? columns.filter(({ heading }) => heading in mends).map(({ field }) => field) : [];
    const standsOut = row.standsOut && !mends;
    const entry: Entry<Fields> = {
      ...row,
      standsOut,
      given: {},
      flawed: [],
      sameAs: choices.same?.[row.row],
    };
    if (row.remark) remark(row, row.remark);
    for (const [column, own] of places) {
      if (!mended.includes(column.field))
        for (const { heading, index } of own) readCell(entry, column, heading, row.cells[index]);
      else
        readCell(
          entry,
          column,
          (!column.repeats && own[0]?.heading) || column.heading,
          mends?.[column.heading],
        );
      if (!column.needed && valueOf(column)) fill(entry, column, valueOf(column));
    }
    return entry;
  }

  const entries: Entry<Fields>[] = [];
  const leftOut = new Set(choices.leaveOut);
  if (findings.ofFile.length === 0)
    await eachInBatches(table.rows, (row) => {
      const isVouchedFor = !!choices.cells?.[row.row];
      if (leftOut.has(row.row) || (row.skipped && !isVouchedFor)) return;
      if (row.flaw && !isVouchedFor) rejectRow(row, row.flaw);
      else entries.push(readRow(row));
    });

  function errors(): ImportResult['errors'] {
    if (choices.leaveOutErrors) return [...findings.ofFile];
    const rows = [...findings.ofRows];
    const missing = [...new Set(rows.flatMap(([, { lacks }]) => lacks))].filter(
      (heading) => !placing.placed.some(({ column }) => column.heading === heading),
    );
    return [
      ...findings.ofFile,
      ...missing.map((heading) => ({ row: headingRow, message: flaws.missingColumn(heading)[language] })),
      ...rows.flatMap(([row, { problems }]) =>
        problems.map(({ quote, message }) => ({ row, message: quote ? `${quote}: ${message}` : message })),
      ),
    ];
  }

  const wordProblems = inLanguage(language);
  return {
    ...placing,
    upload,
    language,
    columns,
    table,
    findings,
    entries,
    typed,
    remark,
    rejectRow,
    hasColumn: (field) =>
      !!placeOf(field) || withValues.some((column) => column.field === field && valueOf(column)),
    reject: (entry, field, wording) => note(entry, field, wording[language]),

    leaveOut(reasonFor) {
      for (const entry of entries.splice(0)) {
        const reason = !choices.cells?.[entry.row] && reasonFor(entry);
        if (reason) findings.ofRows.set(entry.row, { problems: [], lacks: [], notes: [reason[language]] });
        else entries.push(entry);
      }
    },

    fillNew(entry) {
      for (const column of withValues)
        fill(entry, column, valueOf(column) ?? (placeOf(column.field) && column.whenEmpty));
    },

    check(entry, schema, start) {
      const values: Record<string, unknown> = { ...start, ...entry.given };
      const { data, error } = schema.safeParse(values, wordProblems);
      // A row whose name or code is in doubt may yet turn out to be an update, which needs no other columns.
      const isInDoubt = entry.flawed.some((field) => field === columns[0]?.field || columnOf(field)?.unique);
      for (const { path, message } of error?.issues ?? []) {
        const field = String(path[0]);
        if (isInDoubt && values[field] === undefined && !placeOf(field)) continue;
        const isEmpty = values[field] === undefined && !entry.flawed.includes(field);
        if (isEmpty) findings.at(entry.row).lacks.push(columnOf(field)?.heading ?? field);
        if (!isEmpty || placeOf(field)) note(entry, field, message);
      }
      return entry.flawed.length === 0 ? data : undefined;
    },

    report() {
      const [firstErrors, errorCount] = listed(errors());
      const [notes, noteCount] = listed(
        [...findings.ofRows].flatMap(([row, found]) =>
          findings.isWrong(row) ? [] : found.notes.map((message) => ({ row, message })),
        ),
      );
      const readAs = (index: number): string | null =>
        placing.placed.find((at) => at.index === index)?.column.heading ?? null;
      return {
        errors: firstErrors,
        errorCount,
        notes,
        noteCount,
        columns: table.headings.flatMap((heading, index) =>
          heading ? { heading, readAs: readAs(index) } : [],
        ),
      };
    },
  };
}
